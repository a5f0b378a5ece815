import Info from 'lucide-react-native/icons/info';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AnswerSheet } from '../../components/ai/AnswerSheet';
import { ErrorNotice, LoadingState, Notice } from '../../components/ui';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useServices } from '../../hooks/useServices';
import { useTerminalCommandTarget } from '../../hooks/useTerminalCommandTarget';
import { buildMetricReport, RECOMMENDATION_QUESTION } from '../../services/metrics/metricReport';
import { RETENTION_MS } from '../../services/metrics/SampleTable';
import type { MetricSchedule } from '../../services/metrics/schedule';
import type { SamplerState } from '../../services/metrics/ServerSampler';
import { SUPPORTED_METRICS } from '../../services/metrics/types';
import { spacing } from '../../theme';
import type { Server } from '../../types/server';
import { ChartGrid } from './cards/ChartGrid';
import { ColumnGrid, getColumnWidth } from './ColumnGrid';
import { SystemDetails } from './details/SystemDetails';
import { TopProcesses } from './details/TopProcesses';
import { DEFAULT_RANGE_MS, MetricsToolbar } from './MetricsToolbar';
import { SamplingNotice } from './SamplingNotice';
import { ScheduleCard } from './schedule/ScheduleCard';
import { useMetricHistory } from './useMetricHistory';

interface Props {
  server: Server;
  schedule: MetricSchedule;
  onEditSchedule(): void;
}

/** Samples the server while the tab is visible. */
function useLiveSampling(serverId: string, ignoresWindow: boolean): SamplerState {
  const { metricScheduler } = useServices();
  const isVisible = useIsVisible();
  // A layout effect starts sampling before "Paused" can be painted.
  useLayoutEffect(
    () => (isVisible ? metricScheduler.watchServer(serverId, { ignoresWindow }) : undefined),
    [ignoresWindow, isVisible, metricScheduler, serverId],
  );
  return useStore(metricScheduler.getSampler(serverId).store);
}

export function MetricsDashboard({ server, schedule, onEditSchedule }: Props): ReactNode {
  const { screenMargin } = useLayout();
  const [screenWidth, handleLayout] = useMeasuredWidth();
  const hasConnectionFailed = useConnectionState(server.id)?.status === 'failed';
  const [rangeMs, setRangeMs] = useState(hasConnectionFailed ? RETENTION_MS : DEFAULT_RANGE_MS);
  const [ignoresWindow, setIgnoresWindow] = useState(false);
  const [sentReport, setSentReport] = useState<string | null>(null);
  const sampler = useLiveSampling(server.id, ignoresWindow);
  const { history, error } = useMetricHistory(server.id, rangeMs);
  const commandTarget = useTerminalCommandTarget(server.id);
  const width = screenWidth - 2 * screenMargin;
  const metrics = SUPPORTED_METRICS[server.osFamily];
  const hasSamples = Object.values(history?.series ?? {}).some(series => series.statistics);

  return (
    <>
      <ScrollView
        onLayout={handleLayout}
        contentContainerStyle={[styles.content, { paddingHorizontal: screenMargin }]}
      >
        <MetricsToolbar
          serverId={server.id}
          status={sampler.status}
          rangeMs={rangeMs}
          width={width}
          canRecommend={hasSamples}
          onSelectRange={setRangeMs}
          onRecommend={() => setSentReport(history && buildMetricReport(history, sampler.reading))}
        />
        <SamplingNotice
          schedule={schedule}
          sampler={sampler}
          onIgnoreWindow={() => setIgnoresWindow(true)}
        />
        {error !== null && <ErrorNotice error={error} />}
        {!history && error === null && <LoadingState message="Loading samples…" />}
        {history && (
          <ChartGrid
            metrics={metrics}
            history={history}
            schedule={schedule}
            sampler={sampler}
            width={width}
          />
        )}
        {server.osFamily === 'macos' && (
          <Notice
            tone="info"
            icon={Info}
            title="CPU and memory only"
            message="Disk and network charts need a Linux server."
          />
        )}
        <ScheduleCard
          schedule={schedule}
          supportedMetrics={metrics}
          isStacked={getColumnWidth(width) === width}
          onEdit={onEditSchedule}
        />
        {sampler.reading && (
          <ColumnGrid width={width}>
            <SystemDetails reading={sampler.reading} />
            <TopProcesses serverId={server.id} />
          </ColumnGrid>
        )}
      </ScrollView>
      {sentReport !== null && (
        <AnswerSheet
          key={sentReport}
          serverId={server.id}
          purpose="optimize"
          title="Recommendations"
          question={RECOMMENDATION_QUESTION}
          attachment={sentReport}
          target={commandTarget}
          onClose={() => setSentReport(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.md },
});
