import { useRef, useState } from 'react';
import { useDialogs } from './useDialogs';

/**
 * Returns a function that runs `action`, and whether it is running. A call during a run is ignored,
 * so a double tap acts once. A failure goes to `onError`, or is shown as a toast.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): [(...args: Arguments) => Promise<void>, boolean] {
  const dialogs = useDialogs();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      (onError ?? dialogs.showError)(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
