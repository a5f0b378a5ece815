import { MAX_THEME_NAME_LENGTH, type TerminalTheme } from '../../types/terminalTheme';
import { AppError } from '../../utils/errors/AppError';
import { formatBytes } from '../../utils/format';
import { parseGhosttyFile } from '../terminalThemes/formats/ghostty';
import { parseIterm2File } from '../terminalThemes/formats/iterm2';
import type { ThemeFile } from '../terminalThemes/formats/themeFile';
import { parseWindowsTerminalFile } from '../terminalThemes/formats/windowsTerminal';
import {
  ANSI_COLOR_NAMES,
  chooseSelectionColor,
  parseHexColor,
  type ColorKey,
} from '../terminalThemes/themeColors';

/** About ten times the size of an iTerm2 preset with light and dark colours. */
export const MAX_THEME_FILE_BYTES = 256 * 1024;

const ANSI_KEYS = [...ANSI_COLOR_NAMES.keys()];
const REQUIRED_KEYS: ColorKey[] = ['background', 'foreground', ...ANSI_KEYS];

/** The content decides the format, since Ghostty themes have no extension and downloads gain one. */
function parseThemeFile(text: string): ThemeFile {
  if (text.length > MAX_THEME_FILE_BYTES) {
    throw new AppError('pickedFileTooLarge', `text length ${text.length} exceeds the limit`, {
      detail: `The limit is ${formatBytes(MAX_THEME_FILE_BYTES)}.`,
    });
  }
  if (text.includes('\0')) {
    throw new AppError('themeUnreadable', 'text contains a NUL character', {
      detail: 'It’s binary or UTF-16. Save it as UTF-8 text.',
    });
  }
  // Text that was copied from a web page has no-break spaces.
  const content = text.replace(/[\ufeff\u00a0]/g, ' ');
  if (/^\s*</.test(content)) {
    return parseIterm2File(content.trim());
  }
  return /^\s*[{[/]/.test(content) ? parseWindowsTerminalFile(content) : parseGhosttyFile(content);
}

function assertComplete(file: ThemeFile): void {
  const missingNames = REQUIRED_KEYS.map(file.getFieldName).filter(
    name => !file.getFieldValue(name),
  );
  if (missingNames.length === REQUIRED_KEYS.length) {
    throw new AppError(
      'themeUnreadable',
      'theme lacks background, foreground and all ANSI colours',
      {
        detail:
          'It has no background, text or palette colours. Choose an iTerm2, Windows Terminal or Ghostty theme.',
      },
    );
  }
  if (missingNames.length > 0) {
    const nameList = missingNames.join(', ');
    throw new AppError('themeUnreadable', `theme lacks ${nameList}`, {
      detail: `It’s missing: ${nameList}.`,
    });
  }
}

function readOptionalColor(file: ThemeFile, key: ColorKey): string | undefined {
  return parseHexColor(file.getFieldValue(file.getFieldName(key)) ?? '') ?? undefined;
}

function readColor(file: ThemeFile, key: ColorKey): string {
  const color = readOptionalColor(file, key);
  if (!color) {
    const fieldName = file.getFieldName(key);
    throw new AppError('themeUnreadable', `${fieldName} is not a hex colour`, {
      detail: `Its ${fieldName} isn’t a hex colour such as #1a2b3c.`,
    });
  }
  return color;
}

/** Reads an iTerm2, Windows Terminal or Ghostty theme. Throws `themeUnreadable` with the cause. */
export function parseTerminalTheme(fileName: string, text: string): Omit<TerminalTheme, 'id'> {
  const file = parseThemeFile(text);
  assertComplete(file);
  const name =
    file.name?.trim() || fileName.trim().replace(/(\.(itermcolors|jsonc?|conf|txt|xml))+$/i, '');
  const background = readColor(file, 'background');
  const foreground = readColor(file, 'foreground');
  return {
    name: name.slice(0, MAX_THEME_NAME_LENGTH) || 'Imported theme',
    background,
    foreground,
    cursor: readOptionalColor(file, 'cursor') ?? foreground,
    selection: chooseSelectionColor(background, foreground, readOptionalColor(file, 'selection')),
    ansiColors: ANSI_KEYS.map(index => readColor(file, index)),
  };
}
