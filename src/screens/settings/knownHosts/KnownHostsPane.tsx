import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, EmptyState, SearchField } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { formatAddress } from '../../../services/ssh/hostIdentity';
import { selectTrustedHosts } from '../../../services/ssh/TrustedHostKeys';
import { READABLE_WIDTH, spacing } from '../../../theme';
import type { KnownHost } from '../../../types/knownHost';
import { formatCount } from '../../../utils/format';
import { KnownHostCard } from './KnownHostCard';

/** Returns the trusted hosts, newest first. */
function useTrustedHosts(): KnownHost[] {
  const records = useRecords(useServices().knownHosts);
  return useMemo(() => selectTrustedHosts(records).reverse(), [records]);
}

export function useKnownHostsSummary(): string {
  const hostCount = useTrustedHosts().length;
  return hostCount === 0 ? 'None yet' : formatCount(hostCount, 'fingerprint');
}

export function KnownHostsPane(): ReactNode {
  const hosts = useTrustedHosts();
  const { screenMargin } = useLayout();
  const [query, setQuery] = useState('');
  if (hosts.length === 0) {
    return (
      <EmptyState
        icon={FingerprintPattern}
        title="No known hosts yet"
        message="Connect to a server and confirm its fingerprint. It’s kept here, so that Rackside can warn you if it changes."
      />
    );
  }
  const searchText = query.trim().toLowerCase();
  const matchingHosts = hosts.filter(host =>
    `${formatAddress(host)} ${host.fingerprint}`.toLowerCase().includes(searchText),
  );
  return (
    <FlatList
      data={matchingHosts}
      keyExtractor={host => host.id}
      renderItem={({ item }) => <KnownHostCard knownHost={item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.list, { paddingHorizontal: screenMargin }]}
      ListHeaderComponent={
        <SearchField
          placeholder="Search known hosts"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      }
      ListFooterComponent={
        <AppText variant="footnote" color="foregroundTertiary" style={styles.footer}>
          {matchingHosts.length === 0
            ? 'No hostname or fingerprint matches. Try a shorter search.'
            : 'A server that presents any other key is blocked until you replace the saved one.'}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingVertical: spacing.lg,
  },
  search: { marginBottom: spacing.xs },
  footer: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
});
