import { useCallback } from 'react';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';

/** Returns a function that copies `text` and confirms it with a toast. */
export function useCopyText(): (text: string, confirmation?: string) => void {
  const { clipboard, haptics } = useServices().platform;
  const dialogs = useDialogs();
  return useCallback(
    (text, confirmation = 'Copied') => {
      clipboard.setText(text);
      haptics.playFeedback('success');
      dialogs.showToast(confirmation);
    },
    [clipboard, dialogs, haptics],
  );
}
