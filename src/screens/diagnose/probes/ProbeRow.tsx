import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Fill, Icon, Row, Spinner, Touchable } from '../../../components/ui';
import type { ProbeResult } from '../../../services/diagnose/types';
import { spacing, TONES } from '../../../theme';
import { PROBE_STATUSES } from './probeStatuses';

interface Props {
  result: ProbeResult;
  onPress(): void;
}

export function ProbeRow({ result: { probe, status, usedSudo }, onPress }: Props): ReactNode {
  const { label, tone, icon } = PROBE_STATUSES[status];
  const hasProblem = status !== 'idle' && status !== 'running' && status !== 'done';
  return (
    <Touchable aria-label={`${probe.title}, ${label}`} onPress={onPress} style={styles.row}>
      <View style={styles.status}>
        {status === 'running' ? <Spinner /> : <Icon icon={icon} color={TONES[tone].text} />}
      </View>
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {probe.title}
        </AppText>
        <Row gap={6}>
          {(hasProblem || usedSudo) && (
            <AppText
              variant="footnoteStrong"
              color={hasProblem ? TONES[tone].text : 'foregroundSecondary'}
            >
              {hasProblem ? label : 'With sudo'}
            </AppText>
          )}
          <AppText
            variant="monospaceSmall"
            color="foregroundTertiary"
            numberOfLines={1}
            style={styles.command}
          >
            {probe.command}
          </AppText>
        </Row>
      </Fill>
      <Icon icon={ChevronRight} size={18} color="foregroundTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  status: { width: 20, alignItems: 'center' },
  command: { flex: 1 },
});
