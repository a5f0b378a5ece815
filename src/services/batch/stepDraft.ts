import type { BatchStep } from '../../types/batchRun';
import type { Snippet } from '../../types/snippet';
import type { CommandRisk } from '../ai/commandRisk';
import { classifyScript } from '../snippets/snippetRisk';
import {
  renderSnippet,
  type RenderedSnippet,
  type VariableValues,
} from '../snippets/variables/renderSnippet';

/** A snippet under review. `risk` is null while a value is refused. */
export interface StepDraft {
  snippet: Snippet;
  values: VariableValues;
  rendered: RenderedSnippet;
  risk: CommandRisk | null;
}

export function createStepDraft(snippet: Snippet, values: VariableValues = new Map()): StepDraft {
  const rendered = renderSnippet(snippet, values);
  const risk = rendered.script === null ? null : classifyScript(rendered.script, snippet.language);
  return { snippet, values, rendered, risk };
}

/** Returns null if any draft has a refused value. */
export function convertToSteps(drafts: StepDraft[]): BatchStep[] | null {
  const steps = drafts.flatMap(({ snippet: { id, title, language }, rendered: { script } }) =>
    script === null ? [] : [{ snippetId: id, title, language, script }],
  );
  return steps.length === drafts.length ? steps : null;
}
