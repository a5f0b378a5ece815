import { z } from 'zod';

export const syncSettingsSchema = z.object({
  isEnabled: z.boolean().catch(false),
  /** The iCloud account that this device's records may go to. Null accepts the next one seen. */
  accountId: z.string().nullable().catch(null),
  changeToken: z.string().nullable().catch(null),
  lastSyncAt: z.number().nullable().catch(null),
});
export type SyncSettings = z.infer<typeof syncSettingsSchema>;
