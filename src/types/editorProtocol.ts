/** The messages between the app and the page in editor-webview/. Each side validates what it receives. */
// A namespace import lets esbuild leave the unused parts of zod out of the page.
import * as z from 'zod';

const languageIdSchema = z.enum([
  'plainText',
  'apache',
  'batch',
  'c',
  'cmake',
  'config',
  'cpp',
  'crontab',
  'csharp',
  'css',
  'diff',
  'dockerfile',
  'dotenv',
  'erlang',
  'go',
  'groovy',
  'hcl',
  'html',
  'ini',
  'java',
  'javascript',
  'jinja',
  'json',
  'jsonc',
  'kotlin',
  'log',
  'lua',
  'makefile',
  'markdown',
  'nginx',
  'perl',
  'php',
  'powershell',
  'protobuf',
  'puppet',
  'python',
  'r',
  'ruby',
  'rust',
  'scala',
  'scss',
  'shell',
  'sql',
  'swift',
  'systemd',
  'toml',
  'typescript',
  'xml',
  'yaml',
]);
export type LanguageId = z.infer<typeof languageIdSchema>;

const countSchema = z.int().nonnegative();

const checkedLanguageIdSchema = languageIdSchema.extract(['json', 'jsonc', 'yaml']);
export type CheckedLanguageId = z.infer<typeof checkedLanguageIdSchema>;

const syntaxProblemSchema = z.object({ lineNumber: z.int().positive(), reason: z.string() });
export type SyntaxProblem = z.infer<typeof syntaxProblemSchema>;

/** The result of CodeMirror's `ChangeSet.toJSON`. `ChangeSet.fromJSON` validates the items. */
export const serializedChangesSchema = z.custom<unknown[]>(Array.isArray);
export type SerializedChanges = z.infer<typeof serializedChangesSchema>;

const selectionSchema = z.object({ anchor: countSchema, head: countSchema });
export type TextSelection = z.infer<typeof selectionSchema>;

const documentOptionsSchema = z.object({
  languageId: languageIdSchema,
  /** One level of indentation: a tab, or spaces. */
  indentUnit: z.string().regex(/^(\t| +)$/),
  isReadOnly: z.boolean(),
  wrapsLines: z.boolean(),
  accessibilityLabel: z.string(),
});
export type DocumentOptions = z.infer<typeof documentOptionsSchema>;

const appearanceSchema = z.object({
  isDark: z.boolean(),
  fontSize: z.number().positive(),
  /** The app's colour tokens. Each becomes a CSS variable. */
  colors: z.record(z.string().regex(/^\w+$/), z.string().regex(/^#[0-9A-F]{6,8}$/i)),
});
export type EditorAppearance = z.infer<typeof appearanceSchema>;

const searchOptionsSchema = z.object({
  query: z.string(),
  replacement: z.string(),
  matchesCase: z.boolean(),
  isRegExp: z.boolean(),
});
export type SearchOptions = z.infer<typeof searchOptionsSchema>;

const searchResultSchema = z.object({
  /** Counts from 1, and is 0 if the selection is not a match. */
  matchNumber: countSchema,
  matchCount: countSchema,
  hasMoreMatches: z.boolean(),
  isPatternInvalid: z.boolean(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

const commandNameSchema = z.enum([
  'undo',
  'redo',
  'indent',
  'outdent',
  'toggleComment',
  'moveLeft',
  'moveRight',
  'findNext',
  'findPrevious',
  'replaceNext',
  'replaceAll',
  'focus',
  'blur',
]);
export type EditorCommandName = z.infer<typeof commandNameSchema>;

export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('openDocument'),
    documentId: countSchema,
    baselineText: z.string(),
    changes: serializedChangesSchema,
    selection: selectionSchema,
  }),
  z.object({
    type: z.literal('showDocument'),
    documentId: countSchema,
    options: documentOptionsSchema,
    appearance: appearanceSchema,
    search: searchOptionsSchema.nullable(),
  }),
  z.object({ type: z.literal('closeDocument'), documentId: countSchema }),
  z.object({
    type: z.literal('checkSyntax'),
    text: z.string(),
    languageId: checkedLanguageIdSchema,
  }),
  // The remaining messages apply to the document that is shown.
  z.object({ type: z.literal('setBaseline'), baselineText: z.string() }),
  z.object({ type: z.literal('runCommand'), name: commandNameSchema }),
  z.object({ type: z.literal('insertText'), text: z.string() }),
  z.object({ type: z.literal('goToLine'), lineNumber: z.int().positive() }),
]);
export type AppMessage = z.infer<typeof appMessageSchema>;

const shortcutSchema = z.enum(['save', 'find', 'closeFind', 'goToLine']);
export type EditorShortcut = z.infer<typeof shortcutSchema>;

const documentUpdateSchema = z.object({
  /** Null if the text did not change. */
  changes: serializedChangesSchema.nullable(),
  selection: selectionSchema,
  /** The number of line ranges that differ from the baseline. */
  changedRangeCount: countSchema,
});
export type DocumentUpdate = z.infer<typeof documentUpdateSchema>;

export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('update'), documentId: countSchema, update: documentUpdateSchema }),
  z.object({ type: z.literal('searchResult'), result: searchResultSchema }),
  z.object({ type: z.literal('syntaxResult'), problem: syntaxProblemSchema.nullable() }),
  z.object({ type: z.literal('shortcut'), shortcut: shortcutSchema }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;
