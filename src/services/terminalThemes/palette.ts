import type { TerminalTheme } from '../../types/terminalTheme';

export interface CreditedTheme extends TerminalTheme {
  /** Who designed the palette, if not Rackside or the user. */
  credit?: string;
}

/** A built-in theme as it is written down: eight space-separated colours a row, black to white. */
export interface Palette extends Omit<CreditedTheme, 'ansiColors'> {
  normalColors: string;
  brightColors: string;
}

export function convertPalette({ normalColors, brightColors, ...theme }: Palette): CreditedTheme {
  return { ...theme, ansiColors: `${normalColors} ${brightColors}`.split(' ') };
}
