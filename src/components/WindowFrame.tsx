import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';

/**
 * Shrinks the whole app to the space above a docked keyboard, so no screen avoids the keyboard
 * itself. The safe area is measured inside that space, where the bottom inset is then 0.
 */
export function WindowFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.frame}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.screenBackground },
}));
