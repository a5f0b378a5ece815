import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';

interface Props {
  tone: Tone;
  isHollow?: boolean;
}

export function StatusDot({ tone, isHollow }: Props): ReactNode {
  const color = useTheme().colors[TONES[tone].graphic];
  return (
    <View style={[styles.dot, { borderColor: color }, !isHollow && { backgroundColor: color }]} />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1 },
});
