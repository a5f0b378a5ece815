import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { InstallResult, InstallStep } from '../../services/keys/KeyInstaller';
import type { Server } from '../../types/server';
import type { SshKey } from '../../types/sshKey';
import { hasErrorCode } from '../../utils/errors/AppError';

type Outcome =
  | { status: 'running' }
  | ({ status: 'done' } & InstallResult)
  | { status: 'failed'; error: unknown };

export type Installation = { server: Server; step: InstallStep } & Outcome;

interface KeyInstallation {
  /** Null before the first start, and after a cancellation. */
  installation: Installation | null;
  startInstallation(server: Server): Promise<void>;
  cancelInstallation(): void;
}

/** Installs `sshKey` on one server at a time. Unmounting cancels a running installation. */
export function useKeyInstallation(sshKey: SshKey): KeyInstallation {
  const { keyInstaller } = useServices();
  const [installation, setInstallation] = useState<Installation | null>(null);
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function cancelInstallation(): void {
    abortController.current?.abort();
    setInstallation(null);
  }

  async function startInstallation(server: Server): Promise<void> {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    let step: InstallStep = 'connect';

    function publishOutcome(outcome: Outcome | null): void {
      if (!signal.aborted) {
        setInstallation(outcome && { server, step, ...outcome });
      }
    }

    function onStepStart(nextStep: InstallStep): void {
      step = nextStep;
      publishOutcome({ status: 'running' });
    }

    try {
      const result = await keyInstaller.installKey(sshKey, server, { onStepStart, signal });
      publishOutcome({ status: 'done', ...result });
    } catch (error) {
      publishOutcome(hasErrorCode(error, 'cancelled') ? null : { status: 'failed', error });
    }
  }

  return { installation, startInstallation, cancelInstallation };
}
