import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { EmptyState, SearchField, Separator } from './ui';

interface Props<Item> {
  pluralNoun: string;
  items: Item[];
  noMatchMessage?: string;
  getKey(item: Item): string;
  getSearchText(item: Item): string;
  renderRow(item: Item): ReactElement;
}

/** A search field above its list, for a Sheet with `hasOwnList`. */
export function SearchableList<Item>({
  pluralNoun,
  items,
  noMatchMessage = 'Try another name.',
  getKey,
  getSearchText,
  renderRow,
}: Props<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matchingItems = items.filter(item =>
    getSearchText(item).toLowerCase().includes(searchText),
  );
  return (
    <>
      <SearchField
        placeholder={`Search ${pluralNoun}`}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matchingItems.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={`No matching ${pluralNoun}`}
          message={noMatchMessage}
        />
      ) : (
        <FlashList
          data={matchingItems}
          keyExtractor={getKey}
          renderItem={({ item }) => renderRow(item)}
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
  search: { margin: spacing.lg, marginBottom: spacing.sm },
});
