import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing, TOUCH_TARGET } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = spacing.xs;
/** Segments cannot wrap, so their labels grow less than other text. */
const MAX_LABEL_SCALE = 1.15;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface Props<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Spreads the segments over the available width, which may be narrow. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  segments,
  value,
  onChange,
  isStretched,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={[styles.track, style]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isStretched && styles.stretched, isSelected && styles.selected]}
          >
            {segment.icon && (
              <Icon
                icon={segment.icon}
                size={16}
                color={isSelected ? 'primary' : 'foregroundSecondary'}
              />
            )}
            <AppText
              variant="detailStrong"
              color={isSelected ? 'foreground' : 'foregroundSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBackground,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  // In Yoga, growing segments also widen a track that has no width of its own.
  stretched: { flexGrow: 1, paddingHorizontal: spacing.xxs },
  selected: { backgroundColor: colors.controlSelected, boxShadow: '0 1px 2px #0000001F' },
}));
