import { z } from 'zod';
import { AppError } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import type { LocalCollection } from '../storage/LocalCollection';

/** Enough to get back to the original after a few attempts at a fix. */
const MAX_VERSIONS_PER_FILE = 5;
/** Bounds the storage for one server at 100 MB of text. */
const MAX_VERSIONS_PER_SERVER = 50;

const fileVersionSchema = z.object({
  /** Random, so that it reveals nothing about the path. */
  id: z.string(),
  path: z.string(),
  replacedAt: z.number(),
});
export type FileVersion = z.infer<typeof fileVersionSchema>;

const versionTextSchema = z.object({ id: z.string(), text: z.string() });

/** The texts that saves replaced, encrypted on the device. Listing them does not load the texts. */
export class VersionHistory {
  private readonly versions: LocalCollection<FileVersion>;
  private readonly texts: LocalCollection<z.infer<typeof versionTextSchema>>;

  constructor(private readonly services: Pick<CoreServices, 'storage' | 'platform'>) {
    this.versions = services.storage.openLocalCollection('fileVersion', fileVersionSchema);
    this.texts = services.storage.openLocalCollection('fileVersionText', versionTextSchema);
  }

  /** Resolves the newest first. */
  async listVersions(serverId: string, path: string): Promise<FileVersion[]> {
    const { items } = await this.versions.listRecords(serverId);
    return items.filter(version => version.path === path);
  }

  async readVersionText(id: string): Promise<string> {
    const record = await this.texts.findRecord(id);
    if (!record) {
      throw new AppError('decryptionFailed', `file version ${id} has no readable text`);
    }
    return record.text;
  }

  async addVersion(serverId: string, path: string, text: string): Promise<void> {
    const { crypto, clock } = this.services.platform;
    const id = crypto.randomUUID();
    await this.texts.saveRecord({ id, text }, serverId);
    await this.versions.saveRecord({ id, path, replacedAt: clock.getTime() }, serverId);
    await this.deleteVersions(
      (await this.listVersions(serverId, path)).slice(MAX_VERSIONS_PER_FILE),
    );
    await this.deleteVersions(
      (await this.versions.listRecords(serverId)).items.slice(MAX_VERSIONS_PER_SERVER),
    );
  }

  async deleteServerVersions(serverId: string): Promise<void> {
    await this.versions.deleteGroup(serverId);
    await this.texts.deleteGroup(serverId);
  }

  private async deleteVersions(versions: FileVersion[]): Promise<void> {
    for (const { id } of versions) {
      await this.texts.deleteRecord(id);
      await this.versions.deleteRecord(id);
    }
  }
}
