import { FlashList } from '@shopify/flash-list';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Fill } from '../../../components/ui';
import { useCopyText } from '../../../hooks/useCopyText';
import {
  listSections,
  listUnfoldedLines,
  parseInspectLines,
  searchInspectLines,
  type InspectLine,
} from '../../../services/containers/inspectDocument';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { toggleItem } from '../../../utils/toggleItem';
import { InspectRow } from './InspectRow';
import { PaneFooter, type SearchProps } from './PaneFooter';

export function InspectPane({ json, ...search }: SearchProps & { json: string }): ReactNode {
  const copyText = useCopyText();
  const lines = useMemo(() => parseInspectLines(json), [json]);
  // The state answers most questions, so it alone starts unfolded.
  const [foldedIndexes, setFoldedIndexes] = useState(() =>
    listSections(lines).flatMap(({ text, index }) => (text.startsWith('"State"') ? [] : index)),
  );
  const query = search.query?.trim() ?? '';
  const results = useMemo(() => (query ? searchInspectLines(lines, query) : null), [lines, query]);
  const shownLines = useMemo(
    () => results?.lines ?? listUnfoldedLines(lines, new Set(foldedIndexes)),
    [foldedIndexes, lines, results],
  );
  const hasFolds = foldedIndexes.length > 0;

  function renderLine({ item: line }: { item: InspectLine }): ReactElement {
    const canFold = results === null && line.endIndex !== null && line.depth > 0;
    const toggleFold = (): void => setFoldedIndexes(indexes => toggleItem(indexes, line.index));
    return (
      <InspectRow
        line={line}
        query={query}
        isFolded={canFold && foldedIndexes.includes(line.index)}
        onToggle={canFold ? toggleFold : undefined}
      />
    );
  }

  return (
    <>
      <Fill>
        {shownLines.length === 0 ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No matches"
            message="Search for part of a key or a value."
          />
        ) : (
          <FlashList
            key={query}
            data={shownLines}
            keyExtractor={line => String(line.index)}
            getItemType={line => (line.endIndex === null ? 'value' : 'section')}
            renderItem={renderLine}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          />
        )}
      </Fill>
      <PaneFooter
        {...search}
        contentName="JSON"
        summary={
          results
            ? formatCount(results.matchCount, 'match', 'matches')
            : formatCount(lines.length, 'line')
        }
        canCopy
        onCopy={() => copyText(json)}
      >
        <Button
          label={hasFolds ? 'Unfold all' : 'Fold all'}
          icon={hasFolds ? ChevronsUpDown : ChevronsDownUp}
          isDisabled={results !== null}
          onPress={() =>
            setFoldedIndexes(hasFolds ? [] : listSections(lines).map(({ index }) => index))
          }
        />
      </PaneFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
});
