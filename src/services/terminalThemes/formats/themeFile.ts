import type { ColorKey } from '../themeColors';

/** A parsed theme file, before its colours are validated. */
export interface ThemeFile {
  name?: string;
  /** Returns what the file's format calls the colour, for error messages. */
  getFieldName(key: ColorKey): string;
  /** Returns the colour as the file spells it, or undefined if the file lacks it. */
  getFieldValue(fieldName: string): string | undefined;
}
