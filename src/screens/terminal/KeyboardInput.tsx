import { useEffect, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { TerminalModel } from '../../services/terminal/createTerminalModel';
import { getCellOrigin, type Grid } from '../../services/terminal/display/grid';
import type { Shortcut } from '../../services/terminal/input/hardwareKeys';
import type { TerminalKeyboard } from '../../services/terminal/input/TerminalKeyboard';
import { fonts } from '../../theme';
import type { HardwareKeyEvent } from '../../types/nativeViews';
import type { TerminalTheme } from '../../types/terminalTheme';
import type { TerminalFocus } from './useTerminalFocus';

interface Props {
  model: TerminalModel;
  keyboard: TerminalKeyboard;
  focus: TerminalFocus;
  grid: Grid;
  theme: TerminalTheme;
  onShortcut(shortcut: Shortcut): void;
}

/** Holds the keyboard focus, and shows an input method's uncommitted text at the cursor. */
export function KeyboardInput({
  model,
  keyboard,
  focus,
  grid,
  theme,
  onShortcut,
}: Props): ReactNode {
  const { TerminalInput } = useServices().platform;
  const markedText = useStore(keyboard.store, state => state.markedText);
  const { cursorX, cursorY } = model.emulator.buffer;
  const { x, y } = getCellOrigin(grid, 0, { lineIndex: cursorY, columnIndex: cursorX });
  const maxLeft = grid.width - markedText.length * grid.fontSize;

  useEffect(() => {
    model.input.sendFocus(focus.isFocused);
    // A key's release is not reported once the focus has gone.
    return () => keyboard.stopRepeat();
  }, [focus.isFocused, keyboard, model]);

  function handleKeyDown(event: HardwareKeyEvent): void {
    const shortcut = keyboard.handleKeyDown(event);
    if (shortcut) {
      onShortcut(shortcut);
    }
  }

  function handleMarkedText(text: string): void {
    keyboard.setMarkedText(text);
    if (text !== '') {
      model.input.scrollToEnd();
    }
  }

  return (
    <View style={[styles.anchor, { left: Math.max(0, Math.min(x, maxLeft)), top: y }]}>
      <TerminalInput
        isFocused={focus.isFocused}
        onFocusChange={isFocused => {
          keyboard.stopRepeat();
          focus.handleFocusChange(isFocused);
        }}
        onText={text => keyboard.typeText(text)}
        onMarkedText={handleMarkedText}
        onDeleteBackward={() => keyboard.pressKey({ name: 'backspace' })}
        onKeyDown={handleKeyDown}
        onKeyUp={event => keyboard.handleKeyUp(event)}
      />
      {markedText !== '' && (
        <Text
          allowFontScaling={false}
          style={[
            styles.markedText,
            {
              fontSize: grid.fontSize,
              lineHeight: grid.cellHeight,
              color: theme.foreground,
              backgroundColor: theme.selection,
            },
          ]}
        >
          {markedText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  markedText: { fontFamily: fonts.monospace, textDecorationLine: 'underline' },
});
