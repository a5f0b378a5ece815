import { getIndentUnit } from '@codemirror/language';
import { countColumn } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import type { DecorationSet } from '@codemirror/view';

function buildGuides({ state, viewport }: EditorView): DecorationSet {
  const decorations = [];
  const lastLineNumber = state.doc.lineAt(viewport.to).number;
  for (
    let lineNumber = state.doc.lineAt(viewport.from).number;
    lineNumber <= lastLineNumber;
    lineNumber++
  ) {
    const line = state.doc.line(lineNumber);
    const columnCount = countColumn(line.text, state.tabSize, line.text.search(/[^ \t]|$/));
    if (columnCount > 0) {
      // One pixel less keeps a guide from showing beside the first character.
      const style = `--indentWidth: calc(${columnCount}ch - 1px); --indentStep: ${getIndentUnit(state)}ch`;
      decorations.push(
        Decoration.line({ class: 'indent-guides', attributes: { style } }).range(line.from),
      );
    }
  }
  return Decoration.set(decorations);
}

/** Draws a vertical line for each indentation level of the visible lines. */
export const INDENT_GUIDES = EditorView.decorations.of(buildGuides);
