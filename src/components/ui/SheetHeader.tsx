import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Fill, Row } from './Row';
import { Separator } from './Separator';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onClose(): void;
}

export function SheetHeader({ title, subtitle, icon, tone, onClose }: SheetHeaderProps): ReactNode {
  return (
    <>
      <Row gap={spacing.md} style={styles.header}>
        {icon && <IconTile icon={icon} tone={tone} />}
        <Fill>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="footnote" color="foregroundTertiary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Fill>
        <IconButton icon={X} accessibilityLabel="Close" onPress={() => onClose()} />
      </Row>
      <Separator />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
