import { colord } from 'colord';
import { parse } from 'fast-plist';
import { z } from 'zod';
import { AppError } from '../../../utils/errors/AppError';
import type { ThemeFile } from './themeFile';

const MAIN_FIELD_NAMES = {
  background: 'Background Color',
  foreground: 'Foreground Color',
  cursor: 'Cursor Color',
  selection: 'Selection Color',
};

/** A fraction in the file, which older versions of iTerm2 wrote as a string. */
const componentSchema = z.coerce.number().transform(fraction => fraction * 255);
const colorSchema = z
  .object({
    'Red Component': componentSchema,
    'Green Component': componentSchema,
    'Blue Component': componentSchema,
  })
  .transform(color =>
    colord({
      r: color['Red Component'],
      g: color['Green Component'],
      b: color['Blue Component'],
    }).toHex(),
  );

function parsePropertyList(text: string): Record<string, unknown> {
  try {
    return z.record(z.string(), z.unknown()).parse(parse(text));
  } catch (cause) {
    throw new AppError('themeUnreadable', 'text is not a property list with a dictionary', {
      detail: 'Its XML is damaged, or isn’t an iTerm2 colour preset.',
      cause,
    });
  }
}

export function parseIterm2File(text: string): ThemeFile {
  const fields = parsePropertyList(text);
  return {
    getFieldName: key => (typeof key === 'number' ? `Ansi ${key} Color` : MAIN_FIELD_NAMES[key]),
    // A preset with separate light and dark colours may have only the suffixed fields.
    getFieldValue: fieldName =>
      colorSchema.safeParse(fields[fieldName] ?? fields[`${fieldName} (Dark)`]).data,
  };
}
