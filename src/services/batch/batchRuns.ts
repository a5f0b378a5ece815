import type {
  BatchItem,
  BatchPlan,
  BatchResult,
  BatchRun,
  BatchStep,
  ResultStatus,
} from '../../types/batchRun';
import type { Server } from '../../types/server';

export const MAX_CONCURRENT_SERVERS = 4;
export const ITEM_TIMEOUT_MS = 120_000;

export function isUnfinished({ status }: BatchResult): boolean {
  return status === 'pending' || status === 'connecting' || status === 'running';
}

/** Returns true if the snippet may have run although no exit code arrived. */
export function hasUnknownOutcome({ status, startedAt, exitCode }: BatchResult): boolean {
  return status === 'interrupted' || (startedAt !== null && exitCode === null);
}

export function listResults(run: BatchRun): BatchResult[] {
  return run.targets.flatMap(target => target.results);
}

export function countResults(run: BatchRun, ...statuses: ResultStatus[]): number {
  return listResults(run).filter(result => statuses.includes(result.status)).length;
}

/** Returns the items by server, then by step. */
export function listItems({ steps, targets }: Pick<BatchRun, 'steps' | 'targets'>): BatchItem[] {
  return targets.flatMap(target =>
    steps.flatMap(step => {
      const result = target.results.find(({ snippetId }) => snippetId === step.snippetId);
      return result ? [{ target, step, result }] : [];
    }),
  );
}

/** An unchanged target keeps its identity, so that its row does not render again. */
export function mapResults(
  run: BatchRun,
  mapResult: (result: BatchResult) => BatchResult,
): BatchRun {
  const targets = run.targets.map(target => {
    const results = target.results.map(mapResult);
    return results.every((result, index) => result === target.results[index])
      ? target
      : { ...target, results };
  });
  return { ...run, targets };
}

export function buildPlan(
  steps: BatchStep[],
  servers: Server[],
  skipsAfterFailure: boolean,
): BatchPlan {
  const snippetIds = steps.map(step => step.snippetId);
  const targets = servers.map(({ id, name, hostname }) => ({
    serverId: id,
    name,
    hostname,
    snippetIds,
  }));
  return { steps, targets, skipsAfterFailure };
}

/** Plans `results` of `run` again: the same scripts, on the servers as they are saved now. */
export function buildRerunPlan(
  run: BatchRun,
  results: BatchResult[],
  servers: Server[],
): BatchPlan {
  const resultIds = new Set(results.map(result => result.id));
  const targets = run.targets.flatMap(target => {
    const { name, hostname } = servers.find(server => server.id === target.serverId) ?? target;
    const snippetIds = target.results
      .filter(result => resultIds.has(result.id))
      .map(result => result.snippetId);
    return snippetIds.length > 0 ? [{ serverId: target.serverId, name, hostname, snippetIds }] : [];
  });
  const steps = run.steps.filter(step =>
    results.some(result => result.snippetId === step.snippetId),
  );
  return { steps, targets, skipsAfterFailure: run.skipsAfterFailure };
}
