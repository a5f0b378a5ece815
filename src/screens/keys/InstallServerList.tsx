import ServerIcon from 'lucide-react-native/icons/server';
import { type ReactNode } from 'react';
import { SearchableList } from '../../components/SearchableList';
import { EmptyState, ListRow, StatusBadge } from '../../components/ui';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { canInstallKeys } from '../../services/keys/KeyInstaller';
import { isKeyUsedByServer } from '../../services/keys/keyUsage';
import type { Server } from '../../types/server';

interface Props {
  keyId: string;
  onSelect(server: Server): void;
}

function ServerRow({ server, keyId, onSelect }: Props & { server: Server }): ReactNode {
  const isSupported = canInstallKeys(server);
  return (
    <ListRow
      icon={ServerIcon}
      tone={isSupported ? 'primary' : 'neutral'}
      title={server.name}
      subtitle={
        isSupported
          ? `${server.username}@${server.hostname}`
          : 'On Windows, copy the public key and add it yourself.'
      }
      isSubtitleCode={isSupported}
      accessory={
        isKeyUsedByServer(keyId, server) ? <StatusBadge label="In use" tone="neutral" /> : undefined
      }
      onPress={isSupported ? () => onSelect(server) : undefined}
    />
  );
}

export function InstallServerList({ keyId, onSelect }: Props): ReactNode {
  const servers = useRecords(useServices().servers);
  if (servers.length === 0) {
    return (
      <EmptyState
        icon={ServerIcon}
        title="No servers yet"
        message="Add a server with its password first. Rackside then installs this key for you."
      />
    );
  }
  return (
    <SearchableList
      pluralNoun="servers"
      items={servers}
      getKey={server => server.id}
      getSearchText={({ name, hostname }) => `${name} ${hostname}`}
      renderRow={server => <ServerRow server={server} keyId={keyId} onSelect={onSelect} />}
    />
  );
}
