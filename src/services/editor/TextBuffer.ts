import { ChangeSet } from '@codemirror/state';
import type { Text } from '@codemirror/state';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { DocumentUpdate, SerializedChanges, TextSelection } from '../../types/editorProtocol';
import { ListenerSet } from '../../utils/ListenerSet';
import { computeChangeSet, createDocument } from './diff/textChanges';

interface TextBufferState {
  /** The saved text, which change marks compare with. */
  baseline: Text;
  doc: Text;
  isModified: boolean;
  selection: TextSelection;
  changedRangeCount: number;
}

/**
 * The app's copy of a document in the editor page, whose process iOS can end at any time. It follows
 * the page change by change, so the cost of a keystroke does not grow with the document.
 */
export class TextBuffer {
  readonly store: StoreApi<TextBufferState>;
  private readonly editListeners = new ListenerSet<ChangeSet>();
  readonly subscribeToEdits = this.editListeners.subscribe;
  private changes: ChangeSet;
  /** Follows `changes`. Composing each keystroke into those would be slow after a Replace all. */
  private recentChanges: ChangeSet | null = null;

  constructor(
    baselineText: string,
    changes: SerializedChanges | null = null,
    cursorOffset: number = 0,
  ) {
    const baseline = createDocument(baselineText);
    this.changes = changes ? ChangeSet.fromJSON(changes) : ChangeSet.empty(baseline.length);
    const doc = this.changes.apply(baseline);
    this.store = createStore<TextBufferState>(() => ({
      baseline,
      doc,
      isModified: !doc.eq(baseline),
      selection: { anchor: cursorOffset, head: cursorOffset },
      changedRangeCount: 0,
    }));
  }

  getText(): string {
    return this.store.getState().doc.toString();
  }

  getSelectedText(): string {
    const { doc, selection } = this.store.getState();
    return doc.sliceString(
      Math.min(selection.anchor, selection.head),
      Math.max(selection.anchor, selection.head),
    );
  }

  /** Returns the changes that lead from the baseline to the current text. */
  serializeChanges(): SerializedChanges {
    if (this.recentChanges) {
      this.changes = this.changes.compose(this.recentChanges);
      this.recentChanges = null;
    }
    return this.changes.toJSON();
  }

  applyUpdate({ changes, selection, changedRangeCount }: DocumentUpdate): void {
    if (!changes) {
      this.store.setState({ selection, changedRangeCount });
      return;
    }
    const state = this.store.getState();
    const changeSet = ChangeSet.fromJSON(changes);
    const doc = changeSet.apply(state.doc);
    this.recentChanges = this.recentChanges?.compose(changeSet) ?? changeSet;
    this.store.setState({ doc, isModified: !doc.eq(state.baseline), selection, changedRangeCount });
    this.editListeners.emit(changeSet);
  }

  /** Keeps the current text, so that edits made during a save stay unsaved edits. */
  setBaseline(baselineText: string): void {
    this.changes = computeChangeSet(baselineText, this.getText());
    this.recentChanges = null;
    const isModified = !this.changes.empty;
    const baseline = isModified ? createDocument(baselineText) : this.store.getState().doc;
    this.store.setState({ baseline, isModified });
  }
}
