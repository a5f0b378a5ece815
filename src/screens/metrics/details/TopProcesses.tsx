import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ErrorNotice,
  Fill,
  IconButton,
  Row,
  Section,
  SegmentedControl,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { listProcesses, type ProcessUsage } from '../../../services/metrics/processList';
import { spacing } from '../../../theme';
import { formatBytes, formatTime } from '../../../utils/format';

const ROW_COUNT = 10;

const SORT_SEGMENTS = [
  { value: 'cpuPct', label: 'By CPU' },
  { value: 'residentBytes', label: 'By memory' },
] as const;
type SortKey = (typeof SORT_SEGMENTS)[number]['value'];

interface Measurement {
  processes: ProcessUsage[];
  measuredAt: number;
}

function selectTopProcesses(processes: ProcessUsage[], sortKey: SortKey): ProcessUsage[] {
  return [...processes]
    .sort(
      (first, second) =>
        second[sortKey] - first[sortKey] || second.residentBytes - first.residentBytes,
    )
    .slice(0, ROW_COUNT);
}

function ProcessRow({ usage, sortKey }: { usage: ProcessUsage; sortKey: SortKey }): ReactNode {
  const { pid, name } = usage;
  const texts = {
    cpuPct: `${usage.cpuPct.toFixed(1)}%`,
    residentBytes: formatBytes(usage.residentBytes),
  };
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${name}, PID ${pid}, CPU ${texts.cpuPct}, memory ${texts.residentBytes}`}
      style={styles.row}
    >
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="footnote" color="foregroundTertiary">
          PID {pid}
        </AppText>
      </Fill>
      {SORT_SEGMENTS.map(({ value: key }) => (
        <AppText
          key={key}
          variant={key === sortKey ? 'detailStrong' : 'detail'}
          color={key === sortKey ? 'foreground' : 'foregroundTertiary'}
          style={styles.figure}
        >
          {texts[key]}
        </AppText>
      ))}
    </Row>
  );
}

export function TopProcesses({ serverId }: { serverId: string }): ReactNode {
  const services = useServices();
  const [measurement, setMeasurement] = useState<Measurement | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [sortKey, setSortKey] = useState<SortKey>('cpuPct');
  const [measureProcesses, isMeasuring] = useAsyncAction(async () => {
    setError(null);
    const processes = await listProcesses(services, serverId);
    setMeasurement({ processes, measuredAt: services.platform.clock.getTime() });
  }, setError);

  return (
    <View style={styles.container}>
      {measurement ? (
        <Section
          title="Top processes"
          footer={`Measured at ${formatTime(measurement.measuredAt)}. 100% CPU is one whole core.`}
        >
          <Row style={styles.controls}>
            <Fill>
              <SegmentedControl
                accessibilityLabel="Sort processes"
                segments={SORT_SEGMENTS}
                value={sortKey}
                onChange={setSortKey}
                isStretched
              />
            </Fill>
            <IconButton
              icon={RotateCw}
              accessibilityLabel="Refresh processes"
              isLoading={isMeasuring}
              onPress={() => measureProcesses()}
            />
          </Row>
          {selectTopProcesses(measurement.processes, sortKey).map(usage => (
            <ProcessRow key={usage.pid} usage={usage} sortKey={sortKey} />
          ))}
        </Section>
      ) : (
        <Section title="Top processes" isForm>
          <AppText color="foregroundSecondary">
            See what’s using the most CPU and memory right now.
          </AppText>
          <Button
            label="Show top processes"
            icon={ListOrdered}
            isLoading={isMeasuring}
            onPress={() => measureProcesses()}
          />
        </Section>
      )}
      {error !== null && <ErrorNotice error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.sm },
  controls: { padding: spacing.sm, paddingLeft: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  figure: { minWidth: 58, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
