import { useEffect, useState } from 'react';
import { createAppServices, type AppServices } from '../services/createAppServices';
import type { PlatformServices } from '../types/platformServices';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; services: AppServices }
  | { status: 'failed'; error: unknown };

/** Creates the app's services on mount, and disposes them on unmount. */
export function useAppStartup(platform: PlatformServices): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    const startup = createAppServices(platform).then(
      (services): StartupState => ({ status: 'ready', services }),
      (error: unknown): StartupState => ({ status: 'failed', error }),
    );
    void startup.then(setState);
    return () => {
      void startup.then(result => result.status === 'ready' && result.services.dispose());
    };
  }, [platform]);

  return state;
}
