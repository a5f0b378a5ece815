import type { ThemeFile } from './themeFile';

const MAIN_FIELD_NAMES = {
  background: 'background',
  foreground: 'foreground',
  cursor: 'cursor-color',
  selection: 'selection-background',
};

/** Reads `key = value` and `palette = index=value` lines. A later line wins, as in Ghostty. */
export function parseGhosttyFile(text: string): ThemeFile {
  const valuesByName = new Map<string, string>();
  for (const line of text
    .toLowerCase()
    .replaceAll('"', '')
    .split(/[\r\n]/)) {
    const [name, value, paletteValue] = line.split('=').map(part => part.trim());
    if (name === 'palette') {
      valuesByName.set(`palette ${Number(value)}`, paletteValue);
    } else {
      valuesByName.set(name, value);
    }
  }
  return {
    getFieldName: key => (typeof key === 'number' ? `palette ${key}` : MAIN_FIELD_NAMES[key]),
    getFieldValue: fieldName => valuesByName.get(fieldName),
  };
}
