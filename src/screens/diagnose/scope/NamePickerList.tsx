import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode } from 'react';
import { SearchableList } from '../../../components/SearchableList';
import { EmptyState, ListRow, StatusBadge } from '../../../components/ui';
import { type Tone } from '../../../theme';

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
    <SearchableList
      pluralNoun={pluralNoun}
      items={options}
      getKey={option => option.name}
      getSearchText={({ name, description }) => `${name} ${description}`}
      renderRow={({ name, description, badge }) => (
        <ListRow
          title={name}
          subtitle={description || undefined}
          accessory={badge && <StatusBadge {...badge} hasDot />}
          onPress={() => onSelect(name)}
        />
      )}
    />
  );
}
