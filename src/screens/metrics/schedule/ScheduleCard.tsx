import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, ListRow } from '../../../components/ui';
import type { MetricSchedule } from '../../../services/metrics/schedule';
import type { MetricKind } from '../../../services/metrics/types';
import { spacing } from '../../../theme';
import { formatMetricList } from '../metricLabels';

interface Props {
  schedule: MetricSchedule;
  supportedMetrics: readonly MetricKind[];
  isStacked: boolean;
  onEdit(): void;
}

export function ScheduleCard({ schedule, supportedMetrics, isStacked, onEdit }: Props): ReactNode {
  const { intervalSec, windowStart, windowEnd, enabled } = schedule;
  const windowText = enabled && windowStart && windowEnd ? `, ${windowStart}–${windowEnd}` : '';
  const facts = [
    formatMetricList(supportedMetrics.filter(metric => schedule.metrics.includes(metric))),
    `collected while ${enabled ? 'Rackside' : 'this tab'} is open`,
    'kept on this device for 24\u00a0h',
  ];
  const button = (
    <Button
      label="Edit schedule"
      icon={SlidersHorizontal}
      isCompact
      onPress={onEdit}
      style={isStacked && styles.stackedButton}
    />
  );
  return (
    <Card>
      <ListRow
        icon={CalendarClock}
        tone="neutral"
        title={`Sampling every ${intervalSec} s${windowText}`}
        subtitle={facts.filter(Boolean).join(' · ')}
        accessory={!isStacked && button}
      />
      {isStacked && button}
    </Card>
  );
}

const styles = StyleSheet.create({
  stackedButton: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
