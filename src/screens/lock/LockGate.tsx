import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Fill } from '../../components/ui';
import { VisibilityContext } from '../../hooks/useIsVisible';
import { useServices } from '../../hooks/useServices';
import { LockScreen } from './LockScreen';

/** Hides `children` behind the lock screen. They stay mounted, so terminals and drafts survive. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, backgroundedAt } = useStore(useServices().appLock.store);
  // Concealed from the moment of leaving, since the first frame on return precedes the timeout check.
  const isConcealed = isLocked || backgroundedAt !== null;

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <Fill>
      <Fill
        collapsable={false}
        aria-hidden={isConcealed}
        // Focus events bubble, so this also reaches a field that mounts with autoFocus.
        onFocus={isLocked ? () => Keyboard.dismiss() : undefined}
        style={isConcealed && styles.concealed}
      >
        <VisibilityContext value={!isLocked}>{children}</VisibilityContext>
      </Fill>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  concealed: { opacity: 0, pointerEvents: 'none' },
});
