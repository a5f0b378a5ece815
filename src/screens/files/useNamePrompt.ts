import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { validateFileName } from '../../services/files/fileNames';
import type { TextRequest } from '../../stores/Dialogs';

type NameRequest = Pick<TextRequest, 'title' | 'confirmLabel' | 'initialText' | 'onSubmit'>;

/** Returns a function that shows hidden files if one of `names`, which the user just added, is one. */
export function useRevealNames(): (names: string[]) => Promise<void> {
  const { fileSettings } = useServices();
  return async names => {
    if (names.some(name => name.startsWith('.'))) {
      await fileSettings.updateValues({ showsHiddenFiles: true });
    }
  };
}

/** Returns a function that asks for a name in `directory`. `onSubmit` gets it trimmed and valid. */
export function useNamePrompt(): (directory: string, request: NameRequest) => void {
  const dialogs = useDialogs();
  const revealNames = useRevealNames();
  return (directory, request) =>
    dialogs.requestText({
      ...request,
      label: 'Name',
      validateText: text => validateFileName(text.trim(), directory),
      onSubmit: async text => {
        if (text !== request.initialText) {
          await request.onSubmit(text.trim());
          await revealNames([text.trim()]);
        }
      },
    });
}
