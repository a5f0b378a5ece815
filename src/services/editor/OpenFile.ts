import type { ChangeSet } from '@codemirror/state';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { BackgroundTask } from '../../types/device';
import type { LanguageId, SerializedChanges } from '../../types/editorProtocol';
import { hasErrorCode } from '../../utils/errors/AppError';
import { formatFileName } from '../files/fileNames';
import { getBaseName } from '../files/remotePath';
import { computeChangeSet } from './diff/textChanges';
import type { Draft, DraftStore, UnverifiedSave } from './DraftStore';
import { DraftWriter } from './DraftWriter';
import type { DraftContent } from './DraftWriter';
import { FileSaver } from './FileSaver';
import { detectLanguage } from './languages';
import type { FileContent } from './remoteFile/fileContent';
import type { FileLocation, RemoteFiles } from './remoteFile/RemoteFiles';
import { detectIndentUnit } from './text/indentation';
import { convertToEditorText, convertToFileText } from './text/lineEnds';
import { TextBuffer } from './TextBuffer';
import type { VersionHistory } from './VersionHistory';

export interface OpenFileDependencies {
  remoteFiles: RemoteFiles;
  drafts: DraftStore;
  versions: VersionHistory;
  backgroundTask: BackgroundTask;
}

export interface LoadedFile {
  /** The server's copy when it was last opened or saved. */
  saved: FileContent;
  buffer: TextBuffer;
}

export interface OpenFileState {
  loaded: LoadedFile | null;
  isLoading: boolean;
  loadError: unknown;
  languageId: LanguageId;
  indentUnit: string;
  usesSudo: boolean;
  isModified: boolean;
  isSaving: boolean;
  unverifiedSave: UnverifiedSave | null;
  /** Whether the server's copy was found to match neither version of `unverifiedSave`. */
  isServerCopyDamaged: boolean;
}

/** Whether closing the file would lose something that exists only on this device. */
export function hasUnsavedWork({ isModified, isSaving, unverifiedSave }: OpenFileState): boolean {
  return isModified || isSaving || unverifiedSave !== null;
}

/** Returns null while the file is loading, has failed to load, or is binary. */
export function findTextBuffer({ loaded }: OpenFileState): TextBuffer | null {
  return loaded && loaded.saved.readOnlyReason !== 'binary' ? loaded.buffer : null;
}

/** One tab of the editor: a remote file, its edits and its draft. */
export class OpenFile {
  /** For display: it has escapes in place of unprintable characters. */
  readonly name: string;
  readonly store: StoreApi<OpenFileState>;
  readonly draftWriter: DraftWriter;
  readonly saver: FileSaver;
  private isClosed = false;

  constructor(
    readonly id: string,
    readonly serverId: string,
    readonly path: string,
    private readonly dependencies: OpenFileDependencies,
    draft: Draft | null = null,
  ) {
    this.name = formatFileName(getBaseName(path));
    this.store = createStore<OpenFileState>(() => ({
      loaded: null,
      isLoading: false,
      loadError: null,
      languageId: 'plainText',
      indentUnit: '\t',
      usesSudo: draft?.usesSudo ?? false,
      isModified: false,
      isSaving: false,
      unverifiedSave: draft?.unverifiedSave ?? null,
      isServerCopyDamaged: false,
    }));
    this.draftWriter = new DraftWriter(dependencies.drafts, id, draft?.revision ?? 0, () =>
      this.getDraftContent(),
    );
    this.saver = new FileSaver(this, dependencies);
    if (draft) {
      const { savedText: text, mode, changes } = draft;
      this.replaceBuffer({ text, mode, size: text.length, readOnlyReason: null }, changes);
    }
  }

  getLocation(): FileLocation {
    return { serverId: this.serverId, path: this.path, usesSudo: this.store.getState().usesSudo };
  }

  getLoaded(): LoadedFile {
    const { loaded } = this.store.getState();
    if (!loaded) {
      throw new Error(`open file ${this.id} has not loaded`);
    }
    return loaded;
  }

