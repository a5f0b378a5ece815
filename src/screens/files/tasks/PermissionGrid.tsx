import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Checkbox, Fill, Row, Separator } from '../../../components/ui';
import { getBitState } from '../../../services/files/operations/permissions';
import { spacing } from '../../../theme';

const ACCESS_TYPES = [
  { label: 'Read', bit: 0o4 },
  { label: 'Write', bit: 0o2 },
  { label: 'Execute', bit: 0o1 },
];

interface Props {
  /** Where they differ, a checkbox is mixed. */
  modes: number[];
  owner?: string;
  group?: string;
  onChange(bit: number, isSet: boolean): void;
}

export function PermissionGrid({ modes, owner, group, onChange }: Props): ReactNode {
  const userClasses = [
    { label: 'Owner', name: owner, shift: 6 },
    { label: 'Group', name: group, shift: 3 },
    { label: 'Others', shift: 0 },
  ];
  return (
    <Card>
      <Row gap={0} style={styles.header}>
        <Fill />
        {ACCESS_TYPES.map(({ label }) => (
          <AppText
            key={label}
            variant="footnoteStrong"
            color="foregroundTertiary"
            isCentered
            numberOfLines={1}
            style={styles.cell}
          >
            {label}
          </AppText>
        ))}
      </Row>
      {userClasses.map(({ label, name, shift }) => (
        <Fragment key={label}>
          <Separator />
          <Row gap={0} style={styles.row}>
            <Fill>
              <AppText variant="bodyStrong">{label}</AppText>
              {name ? (
                <AppText variant="footnote" color="foregroundTertiary" numberOfLines={1}>
                  {name}
                </AppText>
              ) : null}
            </Fill>
            {ACCESS_TYPES.map(access => {
              const bit = access.bit << shift;
              const state = getBitState(modes, bit);
              return (
                <View key={access.label} style={styles.cell}>
                  <Checkbox
                    isChecked={state}
                    accessibilityLabel={`${label} can ${access.label.toLowerCase()}`}
                    onPress={() => onChange(bit, state !== true)}
                  />
                </View>
              );
            })}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 36, paddingLeft: spacing.lg },
  row: { minHeight: 52, paddingLeft: spacing.lg },
  cell: { width: '23%', alignItems: 'center' },
});
