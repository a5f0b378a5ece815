import {
  cursorCharLeft,
  cursorCharRight,
  defaultKeymap,
  historyKeymap,
  indentLess,
  indentMore,
  redo,
  toggleComment,
  undo,
} from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import {
  findNext,
  findPrevious,
  replaceAll,
  replaceNext,
  searchPanelOpen,
} from '@codemirror/search';
import { EditorView, keymap } from '@codemirror/view';
import type { EditorCommandName, EditorShortcut } from '../src/types/editorProtocol';
import { postToApp } from './bridge';

export function insertText(view: EditorView, text: string): void {
  if (!view.state.readOnly) {
    view.dispatch(view.state.replaceSelection(text), {
      scrollIntoView: true,
      userEvent: 'input.type',
    });
    view.focus();
  }
}

export function goToLine(view: EditorView, lineNumber: number): void {
  const { from } = view.state.doc.line(Math.min(lineNumber, view.state.doc.lines));
  view.dispatch({
    selection: { anchor: from },
    effects: EditorView.scrollIntoView(from, { y: 'center' }),
  });
  view.focus();
}

/** Indents the selected lines, or inserts one level of indentation at the cursor. */
function insertIndentation(view: EditorView): boolean {
  if (!view.state.selection.main.empty) {
    return indentMore(view);
  }
  insertText(view, view.state.facet(indentUnit));
  return !view.state.readOnly;
}

function sendShortcut(shortcut: EditorShortcut): boolean {
  postToApp({ type: 'shortcut', shortcut });
  return true;
}

export const COMMANDS: Record<EditorCommandName, (view: EditorView) => void> = {
  undo,
  redo,
  indent: insertIndentation,
  outdent: indentLess,
  toggleComment,
  moveLeft: cursorCharLeft,
  moveRight: cursorCharRight,
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
  focus: view => view.focus(),
  blur: view => view.contentDOM.blur(),
};

export const KEYMAP = keymap.of([
  { key: 'Mod-s', run: () => sendShortcut('save') },
  { key: 'Mod-f', run: () => sendShortcut('find') },
  { key: 'Mod-l', run: () => sendShortcut('goToLine') },
  { key: 'Escape', run: view => searchPanelOpen(view.state) && sendShortcut('closeFind') },
  {
    key: 'Mod-g',
    run: view => searchPanelOpen(view.state) && findNext(view),
    shift: view => searchPanelOpen(view.state) && findPrevious(view),
  },
  { key: 'Tab', run: insertIndentation, shift: indentLess },
  ...defaultKeymap,
  ...historyKeymap,
]);
