import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, ListRow, SearchField, Separator, StatusBadge } from '../../../components/ui';
import { spacing, type Tone } from '../../../theme';

export interface NameOption {
  name: string;
  description: string;
  badge?: { label: string; tone: Tone };
}

interface Props {
  pluralNoun: 'services' | 'containers';
  options: NameOption[];
  onSelect(name: string): void;
}

export function NamePickerList({ pluralNoun, options, onSelect }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matchingOptions = options.filter(({ name, description }) =>
    `${name} ${description}`.toLowerCase().includes(searchText),
  );
  if (options.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`No ${pluralNoun}`}
        message="This server lists none. You can still diagnose the whole system."
      />
    );
  }
  return (
    <>
      <SearchField
        placeholder={`Search ${pluralNoun}`}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matchingOptions.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={`No matching ${pluralNoun}`}
          message="Try another name."
        />
      ) : (
        <FlashList
          data={matchingOptions}
          keyExtractor={option => option.name}
          renderItem={({ item: { name, description, badge } }) => (
            <ListRow
              title={name}
              subtitle={description || undefined}
              accessory={badge && <StatusBadge {...badge} hasDot />}
              onPress={() => onSelect(name)}
            />
          )}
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
