import { z } from 'zod';

export const ANSI_COLOR_COUNT = 16;
export const MAX_THEME_NAME_LENGTH = 60;

const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/);

export const terminalThemeSchema = z.object({
  id: z.string(),
  name: z.string(),
  background: hexColorSchema,
  foreground: hexColorSchema,
  cursor: hexColorSchema,
  selection: hexColorSchema,
  /** In ANSI order: black, red, green, yellow, blue, magenta, cyan, white, then the bright ones. */
  ansiColors: z.array(hexColorSchema).length(ANSI_COLOR_COUNT),
});
export type TerminalTheme = z.infer<typeof terminalThemeSchema>;

export type CursorShape = 'block' | 'bar' | 'underline';

/** Everything that decides how a terminal is drawn. */
export interface TerminalAppearance {
  theme: TerminalTheme;
  fontSize: number;
  /** The row height as a multiple of `fontSize`. */
  lineHeight: number;
  cursorShape: CursorShape;
  isCursorBlinking: boolean;
}
