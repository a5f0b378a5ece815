import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { radius, spacing, TONES, useTheme } from '../../../theme';
import type { ServerAction } from './useServerActions';

const BUTTON_WIDTH = 84;
/** A finger that moves this far sideways swipes. One that moves this far vertically first scrolls. */
const DRAG_THRESHOLD = 12;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
const SETTLE_ANIMATION = { duration: 180 };

function SwipeButton({ action, onPress }: { action: ServerAction; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  const { label, icon, detail, shortDetail, isDisabled, isDestructive } = action;
  const enabledTone = isDestructive ? 'error' : 'primary';
  const { text, tint } = TONES[isDisabled ? 'neutral' : enabledTone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[tint] }]}>
      <Touchable
        accessibilityHint={detail}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.button, !isDisabled && styles.enabledButton]}
      >
        {icon && <Icon icon={icon} size={22} color={text} />}
        <AppText variant="detailStrong" color={text}>
          {label}
        </AppText>
      </Touchable>
      {shortDetail !== undefined && (
        <AppText variant="footnote" color="foregroundTertiary" maxFontSizeMultiplier={1} isCentered>
          {shortDetail}
        </AppText>
      )}
    </View>
  );
}

interface Props {
  actions: ServerAction[];
  /** In a grid, the buttons stack and the card narrows, because it has no room to slide aside. */
  isStacked: boolean;
  /** True from the start of a swipe until the actions close. */
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  children: ReactNode;
}

export function SwipeActions({
  actions,
  isStacked,
  isOpen,
  onOpenChange,
  children,
}: Props): ReactNode {
  const openOffset = (BUTTON_WIDTH + spacing.sm) * (isStacked ? 1 : actions.length);
  const offset = useSharedValue(0);

  useEffect(() => {
    if (!isOpen) {
      offset.set(withTiming(0, SETTLE_ANIMATION));
    }
  }, [isOpen, offset]);

  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    enableTrackpadTwoFingerGesture: true,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onOpenChange, true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() - changeX, 0, openOffset));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const staysOpen = offset.get() - velocityX * FLICK_PROJECTION_SECONDS > openOffset / 2;
      offset.set(withTiming(staysOpen ? openOffset : 0, SETTLE_ANIMATION));
      scheduleOnRN(onOpenChange, staysOpen);
    },
  });
  const cardStyle = useAnimatedStyle(() =>
    isStacked ? { marginRight: offset.get() } : { transform: [{ translateX: -offset.get() }] },
  );

  function selectAction(action: ServerAction): void {
    onOpenChange(false);
    action.onSelect();
  }

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isOpen && (
          <View
            style={[
              styles.actions,
              !isStacked && styles.actionRow,
              { width: openOffset - spacing.sm },
            ]}
          >
            {actions.map(action => (
              <SwipeButton
                key={action.label}
                action={action}
                onPress={() => selectAction(action)}
              />
            ))}
          </View>
        )}
        <Animated.View style={cardStyle}>
          {children}
          {isOpen && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              onPress={() => onOpenChange(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, gap: spacing.sm },
  actionRow: { flexDirection: 'row' },
  tile: { flex: 1, justifyContent: 'center', borderRadius: radius.card },
  button: { alignItems: 'center', justifyContent: 'center', gap: 6 },
  enabledButton: { flex: 1 },
});
