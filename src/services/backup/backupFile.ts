import { z } from 'zod';
import type { WebCrypto } from '../../types/crypto';
import { AppError } from '../../utils/errors/AppError';
import { AesGcmKey } from '../storage/aesGcm';
import {
  createDerivationParameters,
  derivationParametersSchema,
  deriveKeyBytes,
  type DerivationParameters,
} from '../storage/keyDerivation';

const FORMAT_NAME = 'rackside-backup';
const FORMAT_VERSION = 1;
const ASSOCIATED_DATA = `${FORMAT_NAME}/${FORMAT_VERSION}`;

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME), version: z.number() });
const backupFileSchema = z.object({ derivation: derivationParametersSchema, payload: z.string() });
export type BackupFile = z.infer<typeof backupFileSchema>;

/** Fields that end in `Enc` hold plaintext here, so that the backup needs no master key. */
const backupContentSchema = z.object({
  createdAt: z.number(),
  records: z.array(
    z.object({ type: z.string(), updatedAt: z.number(), value: z.looseObject({ id: z.string() }) }),
  ),
});
export type BackupContent = z.infer<typeof backupContentSchema>;
export type BackupRecord = BackupContent['records'][number];

/** A stray space, or another keyboard's form of an accent, gives the same key. */
async function deriveBackupKey(
  crypto: WebCrypto,
  passphrase: string,
  parameters: DerivationParameters,
): Promise<AesGcmKey> {
  return AesGcmKey.importBytes(
    crypto,
    await deriveKeyBytes(crypto, passphrase.trim().normalize('NFC'), parameters),
  );
}

export async function encryptBackup(
  crypto: WebCrypto,
  content: BackupContent,
  passphrase: string,
): Promise<string> {
  const derivation = createDerivationParameters(crypto);
  const key = await deriveBackupKey(crypto, passphrase, derivation);
  const payload = await key.encryptText(JSON.stringify(content), ASSOCIATED_DATA);
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, derivation, payload });
}

function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value {
  try {
    // trim() also removes a byte order mark.
    return schema.parse(JSON.parse(text.trim()));
  } catch (cause) {
    throw new AppError('backupInvalid', 'text does not match the backup format', { cause });
  }
}

/** Checks what can be checked without the passphrase. */
export function parseBackupFile(text: string): BackupFile {
  const { version } = parseJson(headerSchema, text);
  if (version > FORMAT_VERSION) {
    throw new AppError('backupTooNew', `backup version ${version} is above ${FORMAT_VERSION}`);
  }
  return parseJson(backupFileSchema, text);
}

export async function decryptBackup(
  crypto: WebCrypto,
  file: BackupFile,
  passphrase: string,
): Promise<BackupContent> {
  const json = await deriveBackupKey(crypto, passphrase, file.derivation)
    .then(key => key.decryptText(file.payload, ASSOCIATED_DATA))
    .catch((cause: unknown) => {
      throw new AppError('backupPassphraseWrong', 'backup payload failed to decrypt', { cause });
    });
  return parseJson(backupContentSchema, json);
}
