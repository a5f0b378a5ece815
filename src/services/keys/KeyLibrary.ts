import type { SshKey, SshKeyPair } from '../../types/sshKey';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import { pickTextFile, type PickedText } from '../pickTextFile';
import { createUniqueLabel } from './keyLabel';
import { describeKeyType, splitPublicKeyLine } from './publicKeyLine';
import { MAX_KEY_TEXT_LENGTH } from './sshKeyCodec';

const GENERATED_KEY_LABEL = 'Rackside key';

export interface KeyImportRequest {
  text: string;
  passphrase?: string;
  /** If blank, `fileName`, the key's comment or the key's type names it. */
  label?: string;
  fileName?: string;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Adds keys to the `sshKeys` collection, with each private key encrypted under the master key. */
export class KeyLibrary {
  constructor(private readonly services: Pick<CoreServices, 'platform' | 'storage' | 'sshKeys'>) {}

  /** Returns the label that `generateKey` uses in place of a blank one. */
  suggestLabel(): string {
    return createUniqueLabel(GENERATED_KEY_LABEL, this.services.sshKeys.listRecords());
  }

  async generateKey(requestedLabel: string): Promise<SshKey> {
    const label = requestedLabel.trim() || this.suggestLabel();
    return this.saveKeyPair(await this.services.platform.sshKeyCodec.generateKey(label), label);
  }

  /** Resolves null if the user cancels. */
  pickKeyFile(): Promise<PickedText | null> {
    return pickTextFile(this.services.platform.deviceFiles, MAX_KEY_TEXT_LENGTH);
  }

  /** Rejects as `importKey` would if `text` holds no supported private key. Saves nothing. */
  async checkPassphraseRequired(text: string): Promise<boolean> {
    try {
      await this.services.platform.sshKeyCodec.importKey(text);
      return false;
    } catch (error) {
      if (hasErrorCode(error, 'keyPassphraseRequired')) {
        return true;
      }
      throw error;
    }
  }

  async importKey({
    text,
    passphrase,
    label = '',
    fileName,
    onProgress,
    signal,
  }: KeyImportRequest): Promise<SshKey> {
    const { platform, sshKeys } = this.services;
    const keyPair = await platform.sshKeyCodec.importKey(text, passphrase, onProgress, signal);
    if (signal?.aborted) {
      throw new AppError('cancelled', 'key import was aborted');
    }
    const savedKeys = sshKeys.listRecords();
    const duplicate = savedKeys.find(key => key.fingerprint === keyPair.fingerprint);
    if (duplicate) {
      throw new AppError('keyDuplicate', `key ${duplicate.id} has the same fingerprint`, {
        detail: `It’s saved as “${duplicate.label}”.`,
      });
    }
    const { comment } = splitPublicKeyLine(keyPair.publicKey);
    // Keys from one computer share a comment, and an ssh_config refers to a key by its file name.
    const suggestion = fileName || comment || `${describeKeyType(keyPair)} key`;
    return this.saveKeyPair(keyPair, label.trim() || createUniqueLabel(suggestion, savedKeys));
  }

  /** Does nothing if the key has been deleted, which a sync can do at any time. */
  async renameKey(keyId: string, label: string): Promise<void> {
    const sshKey = this.services.sshKeys.findRecord(keyId);
    if (sshKey) {
      await this.services.sshKeys.saveRecord({ ...sshKey, label: label.trim() });
    }
  }

  private async saveKeyPair(
    { privateKey, ...publicFields }: SshKeyPair,
    label: string,
  ): Promise<SshKey> {
    const { platform, storage, sshKeys } = this.services;
    const sshKey: SshKey = {
      ...publicFields,
      id: platform.crypto.randomUUID(),
      label,
      privateKeyEnc: await storage.secrets.encryptSecret(privateKey),
      createdAt: platform.clock.getTime(),
    };
    await sshKeys.saveRecord(sshKey);
    return sshKey;
  }
}
