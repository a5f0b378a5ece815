import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Fill, Row, StatusBadge, UsageBar } from '../../../components/ui';
import { getUsageTone, spacing } from '../../../theme';
import { OS_FAMILIES } from '../osFamilies';
import type { CardContent, Usage } from './cardContent';
import { CpuSparkline, getPercentColor, ServerIdentity, ServerStatusDot } from './CardParts';

interface Props {
  content: CardContent;
  /** The swipe actions take part of the card's width. */
  isNarrowed: boolean;
}

function CpuRow({ content, isNarrowed }: Props): ReactNode {
  const { server, cpu, isActive } = content;
  if (server.osFamily === 'windows') {
    return (
      <Row style={styles.cpuRow}>
        <StatusBadge label="Limited support" tone="info" icon={Info} />
      </Row>
    );
  }
  return (
    <Row style={styles.cpuRow}>
      <Row gap={6} style={styles.cpuFigure}>
        <AppText
          variant="metricValue"
          color={cpu ? getPercentColor(cpu.percent, isActive) : 'foregroundTertiary'}
        >
          {cpu ? `${cpu.percent}%` : '–'}
        </AppText>
        <AppText variant="footnote" color="foregroundTertiary">
          {cpu?.label ?? 'CPU'}
        </AppText>
      </Row>
      <Fill style={styles.sparkline}>
        {!isNarrowed && <CpuSparkline content={content} width={120} height={44} />}
      </Fill>
    </Row>
  );
}

function UsageColumn({ label, percent }: Usage): ReactNode {
  return (
    <Fill style={styles.usage}>
      <Row gap={spacing.xs}>
        <AppText
          variant="footnote"
          color="foregroundTertiary"
          numberOfLines={1}
          style={styles.usageLabel}
        >
          {label}
        </AppText>
        <AppText variant="footnoteStrong" color={getPercentColor(percent, true)}>
          {percent}%
        </AppText>
      </Row>
      <UsageBar percent={percent} tone={getUsageTone(percent)} accessibilityLabel={label} />
    </Fill>
  );
}

/** A card of the grid in a medium or expanded window. */
export function WideCardBody({ content, isNarrowed }: Props): ReactNode {
  const { server, status, statusLabel, osLabel, usages, note } = content;
  return (
    <Card isPadded style={styles.card}>
      <Row gap={spacing.md}>
        <ServerIdentity content={content} />
      </Row>
      <CpuRow content={content} isNarrowed={isNarrowed} />
      <Row gap={isNarrowed ? spacing.sm : spacing.lg} style={styles.usageRow}>
        {usages.map(usage => (
          <UsageColumn key={usage.label} {...usage} />
        ))}
        {usages.length === 0 && (
          <AppText
            variant="detail"
            color="foregroundTertiary"
            numberOfLines={1}
            style={styles.note}
          >
            {note}
          </AppText>
        )}
      </Row>
      <Row gap={6}>
        <ServerStatusDot status={status} />
        <AppText variant="footnote" color="foregroundSecondary">
          {statusLabel}
        </AppText>
        <AppText
          variant="footnote"
          color="foregroundTertiary"
          numberOfLines={1}
          style={styles.osLabel}
        >
          {isNarrowed ? OS_FAMILIES[server.osFamily].label : osLabel}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 212, justifyContent: 'space-between' },
  cpuRow: { minHeight: 44, alignItems: 'flex-end' },
  cpuFigure: { alignItems: 'baseline' },
  // A narrow card clips the oldest samples.
  sparkline: { alignItems: 'flex-end', overflow: 'hidden' },
  usageRow: { minHeight: 34 },
  usage: { gap: 6 },
  usageLabel: { flex: 1 },
  note: { flex: 1 },
  osLabel: { flex: 1, textAlign: 'right' },
});
