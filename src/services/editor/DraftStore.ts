import { ChangeSet } from '@codemirror/state';
import { z } from 'zod';
import { serializedChangesSchema } from '../../types/editorProtocol';
import type { LocalCollection } from '../storage/LocalCollection';
import type { AppStorage } from '../storage/openStorage';

const unverifiedSaveSchema = z.object({ previousText: z.string(), newText: z.string() });

/** Both versions of a file, kept from before a write until it has been read back. */
export type UnverifiedSave = z.infer<typeof unverifiedSaveSchema>;

const draftEditsSchema = z.object({
  /** Random, so that it reveals nothing about the path. */
  id: z.string(),
  /** Ties the edits to the snapshot that they follow. */
  revision: z.int(),
  changes: serializedChangesSchema,
});
type DraftEdits = z.infer<typeof draftEditsSchema>;

/** `changes` lead from `savedText` to the text in the editor. */
const draftSchema = draftEditsSchema.extend({
  serverId: z.string(),
  path: z.string(),
  mode: z.int(),
  usesSudo: z.boolean(),
  savedText: z.string(),
  unverifiedSave: unverifiedSaveSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

function applyEdits(snapshot: Draft, edits: DraftEdits | undefined): Draft {
  if (edits?.revision !== snapshot.revision) {
    return snapshot;
  }
  const changes = ChangeSet.fromJSON(snapshot.changes).compose(ChangeSet.fromJSON(edits.changes));
  return { ...snapshot, changes: changes.toJSON() };
}

/**
 * Unsaved work, encrypted on the device. A snapshot holds the whole file and is rarely written.
 * Typing rewrites only a small record with the edits since then.
 */
export class DraftStore {
  private readonly snapshots: LocalCollection<Draft>;
  private readonly edits: LocalCollection<DraftEdits>;

  constructor(storage: AppStorage) {
    this.snapshots = storage.openLocalCollection('editorDraft', draftSchema);
    this.edits = storage.openLocalCollection('editorDraftEdits', draftEditsSchema);
  }

  /** Resolves the drafts with their latest edits, oldest first. */
  async listDrafts(serverId: string): Promise<Draft[]> {
    const { items } = await this.snapshots.listRecords(serverId);
    return Promise.all(
      items
        .reverse()
        .map(async snapshot => applyEdits(snapshot, await this.edits.findRecord(snapshot.id))),
    );
  }

  saveSnapshot(draft: Draft): Promise<void> {
    return this.snapshots.saveRecord(draft, draft.serverId);
  }

  saveEdits(edits: DraftEdits, serverId: string): Promise<void> {
    return this.edits.saveRecord(edits, serverId);
  }

  async deleteDraft(id: string): Promise<void> {
    await this.snapshots.deleteRecord(id);
    await this.edits.deleteRecord(id);
  }

  async deleteServerDrafts(serverId: string): Promise<void> {
    await this.snapshots.deleteGroup(serverId);
    await this.edits.deleteGroup(serverId);
  }
}
