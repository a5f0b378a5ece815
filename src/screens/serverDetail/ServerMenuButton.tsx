import Pencil from 'lucide-react-native/icons/pencil';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { MenuButton } from '../../components/ui';
import { useDisconnectServer } from '../../hooks/useDisconnectServer';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import type { MenuItem } from '../../stores/Dialogs';

interface Props {
  serverId: string;
  tabItems?: MenuItem[];
}

export function ServerMenuButton({ serverId, tabItems = [] }: Props): ReactNode {
  const { servers } = useServices();
  const navigation = useAppNavigation();
  const server = useRecord(servers, serverId);
  const disconnectServer = useDisconnectServer(serverId);

  async function disconnectAndLeave(): Promise<void> {
    if (await disconnectServer()) {
      navigation.goBack();
    }
  }

  const items: MenuItem[] = [
    ...tabItems,
    {
      label: 'Edit server',
      icon: Pencil,
      onSelect: () => navigation.navigate('ServerEditor', { serverId }),
    },
    { label: 'Disconnect', icon: Unplug, isDestructive: true, onSelect: disconnectAndLeave },
  ];
  return (
    <MenuButton
      accessibilityLabel="Server actions"
      title={server?.name ?? 'Server'}
      items={items}
    />
  );
}
