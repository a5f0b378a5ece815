import { ChangeSet } from '@codemirror/state';
import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { createDocument } from '../../src/services/editor/diff/textChanges';
import {
  appMessageSchema,
  type DocumentOptions,
  type EditorShortcut,
  type PageMessage,
  type SerializedChanges,
  type SyntaxProblem,
} from '../../src/types/editorProtocol';
import type { EditorHostProps } from '../../src/types/nativeViews';

function FakeHost({ page, ref, ...props }: EditorHostProps & { page: FakeEditorPage }) {
  page.hostProps = props;
  useImperativeHandle(ref, () => ({ postMessage: json => page.receiveMessage(json) }), [page]);
  useEffect(() => page.sendMessage({ type: 'ready' }), [page]);
  return null;
}

/** Speaks the editor page's protocol without a web view. Pass `Host` as the platform's `EditorHost`. */
export class FakeEditorPage {
  hostProps!: Omit<EditorHostProps, 'ref'>;
  options: DocumentOptions | null = null;
  /** The answer to every syntax check. */
  syntaxProblem: SyntaxProblem | null = null;
  private readonly textsByDocumentId = new Map<number, string>();
  private documentId = -1;

  readonly Host = (props: EditorHostProps) => <FakeHost page={this} {...props} />;

  getText() {
    return this.textsByDocumentId.get(this.documentId) ?? '';
  }

  /** Types at the end of the document. */
  typeText(text: string) {
    this.replaceText(this.getText() + text);
  }

  replaceText(text: string) {
    const { length } = this.getText();
    this.textsByDocumentId.set(this.documentId, text);
    this.sendUpdate(
      ChangeSet.of({ from: 0, to: length, insert: text }, length).toJSON(),
      text.length,
    );
  }

  selectAll() {
    this.sendUpdate(null, 0);
  }

  pressShortcut(shortcut: EditorShortcut) {
    return act(async () => this.sendMessage({ type: 'shortcut', shortcut }));
  }

  /** Loses every document and loads again, as when iOS ends the web view's process. */
  terminateProcess() {
    this.textsByDocumentId.clear();
    act(() => this.hostProps.onTerminate());
    act(() => this.sendMessage({ type: 'ready' }));
  }

  sendMessage(message: PageMessage) {
    this.hostProps.onMessage(JSON.stringify(message));
  }

  receiveMessage(json: string) {
    const message = appMessageSchema.parse(JSON.parse(json));
    if (message.type === 'openDocument') {
      const doc = ChangeSet.fromJSON(message.changes).apply(createDocument(message.baselineText));
      this.textsByDocumentId.set(message.documentId, doc.toString());
    } else if (message.type === 'showDocument') {
      this.documentId = message.documentId;
      this.options = message.options;
    } else if (message.type === 'checkSyntax') {
      this.sendMessage({ type: 'syntaxResult', problem: this.syntaxProblem });
    }
  }

  private sendUpdate(changes: SerializedChanges | null, anchor: number) {
    const update = {
      changes,
      selection: { anchor, head: this.getText().length },
      changedRangeCount: 1,
    };
    act(() => this.sendMessage({ type: 'update', documentId: this.documentId, update }));
  }
}