  /** Returns the edited text as a save would write it, with the file's own line ends. */
  getFileText(): string {
    const { saved, buffer } = this.getLoaded();
    return convertToFileText(buffer.getText(), saved.text);
  }

  /** Reads the server's copy. It never replaces edits, and reports a failure in `loadError`. */
  async loadContent({ usesSudo }: { usesSudo: boolean } = this.store.getState()): Promise<void> {
    const initialState = this.store.getState();
    if (initialState.isLoading || hasUnsavedWork(initialState)) {
      return;
    }
    this.store.setState({ isLoading: true });
    try {
      const content = await this.dependencies.remoteFiles.readFile({
        ...this.getLocation(),
        usesSudo,
      });
      this.store.setState({ usesSudo });
      const state = this.store.getState();
      if (!hasUnsavedWork(state) && state.loaded === initialState.loaded) {
        this.discardEdits(content);
      }
    } catch (error) {
      // Cancelling the sudo prompt returns to the error that offered sudo.
      const previousError = hasErrorCode(error, 'cancelled') ? initialState.loadError : null;
      this.store.setState({ loadError: previousError ?? error });
    } finally {
      this.store.setState({ isLoading: false });
    }
  }

  /** Shows `saved` with no edits. The undo history stays if the text is already the same. */
  discardEdits(saved: FileContent = this.getLoaded().saved): void {
    if (this.store.getState().loaded?.buffer.getText() === convertToEditorText(saved.text)) {
      this.setSavedContent(saved);
    } else {
      this.replaceBuffer(saved, null);
    }
  }

  /** Takes `saved` as the server's copy, and keeps the text in the editor. */
  setSavedContent(saved: FileContent): void {
    const { buffer } = this.getLoaded();
    buffer.setBaseline(convertToEditorText(saved.text));
    this.setLoaded({ saved, buffer });
  }

  /** Takes `saved` as the server's copy, and shows `mergedText` as unsaved edits of it. */
  applyMerge(saved: FileContent, mergedText: string): void {
    this.replaceBuffer(
      saved,
      computeChangeSet(convertToEditorText(saved.text), mergedText).toJSON(),
    );
  }

  updateOptions(options: Partial<Pick<OpenFileState, 'languageId' | 'indentUnit'>>): void {
    this.store.setState(options);
  }

  /** Deletes the draft. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.draftWriter.flushDraft();
  }

  private replaceBuffer(saved: FileContent, changes: SerializedChanges | null): void {
    const text = convertToEditorText(saved.text);
    if (!this.store.getState().loaded) {
      const languageId = detectLanguage(this.path, text);
      this.updateOptions({ languageId, indentUnit: detectIndentUnit(text, languageId) });
    }
    const isLog = saved.readOnlyReason === 'tailOnly' || this.store.getState().languageId === 'log';
    const buffer = new TextBuffer(
      text,
      changes,
      isLog && !changes ? text.lastIndexOf('\n') + 1 : 0,
    );
    buffer.subscribeToEdits(edit => this.handleEdit(buffer, edit));
    this.setLoaded({ saved, buffer });
  }

  private setLoaded(loaded: LoadedFile): void {
    const { isModified } = loaded.buffer.store.getState();
    this.store.setState({ loaded, isModified, loadError: null });
    this.draftWriter.invalidateSnapshot();
  }

  private handleEdit(buffer: TextBuffer, edit: ChangeSet): void {
    // An edit can still be on its way from the page when its buffer is replaced.
    if (buffer !== this.getLoaded().buffer) {
      return;
    }
    const { isModified } = buffer.store.getState();
    // Most keystrokes leave this store alone, so that they render nothing but the cursor position.
    if (isModified !== this.store.getState().isModified) {
      this.store.setState({ isModified, loadError: null });
    }
    this.draftWriter.addEdit(edit);
  }

  private getDraftContent(): DraftContent | null {
    const { isModified, unverifiedSave } = this.store.getState();
    if (this.isClosed || (!isModified && !unverifiedSave)) {
      return null;
    }
    const { saved, buffer } = this.getLoaded();
    return {
      ...this.getLocation(),
      mode: saved.mode,
      savedText: saved.text,
      buffer,
      unverifiedSave,
    };
  }
}
