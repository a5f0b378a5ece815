import { z } from 'zod';

export const sshKeyTypeSchema = z.enum(['ed25519', 'rsa', 'ecdsa']);
export type SshKeyType = z.infer<typeof sshKeyTypeSchema>;

export const sshKeySchema = z.object({
  id: z.string(),
  label: z.string(),
  type: sshKeyTypeSchema,
  publicKey: z.string(),
  fingerprint: z.string(),
  privateKeyEnc: z.string(),
  createdAt: z.number(),
});
export type SshKey = z.infer<typeof sshKeySchema>;

export interface SshKeyPair {
  type: SshKeyType;
  /** An `authorized_keys` line. */
  publicKey: string;
  fingerprint: string;
  /** Unencrypted, in OpenSSH format. */
  privateKey: string;
}

export interface SshKeyCodec {
  /** Generates an ed25519 key. */
  generateKey(comment: string): Promise<SshKeyPair>;
  /** `onProgress` receives the finished fraction of the passphrase's key derivation; `signal` cancels it. */
  importKey(
    text: string,
    passphrase?: string,
    onProgress?: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<SshKeyPair>;
}
