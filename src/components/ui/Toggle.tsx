import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, spacing, TOUCH_TARGET } from '../../theme';
import { AppText } from './AppText';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

interface ToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

function ToggleTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A label and a switch that form one touch target. */
export function Toggle({
  label,
  isOn,
  onChange,
  isDisabled,
}: ToggleProps & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.toggle}
    >
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}

/** A list row that is one switch. */
export function ToggleRow({
  isOn,
  onChange,
  ...rowProps
}: ToggleProps & Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'>): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={<ToggleTrack isOn={isOn} />}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  toggle: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  track: {
    width: 51,
    height: 31,
    padding: 2,
    borderRadius: 16,
    backgroundColor: colors.toggleTrack,
  },
  trackOn: { backgroundColor: colors.primaryFill },
  thumb: { width: 27, height: 27, borderRadius: 14, backgroundColor: colors.thumb },
}));
