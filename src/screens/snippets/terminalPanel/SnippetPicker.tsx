import Braces from 'lucide-react-native/icons/braces';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { PanelCard, PanelCardHeader } from '../../../components/ai/PanelCard';
import {
  AppText,
  Button,
  Icon,
  IconButton,
  Row,
  SearchField,
  Separator,
  Touchable,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';
import { revertSmartPunctuation } from '../../../services/editor/text/smartPunctuation';
import { searchSnippets, sortSnippets } from '../../../services/snippets/snippetList';
import { spacing } from '../../../theme';
import type { Snippet } from '../../../types/snippet';
import { SnippetSummary } from '../SnippetSummary';

interface Props {
  onPick(snippet: Snippet): void;
  onClose(): void;
}

function EmptyPicker({ onClose }: Pick<Props, 'onClose'>): ReactNode {
  const { snippetLibrary } = useServices();
  const navigation = useAppNavigation();
  const [addStarters, isAdding] = useAsyncAction(() => snippetLibrary.addStarterSnippets());
  return (
    <PanelCard>
      <PanelCardHeader title="No snippets yet" icon={Braces} onClose={onClose} />
      <AppText variant="detail" color="foregroundSecondary">
        Save a script once, and run it on any server.
      </AppText>
      <Row style={styles.buttons}>
        <Button
          label="Write a snippet"
          variant="primary"
          icon={Plus}
          onPress={() => navigation.navigate('SnippetEditor', {})}
        />
        <Button label="Add starters" isLoading={isAdding} onPress={() => addStarters()} />
      </Row>
    </PanelCard>
  );
}

export function SnippetPicker({ onPick, onClose }: Props): ReactNode {
  const snippets = useRecords(useServices().snippets);
  const [query, setQuery] = useState('');
  const matchingSnippets = useMemo(
    () => sortSnippets(searchSnippets(snippets, query)),
    [query, snippets],
  );
  if (snippets.length === 0) {
    return <EmptyPicker onClose={onClose} />;
  }
  return (
    <PanelCard style={styles.card}>
      <Row gap={spacing.xxs} style={styles.header}>
        <SearchField
          placeholder="Search snippets"
          autoFocus
          value={query}
          onChangeText={text => setQuery(revertSmartPunctuation(query, text))}
          onSubmitEditing={() => matchingSnippets.length > 0 && onPick(matchingSnippets[0])}
          style={styles.search}
        />
        <IconButton icon={X} accessibilityLabel="Close" onPress={() => onClose()} />
      </Row>
      <FlatList
        data={matchingSnippets}
        keyExtractor={snippet => snippet.id}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <AppText color="foregroundSecondary" isCentered style={styles.noMatches}>
            No title, script or tag matches your search.
          </AppText>
        }
        renderItem={({ item: snippet }) => (
          <Touchable aria-label={snippet.title} onPress={() => onPick(snippet)} style={styles.row}>
            <SnippetSummary snippet={snippet} />
            <Icon icon={ChevronRight} size={16} color="foregroundTertiary" />
          </Touchable>
        )}
      />
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the terminal from resizing at each typed letter.
  card: { height: 320, flexShrink: 1, gap: 0, padding: 0 },
  header: { padding: spacing.sm, paddingRight: spacing.xs },
  search: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  noMatches: { padding: spacing.xxl },
  buttons: { flexWrap: 'wrap' },
});
