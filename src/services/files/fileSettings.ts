import { z } from 'zod';

export const SORT_FIELDS = ['name', 'size', 'modifiedAt', 'mode', 'owner'] as const;

export const fileSettingsSchema = z.object({
  sortField: z.enum(SORT_FIELDS).catch('name'),
  isDescending: z.boolean().catch(false),
  showsHiddenFiles: z.boolean().catch(false),
});

export type FileSettings = z.infer<typeof fileSettingsSchema>;
export type SortField = FileSettings['sortField'];
export type SortOrder = Pick<FileSettings, 'sortField' | 'isDescending'>;
