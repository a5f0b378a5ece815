import { useCallback } from 'react';
import { useAppNavigation, type ServerTab } from '../navigation/routes';

/** Returns a function that shows a server. It returns to the server's screen if that is open. */
export function useOpenServer(): (serverId: string, tab?: ServerTab) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (serverId, tab) =>
      navigation.navigate('ServerDetail', tab ? { serverId, tab } : { serverId }, {
        pop: true,
        merge: true,
      }),
    [navigation],
  );
}
