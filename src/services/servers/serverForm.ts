import { z } from 'zod';
import { SERVER_DEFAULTS, serverSchema, type Server } from '../../types/server';
import type { CoreServices } from '../createCoreServices';
import {
  broadcastSchema,
  hostnameSchema,
  macAddressSchema,
  nameSchema,
  portSchema,
  tagsSchema,
  truncateName,
  usernameSchema,
} from './fieldSchemas';
import { listJumpCandidates } from './jumpHosts';

const fieldsSchema = serverSchema.omit({ id: true, secretEnc: true, createdAt: true }).extend({
  name: nameSchema,
  hostname: hostnameSchema,
  port: portSchema,
  username: usernameSchema,
  /** A new password. The saved one never enters the form. */
  password: z.string(),
  keepsSavedPassword: z.boolean(),
  tags: tagsSchema,
  macAddress: macAddressSchema,
  broadcast: broadcastSchema,
});

/** What the user types. */
export type ServerForm = z.input<typeof fieldsSchema>;
/** The validated and normalised values. */
export type ServerFields = z.output<typeof fieldsSchema>;

export function createServerFormSchema(
  serverId: string,
  { servers, sshKeys }: Pick<CoreServices, 'servers' | 'sshKeys'>,
): z.ZodType<ServerFields, ServerForm> {
  const isJumpCandidate = (id: string): boolean =>
    listJumpCandidates(serverId, servers.listRecords()).some(server => server.id === id);
  // Without `when`, zod would skip these rules while any other field is invalid.
  const when = (): boolean => true;
  return fieldsSchema
    .refine(({ authType, keyId }) => authType !== 'key' || sshKeys.findRecord(keyId ?? ''), {
      path: ['keyId'],
      error: 'Choose a key, or add one.',
      when,
    })
    .refine(({ jumpServerId }) => jumpServerId === null || isJumpCandidate(jumpServerId), {
      path: ['jumpServerId'],
      error: 'This jump host is missing or leads back here. Choose another, or None.',
      when,
    })
    .refine(({ wolAuthorized, macAddress }) => !wolAuthorized || macAddress !== null, {
      path: ['macAddress'],
      error: 'Wake-on-LAN needs the server’s MAC address.',
      when,
    });
}

/** Returns an unsaved server: a blank one, or a copy of `original` without its Wake-on-LAN target. */
export function createServerDraft(
  { platform }: Pick<CoreServices, 'platform'>,
  original?: Server,
): Server {
  const fields = original
    ? {
        ...original,
        name: truncateName(original.name, ' copy'),
        macAddress: null,
        wolAuthorized: false,
      }
    : { ...SERVER_DEFAULTS, name: '', hostname: '', username: '' };
  return { ...fields, id: platform.crypto.randomUUID(), createdAt: platform.clock.getTime() };
}

export function createServerForm(server: Server): ServerForm {
  return {
    name: server.name,
    osFamily: server.osFamily,
    hostname: server.hostname,
    port: String(server.port),
    jumpServerId: server.jumpServerId,
    authType: server.authType,
    username: server.username,
    password: '',
    keepsSavedPassword: server.secretEnc !== null,
    keyId: server.keyId,
    wolAuthorized: server.wolAuthorized,
    macAddress: server.macAddress ?? '',
    broadcast: server.broadcast ?? '',
    keepsTerminalsRunning: server.keepsTerminalsRunning,
    terminalThemeId: server.terminalThemeId,
    tags: server.tags.join(', '),
  };
}

/** Returns `server` with the form's values. It saves nothing. */
export async function applyServerFields(
  { storage }: Pick<CoreServices, 'storage'>,
  server: Server,
  { password, keepsSavedPassword, ...fields }: ServerFields,
): Promise<Server> {
  const usesKey = fields.authType === 'key';
  const savedSecretEnc = keepsSavedPassword ? server.secretEnc : null;
  return {
    ...server,
    ...fields,
    keyId: usesKey ? fields.keyId : null,
    secretEnc:
      usesKey || password === '' ? savedSecretEnc : await storage.secrets.encryptSecret(password),
    // Windows has no tmux.
    keepsTerminalsRunning: fields.keepsTerminalsRunning && fields.osFamily !== 'windows',
  };
}

/** Returns a string that is equal for servers that log in to the same account on the same machine. */
export function serializeDestination({
  hostname,
  port,
  username,
  jumpServerId,
}: Pick<Server, 'hostname' | 'port' | 'username' | 'jumpServerId'>): string {
  return JSON.stringify([hostname.toLowerCase(), port, username, jumpServerId]);
}
