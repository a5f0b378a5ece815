import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { RestartContext } from '../hooks/useRestartApp';
import { ServicesContext } from '../hooks/useServices';
import { UiStoresContext } from '../hooks/useUiStores';
import type { AppServices } from '../services/createAppServices';
import { createUiStores } from '../stores/createUiStores';
import { ThemeProvider } from '../theme/ThemeProvider';
import { WindowFrame } from './WindowFrame';

interface Props {
  services: AppServices;
  onRestart(): void;
  children: ReactNode;
}

export function AppProviders({ services, onRestart, children }: Props): ReactNode {
  const [uiStores] = useState(createUiStores);
  const colorScheme = useStore(services.appearanceSettings.store, settings => settings.colorScheme);

  useEffect(() => services.platform.system.setColorScheme(colorScheme), [colorScheme, services]);

  return (
    <ServicesContext value={services}>
      <RestartContext value={onRestart}>
        <UiStoresContext value={uiStores}>
          <ThemeProvider colorScheme={colorScheme}>
            <WindowFrame>{children}</WindowFrame>
          </ThemeProvider>
        </UiStoresContext>
      </RestartContext>
    </ServicesContext>
  );
}
