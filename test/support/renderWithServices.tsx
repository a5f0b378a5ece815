import { NavigationContainer } from '@react-navigation/native';
import { renderAsync, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/components/AppProviders';
import { OverlayHost } from '../../src/components/dialogs/OverlayHost';
import type { RouteParams } from '../../src/navigation/routes';
import type { AppServices } from '../../src/services/createAppServices';

/** Renders `element` inside the app's providers, and resolves the simulated user. */
export async function renderWithServices(
  element: ReactElement,
  services: AppServices,
  initialState?: { routes: { name: string; params?: object }[] },
) {
  await renderAsync(
    <AppProviders services={services} onRestart={jest.fn()}>
      <NavigationContainer initialState={initialState}>
        <OverlayHost>{element}</OverlayHost>
      </NavigationContainer>
    </AppProviders>,
  );
  return userEvent.setup();
}

/** Renders the app's navigator at one route, above the server list. */
export function renderRoute<Name extends keyof RouteParams>(
  services: AppServices,
  name: Name,
  params?: RouteParams[Name],
) {
  const { RootNavigator } = require('../../src/navigation/RootNavigator');
  const routes = name === 'Servers' ? [{ name }] : [{ name: 'Servers' }, { name, params }];
  return renderWithServices(<RootNavigator />, services, { routes });
}
