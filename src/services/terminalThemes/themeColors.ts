import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import type { TerminalTheme } from '../../types/terminalTheme';

extend([a11yPlugin, mixPlugin]);

/** WCAG's minimum for body text. */
const MIN_TEXT_CONTRAST = 4.5;
/** WCAG's minimum for graphics, which suits short coloured words. */
const MIN_ACCENT_CONTRAST = 3;

const HUE_NAMES = ['red', 'green', 'yellow', 'blue', 'magenta', 'cyan'];
const BASE_COLOR_NAMES = ['black', ...HUE_NAMES, 'white'];
export const ANSI_COLOR_NAMES = [
  ...BASE_COLOR_NAMES,
  ...BASE_COLOR_NAMES.map(name => `bright ${name}`),
];

export const MAIN_COLOR_KEYS = ['background', 'foreground', 'cursor', 'selection'] as const;

/** One colour of a theme: a main colour's key, or an ANSI index. */
export type ColorKey = (typeof MAIN_COLOR_KEYS)[number] | number;

export function getColorName(key: ColorKey): string {
  if (typeof key === 'number') {
    return ANSI_COLOR_NAMES[key];
  }
  return key === 'foreground' ? 'text' : key;
}

export function getThemeColor(theme: TerminalTheme, key: ColorKey): string {
  return typeof key === 'number' ? theme.ansiColors[key] : theme[key];
}

export function setThemeColor(theme: TerminalTheme, key: ColorKey, color: string): TerminalTheme {
  if (typeof key === 'string') {
    return { ...theme, [key]: color };
  }
  return {
    ...theme,
    ansiColors: theme.ansiColors.map((existing, index) => (index === key ? color : existing)),
  };
}

/** Returns `#rrggbb` for three or six hex digits, with or without `#`, and null for other text. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex() : null;
}

/** Selected text keeps its own colour, so a `preferredColor` that would hide it is replaced. */
export function chooseSelectionColor(
  background: string,
  foreground: string,
  preferredColor?: string,
): string {
  if (preferredColor && colord(foreground).contrast(preferredColor) >= MIN_ACCENT_CONTRAST) {
    return preferredColor;
  }
  return colord(background).mix(foreground, 0.2).toHex();
}

/** Returns `color`, unless it is hard to read on `background` and `alternativeColor` is not. */
export function chooseReadableColor(
  background: string,
  color: string,
  alternativeColor: string,
): string {
  return (
    [color, alternativeColor].find(
      candidate => colord(candidate).contrast(background) >= MIN_TEXT_CONTRAST,
    ) ?? color
  );
}

/** Returns the colours that are hard to read on the background. Black and white may be faint. */
export function listLowContrastColors(theme: TerminalTheme): ColorKey[] {
  const getContrast = (key: ColorKey): number =>
    colord(getThemeColor(theme, key)).contrast(theme.background);
  const faintHueKeys = [...ANSI_COLOR_NAMES.keys()].filter(
    index =>
      HUE_NAMES.some(hue => ANSI_COLOR_NAMES[index].endsWith(hue)) &&
      getContrast(index) < MIN_ACCENT_CONTRAST,
  );
  return getContrast('foreground') < MIN_TEXT_CONTRAST
    ? ['foreground', ...faintHueKeys]
    : faintHueKeys;
}
