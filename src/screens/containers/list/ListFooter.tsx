import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLayout } from '../../../hooks/useLayout';
import { countRunning } from '../../../services/containers/containerGroups';
import { sumUsage } from '../../../services/containers/containerStats';
import { RUNTIME_LABELS } from '../../../services/containers/runtimeCommands';
import type { ContainerInfo } from '../../../services/containers/types';
import { spacing } from '../../../theme';
import { formatBytes, formatDuration } from '../../../utils/format';
import { formatCpuPercent } from '../containerLabels';
import { useServerContainers } from '../useServerContainers';

const SECOND_MS = 1000;

interface Props {
  serverId: string;
  /** The containers that match the search. */
  containers: ContainerInfo[];
  isStale: boolean;
}

export function ListFooter({ serverId, containers, isStale }: Props): ReactNode {
  const { runtime, usesSudo, updatedAt, statsById, hasStatsFailed } = useServerContainers(serverId);
  const ageSec = Math.floor((useCurrentTime(SECOND_MS) - updatedAt) / SECOND_MS);
  const { isCompact } = useLayout();
  const usage = sumUsage(statsById, containers);
  const totalTexts = [
    containers.length > 0 && `${countRunning(containers)} of ${containers.length} running`,
    usage && `${formatCpuPercent(usage.cpuPct)} CPU`,
    usage && `${formatBytes(usage.memoryBytes)}${isCompact ? '' : ' memory'}`,
    hasStatsFailed && 'CPU and memory unavailable',
  ];
  const sourceTexts = [
    isStale ? 'Out of date' : runtime && `${RUNTIME_LABELS[runtime.name]} ${runtime.version}`,
    usesSudo && 'sudo',
    ageSec < 1 ? 'updated just now' : `updated ${formatDuration(ageSec * SECOND_MS)} ago`,
  ];
  return (
    <Row gap={0} style={styles.footer}>
      <AppText variant="footnote" color="foregroundTertiary">
        {totalTexts.filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="footnote" color={isStale ? 'statusWarning' : 'foregroundTertiary'}>
        {sourceTexts.filter(Boolean).join(' · ')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
