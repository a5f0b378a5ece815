import { ANSI_COLOR_COUNT, type TerminalTheme } from '../../../types/terminalTheme';

/** A cell's colour is `DEFAULT_COLOR`, a palette index, or `RGB_COLOR_FLAG | 0xrrggbb`. */
export const DEFAULT_COLOR = -1;
export const RGB_COLOR_FLAG = 0x1000000;
export const PALETTE_SIZE = 256;

/** xterm's palette: 16 ANSI colours, a 6×6×6 cube, then 24 greys. */
const CUBE_LEVELS = [0x00, 0x5f, 0x87, 0xaf, 0xd7, 0xff];
const FIRST_GREY_INDEX = 232;

function getRgbValue(color: number): number {
  if (color >= RGB_COLOR_FLAG) {
    return color - RGB_COLOR_FLAG;
  }
  if (color >= FIRST_GREY_INDEX) {
    return (8 + 10 * (color - FIRST_GREY_INDEX)) * 0x010101;
  }
  const cubeIndex = color - ANSI_COLOR_COUNT;
  const red = CUBE_LEVELS[Math.floor(cubeIndex / 36)];
  const green = CUBE_LEVELS[Math.floor(cubeIndex / 6) % 6];
  return (red << 16) | (green << 8) | CUBE_LEVELS[cubeIndex % 6];
}

/** Returns `#rrggbb` for any cell colour but `DEFAULT_COLOR`. */
export function resolveColor(color: number, theme: TerminalTheme): string {
  return theme.ansiColors[color] ?? `#${getRgbValue(color).toString(16).padStart(6, '0')}`;
}
