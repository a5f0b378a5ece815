import type { Ref } from 'react';

export interface HardwareKeyEvent {
  /** The USB HID usage ID, as in `UIKey.keyCode`. */
  keyCode: number;
  /** The text of the key with its modifiers applied, as in `UIKey.characters`. */
  characters: string;
  /** As in `UIKey.charactersIgnoringModifiers`. */
  baseCharacters: string;
  hasShift: boolean;
  hasControl: boolean;
  hasAlt: boolean;
  hasCommand: boolean;
}

/**
 * An invisible view that holds the keyboard focus for a terminal.
 *
 * A hardware key that produces no text (Enter, Tab, Backspace, Esc, arrows, function keys), or that
 * is pressed with Control, Option or Command, reaches only `onKeyDown` and `onKeyUp`, and does not
 * repeat. Every other key, and every key during a composition, reaches only the text callbacks.
 */
export interface TerminalInputProps {
  isFocused: boolean;
  onFocusChange(isFocused: boolean): void;
  /** Committed text. The software keyboard's Return key arrives as `\n`. */
  onText(text: string): void;
  /** The uncommitted text of an input method. Empty when the composition ends. */
  onMarkedText(text: string): void;
  /** The software keyboard's Delete key. */
  onDeleteBackward(): void;
  onKeyDown(event: HardwareKeyEvent): void;
  onKeyUp(event: HardwareKeyEvent): void;
}

export interface EditorHostHandle {
  /** Dispatches a `message` event on the page's `window`. */
  postMessage(message: string): void;
}

/**
 * Shows `html` with no navigation, and fills its parent. The page sends messages with
 * `window.ReactNativeWebView.postMessage`.
 */
export interface EditorHostProps {
  ref: Ref<EditorHostHandle>;
  html: string;
  backgroundColor: string;
  accessibilityLabel: string;
  onMessage(message: string): void;
  /** Called when iOS has ended the page's process. The host then loads `html` again. */
  onTerminate(): void;
}
