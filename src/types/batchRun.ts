import { z } from 'zod';
import { snippetLanguageSchema } from './snippet';

/** A snippet as it ran, with its variables filled in. Later edits of the snippet do not change it. */
const batchStepSchema = z.object({
  snippetId: z.string(),
  title: z.string(),
  language: snippetLanguageSchema,
  script: z.string(),
});
export type BatchStep = z.infer<typeof batchStepSchema>;

/** One snippet on one server. Its output is a record of its own, with the same `id`. */
const batchResultSchema = z.object({
  id: z.string(),
  snippetId: z.string(),
  status: z.enum([
    'pending',
    'connecting',
    'running',
    'ok',
    'failed',
    'skipped',
    'stopped',
    'interrupted',
  ]),
  exitCode: z.number().nullable(),
  startedAt: z.number().nullable(),
  durationMs: z.number().nullable(),
  /** Why the snippet has no exit code. */
  error: z.object({ code: z.string(), title: z.string(), message: z.string() }).nullable(),
});
export type BatchResult = z.infer<typeof batchResultSchema>;
export type ResultStatus = BatchResult['status'];

const batchTargetSchema = z.object({
  serverId: z.string(),
  name: z.string(),
  hostname: z.string(),
  /** In the order of the steps. A rerun can leave steps out. */
  results: z.array(batchResultSchema),
});
export type BatchTarget = z.infer<typeof batchTargetSchema>;

export const batchRunSchema = z.object({
  id: z.string(),
  startedAt: z.number(),
  status: z.enum(['running', 'finished', 'stopped', 'interrupted']),
  /** Whether a failed snippet skips the remaining ones on its server. */
  skipsAfterFailure: z.boolean(),
  steps: z.array(batchStepSchema),
  targets: z.array(batchTargetSchema),
});
export type BatchRun = z.infer<typeof batchRunSchema>;

/** What will run where. */
export interface BatchPlan extends Pick<BatchRun, 'steps' | 'skipsAfterFailure'> {
  targets: (Omit<BatchTarget, 'results'> & { snippetIds: string[] })[];
}

/** A result with its row and its column of the grid. */
export interface BatchItem {
  target: BatchTarget;
  step: BatchStep;
  result: BatchResult;
}
