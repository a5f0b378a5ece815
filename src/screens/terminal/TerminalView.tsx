import { useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useTerminalAppearance } from '../../hooks/useTerminalAppearance';
import { calculateGrid } from '../../services/terminal/display/grid';
import type { Shortcut } from '../../services/terminal/input/hardwareKeys';
import type { TerminalKeyboard } from '../../services/terminal/input/TerminalKeyboard';
import type { TerminalSession } from '../../services/terminal/TerminalSession';
import { spacing } from '../../theme';
import { KeyboardInput } from './KeyboardInput';
import { TerminalSurface } from './TerminalSurface';
import { useBellFeedback } from './useBellFeedback';
import { useFloatingKeyboardInsets } from './useFloatingKeyboardInsets';
import type { TerminalFocus } from './useTerminalFocus';

/** A panel never squeezes the terminal below about two rows. */
const MIN_HEIGHT = 60;

interface Props {
  serverId: string;
  session: TerminalSession;
  keyboard: TerminalKeyboard;
  focus: TerminalFocus;
  onShortcut(shortcut: Shortcut): void;
  onExplain(text: string): void;
}

/** Fits the terminal to the available space. */
export function TerminalView({
  serverId,
  session,
  keyboard,
  focus,
  onShortcut,
  onExplain,
}: Props): ReactNode {
  const terminals = useServices().terminals.getServerTerminals(serverId);
  const appearance = useTerminalAppearance(serverId);
  const { theme, fontSize, lineHeight } = appearance;
  const pixelRatio = useWindowDimensions().scale;
  const horizontalPadding = useLayout().isCompact ? spacing.md : spacing.xl;
  const isVisible = useIsVisible();
  const frameRef = useRef<View>(null);
  const keyboardInsets = useFloatingKeyboardInsets(frameRef, focus.isFocused);
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const grid = useMemo(
    () =>
      size && calculateGrid({ ...size, horizontalPadding, pixelRatio }, { fontSize, lineHeight }),
    [fontSize, horizontalPadding, lineHeight, pixelRatio, size],
  );

  useBellFeedback(session.model.emulator);
  useLayoutEffect(() => terminals.setTheme(theme), [terminals, theme]);
  useLayoutEffect(() => {
    // A hidden terminal keeps its size, whatever the keyboard of another tab does to the layout.
    if (grid && isVisible) {
      terminals.resize({ columnCount: grid.columnCount, rowCount: grid.rowCount });
    }
  }, [grid, isVisible, terminals]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that the navigator has detached measures 0.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      ref={frameRef}
      style={[styles.frame, { backgroundColor: theme.background }, keyboardInsets]}
    >
      <View testID="terminalView" onLayout={handleLayout} style={styles.content}>
        {grid && (
          <>
            <TerminalSurface
              session={session}
              grid={grid}
              appearance={appearance}
              focus={focus}
              onExplain={onExplain}
            />
            <KeyboardInput
              model={session.model}
              keyboard={keyboard}
              focus={focus}
              grid={grid}
              theme={theme}
              onShortcut={onShortcut}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: MIN_HEIGHT },
  content: { flex: 1, overflow: 'hidden' },
});
