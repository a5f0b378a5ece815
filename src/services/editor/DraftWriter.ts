import type { ChangeSet } from '@codemirror/state';
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { Draft, DraftStore } from './DraftStore';
import type { TextBuffer } from './TextBuffer';

/** The most typing that a crash can lose. */
const WRITE_DELAY_MS = 200;
/** Larger edits, such as a paste, go into a new snapshot, so that they are not stored at every key. */
const MAX_EDITS_JSON_LENGTH = 16_000;

export type DraftContent = Omit<Draft, 'id' | 'revision' | 'changes'> & { buffer: TextBuffer };

/** Keeps the stored draft of one open file up to date. */
export class DraftWriter {
  readonly store = createStore(() => ({ hasFailed: false }));
  private readonly queue = pLimit(1);
  private timer: ReturnType<typeof setTimeout> | null = null;
  private snapshotContent: DraftContent | null = null;
  private editsSinceSnapshot: ChangeSet | null = null;

  /** `getContent` returns null while the file has nothing to keep. */
  constructor(
    private readonly drafts: DraftStore,
    private readonly id: string,
    private revision: number,
    private readonly getContent: () => DraftContent | null,
  ) {}

  addEdit(edit: ChangeSet): void {
    if (this.snapshotContent) {
      this.editsSinceSnapshot = this.editsSinceSnapshot?.compose(edit) ?? edit;
    }
    this.scheduleWrite();
  }

  /** For a new buffer or baseline, which the stored snapshot does not lead to. */
  invalidateSnapshot(): void {
    this.snapshotContent = null;
    this.scheduleWrite();
  }

  /** Resolves whether the stored draft is now current. */
  async flushDraft(): Promise<boolean> {
    if (this.timer) {
      clearTimeout(this.timer);
      this.timer = null;
    }
    const isCurrent = await this.queue(async () => {
      try {
        await this.writeDraft();
        return true;
      } catch {
        this.snapshotContent = null;
        return false;
      }
    });
    this.store.setState({ hasFailed: !isCurrent });
    return isCurrent;
  }

  private scheduleWrite(): void {
    this.timer ??= setTimeout(() => this.flushDraft(), WRITE_DELAY_MS);
  }

  private async writeDraft(): Promise<void> {
    const { id, revision } = this;
    const content = this.getContent();
    const edits = this.editsSinceSnapshot?.toJSON() ?? null;
    if (
      content &&
      shallow(content, this.snapshotContent) &&
      JSON.stringify(edits).length <= MAX_EDITS_JSON_LENGTH
    ) {
      if (edits) {
        await this.drafts.saveEdits({ id, revision, changes: edits }, content.serverId);
      }
      return;
    }
    this.snapshotContent = content;
    this.editsSinceSnapshot = null;
    if (content) {
      const { buffer, ...fields } = content;
      await this.drafts.saveSnapshot({
        ...fields,
        id,
        revision: ++this.revision,
        changes: buffer.serializeChanges(),
      });
    } else {
      await this.drafts.deleteDraft(id);
    }
  }
}
