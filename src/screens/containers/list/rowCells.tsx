import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon, Row, UsageBar } from '../../../components/ui';
import { formatPort } from '../../../services/containers/containerOutput';
import type {
  ContainerHealth,
  ContainerInfo,
  ContainerStats,
  PortMapping,
} from '../../../services/containers/types';
import { getUsageTone, spacing, type ColorName, type Tone } from '../../../theme';
import { formatBytes } from '../../../utils/format';
import { formatCpuPercent } from '../containerLabels';
import { columnStyles } from './rowLayout';

const HEALTH_COLORS: Record<ContainerHealth, ColorName> = {
  healthy: 'primary',
  starting: 'statusWarning',
  unhealthy: 'statusError',
};

/** Any usage shows as at least a dot. */
const MIN_BAR_PERCENT = 7;

export interface Usage {
  text: string;
  percent: number;
  tone: Tone;
}

export function getCpuUsage(stats: ContainerStats | undefined): Usage | null {
  const percent = stats?.cpuPct ?? null;
  return percent === null
    ? null
    : { text: formatCpuPercent(percent), percent, tone: getUsageTone(percent, 'primary') };
}

export function getMemoryUsage(stats: ContainerStats | undefined): Usage | null {
  const { memoryBytes = null, memoryLimitBytes = null } = stats ?? {};
  if (memoryBytes === null) {
    return null;
  }
  const percent = memoryLimitBytes ? (100 * memoryBytes) / memoryLimitBytes : 0;
  return { text: formatBytes(memoryBytes), percent, tone: getUsageTone(percent, 'violet') };
}

/** Returns "Port 8080", or "Port 8080 +2" for three published ports. */
function summarizePorts(ports: PortMapping[]): string {
  const [firstPort, ...otherPorts] = ports.flatMap(port => port.hostPort ?? []);
  const suffix = otherPorts.length > 0 ? ` +${otherPorts.length}` : '';
  return firstPort ? `Port ${firstPort}${suffix}` : '';
}

interface NameCellProps {
  container: ContainerInfo;
  hasPortSummary: boolean;
  /** Shown at the end of the name's line. */
  accessory?: ReactNode;
}

export function NameCell({ container, hasPortSummary, accessory }: NameCellProps): ReactNode {
  const { name, image, health, state, ports } = container;
  return (
    <View>
      <Row>
        <Row gap={6} style={styles.nameLine}>
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            ellipsizeMode="middle"
            style={styles.shrinking}
          >
            {name}
          </AppText>
          {health && state === 'running' && (
            <Icon icon={HeartPulse} size={14} color={HEALTH_COLORS[health]} />
          )}
        </Row>
        {accessory}
      </Row>
      <Row>
        <AppText
          variant="monospaceSmall"
          color="foregroundTertiary"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.shrinking}
        >
          {image}
        </AppText>
        {hasPortSummary && (
          <AppText variant="footnote" color="foregroundSecondary" style={styles.portSummary}>
            {summarizePorts(ports)}
          </AppText>
        )}
      </Row>
    </View>
  );
}

export function PortsCell({ ports }: { ports: PortMapping[] }): ReactNode {
  const portTexts = ports.map(formatPort);
  const lines = ports.length > 2 ? [portTexts[0], `+${ports.length - 1} more`] : portTexts;
  return (
    <AppText
      variant="monospaceSmall"
      color={ports.length > 0 ? 'foregroundSecondary' : 'foregroundTertiary'}
      numberOfLines={2}
      style={columnStyles.ports}
    >
      {lines.join('\n') || '–'}
    </AppText>
  );
}

interface UsageCellProps {
  label: string;
  usage: Usage | null;
  /** Follows the value where there is no column header. */
  suffix?: string;
  isRightAligned?: boolean;
  style: StyleProp<ViewStyle>;
}

export function UsageCell({
  label,
  usage,
  suffix = '',
  isRightAligned,
  style,
}: UsageCellProps): ReactNode {
  return (
    <View style={[styles.usage, style]}>
      <AppText
        variant={isRightAligned ? 'detail' : 'footnote'}
        color={usage ? 'foreground' : 'foregroundTertiary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isRightAligned && styles.rightAligned}
      >
        {usage ? usage.text + suffix : '–'}
      </AppText>
      {usage && (
        <UsageBar
          accessibilityLabel={label}
          percent={usage.percent > 0 ? Math.max(usage.percent, MIN_BAR_PERCENT) : 0}
          tone={usage.tone}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  nameLine: { flex: 1 },
  shrinking: { flexShrink: 1 },
  portSummary: { flexShrink: 0 },
  usage: { gap: spacing.xs },
  rightAligned: { textAlign: 'right' },
});
