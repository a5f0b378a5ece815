import type { NavigationState } from '@react-navigation/native';
import type { RouteParams } from './routes';

/** What the navigation pane highlights. */
export interface AppLocation {
  rootRouteName: string;
  /** The server whose detail screen is on top. */
  serverId: string | null;
}

/** `state` is undefined until the first navigation. */
export function getAppLocation(state: NavigationState | undefined): AppLocation {
  const topRoute = state?.routes.at(-1);
  const isServerDetail = topRoute?.name === 'ServerDetail';
  return {
    rootRouteName: state?.routes[0].name ?? 'Servers',
    serverId: isServerDetail ? (topRoute.params as RouteParams['ServerDetail']).serverId : null,
  };
}
