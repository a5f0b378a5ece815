import { z } from 'zod';

export const osFamilySchema = z.enum(['linux', 'macos', 'windows']);
export type OsFamily = z.infer<typeof osFamilySchema>;

export const serverSchema = z.object({
  id: z.string(),
  name: z.string(),
  hostname: z.string(),
  port: z.number().int(),
  username: z.string(),
  authType: z.enum(['password', 'key']),
  /** The encrypted password. Null means that each login asks for it. */
  secretEnc: z.string().nullable(),
  keyId: z.string().nullable(),
  osFamily: osFamilySchema,
  jumpServerId: z.string().nullable(),
  tags: z.array(z.string()),
  macAddress: z.string().nullable(),
  broadcast: z.string().nullable(),
  wolAuthorized: z.boolean(),
  /** Whether each terminal runs in its own tmux session. */
  keepsTerminalsRunning: z.boolean(),
  /** Overrides the app's terminal theme for this server. */
  terminalThemeId: z.string().nullable(),
  createdAt: z.number(),
});
export type Server = z.infer<typeof serverSchema>;

/** The values of a new server's optional fields. */
export const SERVER_DEFAULTS: Omit<Server, 'id' | 'name' | 'hostname' | 'username' | 'createdAt'> =
  {
    port: 22,
    authType: 'password',
    secretEnc: null,
    keyId: null,
    osFamily: 'linux',
    jumpServerId: null,
    tags: [],
    macAddress: null,
    broadcast: null,
    wolAuthorized: false,
    keepsTerminalsRunning: false,
    terminalThemeId: null,
  };
