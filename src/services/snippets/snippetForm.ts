import { z } from 'zod';
import { snippetLanguageSchema, type Snippet } from '../../types/snippet';
import { encodeUtf8 } from '../../utils/bytes';
import { convertToEditorText } from '../editor/text/lineEnds';
import { resolveInterpreter } from './interpreter';
import { isTerminalTranscript, unwrapPastedScript } from './pastedScript';

export const MAX_TITLE_LENGTH = 60;
const MAX_BODY_KB = 64;
/** A longer tag would not fit a filter chip on a phone. */
const MAX_TAG_LENGTH = 30;

/** Returns the message for a body over the limit, or null. */
export function findBodySizeError(body: string): string | null {
  // Rounding up keeps one byte too many from reading as 64 KB.
  const sizeKb = Math.ceil((encodeUtf8(body).length / 1024) * 10) / 10;
  return sizeKb > MAX_BODY_KB
    ? `The script is ${sizeKb} KB. A snippet can be at most ${MAX_BODY_KB} KB.`
    : null;
}

function parseTags(text: string): string[] {
  return [
    ...new Set(
      text
        .toLowerCase()
        .split(/[\s,#]+/)
        .filter(Boolean),
    ),
  ];
}

export const snippetFormSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'Enter a title.')
      .max(MAX_TITLE_LENGTH, `The title can have at most ${MAX_TITLE_LENGTH} characters.`),
    body: z
      .string()
      .transform(convertToEditorText)
      .transform(unwrapPastedScript)
      .superRefine((body, context) => {
        const message = body.trim() === '' ? 'Enter a script.' : findBodySizeError(body);
        if (message) {
          context.addIssue({ code: 'custom', message });
        }
      }),
    language: snippetLanguageSchema,
    tags: z
      .string()
      .transform(parseTags)
      .refine(
        tags => tags.every(tag => tag.length <= MAX_TAG_LENGTH),
        `A tag can have at most ${MAX_TAG_LENGTH} characters.`,
      ),
  })
  .transform(content => ({
    ...content,
    language: resolveInterpreter(content.body, content.language).language ?? content.language,
  }))
  .refine(({ body, language }) => !isTerminalTranscript(body, language), {
    path: ['body'],
    message: 'Remove the prompts (such as “$ ”) and any output. Every line would run.',
  });

export function getFormValues(snippet?: Snippet): z.input<typeof snippetFormSchema> {
  const { title = '', body = '', language = 'bash', tags = [] } = snippet ?? {};
  return { title, body: convertToEditorText(body), language, tags: tags.join(', ') };
}

/** Returns the first words of a request to the AI as a title. */
export function suggestTitle(request: string): string {
  const text = request.trim().replace(/\s+/g, ' ');
  const title =
    text.length <= MAX_TITLE_LENGTH
      ? text
      : text.slice(0, MAX_TITLE_LENGTH).replace(/ \S*$|[\ud800-\udbff]$/, '');
  return title.charAt(0).toUpperCase() + title.slice(1);
}
