import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { createThemedStyles, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  isSubtitleCode?: boolean;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the chevron. VoiceOver cannot reach a control inside a row that has `onPress`. */
  accessory?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  isSubtitleCode,
  icon,
  tone,
  accessory,
  isSelected,
  isDisabled,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const rowStyle = [styles.row, isSelected && styles.selected];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} isSelected={isSelected} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant={isSubtitleCode ? 'monospaceSmall' : 'footnote'}
            color="foregroundTertiary"
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );
  if (!pressableProps.onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={isDisabled}
      style={rowStyle}
      {...pressableProps}
    >
      {content}
      {accessory === undefined && <Icon icon={ChevronRight} size={18} color="foregroundTertiary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.controlBackground },
  texts: { flex: 1, gap: spacing.xxs },
}));
