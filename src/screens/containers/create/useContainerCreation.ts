import { useEffect, useRef, useState } from 'react';
import stripAnsi from 'strip-ansi';
import type { NewContainer } from '../../../services/containers/newContainer';
import type { ServerContainers } from '../../../services/containers/ServerContainers';
import { OutputBuffer } from '../../../services/remote/OutputBuffer';

/** Downloading an image prints a few short lines for each layer. */
const MAX_OUTPUT_LENGTH = 8000;

export interface Creation {
  status: 'idle' | 'running' | 'succeeded' | 'failed';
  output: string;
  /** Why the command did not run to its end. Null if the runtime itself reported the failure. */
  error: unknown;
}

interface CreationController {
  creation: Creation;
  startCreation(container: NewContainer): Promise<void>;
  /** Ends the command if it runs, and discards its output. */
  resetCreation(): void;
}

const IDLE_CREATION: Creation = { status: 'idle', output: '', error: null };

export function useContainerCreation(serverContainers: ServerContainers): CreationController {
  const [creation, setCreation] = useState(IDLE_CREATION);
  const runningController = useRef<AbortController | null>(null);
  useEffect(() => () => runningController.current?.abort(), []);

  async function startCreation(container: NewContainer): Promise<void> {
    if (runningController.current) {
      return;
    }
    runningController.current = new AbortController();
    const { signal } = runningController.current;
    const buffer = new OutputBuffer(MAX_OUTPUT_LENGTH);
    function publishStatus(status: Creation['status'], error: unknown = null): void {
      if (!signal.aborted) {
        setCreation({ status, error, output: stripAnsi(buffer.getText()).trim() });
      }
    }
    function appendOutput(text: string): void {
      buffer.appendText(text);
      publishStatus('running');
    }

    publishStatus('running');
    try {
      const exitCode = await serverContainers.createContainer(container, appendOutput, signal);
      publishStatus(exitCode === 0 ? 'succeeded' : 'failed');
    } catch (error) {
      publishStatus('failed', error);
    } finally {
      runningController.current = null;
    }
  }

  function resetCreation(): void {
    runningController.current?.abort();
    setCreation(IDLE_CREATION);
  }

  return { creation, startCreation, resetCreation };
}
