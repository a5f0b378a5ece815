import { useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useKeyboardOverlap } from '../hooks/useKeyboardOverlap';
import { createThemedStyles } from '../theme';

/** iPadOS 26 draws a window's controls over its top corner, inside the plain safe area. */
function WindowControlsInset({ children }: { children: ReactNode }): ReactNode {
  const plainInsets = useSafeAreaInsets();
  const { top } = useSafeAreaInsets({ cornerAdaptation: 'vertical' });
  const insets = useMemo(() => ({ ...plainInsets, top }), [plainInsets, top]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}

/**
 * Shrinks the whole app to the space above a docked keyboard, so no screen avoids the keyboard
 * itself. The safe area is measured inside that space, where the bottom inset is then 0.
 */
export function WindowFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useKeyboardOverlap();
  return (
    <GestureHandlerRootView style={[styles.frame, { paddingBottom }]}>
      <SafeAreaProvider>
        <WindowControlsInset>{children}</WindowControlsInset>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.screenBackground },
}));
