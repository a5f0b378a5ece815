import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, TONES, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { StatusDot } from './StatusDot';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  hasDot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusBadge({ label, tone, icon, hasDot, style }: Props): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  return (
    <Row gap={5} style={[styles.badge, { backgroundColor: colors[tint] }, style]}>
      {hasDot && <StatusDot tone={tone} isHollow={tone === 'neutral'} />}
      {icon && <Icon icon={icon} size={14} color={text} />}
      <AppText variant="footnoteStrong" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 24, paddingHorizontal: 9, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
