import { z } from 'zod';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** Calls run one at a time, in call order. */
export interface SqlDatabase {
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Applies all statements or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}

export interface KeyValueStore {
  getAllItems(): Promise<Record<string, string>>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Items sync through iCloud Keychain. */
export interface Keychain {
  /** Resolves null if the item does not exist, and rejects on any other failure. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
}

/** A record as SQLite and iCloud hold it. */
export const encryptedRecordSchema = z.object({
  id: z.string(),
  type: z.string(),
  updatedAt: z.number(),
  /** Set on a tombstone. */
  deletedAt: z.number().nullable(),
  masterKeyId: z.string(),
  formatVersion: z.number().int(),
  /** Base64 of the AES-256-GCM nonce, ciphertext and tag. */
  payload: z.string(),
});
export type EncryptedRecord = z.infer<typeof encryptedRecordSchema>;
