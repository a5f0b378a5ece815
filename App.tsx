import { useReducer, type ReactNode } from 'react';
import { AppProviders } from './src/components/AppProviders';
import { ErrorState } from './src/components/ui';
import { WindowFrame } from './src/components/WindowFrame';
import { useAppStartup } from './src/hooks/useAppStartup';
import { AppShell } from './src/navigation/AppShell';
import { LockGate } from './src/screens/lock/LockGate';
import { AppErrorBoundary } from './src/screens/recovery/AppErrorBoundary';
import { ThemeProvider } from './src/theme/ThemeProvider';
import type { PlatformServices } from './src/types/platformServices';

interface Props {
  platformServices: PlatformServices;
}

function AppInstance({ platformServices, onRestart }: Props & { onRestart(): void }): ReactNode {
  const startup = useAppStartup(platformServices);
  if (startup.status !== 'ready') {
    return (
      <ThemeProvider colorScheme="system">
        <WindowFrame>
          {startup.status === 'failed' && <ErrorState error={startup.error} onRetry={onRestart} />}
        </WindowFrame>
      </ThemeProvider>
    );
  }
  return (
    <AppProviders services={startup.services} onRestart={onRestart}>
      <LockGate>
        <AppErrorBoundary>
          <AppShell />
        </AppErrorBoundary>
      </LockGate>
    </AppProviders>
  );
}

export function App({ platformServices }: Props): ReactNode {
  const [startCount, restartApp] = useReducer((count: number) => count + 1, 0);
  return (
    <AppInstance key={startCount} platformServices={platformServices} onRestart={restartApp} />
  );
}
