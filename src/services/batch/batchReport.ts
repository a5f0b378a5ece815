import type { BatchItem, BatchResult, BatchRun } from '../../types/batchRun';
import { formatCount, formatDate, formatDuration, formatTime } from '../../utils/format';
import { countResults, listItems } from './batchRuns';

function describeStatus({ status, exitCode, startedAt, error }: BatchResult): string {
  switch (status) {
    case 'pending':
      return 'Waiting for its turn';
    case 'connecting':
      return 'Connecting';
    case 'running':
      return 'Running';
    case 'ok':
      return 'Finished with exit code 0';
    case 'failed':
      return error ? `Failed: ${error.title}` : `Failed with exit code ${exitCode}`;
    case 'skipped':
      return 'Skipped, because an earlier snippet failed on this server';
    case 'stopped':
      return startedAt === null ? 'Stopped before it started' : 'Stopped while it was running';
    case 'interrupted':
      return 'Rackside closed before the result arrived, so this may or may not have run';
  }
}

/** Returns a line such as "Failed with exit code 1 · 0.4 s". */
export function describeResult(result: BatchResult): string {
  const description = describeStatus(result);
  return result.durationMs === null
    ? description
    : `${description} · ${formatResultDuration(result.durationMs)}`;
}

/** A result that took any time at all shows at least "0.1 s". */
export function formatResultDuration(durationMs: number): string {
  return formatDuration(Math.max(durationMs, 100));
}

/** Returns "3 snippets on 5 servers". */
export function describeScope({
  steps,
  targets,
}: {
  steps: unknown[];
  targets: unknown[];
}): string {
  return `${formatCount(steps.length, 'snippet')} on ${formatCount(targets.length, 'server')}`;
}

/** Returns the output, followed by the reason why the snippet has no exit code. */
export function formatResultText({ error }: BatchResult, output: string): string {
  return [output, error && `${error.title}. ${error.message}`].filter(Boolean).join('\n');
}

/** Returns what the AI needs to explain a result. It names neither the host nor the account. */
export function buildExplainAttachment({ step, result }: BatchItem, output: string): string {
  return `Script (${step.language}), sent over SSH without a terminal:
${step.script}

Result: ${describeResult(result)}
${formatResultText(result, output)}`;
}

/** Returns the run as plain text. It leaves out the scripts, which may hold secrets. */
export async function buildRunReport(
  run: BatchRun,
  readOutput: (resultId: string) => Promise<string>,
): Promise<string> {
  const sections = [
    `Batch run, ${formatDate(run.startedAt)} ${formatTime(run.startedAt)}
${describeScope(run)}: ${countResults(run, 'ok')} OK, ${countResults(run, 'failed')} failed`,
  ];
  for (const { target, step, result } of listItems(run)) {
    const text = formatResultText(result, await readOutput(result.id));
    sections.push(
      `== ${step.title} on ${target.name} ==\n${describeResult(result)}\n${text}`.trimEnd(),
    );
  }
  return sections.join('\n\n');
}
