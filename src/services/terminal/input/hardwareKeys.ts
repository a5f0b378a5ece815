import type { HardwareKeyEvent } from '../../../types/nativeViews';
import { NO_MODIFIERS, type Key, type KeyModifiers, type KeyName } from './keyEncoding';

/** By USB HID usage ID. */
const KEY_NAMES_BY_CODE: Record<number, KeyName | undefined> = {
  0x28: 'enter',
  0x29: 'escape',
  0x2a: 'backspace',
  0x2b: 'tab',
  0x3a: 'f1',
  0x3b: 'f2',
  0x3c: 'f3',
  0x3d: 'f4',
  0x3e: 'f5',
  0x3f: 'f6',
  0x40: 'f7',
  0x41: 'f8',
  0x42: 'f9',
  0x43: 'f10',
  0x44: 'f11',
  0x45: 'f12',
  0x49: 'insert',
  0x4a: 'home',
  0x4b: 'pageUp',
  0x4c: 'delete',
  0x4d: 'end',
  0x4e: 'pageDown',
  0x4f: 'right',
  0x50: 'left',
  0x51: 'down',
  0x52: 'up',
  0x58: 'enter',
};
const KEY_CODE_A = 0x04;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** With Control or Option, iOS does not report the shifted symbol, so the US layout is assumed. */
const UNSHIFTED_SYMBOLS = "`1234567890-=[]\\;',./";
const SHIFTED_SYMBOLS = '~!@#$%^&*()_+{}|:"<>?';

/** Symbols that many layouts type with Option, such as `|` and `@` on the German one. */
const OPTION_SYMBOL_PATTERN = /^[@#$^`~|\\[\]{}]$/;

/** Cmd supplies the keys that iPad keyboards lack. */
const KEY_NAMES_BY_COMMAND_KEY: Record<string, KeyName | undefined> = {
  '.': 'escape',
  left: 'home',
  right: 'end',
  up: 'pageUp',
  down: 'pageDown',
};

export type ShortcutName =
  | 'copy'
  | 'paste'
  | 'selectAll'
  | 'find'
  | 'clear'
  | 'askAi'
  | 'runSnippet'
  | 'newTab'
  | 'closeTab'
  | 'previousTab'
  | 'nextTab'
  | 'increaseFontSize'
  | 'decreaseFontSize';

const SHORTCUT_NAMES_BY_COMMAND_KEY: Record<string, ShortcutName | undefined> = {
  c: 'copy',
  v: 'paste',
  a: 'selectAll',
  f: 'find',
  k: 'clear',
  i: 'askAi',
  j: 'runSnippet',
  t: 'newTab',
  w: 'closeTab',
  '[': 'previousTab',
  '{': 'previousTab',
  ']': 'nextTab',
  '}': 'nextTab',
  '=': 'increaseFontSize',
  '+': 'increaseFontSize',
  '-': 'decreaseFontSize',
};

export type Shortcut = { name: ShortcutName } | { tabIndex: number };

export type HardwareKeyAction = { key: Key; modifiers: KeyModifiers } | { shortcut: Shortcut };

/** On a non-Latin layout, a letter key counts as the Latin letter in its position. */
function getBaseCharacter({ baseCharacters, keyCode }: HardwareKeyEvent): string {
  const isAscii = /^[ -~]$/.test(baseCharacters);
  return isAscii ? baseCharacters.toLowerCase() : (LETTERS[keyCode - KEY_CODE_A] ?? baseCharacters);
}

function interpretCommandKey(commandKey: string): HardwareKeyAction | null {
  const keyName = KEY_NAMES_BY_COMMAND_KEY[commandKey];
  if (keyName) {
    return { key: { name: keyName }, modifiers: NO_MODIFIERS };
  }
  if (/^[1-9]$/.test(commandKey)) {
    return { shortcut: { tabIndex: Number(commandKey) - 1 } };
  }
  const name = SHORTCUT_NAMES_BY_COMMAND_KEY[commandKey];
  return name ? { shortcut: { name } } : null;
}

/** Returns null for a key that means nothing to a terminal. */
export function interpretHardwareKey(event: HardwareKeyEvent): HardwareKeyAction | null {
  const { hasShift, hasControl, hasAlt, characters } = event;
  const modifiers = { hasShift, hasControl, hasAlt };
  const name = KEY_NAMES_BY_CODE[event.keyCode];
  const base = getBaseCharacter(event);
  if (event.hasCommand) {
    return interpretCommandKey(name ?? base);
  }
  if (name) {
    return { key: { name }, modifiers };
  }
  if (!base) {
    return null;
  }
  const text = hasShift
    ? (SHIFTED_SYMBOLS[UNSHIFTED_SYMBOLS.indexOf(base)] ?? base.toUpperCase())
    : base;
  if (hasAlt && !hasControl && characters !== text && OPTION_SYMBOL_PATTERN.test(characters)) {
    return { key: { text: characters }, modifiers: NO_MODIFIERS };
  }
  return { key: { text }, modifiers };
}
