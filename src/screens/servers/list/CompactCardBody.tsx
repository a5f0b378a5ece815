import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, Row, StatusBadge } from '../../../components/ui';
import { spacing } from '../../../theme';
import { OS_FAMILIES } from '../osFamilies';
import type { CardContent } from './cardContent';
import { CpuSparkline, getPercentColor, ServerIdentity, ServerStatusDot } from './CardParts';

/** In a narrower window, the name needs the sparkline's space. */
const MIN_SPARKLINE_WINDOW_WIDTH = 370;
const WAKE_BUTTON_WIDTH = 108;

function CpuSummary({ content }: { content: CardContent }): ReactNode {
  const hasSparkline = useWindowDimensions().width >= MIN_SPARKLINE_WINDOW_WIDTH;
  const { cpu, isActive } = content;
  return (
    cpu && (
      <>
        {hasSparkline && <CpuSparkline content={content} width={66} height={32} />}
        <View style={styles.cpuFigure}>
          <AppText variant="heading" color={getPercentColor(cpu.percent, isActive)}>
            {cpu.percent}%
          </AppText>
          <AppText variant="footnote" color="foregroundTertiary">
            {cpu.label}
          </AppText>
        </View>
      </>
    )
  );
}

function UsageSummary({
  content: { server, isActive, usages, note },
}: {
  content: CardContent;
}): ReactNode {
  if (server.osFamily === 'windows' && isActive) {
    return <StatusBadge label="Limited support" tone="info" icon={Info} style={styles.badge} />;
  }
  if (usages.length === 0) {
    return (
      <AppText variant="footnote" color="foregroundTertiary" numberOfLines={1} style={styles.note}>
        {note}
      </AppText>
    );
  }
  return (
    <Row gap={spacing.md}>
      {usages.map(({ label, percent }) => (
        <Row key={label} gap={6}>
          <AppText variant="footnote" color="foregroundTertiary">
            {label}
          </AppText>
          <AppText variant="footnoteStrong" color={getPercentColor(percent, isActive)}>
            {percent}%
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

interface Props {
  content: CardContent;
  /** Leaves the CPU's space free for the button, which the caller draws over the card. */
  hasWakeButton: boolean;
}

/** A card of the single column in a compact window. */
export function CompactCardBody({ content, hasWakeButton }: Props): ReactNode {
  const { server, status, statusLabel } = content;
  return (
    <Card style={styles.card}>
      <Row gap={spacing.md} style={[styles.header, hasWakeButton && styles.headerWithButton]}>
        <ServerIdentity content={content} />
        {!hasWakeButton && <CpuSummary content={content} />}
      </Row>
      <Row gap={spacing.xs} style={styles.footer}>
        <Row gap={6}>
          <ServerStatusDot status={status} />
          <AppText variant="footnote" color="foregroundSecondary">
            {statusLabel}
            <AppText variant="footnote" color="foregroundTertiary">
              {` · ${OS_FAMILIES[server.osFamily].label}`}
            </AppText>
          </AppText>
        </Row>
        <UsageSummary content={content} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: 15, paddingVertical: 14 },
  header: { minHeight: 42 },
  headerWithButton: { paddingRight: WAKE_BUTTON_WIDTH },
  cpuFigure: { minWidth: 50, alignItems: 'flex-end' },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
  note: { maxWidth: '60%' },
  badge: { marginVertical: -spacing.xs },
});
