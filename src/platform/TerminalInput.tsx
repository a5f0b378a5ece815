import { TerminalInputView, type TerminalInputViewProps } from 'rackside-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { callback } from 'react-native-nitro-modules';
import type { TerminalInputProps } from '../types/nativeViews';

/** The bits of `UIKeyModifierFlags`. */
const SHIFT_FLAG = 1 << 17;
const CONTROL_FLAG = 1 << 18;
const ALTERNATE_FLAG = 1 << 19;
const COMMAND_FLAG = 1 << 20;

/** The HID usage IDs from this one up are Control, Shift, Option and Command themselves. */
const FIRST_MODIFIER_KEY_CODE = 0xe0;

/** For a key without text, UIKit reports a name such as `UIKeyInputUpArrow`. */
function removeKeyName(characters: string): string {
  return characters.startsWith('UIKeyInput') ? '' : characters;
}

export function TerminalInput(props: TerminalInputProps): ReactElement {
  const handleHardwareKey: TerminalInputViewProps['onHardwareKey'] = (
    isDown,
    keyCode,
    modifierFlags,
    characters,
    charactersIgnoringModifiers,
  ) => {
    if (keyCode >= FIRST_MODIFIER_KEY_CODE) {
      return;
    }
    const reportKey = isDown ? props.onKeyDown : props.onKeyUp;
    reportKey({
      keyCode,
      characters: removeKeyName(characters),
      baseCharacters: removeKeyName(charactersIgnoringModifiers),
      hasShift: (modifierFlags & SHIFT_FLAG) !== 0,
      hasControl: (modifierFlags & CONTROL_FLAG) !== 0,
      hasAlt: (modifierFlags & ALTERNATE_FLAG) !== 0,
      hasCommand: (modifierFlags & COMMAND_FLAG) !== 0,
    });
  };

  return (
    <TerminalInputView
      style={styles.input}
      isFocused={props.isFocused}
      onFocusChange={callback(props.onFocusChange)}
      onText={callback(props.onText)}
      onMarkedText={callback(props.onMarkedText)}
      onDeleteBackward={callback(props.onDeleteBackward)}
      onHardwareKey={callback(handleHardwareKey)}
    />
  );
}

const styles = StyleSheet.create({
  // A view that is hidden or ignores touches cannot become the first responder.
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1 },
});
