import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Button, IconButton, Row, SearchField } from '../../components/ui';
import {
  MAX_MATCH_COUNT,
  type TerminalSearch,
} from '../../services/terminal/display/TerminalSearch';
import { createThemedStyles, spacing } from '../../theme';

const MAX_QUERY_LENGTH = 200;

function formatMatchPosition(matchIndex: number, matchCount: number | null): string {
  if (matchCount === null) {
    return '';
  }
  const total = matchCount.toLocaleString('en') + (matchCount === MAX_MATCH_COUNT ? '+' : '');
  return matchCount === 0 ? 'No matches' : `${(matchIndex + 1).toLocaleString('en')} of ${total}`;
}

export function TerminalSearchBar({
  search,
  onClose,
}: {
  search: TerminalSearch;
  onClose(): void;
}): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const { matchIndex, matchCount } = useStore(search.store);

  useEffect(() => {
    void search.setQuery(query);
  }, [query, search]);
  useEffect(
    () => () => {
      void search.setQuery('');
    },
    [search],
  );

  // In a narrow window, the count and the buttons wrap onto a second line.
  return (
    <Row gap={0} style={styles.bar}>
      <SearchField
        autoFocus
        placeholder="Find in terminal"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        submitBehavior="submit"
        onChangeText={setQuery}
        onSubmitEditing={() => search.moveToMatch(-1)}
        style={styles.field}
      />
      <Row gap={0} style={styles.controls}>
        <AppText
          variant="detail"
          color="foregroundSecondary"
          numberOfLines={1}
          style={styles.count}
        >
          {formatMatchPosition(matchIndex, matchCount)}
        </AppText>
        <IconButton
          icon={ChevronUp}
          accessibilityLabel="Previous match"
          isDisabled={!matchCount}
          onPress={() => search.moveToMatch(-1)}
        />
        <IconButton
          icon={ChevronDown}
          accessibilityLabel="Next match"
          isDisabled={!matchCount}
          onPress={() => search.moveToMatch(1)}
        />
        <Button label="Done" variant="accent" onPress={onClose} />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexWrap: 'wrap',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  field: { flexGrow: 100, flexBasis: 240, marginVertical: spacing.xs },
  controls: { flexGrow: 1, flexBasis: 290 },
  count: { flex: 1, paddingLeft: spacing.md },
}));
