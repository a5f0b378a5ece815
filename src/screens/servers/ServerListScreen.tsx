import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnreadableRecordsNotice } from '../../components/sync/UnreadableRecordsNotice';
import { Button, EmptyState, LoadingState, Screen } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { FilterBar } from './list/FilterBar';
import { NetworkNotice } from './list/NetworkNotice';
import { NoServersView } from './list/NoServersView';
import { ServerGrid } from './list/ServerGrid';
import { ServerListTitleBar } from './list/ServerListTitleBar';
import { useServerFilters, type ServerFilters } from './list/useServerFilters';

function FilterResults({ filters }: { filters: ServerFilters }): ReactNode {
  const { breakpoint } = useLayout();
  if (filters.entries.length > 0) {
    // Each breakpoint has its own cell size and swipe distance.
    return <ServerGrid key={breakpoint} entries={filters.entries} />;
  }
  if (filters.isChecking) {
    return <LoadingState message="Checking your servers…" />;
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matching servers"
      message="Try another name, hostname or tag, or remove a filter."
    >
      <Button label="Show all servers" onPress={filters.clearFilters} />
    </EmptyState>
  );
}

export function ServerListScreen(): ReactNode {
  const services = useServices();
  const { screenMargin } = useLayout();
  const servers = useRecords(services.servers);
  const filters = useServerFilters(servers);
  const hasServers = servers.length > 0;
  return (
    <Screen titleBar={<ServerListTitleBar hasServers={hasServers} />}>
      <View style={[styles.header, { paddingHorizontal: screenMargin }]}>
        {hasServers && <FilterBar filters={filters} />}
        {hasServers && <NetworkNotice />}
        <UnreadableRecordsNotice collection={services.servers} />
      </View>
      {hasServers ? <FilterResults filters={filters} /> : <NoServersView />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.md / 2 },
});
