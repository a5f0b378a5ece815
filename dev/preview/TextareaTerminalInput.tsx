import {
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import type { HardwareKeyEvent, TerminalInputProps } from '../../src/types/nativeViews';

/** `KeyboardEvent.code` values in the order of their USB HID usage IDs, from 0x04. */
const KEY_CODES = [
  ...Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ', letter => `Key${letter}`),
  ...Array.from('1234567890', digit => `Digit${digit}`),
  ...`Enter Escape Backspace Tab Space Minus Equal BracketLeft BracketRight Backslash IntlHash
    Semicolon Quote Backquote Comma Period Slash CapsLock F1 F2 F3 F4 F5 F6 F7 F8 F9 F10 F11 F12
    PrintScreen ScrollLock Pause Insert Home PageUp Delete End PageDown
    ArrowRight ArrowLeft ArrowDown ArrowUp
    NumLock NumpadDivide NumpadMultiply NumpadSubtract NumpadAdd NumpadEnter`.split(/\s+/),
];
const FIRST_USAGE_ID = 0x04;

const HIDDEN_STYLE: CSSProperties = {
  position: 'absolute',
  width: 1,
  height: 1,
  padding: 0,
  border: 0,
  opacity: 0,
  pointerEvents: 'none',
};

function convertKeyEvent(event: KeyboardEvent): HardwareKeyEvent {
  const characters = event.key.length === 1 ? event.key : '';
  // On a Mac, Option changes `key`, so the letter comes from the key's position.
  const letter = event.altKey ? /^(?:Key|Digit)(.)$/.exec(event.code)?.[1] : undefined;
  return {
    keyCode: KEY_CODES.indexOf(event.code) + FIRST_USAGE_ID,
    characters,
    baseCharacters: (letter ?? characters).toLowerCase(),
    hasShift: event.shiftKey,
    hasControl: event.ctrlKey,
    hasAlt: event.altKey,
    hasCommand: event.metaKey,
  };
}

/** Stands in for the native input view, and follows the contract of `TerminalInputProps`. */
export function TextareaTerminalInput(props: TerminalInputProps): ReactNode {
  const textareaRef = useRef<HTMLTextAreaElement>(null);

  useLayoutEffect(() => {
    if (props.isFocused) {
      textareaRef.current?.focus({ preventScroll: true });
    } else {
      textareaRef.current?.blur();
    }
  }, [props.isFocused]);

  function commitText(textarea: HTMLTextAreaElement): void {
    const text = textarea.value;
    textarea.value = '';
    if (text !== '') {
      props.onText(text);
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const hasModifier =
      (event.ctrlKey || event.altKey || event.metaKey) && !event.getModifierState('AltGraph');
    const producesText = event.key.length === 1 || event.key === 'Dead' || event.key === 'Process';
    if (
      !event.nativeEvent.isComposing &&
      KEY_CODES.includes(event.code) &&
      (hasModifier || !producesText)
    ) {
      event.preventDefault();
      if (!event.repeat) {
        props.onKeyDown(convertKeyEvent(event));
      }
    }
  }

  // A browser moves the focus to whatever is pressed. On iOS, only a text field takes it.
  useLayoutEffect(() => {
    function keepFocus(event: MouseEvent): void {
      if (props.isFocused && !(event.target as Element).matches('input, textarea')) {
        event.preventDefault();
      }
    }
    document.addEventListener('mousedown', keepFocus);
    return () => document.removeEventListener('mousedown', keepFocus);
  }, [props.isFocused]);

  return (
    <textarea
      ref={textareaRef}
      aria-label="Terminal input"
      autoCapitalize="off"
      autoCorrect="off"
      spellCheck={false}
      style={HIDDEN_STYLE}
      onFocus={() => props.onFocusChange(true)}
      onBlur={() => props.onFocusChange(false)}
      onKeyDown={handleKeyDown}
      onKeyUp={event => props.onKeyUp(convertKeyEvent(event))}
      onInput={event => event.nativeEvent.isComposing || commitText(event.currentTarget)}
      onCompositionUpdate={event => props.onMarkedText(event.data)}
      onCompositionEnd={event => {
        props.onMarkedText('');
        commitText(event.currentTarget);
      }}
    />
  );
}
