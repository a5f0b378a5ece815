import { randomUUID } from 'node:crypto';
import { buildPlan, listResults } from '../../src/services/batch/batchRuns';
import type { SnippetServices } from '../../src/services/snippets/createSnippetServices';
import type { BatchPlan, BatchStep } from '../../src/types/batchRun';
import type { Server } from '../../src/types/server';
import type { Snippet, SnippetLanguage } from '../../src/types/snippet';
import { waitUntil } from './waitUntil';

type BatchServices = Pick<SnippetServices, 'batchRunner' | 'batchHistory'>;

/** Long enough for the benchmark on a loaded machine. */
const RUN_TIMEOUT_MS = 120_000;

export function buildSnippet(overrides: Partial<Snippet> = {}): Snippet {
  return {
    id: randomUUID(),
    title: 'Show uptime',
    body: 'uptime',
    language: 'bash',
    tags: [],
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

export function buildStep(script: string, language: SnippetLanguage = 'bash'): BatchStep {
  return { snippetId: randomUUID(), title: 'Test step', language, script };
}

export async function startPlan({ batchRunner, batchHistory }: BatchServices, plan: BatchPlan) {
  const runId = await batchRunner.startRun(plan);
  const getRun = () => batchHistory.findRun(runId)!;
  return {
    runId,
    getRun,
    listStatuses: () => listResults(getRun()).map(result => result.status),
    /** Resolves the results with their outputs, by server and then by step. */
    async waitForResults() {
      await waitUntil(() => getRun().status !== 'running', RUN_TIMEOUT_MS);
      return Promise.all(
        listResults(getRun()).map(async result => ({
          ...result,
          output: await batchRunner.readOutput(result.id),
        })),
      );
    },
  };
}

export function startScripts(
  services: BatchServices,
  scripts: string[],
  servers: Server[],
  { skipsAfterFailure = false } = {},
) {
  return startPlan(
    services,
    buildPlan(
      scripts.map(script => buildStep(script)),
      servers,
      skipsAfterFailure,
    ),
  );
}

export async function runScripts(...args: Parameters<typeof startScripts>) {
  return (await startScripts(...args)).waitForResults();
}
