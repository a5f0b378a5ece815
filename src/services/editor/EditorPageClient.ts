import type { Text } from '@codemirror/state';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../types/device';
import { pageMessageSchema } from '../../types/editorProtocol';
import type {
  AppMessage,
  CheckedLanguageId,
  DocumentOptions,
  EditorAppearance,
  EditorCommandName,
  EditorShortcut,
  SearchOptions,
  SearchResult,
  SyntaxProblem,
} from '../../types/editorProtocol';
import type { EditorHostHandle } from '../../types/nativeViews';
import { ListenerSet } from '../../utils/ListenerSet';
import type { TextBuffer } from './TextBuffer';

export interface PageContent {
  buffer: TextBuffer;
  options: DocumentOptions;
  appearance: EditorAppearance;
  search: SearchOptions | null;
}

interface PageDocument {
  documentId: number;
  buffer: TextBuffer;
  /** The baseline that the page has. */
  baseline: Text;
}

interface PageState {
  isReady: boolean;
  searchResult: SearchResult | null;
}

/** The app's side of one editor page. It restores the content whenever the page loads. */
export class EditorPageClient {
  readonly store = createStore<PageState>(() => ({ isReady: false, searchResult: null }));
  private readonly shortcutListeners = new ListenerSet<EditorShortcut>();
  readonly subscribeToShortcuts = this.shortcutListeners.subscribe;
  private host: EditorHostHandle | null = null;
  private content: PageContent | null = null;
  private documents: PageDocument[] = [];
  private nextDocumentId = 0;
  /** The page answers syntax checks in request order. */
  private syntaxResolvers: ((problem: SyntaxProblem | null) => void)[] = [];

  readonly attachHost = (host: EditorHostHandle | null): void => {
    this.host = host;
  };

  readonly handleUnload = (): void => this.store.setState({ isReady: false });

  readonly handleMessage = (json: string): void => {
    const message = pageMessageSchema.parse(JSON.parse(json));
    switch (message.type) {
      case 'ready':
        this.documents = [];
        this.syntaxResolvers = [];
        this.store.setState({ isReady: true });
        this.sendContent();
        break;
      case 'update':
        this.documents
          .find(({ documentId }) => documentId === message.documentId)
          ?.buffer.applyUpdate(message.update);
        break;
      case 'searchResult':
        this.store.setState({ searchResult: message.result });
        break;
      case 'syntaxResult':
        this.syntaxResolvers.shift()?.(message.problem);
        break;
      case 'shortcut':
        this.shortcutListeners.emit(message.shortcut);
        break;
    }
  };

  /** Also sends each new baseline of the buffer, until the returned function is called. */
  showContent(content: PageContent): Unsubscribe {
    this.content = content;
    this.sendContent();
    return content.buffer.store.subscribe(({ baseline }, previousState) => {
      if (baseline !== previousState.baseline) {
        this.sendContent();
      }
    });
  }

  /** Frees the page's memory for each buffer that is neither shown nor in `openBuffers`. */
  retainBuffers(openBuffers: TextBuffer[]): void {
    const isRetained = ({ buffer }: PageDocument): boolean =>
      buffer === this.content?.buffer || openBuffers.includes(buffer);
    this.documents
      .filter(pageDocument => !isRetained(pageDocument))
      .forEach(({ documentId }) => this.postMessage({ type: 'closeDocument', documentId }));
    this.documents = this.documents.filter(isRetained);
  }

  /** Needs a ready page, and never settles if the page unloads first. */
  findSyntaxProblem(text: string, languageId: CheckedLanguageId): Promise<SyntaxProblem | null> {
    return new Promise(resolve => {
      this.syntaxResolvers.push(resolve);
      this.postMessage({ type: 'checkSyntax', text, languageId });
    });
  }

  runCommand(name: EditorCommandName): void {
    this.postMessage({ type: 'runCommand', name });
  }

  insertText(text: string): void {
    this.postMessage({ type: 'insertText', text });
  }

  goToLine(lineNumber: number): void {
    this.postMessage({ type: 'goToLine', lineNumber });
  }

  private sendContent(): void {
    if (!this.content || !this.store.getState().isReady) {
      return;
    }
    const { buffer, ...settings } = this.content;
    const { baseline } = buffer.store.getState();
    const pageDocument =
      this.documents.find(candidate => candidate.buffer === buffer) ?? this.openDocument(buffer);
    this.postMessage({ type: 'showDocument', documentId: pageDocument.documentId, ...settings });
    if (pageDocument.baseline !== baseline) {
      pageDocument.baseline = baseline;
      this.postMessage({ type: 'setBaseline', baselineText: baseline.toString() });
    }
  }

  private openDocument(buffer: TextBuffer): PageDocument {
    const { baseline, selection } = buffer.store.getState();
    const pageDocument = { documentId: this.nextDocumentId++, buffer, baseline };
    this.documents.push(pageDocument);
    this.postMessage({
      type: 'openDocument',
      documentId: pageDocument.documentId,
      baselineText: baseline.toString(),
      changes: buffer.serializeChanges(),
      selection,
    });
    return pageDocument;
  }

  private postMessage(message: AppMessage): void {
    if (this.store.getState().isReady) {
      this.host?.postMessage(JSON.stringify(message));
    }
  }
}
