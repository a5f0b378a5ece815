import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, TONES, useTheme, type Tone } from '../../theme';
import { clampNumber } from '../../utils/clampNumber';

interface Props {
  percent: number;
  tone: Tone;
  accessibilityLabel: string;
}

/** A thin bar for resource usage and for progress. */
export function UsageBar({ percent, tone, accessibilityLabel }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[TONES[tone].graphic];
  const filledPercent = clampNumber(percent, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledPercent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${filledPercent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.separator },
  fill: { height: 4, borderRadius: 2 },
}));
