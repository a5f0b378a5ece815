import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Checkbox, Fill, Icon, Row, Touchable } from '../../../components/ui';
import { getContentSize } from '../../../services/files/listing/entryOrder';
import { spacing } from '../../../theme';
import { formatBytes } from '../../../utils/format';
import type { EntryAction } from '../useEntryActions';
import type { ListingView } from '../useListingView';

export function SelectAllCheckbox({ view }: { view: ListingView }): ReactNode {
  const selectedCount = view.selectedEntries.length;
  const isPartial = selectedCount > 0 && selectedCount < view.visibleEntries.length;
  return (
    <Checkbox
      isChecked={isPartial ? 'mixed' : selectedCount > 0}
      accessibilityLabel="Select all"
      onPress={view.toggleAllEntries}
    />
  );
}

function StackedAction({
  label,
  icon,
  isDestructive,
  isDisabled,
  onSelect,
}: EntryAction): ReactNode {
  const color = isDestructive ? 'statusError' : 'foreground';
  return (
    <Touchable disabled={isDisabled} onPress={onSelect} style={styles.stackedAction}>
      <Icon icon={icon} color={color} />
      <AppText variant="footnote" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface Props {
  view: ListingView;
  actions: EntryAction[];
  /** Whether the summary and every button fit on one line. */
  isWide: boolean;
}

export function SelectionBar({ view, actions, isWide }: Props): ReactNode {
  const { selectedEntries, visibleEntries } = view;
  const totalBytes = selectedEntries.reduce((total, entry) => total + getContentSize(entry), 0);
  const isEmpty = selectedEntries.length === 0;
  return (
    <View>
      <Row style={isWide ? styles.wideSummary : styles.summary}>
        {!isWide && <SelectAllCheckbox view={view} />}
        <Fill style={isWide && styles.wideCount}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {`${selectedEntries.length.toLocaleString('en')} of ${visibleEntries.length.toLocaleString('en')} selected`}
          </AppText>
          {totalBytes > 0 && (
            <AppText variant="detail" color="foregroundTertiary">
              {formatBytes(totalBytes)}
            </AppText>
          )}
        </Fill>
        <Button
          label={isEmpty ? 'Done' : 'Clear'}
          accessibilityLabel={isEmpty ? 'Done' : 'Clear selection'}
          isCompact
          onPress={view.endSelection}
        />
        {isWide &&
          actions.map(({ label, icon, isDestructive, isDisabled, onSelect }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              variant={isDestructive ? 'destructiveTinted' : 'secondary'}
              isCompact
              isDisabled={isEmpty || isDisabled}
              onPress={onSelect}
            />
          ))}
      </Row>
      {!isWide && (
        <Row gap={0}>
          {actions.map(action => (
            <StackedAction
              key={action.label}
              {...action}
              isDisabled={isEmpty || action.isDisabled}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 52, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  wideSummary: { minHeight: 56, paddingLeft: spacing.lg, paddingRight: spacing.md },
  wideCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  stackedAction: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
