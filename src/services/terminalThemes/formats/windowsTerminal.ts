import { evaluate, parse } from '@humanwhocodes/momoa';
import { z } from 'zod';
import { AppError } from '../../../utils/errors/AppError';
import type { ThemeFile } from './themeFile';

const MAIN_FIELD_NAMES = {
  background: 'background',
  foreground: 'foreground',
  cursor: 'cursorColor',
  selection: 'selectionBackground',
};
const BASE_NAMES = ['Black', 'Red', 'Green', 'Yellow', 'Blue', 'Purple', 'Cyan', 'White'];
const ANSI_FIELD_NAMES = [
  ...BASE_NAMES.map(name => name.toLowerCase()),
  ...BASE_NAMES.map(name => `bright${name}`),
];

const schemeSchema = z.record(z.string(), z.unknown());
/** A whole settings.json, a list of schemes, or one scheme. */
const schemeListSchema = z.union([
  z.object({ schemes: z.array(schemeSchema) }).transform(settings => settings.schemes),
  z.array(schemeSchema),
  schemeSchema.transform(scheme => [scheme]),
]);

function parseJsonWithComments(text: string): unknown {
  try {
    return evaluate(parse(text, { mode: 'jsonc', allowTrailingCommas: true }));
  } catch (cause) {
    const { line = 1 } = cause as { line?: number };
    throw new AppError('themeUnreadable', `invalid JSON on line ${line}`, {
      detail: `Its JSON has a mistake on line ${line}.`,
      cause,
    });
  }
}

export function parseWindowsTerminalFile(text: string): ThemeFile {
  const schemes = schemeListSchema.catch([]).parse(parseJsonWithComments(text));
  if (schemes.length !== 1) {
    throw new AppError('themeUnreadable', `expected 1 scheme, found ${schemes.length}`, {
      detail: `It has ${schemes.length} colour schemes. Save the one you want as a file of its own.`,
    });
  }
  const valuesByName = new Map(
    Object.entries(schemes[0]).map(([name, value]) => [
      name.trim().toLowerCase(),
      String(value ?? ''),
    ]),
  );
  return {
    name: valuesByName.get('name'),
    getFieldName: key => (typeof key === 'number' ? ANSI_FIELD_NAMES[key] : MAIN_FIELD_NAMES[key]),
    getFieldValue: fieldName => valuesByName.get(fieldName.toLowerCase()),
  };
}
