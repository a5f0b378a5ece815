import type { LucideIcon } from 'lucide-react-native';
import Braces from 'lucide-react-native/icons/braces';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import { useRecords } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import { useUiStores } from '../hooks/useUiStores';
import type { AppLocation } from './appLocation';
import { useAppNavigation } from './routes';

export interface Destination {
  name: 'Servers' | 'Snippets' | 'Keys' | 'Settings';
  icon: LucideIcon;
  itemCount: number;
  isSelected: boolean;
  onPress(): void;
}

/** Returns the top-level screens, for the pane, the rail and the drawer. */
export function useDestinations(location: AppLocation): Destination[] {
  const navigation = useAppNavigation();
  const { shell } = useUiStores();
  const { servers, snippets, sshKeys } = useServices();
  const destinations = [
    { name: 'Servers', icon: Server, itemCount: useRecords(servers).length },
    { name: 'Snippets', icon: Braces, itemCount: useRecords(snippets).length },
    { name: 'Keys', icon: KeyRound, itemCount: useRecords(sshKeys).length },
    { name: 'Settings', icon: Settings, itemCount: 0 },
  ] as const;

  return destinations.map(destination => ({
    ...destination,
    isSelected: location.serverId === null && location.rootRouteName === destination.name,
    onPress: () => {
      shell.setState({ isDrawerOpen: false });
      navigation.reset({ routes: [{ name: destination.name }] });
    },
  }));
}
