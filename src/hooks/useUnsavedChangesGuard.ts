import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { useDialogs } from './useDialogs';

/** Asks before the screen closes with unsaved changes. Returns a function that closes it unasked. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const isClosingAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return dialogs.confirmAction({
      title: 'Discard changes?',
      message: 'What you changed here hasn’t been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isClosingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isClosingAllowed.current = true;
    navigation.goBack();
  };
}
