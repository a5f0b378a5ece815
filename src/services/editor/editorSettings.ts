import { z } from 'zod';

export const MIN_EDITOR_FONT_SIZE = 9;
export const MAX_EDITOR_FONT_SIZE = 28;

export const editorSettingsSchema = z.object({
  fontSize: z.int().min(MIN_EDITOR_FONT_SIZE).max(MAX_EDITOR_FONT_SIZE).catch(13),
  wrapsLines: z.boolean().catch(false),
});
export type EditorSettings = z.infer<typeof editorSettingsSchema>;
