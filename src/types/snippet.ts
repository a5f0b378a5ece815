import { z } from 'zod';

export const snippetLanguageSchema = z.enum([
  'bash',
  'sh',
  'zsh',
  'python',
  'powershell',
  'perl',
  'ruby',
  'javascript',
]);
export type SnippetLanguage = z.infer<typeof snippetLanguageSchema>;

export const snippetSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** May contain `{{name}}` and `{{name=default}}` placeholders. */
  body: z.string(),
  language: snippetLanguageSchema,
  tags: z.array(z.string()),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Snippet = z.infer<typeof snippetSchema>;

/** The fields that the user edits. */
export type SnippetContent = Pick<Snippet, 'title' | 'body' | 'language' | 'tags'>;
