import ListFilter from 'lucide-react-native/icons/list-filter';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TagChips } from '../../../components/TagChips';
import { IconButton, Row, SearchField, SegmentedControl } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import { toggleItem } from '../../../utils/toggleItem';
import type { ServerFilters } from './useServerFilters';

/** In a narrower window, the filter button would cut the placeholder off. */
const MIN_LONG_PLACEHOLDER_WINDOW_WIDTH = 360;

function StatusControl({ filters }: { filters: ServerFilters }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <SegmentedControl
      accessibilityLabel="Status"
      segments={[
        { value: 'all', label: `All ${filters.countServers('all')}` },
        { value: 'online', label: `Online ${filters.countServers('online')}` },
        { value: 'offline', label: `Offline ${filters.countServers('offline')}` },
      ]}
      value={filters.statusFilter}
      onChange={filters.setStatusFilter}
      isStretched
      style={!isCompact && styles.statusControl}
    />
  );
}

/** The search field, and a button that reveals the filters that do not fit beside it. */
export function FilterBar({ filters }: { filters: ServerFilters }): ReactNode {
  const { isCompact } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLongPlaceholder = useWindowDimensions().width >= MIN_LONG_PLACEHOLDER_WINDOW_WIDTH;
  const hasTags = filters.allTags.length > 0;
  const hasCollapsibleFilter =
    filters.selectedTags.length > 0 || (isCompact && filters.statusFilter !== 'all');
  // A filter that hides servers is never hidden itself.
  const showsFilters = isExpanded || hasCollapsibleFilter;

  function toggleFilters(): void {
    setIsExpanded(!showsFilters);
    filters.setSelectedTags([]);
    if (isCompact) {
      filters.setStatusFilter('all');
    }
  }

  const filterButton = (
    <IconButton
      icon={isCompact ? ListFilter : Tag}
      accessibilityLabel={showsFilters ? 'Hide filters' : 'Show filters'}
      variant={showsFilters ? 'accent' : 'plain'}
      onPress={toggleFilters}
    />
  );
  return (
    <View style={styles.bar}>
      <Row gap={spacing.md}>
        <SearchField
          placeholder={hasLongPlaceholder ? 'Search by name or hostname' : 'Search servers'}
          value={filters.query}
          onChangeText={filters.setQuery}
          accessory={(isCompact || hasTags) && filterButton}
          style={styles.search}
        />
        {!isCompact && <StatusControl filters={filters} />}
      </Row>
      {showsFilters && isCompact && <StatusControl filters={filters} />}
      {showsFilters && hasTags && (
        <TagChips
          tags={filters.allTags}
          selectedTags={filters.selectedTags}
          onToggle={tag => filters.setSelectedTags(toggleItem(filters.selectedTags, tag))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md },
  search: { flex: 1 },
  statusControl: { width: 288 },
});
