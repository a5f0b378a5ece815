import type { BatchStep } from '../../types/batchRun';
import type { Snippet } from '../../types/snippet';
import type { CommandRisk } from '../ai/commandRisk';
import { classifyScript } from '../snippets/snippetRisk';
import {
  renderSnippet,
  type RenderedSnippet,
  type VariableValues,
} from '../snippets/variables/renderSnippet';

/** On Hermes, rendering and classifying take about 25 ms for each 1,000 characters. */
const MAX_LIVE_REVIEW_LENGTH = 2000;

/** A snippet under review. `risk` is null while a value is refused. */
export interface StepDraft {
  snippet: Snippet;
  values: VariableValues;
  rendered: RenderedSnippet;
  risk: CommandRisk | null;
  /** True while `rendered` and `risk` belong to earlier values. */
  isStale: boolean;
}

export function createStepDraft(snippet: Snippet, values: VariableValues = new Map()): StepDraft {
  const rendered = renderSnippet(snippet, values);
  const risk = rendered.script === null ? null : classifyScript(rendered.script, snippet.language);
  return { snippet, values, rendered, risk, isStale: false };
}

/** A long script only becomes stale. `createStepDraft` refreshes it when the typing pauses. */
export function changeDraftValues(draft: StepDraft, values: VariableValues): StepDraft {
  return draft.snippet.body.length > MAX_LIVE_REVIEW_LENGTH
    ? { ...draft, values, isStale: true }
    : createStepDraft(draft.snippet, values);
}

/** Returns null if any draft has a refused value. */
export function convertToSteps(drafts: StepDraft[]): BatchStep[] | null {
  const steps = drafts.flatMap(({ snippet: { id, title, language }, rendered: { script } }) =>
    script === null ? [] : [{ snippetId: id, title, language, script }],
  );
  return steps.length === drafts.length ? steps : null;
}
