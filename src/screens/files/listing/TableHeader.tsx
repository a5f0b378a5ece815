import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon, Row, Separator, Touchable } from '../../../components/ui';
import type { SortField } from '../../../services/files/fileSettings';
import { spacing, TOUCH_TARGET } from '../../../theme';
import type { ListingView } from '../useListingView';
import { SIZE_COLUMN_GAP, SORT_FIELD_LABELS, type Column } from './columns';
import { SelectAllCheckbox } from './SelectionBar';
import { useSortOrder } from './useSortOrder';

function SortButton({
  field,
  style,
}: {
  field: SortField;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const [{ sortField, isDescending }, sortByField] = useSortOrder();
  const isActive = field === sortField;
  const label = `Sort by ${SORT_FIELD_LABELS[field].toLowerCase()}`;
  const directionIcon = isDescending ? ArrowDown : ArrowUp;
  return (
    <Touchable
      aria-label={isActive ? `${label}, ${isDescending ? 'descending' : 'ascending'}` : label}
      onPress={() => sortByField(field)}
      style={[styles.button, style]}
    >
      <AppText variant="caption" color={isActive ? 'foreground' : 'foregroundTertiary'}>
        {SORT_FIELD_LABELS[field]}
      </AppText>
      <Icon
        icon={isActive ? directionIcon : ChevronsUpDown}
        size={13}
        color={isActive ? 'primary' : 'foregroundTertiary'}
      />
    </Touchable>
  );
}

export function TableHeader({
  columns,
  view,
}: {
  columns: Column[];
  view: ListingView;
}): ReactNode {
  return (
    <>
      <Row gap={0} style={styles.header}>
        <SelectAllCheckbox view={view} />
        <SortButton field="name" style={styles.nameButton} />
        {columns.map(({ field, width }) => (
          <SortButton
            key={field}
            field={field}
            style={[{ width }, field === 'size' && styles.sizeButton]}
          />
        ))}
      </Row>
      <Separator />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xs, paddingRight: TOUCH_TARGET },
  button: { height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nameButton: { flex: 1, paddingLeft: 32 },
  sizeButton: { justifyContent: 'flex-end', paddingRight: SIZE_COLUMN_GAP },
});
