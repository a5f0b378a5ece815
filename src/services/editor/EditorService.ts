import { createStore } from 'zustand/vanilla';
import type { WebCrypto } from '../../types/crypto';
import { hasUnsavedWork, OpenFile } from './OpenFile';
import type { OpenFileDependencies } from './OpenFile';

/** The editor of one server. */
export interface Workspace {
  files: OpenFile[];
  activeFile: OpenFile | null;
  /** Whether the Files tab shows the editor instead of the listing. */
  isVisible: boolean;
}

interface EditorState {
  workspacesByServerId: Partial<Record<string, Workspace>>;
}

const EMPTY_WORKSPACE: Workspace = { files: [], activeFile: null, isVisible: false };

export function selectWorkspace(state: EditorState, serverId: string): Workspace {
  return state.workspacesByServerId[serverId] ?? EMPTY_WORKSPACE;
}

/** The open files of every server. */
export class EditorService {
  readonly store = createStore<EditorState>(() => ({ workspacesByServerId: {} }));
  private readonly restorationsByServerId = new Map<string, Promise<void>>();

  constructor(
    private readonly crypto: Pick<WebCrypto, 'randomUUID'>,
    private readonly dependencies: OpenFileDependencies,
  ) {}

  getWorkspace(serverId: string): Workspace {
    return selectWorkspace(this.store.getState(), serverId);
  }

  /** Shows the file, and reads it again if it has no edits. A failure shows in its tab, and never rejects. */
  async openFile(serverId: string, path: string): Promise<OpenFile> {
    await this.restoreDrafts(serverId);
    let file = this.getWorkspace(serverId).files.find(candidate => candidate.path === path);
    if (!file) {
      file = new OpenFile(this.crypto.randomUUID(), serverId, path, this.dependencies);
      this.addFile(file);
    }
    this.showFile(file);
    await file.loadContent();
    return file;
  }

  /** Opens the drafts that an earlier run left, without showing them. */
  restoreDrafts(serverId: string): Promise<void> {
    const restoration = this.restorationsByServerId.get(serverId) ?? this.openDrafts(serverId);
    this.restorationsByServerId.set(serverId, restoration);
    return restoration;
  }

  showFile(file: OpenFile): void {
    this.updateWorkspace(file.serverId, { activeFile: file, isVisible: true });
  }

  hideEditor(serverId: string): void {
    this.updateWorkspace(serverId, { isVisible: false });
  }

  /** Discards the file's unsaved edits. */
  closeFile(file: OpenFile): Promise<void> {
    const workspace = this.getWorkspace(file.serverId);
    const files = workspace.files.filter(candidate => candidate !== file);
    const neighbor = files[Math.max(0, workspace.files.indexOf(file) - 1)] ?? null;
    this.updateWorkspace(file.serverId, {
      files,
      activeFile: workspace.activeFile === file ? neighbor : workspace.activeFile,
      isVisible: workspace.isVisible && files.length > 0,
    });
    return file.close();
  }

  closeSavedFiles(serverId: string): void {
    this.getWorkspace(serverId)
      .files.filter(file => !hasUnsavedWork(file.store.getState()))
      .forEach(file => this.closeFile(file));
    this.hideEditor(serverId);
  }

  async deleteServerData(serverId: string): Promise<void> {
    await Promise.all(this.getWorkspace(serverId).files.map(file => this.closeFile(file)));
    await this.dependencies.drafts.deleteServerDrafts(serverId);
    await this.dependencies.versions.deleteServerVersions(serverId);
  }

  async flushDrafts(): Promise<void> {
    const workspaces = Object.values(this.store.getState().workspacesByServerId);
    const files = workspaces.flatMap(workspace => workspace?.files ?? []);
    await Promise.all(files.map(file => file.draftWriter.flushDraft()));
  }

  private async openDrafts(serverId: string): Promise<void> {
    try {
      for (const draft of await this.dependencies.drafts.listDrafts(serverId)) {
        if (!this.getWorkspace(serverId).files.some(file => file.id === draft.id)) {
          this.addFile(new OpenFile(draft.id, serverId, draft.path, this.dependencies, draft));
        }
      }
    } catch {
      // The drafts stay stored, and the next call tries again.
      this.restorationsByServerId.delete(serverId);
    }
  }

  private addFile(file: OpenFile): void {
    const { files, activeFile } = this.getWorkspace(file.serverId);
    // Tabs show each file's state, so a change to it is also a change to the workspace.
    file.store.subscribe(() => this.updateWorkspace(file.serverId, {}));
    this.updateWorkspace(file.serverId, {
      files: [...files, file],
      activeFile: activeFile ?? file,
    });
  }

  private updateWorkspace(serverId: string, changes: Partial<Workspace>): void {
    this.store.setState(state => ({
      workspacesByServerId: {
        ...state.workspacesByServerId,
        [serverId]: { ...selectWorkspace(state, serverId), ...changes },
      },
    }));
  }
}
