import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../../../theme';

export interface ValueRange {
  minimum: number;
  maximum: number;
  step: number;
}

interface Props {
  label: string;
  value: number;
  range: ValueRange;
  onChange(value: number): void;
}

export function ValueSlider({ label, value, range, onChange }: Props): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      minimumValue={range.minimum}
      maximumValue={range.maximum}
      step={range.step}
      onValueChange={onChange}
      minimumTrackTintColor={colors.primaryGraphic}
      maximumTrackTintColor={colors.separator}
      thumbTintColor={isDark ? colors.thumb : colors.primaryGraphic}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET },
});
