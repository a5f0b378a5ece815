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

/** Rating a longer script would delay opening it in the library. */
const MAX_RISK_PREVIEW_LENGTH = 6000;

/** A snippet under review. `risk` is null while a value is refused. */
export interface StepDraft {
  snippet: Snippet;
  values: VariableValues;
  rendered: RenderedSnippet;
  risk: CommandRisk | null;
  /** True while `rendered` and `risk` are missing or belong to earlier values. */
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

/** The draft of a long script starts stale, so that the run's setup opens without a delay. */
export function createInitialDraft(snippet: Snippet): StepDraft {
  const values = new Map<string, string>();
  const rendered = { script: null, errorMessagesByName: new Map<string, string>() };
  return changeDraftValues({ snippet, values, rendered, risk: null, isStale: true }, values);
}

/** Returns the risk with the default values, or null for a missing value or a long script. */
export function previewRisk(snippet: Snippet): CommandRisk | null {
  return snippet.body.length > MAX_RISK_PREVIEW_LENGTH ? null : createStepDraft(snippet).risk;
}

/** Returns null if any draft has a refused value. */
export function convertToSteps(drafts: StepDraft[]): BatchStep[] | null {
  const steps = drafts.flatMap(({ snippet: { id, title, language }, rendered: { script } }) =>
    script === null ? [] : [{ snippetId: id, title, language, script }],
  );
  return steps.length === drafts.length ? steps : null;
}

/** Reuses the risk of a draft with exactly the script and language of `step`. */
export function classifyStep({ script, language }: BatchStep, drafts: StepDraft[]): CommandRisk {
  const draft = drafts.find(
    ({ rendered, snippet }) => rendered.script === script && snippet.language === language,
  );
  return draft?.risk ?? classifyScript(script, language);
}
