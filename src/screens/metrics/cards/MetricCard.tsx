import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Fill, Icon, IconTile, Row, Spinner } from '../../../components/ui';
import { spacing, TONES, type Tone } from '../../../theme';
import { formatTime } from '../../../utils/format';
import { MetricChart } from '../chart/MetricChart';
import type { ChartModel } from '../chart/types';

/** What the grid passes to each of its cards. */
export interface CardFrame {
  title: string;
  chart: ChartModel;
  /** Moves the subtitle and the badge below the title. */
  isNarrow: boolean;
  /** Whether this chart has stopped while the others are live. */
  isOutdated: boolean;
  /** Shown in place of a chart that has no samples. */
  placeholder: { message: string; isLoading?: boolean };
}

interface Figure {
  text: string;
  arrow?: { icon: LucideIcon; tone: Tone; label: string };
}

interface Props {
  frame: CardFrame;
  icon: LucideIcon;
  subtitle: ReactNode;
  /** The latest values. They share `unit`. */
  figures: Figure[];
  unit: string;
  badge?: ReactNode;
}

function LatestValues({
  figures,
  unit,
  frame,
}: Pick<Props, 'figures' | 'unit' | 'frame'>): ReactNode {
  const isCrowded = frame.isNarrow && figures.length > 1;
  const label = figures.map(({ text, arrow }) => `${arrow?.label ?? frame.title} ${text} ${unit}`);
  return (
    <Row accessible role="group" aria-label={label.join(', ')} gap={isCrowded ? 6 : spacing.md}>
      {figures.map(({ text, arrow }, index) => (
        <Row key={index} gap={isCrowded ? 0 : spacing.xs}>
          {arrow && (
            <Icon icon={arrow.icon} size={isCrowded ? 14 : 16} color={TONES[arrow.tone].graphic} />
          )}
          <AppText variant={isCrowded ? 'title' : 'metricValue'}>
            {text}
            {index === figures.length - 1 && (
              <AppText variant="detail" color="foregroundTertiary">{` ${unit}`}</AppText>
            )}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

export function MetricCard({ frame, icon, subtitle, figures, unit, badge }: Props): ReactNode {
  const { title, chart, isNarrow, isOutdated, placeholder } = frame;
  const { statistics } = chart.lines[0].series;
  const hasSamples = statistics !== null;
  const subtitleText =
    hasSamples && subtitle ? (
      <AppText
        variant="footnote"
        color="foregroundTertiary"
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {isOutdated ? `Last value at ${formatTime(statistics.latest.time)}` : subtitle}
      </AppText>
    ) : null;
  return (
    <Card style={[styles.card, (hasSamples || placeholder.isLoading) && styles.fullHeight]}>
      <Row gap={isNarrow ? spacing.sm : spacing.md}>
        <IconTile icon={icon} tone={chart.lines[0].tone} />
        <Fill style={styles.titles}>
          <AppText role="heading" variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          {!isNarrow && subtitleText}
        </Fill>
        {!isNarrow && badge}
        {hasSamples && <LatestValues figures={figures} unit={unit} frame={frame} />}
      </Row>
      {isNarrow && (
        <Row style={styles.subtitleRow}>
          <Fill>{subtitleText}</Fill>
          {badge}
        </Row>
      )}
      {hasSamples ? (
        <MetricChart title={title} model={chart} />
      ) : (
        <View style={styles.placeholder}>
          {placeholder.isLoading && <Spinner />}
          <AppText variant="detail" color="foregroundTertiary" isCentered>
            {placeholder.message}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10, padding: spacing.lg, paddingBottom: 10 },
  fullHeight: { height: 286 },
  titles: { gap: spacing.xxs },
  subtitleRow: { minHeight: 24, marginVertical: -6 },
  placeholder: {
    flexGrow: 1,
    paddingTop: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xxl,
  },
});
