import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Row, SegmentedControl, StatusBadge } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMetricSummary } from '../../hooks/useMetricSummary';
import type { SamplerState } from '../../services/metrics/ServerSampler';
import { spacing, type Tone } from '../../theme';
import { formatDuration } from '../../utils/format';

const MINUTE_MS = 60_000;
export const DEFAULT_RANGE_MS = 15 * MINUTE_MS;

const RANGE_SEGMENTS = [5, 15, 60, 6 * 60, 24 * 60].map(minutes => ({
  value: minutes * MINUTE_MS,
  label: formatDuration(minutes * MINUTE_MS),
}));

/** The range, the status and the button fit in one row from this width. */
const MIN_SINGLE_ROW_WIDTH = 700;

const STATUS_BADGES: Record<SamplerState['status'], { label: string; tone: Tone }> = {
  sampling: { label: 'Live', tone: 'primary' },
  starting: { label: 'Starting', tone: 'neutral' },
  stopped: { label: 'Paused', tone: 'neutral' },
  retrying: { label: 'Retrying', tone: 'warning' },
  failed: { label: 'Stopped', tone: 'error' },
};

interface Props {
  serverId: string;
  status: SamplerState['status'];
  rangeMs: number;
  width: number;
  canRecommend: boolean;
  onSelectRange(rangeMs: number): void;
  onRecommend(): void;
}

function SampleAge({ serverId }: { serverId: string }): ReactNode {
  const summary = useMetricSummary(serverId);
  const currentTime = useCurrentTime(1000);
  if (!summary) {
    return null;
  }
  const ageSec = Math.round((currentTime - summary.sampledAt) / 1000);
  return (
    <AppText variant="detail" color="foregroundTertiary" numberOfLines={1} style={styles.age}>
      Updated {ageSec < 1 ? 'just now' : `${formatDuration(ageSec * 1000)} ago`}
    </AppText>
  );
}

export function MetricsToolbar({
  serverId,
  status,
  rangeMs,
  width,
  canRecommend,
  onSelectRange,
  onRecommend,
}: Props): ReactNode {
  const isStacked = width < MIN_SINGLE_ROW_WIDTH;
  const isOutdated = status !== 'sampling' && status !== 'starting';
  const rangeControl = (
    <SegmentedControl
      accessibilityLabel="Time range"
      segments={RANGE_SEGMENTS}
      value={rangeMs}
      onChange={onSelectRange}
      isStretched={isStacked}
    />
  );
  return (
    <View style={styles.toolbar}>
      {isStacked && rangeControl}
      <Row gap={isStacked ? spacing.sm : spacing.md}>
        {!isStacked && rangeControl}
        <Row gap={spacing.md} style={styles.status}>
          <StatusBadge hasDot {...STATUS_BADGES[status]} />
          {!isStacked && <SampleAge serverId={serverId} />}
        </Row>
        <Button
          label="Get recommendations"
          variant="primary"
          icon={Sparkles}
          isCompact={isStacked}
          isDisabled={!canRecommend}
          onPress={onRecommend}
        />
      </Row>
      {isStacked && isOutdated && <SampleAge serverId={serverId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md },
  status: { flex: 1 },
  age: { flexShrink: 1 },
});
