import { AppError } from '../../../utils/errors/AppError';

/** A shell's line editor needs minutes for more, and Ctrl+C would wait behind it. */
const MAX_PASTE_LENGTH = 1_000_000;

/** All but tab and line feed. ESC could end a bracketed paste early, and the others act as keys. */
const CONTROL_CHARACTER_PATTERN = /[\x00-\x08\x0b-\x1f\x7f-\x9f]/g;

/** Converts CRLF to LF and drops a byte order mark. */
export function normalizeFileText(text: string): string {
  return text.replace(/^\ufeff/, '').replace(/\r\n/g, '\n');
}

/** Returns clipboard text with LF line ends and no other control character but tab. */
export function sanitizePaste(text: string): string {
  if (text.length > MAX_PASTE_LENGTH) {
    throw new AppError(
      'terminalPasteTooLarge',
      `text has ${text.length} characters, expected at most ${MAX_PASTE_LENGTH}`,
    );
  }
  return normalizeFileText(text).replace(/\r/g, '\n').replace(CONTROL_CHARACTER_PATTERN, '');
}

export function encodePaste(sanitizedText: string, isBracketed: boolean): string {
  const text = sanitizedText.replace(/\n/g, '\r');
  return isBracketed ? `\x1b[200~${text}\x1b[201~` : text;
}
