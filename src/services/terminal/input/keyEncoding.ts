export interface KeyModifiers {
  hasShift: boolean;
  hasControl: boolean;
  hasAlt: boolean;
}

export const NO_MODIFIERS: KeyModifiers = { hasShift: false, hasControl: false, hasAlt: false };

const ESC = '\x1b';

/**
 * xterm's encodings. A `cursor` key follows the application cursor keys mode, an `ss3` key is
 * `ESC O code`, and a `tilde` key is `ESC [ code ~`.
 */
const NAMED_KEYS = {
  enter: { kind: 'character', code: '\r' },
  tab: { kind: 'character', code: '\t' },
  escape: { kind: 'character', code: ESC },
  backspace: { kind: 'character', code: '\x7f' },
  up: { kind: 'cursor', code: 'A' },
  down: { kind: 'cursor', code: 'B' },
  right: { kind: 'cursor', code: 'C' },
  left: { kind: 'cursor', code: 'D' },
  end: { kind: 'cursor', code: 'F' },
  home: { kind: 'cursor', code: 'H' },
  insert: { kind: 'tilde', code: '2' },
  delete: { kind: 'tilde', code: '3' },
  pageUp: { kind: 'tilde', code: '5' },
  pageDown: { kind: 'tilde', code: '6' },
  f1: { kind: 'ss3', code: 'P' },
  f2: { kind: 'ss3', code: 'Q' },
  f3: { kind: 'ss3', code: 'R' },
  f4: { kind: 'ss3', code: 'S' },
  f5: { kind: 'tilde', code: '15' },
  f6: { kind: 'tilde', code: '17' },
  f7: { kind: 'tilde', code: '18' },
  f8: { kind: 'tilde', code: '19' },
  f9: { kind: 'tilde', code: '20' },
  f10: { kind: 'tilde', code: '21' },
  f11: { kind: 'tilde', code: '23' },
  f12: { kind: 'tilde', code: '24' },
} as const;

export type KeyName = keyof typeof NAMED_KEYS;

/** A named key, or the text that a key types. */
export type Key = { name: KeyName } | { text: string };

/** The control characters of the keys outside the ASCII range from `@` to `~`. */
const CONTROL_ALIASES = new Map([
  [' ', '\x00'],
  ['2', '\x00'],
  ['3', '\x1b'],
  ['4', '\x1c'],
  ['5', '\x1d'],
  ['6', '\x1e'],
  ['7', '\x1f'],
  ['-', '\x1f'],
  ['/', '\x1f'],
  ['8', '\x7f'],
  ['?', '\x7f'],
]);

function applyControl(text: string): string {
  return /^[@-~]$/.test(text)
    ? String.fromCharCode(text.charCodeAt(0) & 0x1f)
    : (CONTROL_ALIASES.get(text) ?? text);
}

/** Returns what xterm sends for `key`. Alt acts as Meta. */
export function encodeKey(
  key: Key,
  { hasShift, hasControl, hasAlt }: KeyModifiers,
  usesApplicationCursorKeys: boolean,
): string {
  const metaPrefix = hasAlt ? ESC : '';
  if ('text' in key) {
    return metaPrefix + (hasControl ? applyControl(key.text) : key.text);
  }
  if (key.name === 'tab' && hasShift) {
    return `${metaPrefix}${ESC}[Z`;
  }
  if (key.name === 'backspace' && hasControl) {
    return `${metaPrefix}\b`;
  }
  const { kind, code } = NAMED_KEYS[key.name];
  if (kind === 'character') {
    return metaPrefix + code;
  }
  const modifierMask = (hasShift ? 1 : 0) | (hasAlt ? 2 : 0) | (hasControl ? 4 : 0);
  if (kind === 'tilde') {
    return modifierMask ? `${ESC}[${code};${modifierMask + 1}~` : `${ESC}[${code}~`;
  }
  if (modifierMask) {
    return `${ESC}[1;${modifierMask + 1}${code}`;
  }
  return kind === 'ss3' || usesApplicationCursorKeys ? `${ESC}O${code}` : `${ESC}[${code}`;
}
