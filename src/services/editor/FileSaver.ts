import pLimit from 'p-limit';
import { encodeUtf8 } from '../../utils/bytes';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import { ignoreMissingFile } from '../files/sftpAccess';
import type { OpenFile, OpenFileDependencies } from './OpenFile';
import { MAX_EDITABLE_BYTES } from './remoteFile/fileContent';
import type { FileLocation, ServerCopy } from './remoteFile/RemoteFiles';
import { classifyServerCopy } from './saveConflicts';

/** A null character would make the file binary, and UTF-8 cannot encode a lone surrogate. */
const INVALID_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export interface SaveOptions {
  usesSudo?: boolean;
  /** A changed server copy that the user has seen and chosen to replace. Null is a deleted file. */
  reviewedServerCopy?: ServerCopy | null;
}

function encodeFileText(text: string): Uint8Array {
  const invalidIndex = text.search(INVALID_CHARACTER_PATTERN);
  if (invalidIndex !== -1) {
    const lineNumber = text.slice(0, invalidIndex).split('\n').length;
    throw new AppError('saveHasInvalidCharacter', `invalid character at index ${invalidIndex}`, {
      detail: `Remove it from line ${lineNumber}.`,
    });
  }
  const bytes = encodeUtf8(text);
  if (bytes.length > MAX_EDITABLE_BYTES) {
    throw new AppError(
      'saveTooLarge',
      `text has ${bytes.length} bytes, above ${MAX_EDITABLE_BYTES}`,
    );
  }
  return bytes;
}

function hasText(content: ServerCopy | null, text: string): boolean {
  return content?.readOnlyReason === null && content.text === text;
}

/**
 * The save protocol of one open file: compare with the server's copy, store both versions on the
 * device, write, and read back. Its operations run one at a time, in call order.
 */
export class FileSaver {
  private readonly queue = pLimit(1);

  constructor(
    private readonly file: OpenFile,
    private readonly dependencies: OpenFileDependencies,
  ) {}

  /** Resolves null if the file has been deleted. */
  readServerCopy(location: FileLocation = this.file.getLocation()): Promise<ServerCopy | null> {
    return ignoreMissingFile(this.dependencies.remoteFiles.readFile(location));
  }

  /** Resolves when the server is known to hold `newText`. */
  saveText(newText: string, options: SaveOptions = {}): Promise<void> {
    return this.queue(async () => {
      const endBackgroundTask = this.dependencies.backgroundTask.beginTask('Save file');
      const { doc, isModified } = this.file.getLoaded().buffer.store.getState();
      this.file.store.setState({ isSaving: true });
      try {
        await this.runSave(newText, options);
        // With no edits to keep, the editor shows what was saved, such as a restored version.
        if (!isModified && this.file.getLoaded().buffer.store.getState().doc === doc) {
          this.file.discardEdits();
        }
      } finally {
        await this.file.draftWriter.flushDraft();
        this.file.store.setState({ isSaving: false });
        endBackgroundTask();
      }
    });
  }

  /** Finds out how an interrupted save ended. */
  checkUnverifiedSave(): Promise<void> {
    return this.queue(async () => {
      if (this.file.store.getState().unverifiedSave) {
        await this.settleUnverifiedSave(await this.readServerCopy());
        await this.file.draftWriter.flushDraft();
      }
    });
  }

  /** Ends an interrupted save without a write, because the user has chosen the server's copy. */
  async abandonUnverifiedSave(): Promise<void> {
    const { serverId, path, store } = this.file;
    const { unverifiedSave } = store.getState();
    if (unverifiedSave) {
      await this.dependencies.versions.addVersion(serverId, path, unverifiedSave.previousText);
      store.setState({ unverifiedSave: null, isServerCopyDamaged: false });
    }
  }

