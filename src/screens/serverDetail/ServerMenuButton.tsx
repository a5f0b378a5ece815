import Pencil from 'lucide-react-native/icons/pencil';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { MenuButton } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import type { MenuItem } from '../../stores/Dialogs';

interface Props {
  serverId: string;
  tabItems?: MenuItem[];
}

export function ServerMenuButton({ serverId, tabItems = [] }: Props): ReactNode {
  const { servers, connections } = useServices();
  const navigation = useAppNavigation();
  const server = useRecord(servers, serverId);

  function disconnectServer(): void {
    navigation.goBack();
    connections.disconnectServer(serverId);
  }

  const items: MenuItem[] = [
    ...tabItems,
    {
      label: 'Edit server',
      icon: Pencil,
      onSelect: () => navigation.navigate('ServerEditor', { serverId }),
    },
    { label: 'Disconnect', icon: Unplug, isDestructive: true, onSelect: disconnectServer },
  ];
  return (
    <MenuButton
      accessibilityLabel="Server actions"
      title={server?.name ?? 'Server'}
      items={items}
    />
  );
}
