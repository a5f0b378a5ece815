import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TONES, useTheme, type Tone } from '../../theme';
import { Icon } from './Icon';

const SHAPES = {
  tile: { size: 36, borderRadius: radius.tile, iconSize: 20 },
  circle: { size: 56, borderRadius: 28, iconSize: 26 },
  largeCircle: { size: 80, borderRadius: 40, iconSize: 36 },
};

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  shape?: keyof typeof SHAPES;
  isSelected?: boolean;
}

export function IconTile({ icon, tone = 'primary', shape = 'tile', isSelected }: Props): ReactNode {
  const { colors } = useTheme();
  const { size, borderRadius, iconSize } = SHAPES[shape];
  const backgroundColor = colors[isSelected ? 'primaryFill' : TONES[tone].tint];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon icon={icon} size={iconSize} color={isSelected ? 'onPrimary' : TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
