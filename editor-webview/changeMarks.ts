/** The gutter that marks the lines which differ from the saved text. */
import { Chunk } from '@codemirror/merge';
import { StateEffect, StateField } from '@codemirror/state';
import type { ChangeSet, EditorState, Extension, Text } from '@codemirror/state';
import { gutter, GutterMarker } from '@codemirror/view';

/** Past these limits the diff becomes coarser, so that a large paste does not block typing. */
const DIFF_LIMITS = { scanLimit: 500, timeout: 100 };

interface Comparison {
  baseline: Text;
  chunks: readonly Chunk[];
}

class ChangeMarker extends GutterMarker {
  constructor(className: string) {
    super();
    this.elementClass = className;
  }
}

const ADDED_MARKER = new ChangeMarker('change-added');
const MODIFIED_MARKER = new ChangeMarker('change-modified');
const REMOVED_MARKER = new ChangeMarker('change-removed');

export const setBaseline = StateEffect.define<Text>();

const comparisonField = StateField.define<Comparison>({
  create: state => ({ baseline: state.doc, chunks: [] }),
  update(comparison, { effects, docChanged, changes, newDoc }) {
    const newBaseline = effects.find(effect => effect.is(setBaseline))?.value;
    if (newBaseline) {
      return { baseline: newBaseline, chunks: Chunk.build(newBaseline, newDoc, DIFF_LIMITS) };
    }
    return docChanged ? updateComparison(comparison, newDoc, changes) : comparison;
  },
});

function updateComparison(
  { baseline, chunks }: Comparison,
  doc: Text,
  changes: ChangeSet,
): Comparison {
  return { baseline, chunks: Chunk.updateB(chunks, baseline, doc, changes, DIFF_LIMITS) };
}

function findMarker(state: EditorState, lineStart: number): GutterMarker | null {
  const { baseline, chunks } = state.field(comparisonField);
  const chunk = chunks.find(({ fromB, endB }) => fromB <= lineStart && lineStart <= endB);
  if (!chunk) {
    return null;
  }
  if (chunk.fromB === chunk.toB) {
    return REMOVED_MARKER;
  }
  if (chunk.fromA === chunk.toA) {
    return ADDED_MARKER;
  }
  const line = state.doc.lineAt(lineStart);
  const baselineLineNumber =
    baseline.lineAt(chunk.fromA).number + line.number - state.doc.lineAt(chunk.fromB).number;
  if (baselineLineNumber > baseline.lineAt(chunk.endA).number) {
    return ADDED_MARKER;
  }
  return baseline.line(baselineLineNumber).text === line.text ? null : MODIFIED_MARKER;
}

export function countChangedRanges(state: EditorState): number {
  return state.field(comparisonField).chunks.length;
}

/** `changes` lead from `baseline` to the state's initial document. */
export function createChangeMarks(baseline: Text, changes: ChangeSet): Extension {
  return [
    comparisonField.init(state => updateComparison({ baseline, chunks: [] }, state.doc, changes)),
    gutter({
      class: 'change-gutter',
      lineMarker: (view, line) => findMarker(view.state, line.from),
      lineMarkerChange: ({ state, startState }) =>
        state.field(comparisonField) !== startState.field(comparisonField),
    }),
  ];
}
