import ServerIcon from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { Button, ListRow, Section } from '../../components/ui';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { listServersUsingKey } from '../../services/keys/keyUsage';
import { formatCount } from '../../utils/format';

const COLLAPSED_SERVER_COUNT = 4;

/** The servers that log in with a key. Each row opens that server's editor. */
export function KeyUsageSection({ keyId }: { keyId: string }): ReactNode {
  const navigation = useAppNavigation();
  const servers = listServersUsingKey(keyId, useRecords(useServices().servers));
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleServers = isExpanded ? servers : servers.slice(0, COLLAPSED_SERVER_COUNT);
  if (servers.length === 0) {
    return (
      <Section title="Used by">
        <ListRow
          icon={ServerIcon}
          tone="neutral"
          title="No server uses this key"
          subtitle="Install it on a server, or choose it when you edit one."
        />
      </Section>
    );
  }
  return (
    <Section title={`Used by ${formatCount(servers.length, 'server')}`}>
      {visibleServers.map(server => (
        <ListRow
          key={server.id}
          icon={ServerIcon}
          tone="neutral"
          title={server.name}
          subtitle={`${server.username}@${server.hostname}`}
          isSubtitleCode
          aria-label={`Edit ${server.name}`}
          onPress={() => navigation.navigate('ServerEditor', { serverId: server.id })}
        />
      ))}
      {visibleServers.length < servers.length && (
        <Button
          label={`Show all ${servers.length}`}
          variant="accent"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
