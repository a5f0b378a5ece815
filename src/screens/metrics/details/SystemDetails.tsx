import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Fill, Row, Section, UsageBar } from '../../../components/ui';
import { formatLoadAverages, formatPercent } from '../../../services/metrics/metricFormat';
import type { FileSystemUsage, MemoryUsage, MetricReading } from '../../../services/metrics/types';
import { getUsageTone, spacing, TONES } from '../../../theme';
import { formatBytes, formatDuration } from '../../../utils/format';

function formatSwap({ usedBytes, totalBytes }: MemoryUsage): string {
  return totalBytes === 0 ? 'Off' : `${formatBytes(usedBytes)} of ${formatBytes(totalBytes)} used`;
}

function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible style={styles.row}>
      <AppText color="foregroundSecondary">{label}</AppText>
      <AppText variant="bodyStrong" style={styles.factValue}>
        {value}
      </AppText>
    </Row>
  );
}

function FileSystemRow({ usage }: { usage: FileSystemUsage }): ReactNode {
  const { mountPath, device, usedPct, availableBytes, totalBytes } = usage;
  const tone = getUsageTone(usedPct);
  return (
    <View accessible style={[styles.row, styles.fileSystem]}>
      <Row>
        <Fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {mountPath}
          </AppText>
        </Fill>
        <AppText variant="bodyStrong" color={tone === 'neutral' ? 'foreground' : TONES[tone].text}>
          {formatPercent(usedPct)}
        </AppText>
      </Row>
      <UsageBar percent={usedPct} tone={tone} accessibilityLabel={`${mountPath} usage`} />
      <Row>
        <Fill>
          <AppText
            variant="monospaceSmall"
            color="foregroundTertiary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {device}
          </AppText>
        </Fill>
        <AppText variant="footnote" color="foregroundTertiary">
          {formatBytes(availableBytes)} free of {formatBytes(totalBytes)}
        </AppText>
      </Row>
    </View>
  );
}

export function SystemDetails({ reading }: { reading: MetricReading }): ReactNode {
  const { uptimeSec, loadAverages, swap, fileSystems } = reading;
  const hasFacts = uptimeSec !== null || loadAverages !== null || swap !== null;
  return (
    <View style={styles.sections}>
      {hasFacts && (
        <Section title="System">
          {uptimeSec !== null && (
            <FactRow label="Uptime" value={formatDuration(uptimeSec * 1000)} />
          )}
          {loadAverages && (
            <FactRow label="Load average" value={formatLoadAverages(loadAverages)} />
          )}
          {swap && <FactRow label="Swap" value={formatSwap(swap)} />}
        </Section>
      )}
      {fileSystems.length > 0 && (
        <Section title="File systems">
          {fileSystems.map(usage => (
            <FileSystemRow key={usage.device} usage={usage} />
          ))}
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, paddingTop: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  factValue: { flex: 1, textAlign: 'right' },
  fileSystem: { gap: 6 },
});
