import type { HardwareKeyEvent } from '../../src/types/nativeViews';

const KEY_CODES: Record<string, number> = { left: 0x50, up: 0x52, '.': 0x37, '1': 0x1e, '7': 0x24 };

/** Returns the event of a letter key, or of a key in `KEY_CODES`. */
export function buildKeyEvent(
  key: string,
  overrides: Partial<HardwareKeyEvent> = {},
): HardwareKeyEvent {
  const characters = key.length === 1 ? key : '';
  return {
    keyCode: KEY_CODES[key] ?? 0x04 + key.charCodeAt(0) - 'a'.charCodeAt(0),
    characters,
    baseCharacters: characters,
    hasShift: false,
    hasControl: false,
    hasAlt: false,
    hasCommand: false,
    ...overrides,
  };
}
