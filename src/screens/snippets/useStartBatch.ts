import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useConfirmDestructive } from '../../components/ai/useConfirmDestructive';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { hasUnknownOutcome } from '../../services/batch/batchRuns';
import { classifyStep, type StepDraft } from '../../services/batch/stepDraft';
import type { BatchPlan, BatchResult, BatchStep } from '../../types/batchRun';
import { AppError } from '../../utils/errors/AppError';
import { waitForDelay } from '../../utils/waitForDelay';
import { DOUBLE_TAP_INTERVAL_MS } from './useDoubleTapGuard';

interface PlanOrigin {
  /** The reviewed drafts, whose scripts need not be classified again. */
  drafts?: StepDraft[];
  /** The results to repeat. A rerun has no review sheet, so a question summarizes it. */
  rerunResults?: BatchResult[];
}

function listServerNames({ targets }: BatchPlan, { snippetId }: BatchStep): string[] {
  return targets.filter(target => target.snippetIds.includes(snippetId)).map(target => target.name);
}

/** The one path from a plan to a run. Each destructive step needs its second confirmation. */
export function useStartBatch(
  onStarted: (runId: string) => void,
): [(plan: BatchPlan, origin: PlanOrigin) => Promise<void>, boolean] {
  const { batchRunner, platform } = useServices();
  const dialogs = useDialogs();
  const confirmDestructive = useConfirmDestructive();

  function confirmRerun(plan: BatchPlan, results: BatchResult[]): Promise<boolean> {
    const paragraphs = plan.steps.map(
      step => `“${step.title}” on ${listServerNames(plan, step).join(', ')}.`,
    );
    if (results.some(hasUnknownOutcome)) {
      paragraphs.push('A snippet that was cut off may already have run, in part or in full.');
    }
    paragraphs.push('The scripts and values are the same as before, without any later edits.');
    return dialogs.confirmAction({
      title: 'Run again?',
      icon: RotateCw,
      message: paragraphs.join('\n\n'),
      confirmLabel: 'Run',
    });
  }

  async function confirmPlan(
    plan: BatchPlan,
    { drafts = [], rerunResults }: PlanOrigin,
  ): Promise<boolean> {
    if (rerunResults && !(await confirmRerun(plan, rerunResults))) {
      return false;
    }
    let followsDialog = rerunResults !== undefined;
    for (const step of plan.steps) {
      const { level, reasons } = classifyStep(step, drafts);
      if (level !== 'destructive') {
        continue;
      }
      // The buttons of two dialogs overlap, so one double tap would answer both.
      if (followsDialog) {
        await waitForDelay(DOUBLE_TAP_INTERVAL_MS);
      }
      followsDialog = true;
      const { script: command, language } = step;
      const serverNames = listServerNames(plan, step);
      if (!(await confirmDestructive({ command, language, reasons, serverNames }))) {
        return false;
      }
    }
    return true;
  }

  return useAsyncAction(async (plan: BatchPlan, origin: PlanOrigin) => {
    if (!platform.network.getState().isConnected) {
      throw new AppError('noNetwork', 'no network is attached');
    }
    if (await confirmPlan(plan, origin)) {
      onStarted(await batchRunner.startRun(plan));
    }
  });
}
