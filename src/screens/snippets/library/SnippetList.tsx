import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { TagChips } from '../../../components/TagChips';
import { Button, Card, EmptyState, Fill, SearchField, Separator } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { revertSmartPunctuation } from '../../../services/editor/text/smartPunctuation';
import { listTags } from '../../../services/servers/serverList';
import { searchSnippets } from '../../../services/snippets/snippetList';
import { spacing } from '../../../theme';
import type { Snippet } from '../../../types/snippet';
import { toggleItem } from '../../../utils/toggleItem';
import { SelectionBar } from './SelectionBar';
import { SnippetRow } from './SnippetRow';
import type { SnippetActions } from './useSnippetActions';

interface Props {
  snippets: Snippet[];
  openSnippetId?: string;
  actions: SnippetActions;
  onShowSnippet(snippet: Snippet): void;
  onShowRun(runId: string): void;
}

export function SnippetList({
  snippets,
  openSnippetId,
  actions,
  onShowSnippet,
  onShowRun,
}: Props): ReactNode {
  const dialogs = useDialogs();
  const [query, setQuery] = useState('');
  const [chosenTags, setChosenTags] = useState<string[]>([]);
  /** In the order of checking, which is the order of running. */
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const tags = useMemo(() => listTags(snippets), [snippets]);
  const matchingSnippets = useMemo(
    () =>
      searchSnippets(
        snippets,
        query,
        chosenTags.filter(tag => tags.includes(tag)),
      ),
    [chosenTags, query, snippets, tags],
  );

  function clearFilters(): void {
    setQuery('');
    setChosenTags([]);
  }

  return (
    <Fill style={styles.pane}>
      <SearchField
        placeholder="Search snippets"
        value={query}
        onChangeText={text => setQuery(revertSmartPunctuation(query, text))}
      />
      <TagChips
        tags={tags}
        selectedTags={chosenTags}
        onToggle={tag => setChosenTags(toggleItem(chosenTags, tag))}
      />
      <Fill>
        {matchingSnippets.length === 0 ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No matches"
            message="No title, script or tag matches your search."
          >
            <Button label="Show all snippets" onPress={clearFilters} />
          </EmptyState>
        ) : (
          <Card style={styles.card}>
            <FlatList
              data={matchingSnippets}
              keyExtractor={snippet => snippet.id}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              alwaysBounceVertical={false}
              ItemSeparatorComponent={Separator}
              renderItem={({ item: snippet }) => (
                <SnippetRow
                  snippet={snippet}
                  isChecked={checkedIds.includes(snippet.id)}
                  isOpen={snippet.id === openSnippetId}
                  onToggle={() => setCheckedIds(ids => toggleItem(ids, snippet.id))}
                  onPress={() => onShowSnippet(snippet)}
                  onLongPress={event =>
                    dialogs.showMenu({
                      title: snippet.title,
                      items: actions.listMenuItems(snippet),
                      anchor: event.nativeEvent,
                    })
                  }
                />
              )}
            />
          </Card>
        )}
      </Fill>
      <SelectionBar
        checkedSnippets={checkedIds.flatMap(
          id => snippets.find(snippet => snippet.id === id) ?? [],
        )}
        actions={actions}
        onClear={() => setCheckedIds([])}
        onShowRun={onShowRun}
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  pane: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  card: { flexShrink: 1 },
});
