import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, IconButton, MenuButton, TitleBar } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { DrawerButton } from '../../../navigation/NavigationButtons';
import { useAppNavigation } from '../../../navigation/routes';
import type { SortField } from '../../../services/servers/serverList';

const SORT_OPTIONS: { sortField: SortField; label: string }[] = [
  { sortField: 'createdAt', label: 'Sort by date added' },
  { sortField: 'name', label: 'Sort by name' },
  { sortField: 'hostname', label: 'Sort by hostname' },
];

function ListMenuButton(): ReactNode {
  const { serverListSettings } = useServices();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const currentSortField = useStore(serverListSettings.store, state => state.sortField);
  const sortItems = SORT_OPTIONS.map(({ sortField, label }) => ({
    label,
    icon: ArrowUpDown,
    isChecked: sortField === currentSortField,
    onSelect: () => serverListSettings.updateValues({ sortField }).catch(dialogs.showError),
  }));
  const importItem = {
    label: 'Import SSH config',
    icon: FileInput,
    onSelect: () => navigation.navigate('SshConfigImport'),
  };
  return (
    <MenuButton
      accessibilityLabel="Sort and import"
      title="Servers"
      items={[...sortItems, importItem]}
    />
  );
}

export function ServerListTitleBar({ hasServers }: { hasServers: boolean }): ReactNode {
  const { isCompact } = useLayout();
  const navigation = useAppNavigation();
  const addServer = (): void => navigation.navigate('ServerEditor', {});
  return (
    <TitleBar
      title="Servers"
      leading={<DrawerButton />}
      trailing={
        <>
          {hasServers && <ListMenuButton />}
          {isCompact || !hasServers ? (
            <IconButton
              icon={Plus}
              accessibilityLabel="Add server"
              variant="accent"
              onPress={addServer}
            />
          ) : (
            <Button label="Add server" icon={Plus} variant="primary" onPress={addServer} />
          )}
        </>
      }
    />
  );
}
