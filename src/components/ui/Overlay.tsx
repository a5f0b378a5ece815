import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useUiStores } from '../../hooks/useUiStores';
import { createThemedStyles } from '../../theme';
import { Portal } from './Portal';

const ENTRANCE_DURATION_MS = 180;
/** Where the content starts, relative to its final position, in points. */
const ENTRANCE_OFFSETS = {
  none: { x: 0, y: 0 },
  bottom: { x: 0, y: 32 },
  left: { x: -48, y: 0 },
  right: { x: 48, y: 0 },
};

interface Props {
  accessibilityLabel: string;
  /** Called for a tap on the backdrop and for VoiceOver's escape gesture. */
  onDismiss?(): void;
  entersFrom?: keyof typeof ENTRANCE_OFFSETS;
  /** Positions the children within the window. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function OverlayLayer({
  accessibilityLabel,
  onDismiss,
  entersFrom = 'none',
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const offset = ENTRANCE_OFFSETS[entersFrom];
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: offset.x * (1 - progress.get()) },
      { translateY: offset.y * (1 - progress.get()) },
    ],
  }));

  // Reanimated skips the animation under Reduce Motion.
  useEffect(() => progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS })), [progress]);

  return (
    <View
      // React Native would flatten this view, and its escape handler with it.
      collapsable={false}
      role="dialog"
      aria-label={accessibilityLabel}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable accessible={false} onPress={() => onDismiss?.()} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, style, contentStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

/**
 * Covers the window with a backdrop and `children`. Unlike a native modal, it can open over another
 * overlay, and it stays behind the lock screen.
 */
export function Overlay(props: Props): ReactNode {
  const { overlays } = useUiStores();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal store={overlays}>
      <OverlayLayer {...props} />
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
