import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerIcon from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, ListRow, SearchField, Separator, StatusBadge } from '../../components/ui';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { canInstallKeys } from '../../services/keys/KeyInstaller';
import { isKeyUsedByServer } from '../../services/keys/keyUsage';
import { spacing } from '../../theme';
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
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matchingServers = servers.filter(({ name, hostname }) =>
    `${name} ${hostname}`.toLowerCase().includes(searchText),
  );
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
    <>
      <SearchField
        placeholder="Search servers"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matchingServers.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No matching servers"
          message="Try another name or hostname."
        />
      ) : (
        <FlashList
          data={matchingServers}
          keyExtractor={server => server.id}
          renderItem={({ item }) => <ServerRow server={item} keyId={keyId} onSelect={onSelect} />}
          ItemSeparatorComponent={Separator}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.lg, marginBottom: spacing.sm },
});
