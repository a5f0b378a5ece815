import Box from 'lucide-react-native/icons/box';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { RUNTIME_LABELS } from '../../services/containers/runtimeCommands';
import type { MenuItem } from '../../stores/Dialogs';
import { ServerTitleActions } from '../serverDetail/titleBarSlots';
import { useServerContainers } from './useServerContainers';

/** Adds sudo and the choice of runtime to the server's menu. With Podman, root has other containers. */
export function AccessMenu({ serverId }: { serverId: string }): ReactNode {
  const { serverContainers, usesSudo, runtime, installedRuntimes } = useServerContainers(serverId);
  const menuItems: MenuItem[] = [
    {
      label: 'Use sudo for containers',
      icon: ShieldCheck,
      isChecked: usesSudo,
      onSelect: () => serverContainers.changeAccess({ usesSudo: !usesSudo }),
    },
    ...installedRuntimes
      .filter(candidate => candidate !== runtime)
      .map(({ name }) => ({
        label: `Show ${RUNTIME_LABELS[name]} containers`,
        icon: Box,
        onSelect: () => serverContainers.changeAccess({ preferredRuntimeName: name }),
      })),
  ];
  return <ServerTitleActions serverId={serverId} menuItems={menuItems} />;
}
