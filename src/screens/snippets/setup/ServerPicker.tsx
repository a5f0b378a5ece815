import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerIcon from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { TagChips } from '../../../components/TagChips';
import {
  Button,
  Card,
  CheckMark,
  EmptyState,
  Fill,
  ListRow,
  Row,
  SearchField,
  Separator,
} from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';
import { listTags, searchServers } from '../../../services/servers/serverList';
import { spacing } from '../../../theme';
import type { Server } from '../../../types/server';

interface Props {
  servers: Server[];
  checkedIds: ReadonlySet<string>;
  onChange(checkedIds: ReadonlySet<string>): void;
}

/** A tag's chip checks or unchecks every server with that tag. */
export function ServerPicker({ servers, checkedIds, onChange }: Props): ReactNode {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const matchingServers = searchServers(servers, query, []);
  const tags = listTags(servers);
  const listTaggedServers = (tag: string): Server[] =>
    servers.filter(server => server.tags.includes(tag));
  const areAllChecked = (group: Server[]): boolean =>
    group.length > 0 && group.every(({ id }) => checkedIds.has(id));

  function toggleServers(group: Server[]): void {
    const nextIds = new Set(checkedIds);
    const wereAllChecked = areAllChecked(group);
    group.forEach(({ id }) => (wereAllChecked ? nextIds.delete(id) : nextIds.add(id)));
    onChange(nextIds);
  }

  if (servers.length === 0) {
    return (
      <EmptyState
        icon={ServerIcon}
        title="No servers yet"
        message="Add a server to run snippets on it."
      >
        <Button
          label="Add server"
          variant="primary"
          icon={Plus}
          onPress={() => navigation.navigate('ServerEditor', {})}
        />
      </EmptyState>
    );
  }
  const isEveryMatchChecked = areAllChecked(matchingServers);
  return (
    <Fill style={styles.picker}>
      <Row>
        <SearchField
          placeholder="Search servers"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <Button
          label={isEveryMatchChecked ? 'None' : 'All'}
          accessibilityLabel={isEveryMatchChecked ? 'Select none' : 'Select all'}
          isDisabled={matchingServers.length === 0}
          onPress={() => toggleServers(matchingServers)}
          style={styles.allButton}
        />
      </Row>
      <TagChips
        tags={tags}
        selectedTags={tags.filter(tag => areAllChecked(listTaggedServers(tag)))}
        onToggle={tag => toggleServers(listTaggedServers(tag))}
      />
      {matchingServers.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No matches"
          message="No server’s name, address or tag matches your search."
        />
      ) : (
        <Card style={styles.card}>
          <FlatList
            data={matchingServers}
            keyExtractor={server => server.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            alwaysBounceVertical={false}
            ItemSeparatorComponent={Separator}
            renderItem={({ item: server }) => (
              <ListRow
                role="checkbox"
                aria-label={server.name}
                aria-checked={checkedIds.has(server.id)}
                title={server.name}
                subtitle={
                  server.tags.length > 0
                    ? `${server.hostname} · #${server.tags.join(' #')}`
                    : server.hostname
                }
                accessory={<CheckMark isChecked={checkedIds.has(server.id)} />}
                onPress={() => toggleServers([server])}
              />
            )}
          />
        </Card>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  search: { flex: 1 },
  allButton: { minWidth: 72 },
  card: { flexShrink: 1 },
});
