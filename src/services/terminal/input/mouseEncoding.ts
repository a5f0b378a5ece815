export type MouseAction = 'press' | 'release' | 'wheelUp' | 'wheelDown';

/** A cell of the screen, counted from 0. */
export interface ScreenCell {
  columnIndex: number;
  rowIndex: number;
}

const BUTTON_CODES: Record<MouseAction, number> = {
  press: 0,
  release: 3,
  wheelUp: 64,
  wheelDown: 65,
};

/** The legacy encoding sends each value as one byte, with this added. */
const LEGACY_VALUE_OFFSET = 32;

/** Returns bytes for the legacy encoding, which is not valid UTF-8 beyond column 95. */
export function encodeMouseAction(
  action: MouseAction,
  { columnIndex, rowIndex }: ScreenCell,
  usesSgrEncoding: boolean,
): string | Uint8Array {
  if (usesSgrEncoding) {
    const position = `${columnIndex + 1};${rowIndex + 1}`;
    return action === 'release'
      ? `\x1b[<${BUTTON_CODES.press};${position}m`
      : `\x1b[<${BUTTON_CODES[action]};${position}M`;
  }
  const values = [BUTTON_CODES[action], columnIndex + 1, rowIndex + 1];
  return Uint8Array.from([
    ...Array.from('\x1b[M', character => character.charCodeAt(0)),
    ...values.map(value => Math.min(value + LEGACY_VALUE_OFFSET, 0xff)),
  ]);
}