  private async runSave(newText: string, options: SaveOptions): Promise<void> {
    const { file } = this;
    const { readOnlyReason, mode } = file.getLoaded().saved;
    if (readOnlyReason) {
      throw new AppError('serverCopyNotEditable', `the file was opened as ${readOnlyReason}`);
    }
    const bytes = encodeFileText(newText);
    const { usesSudo = file.store.getState().usesSudo } = options;
    const location = { ...file.getLocation(), usesSudo };
    const serverCopy = await this.readServerCopy(location);
    await this.settleUnverifiedSave(serverCopy);
    if (serverCopy && hasText(serverCopy, newText)) {
      await this.abandonUnverifiedSave();
      file.setSavedContent(serverCopy);
      return;
    }
    this.assertReplaceable(serverCopy, options);
    await this.storeBothVersions(serverCopy, newText);
    try {
      await this.dependencies.remoteFiles.writeFile(location, bytes, serverCopy, mode);
    } catch (error) {
      await this.settleFailedWrite(error, serverCopy, location);
      throw error;
    }
    file.store.setState({ usesSudo });
    const writtenCopy = await this.readServerCopy(location);
    await this.settleUnverifiedSave(writtenCopy);
    if (!hasText(writtenCopy, newText)) {
      throw new AppError('saveNotVerified', 'the text that was read back differs from newText');
    }
  }

  private assertReplaceable(
    serverCopy: ServerCopy | null,
    { reviewedServerCopy }: SaveOptions,
  ): void {
    const status = classifyServerCopy(serverCopy, this.file.store.getState());
    if (status === 'notEditable') {
      throw new AppError(
        'serverCopyNotEditable',
        `the server's copy is ${serverCopy?.readOnlyReason}`,
      );
    }
    const wasReviewed =
      reviewedServerCopy !== undefined && reviewedServerCopy?.sha256 === serverCopy?.sha256;
    if (status !== 'unchanged' && !wasReviewed) {
      throw new AppError('fileChangedOnServer', `the server's copy is ${status}`);
    }
  }

  private async storeBothVersions(serverCopy: ServerCopy | null, newText: string): Promise<void> {
    const { store, draftWriter } = this.file;
    const { unverifiedSave } = store.getState();
    const previousText =
      unverifiedSave?.previousText ?? (serverCopy ?? this.file.getLoaded().saved).text;
    // A Restore keeps the interrupted save's new text, in case it is interrupted too.
    if (!unverifiedSave || newText !== previousText) {
      store.setState({ unverifiedSave: { previousText, newText } });
    }
    if (!(await draftWriter.flushDraft())) {
      store.setState({ unverifiedSave });
      throw new AppError('deviceFileFailed', 'the draft could not be stored before the write');
    }
  }

  private async settleFailedWrite(
    error: unknown,
    serverCopy: ServerCopy | null,
    location: FileLocation,
  ): Promise<void> {
    if (
      hasErrorCode(error, 'cancelled', 'sudoRejected', 'sudoUnavailable', 'fileChangedOnServer')
    ) {
      // These failures come before the first byte is written.
      await this.settleUnverifiedSave(serverCopy);
    } else if (!hasErrorCode(error, 'connectionLost', 'commandTimedOut')) {
      await this.settleUnverifiedSave(await this.readServerCopy(location));
    }
  }

  private async settleUnverifiedSave(serverCopy: ServerCopy | null): Promise<void> {
    const { serverId, path, store } = this.file;
    const { unverifiedSave } = store.getState();
    if (!unverifiedSave) {
      return;
    }
    if (!serverCopy || hasText(serverCopy, unverifiedSave.previousText)) {
      store.setState({ unverifiedSave: null, isServerCopyDamaged: false });
    } else if (hasText(serverCopy, unverifiedSave.newText)) {
      await this.dependencies.versions.addVersion(serverId, path, unverifiedSave.previousText);
      store.setState({ unverifiedSave: null, isServerCopyDamaged: false });
      this.file.setSavedContent(serverCopy);
    } else {
      store.setState({ isServerCopyDamaged: true });
    }
  }
}
