import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';

/** Returns the output of a result, or null while it loads. Another result needs another `key`. */
export function useResultOutput(resultId: string): string | null {
  const { batchRunner } = useServices();
  const dialogs = useDialogs();
  const liveOutput = useStore(batchRunner.liveOutputs.store, state => state.outputsById[resultId]);
  const [loadedOutput, setLoadedOutput] = useState<string | null>(null);

  useEffect(() => {
    batchRunner.readOutput(resultId).then(setLoadedOutput, error => {
      dialogs.showError(error);
      setLoadedOutput('');
    });
  }, [batchRunner, dialogs, resultId]);

  return liveOutput ?? loadedOutput;
}
