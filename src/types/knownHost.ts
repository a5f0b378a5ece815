import { z } from 'zod';

export const knownHostSchema = z.object({
  id: z.string(),
  hostname: z.string(),
  port: z.number().int(),
  /** `hostname:port` of each jump host, outermost first, since private addresses repeat. */
  jumpRoute: z.array(z.string()),
  keyType: z.string(),
  fingerprint: z.string(),
  createdAt: z.number(),
});
export type KnownHost = z.infer<typeof knownHostSchema>;
