import ChartLine from 'lucide-react-native/icons/chart-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectionGate } from '../../components/connection/ConnectionGate';
import { LimitedSupportState } from '../../components/LimitedSupportState';
import { Button } from '../../components/ui';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useMetricSummary } from '../../hooks/useMetricSummary';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { createDefaultSchedule, getScheduleId } from '../../services/metrics/schedule';
import { spacing } from '../../theme';
import { ServerTitleActions } from '../serverDetail/titleBarSlots';
import { MetricsDashboard } from './MetricsDashboard';
import { ScheduleSheet } from './schedule/ScheduleSheet';

/** A ConnectionGate that the user can pass for a server that is down, to see what led up to it. */
function SavedSamplesGate({
  serverId,
  children,
}: {
  serverId: string;
  children: ReactNode;
}): ReactNode {
  const hasFailed = useConnectionState(serverId)?.status === 'failed';
  const hasSamples = useMetricSummary(serverId) !== null;
  const [showsSavedSamples, setShowsSavedSamples] = useState(false);
  if (hasFailed && showsSavedSamples) {
    return children;
  }
  return (
    <>
      <ConnectionGate serverId={serverId}>{children}</ConnectionGate>
      {hasFailed && hasSamples && (
        <Button
          label="Show saved samples"
          icon={ChartLine}
          variant="tinted"
          onPress={() => setShowsSavedSamples(true)}
          style={styles.savedSamplesButton}
        />
      )}
    </>
  );
}

export function MetricsTab({ serverId }: { serverId: string }): ReactNode {
  const { servers, metricSchedules } = useServices();
  const server = useRecord(servers, serverId);
  const schedule =
    useRecord(metricSchedules, getScheduleId(serverId)) ?? createDefaultSchedule(serverId);
  const [isEditingSchedule, setIsEditingSchedule] = useState(false);
  const editSchedule = (): void => setIsEditingSchedule(true);

  if (!server) {
    return null;
  }
  if (server.osFamily === 'windows') {
    return <LimitedSupportState serverId={serverId} featureName="Metrics" />;
  }
  return (
    <>
      <ServerTitleActions
        serverId={serverId}
        menuItems={[{ label: 'Edit schedule', icon: SlidersHorizontal, onSelect: editSchedule }]}
      />
      <SavedSamplesGate serverId={serverId}>
        <MetricsDashboard server={server} schedule={schedule} onEditSchedule={editSchedule} />
      </SavedSamplesGate>
      {isEditingSchedule && (
        <ScheduleSheet
          server={server}
          schedule={schedule}
          onClose={() => setIsEditingSchedule(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  savedSamplesButton: { alignSelf: 'center', marginVertical: spacing.lg },
});
