import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useConfirmDestructive } from '../../components/ai/useConfirmDestructive';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { classifyScript } from '../../services/snippets/snippetRisk';
import type { BatchPlan, BatchStep } from '../../types/batchRun';
import { AppError } from '../../utils/errors/AppError';

interface Options {
  /** Summarizes the plan in a question, for a rerun that has no review sheet. */
  isRerun?: boolean;
  onStarted(runId: string): void;
}

function listServerNames({ targets }: BatchPlan, { snippetId }: BatchStep): string[] {
  return targets.filter(target => target.snippetIds.includes(snippetId)).map(target => target.name);
}

/** The one path from a plan to a run. Each destructive step needs its second confirmation. */
export function useStartBatch({
  isRerun,
  onStarted,
}: Options): [(plan: BatchPlan) => Promise<void>, boolean] {
  const { batchRunner, platform } = useServices();
  const dialogs = useDialogs();
  const confirmDestructive = useConfirmDestructive();

  function confirmRerun(plan: BatchPlan): Promise<boolean> {
    return dialogs.confirmAction({
      title: 'Run again?',
      icon: RotateCw,
      message: [
        ...plan.steps.map(step => `“${step.title}” on ${listServerNames(plan, step).join(', ')}.`),
        'The scripts and values are the same as before, without any later edits.',
      ].join('\n\n'),
      confirmLabel: 'Run',
    });
  }

  async function confirmStep(plan: BatchPlan, step: BatchStep): Promise<boolean> {
    const { level, reasons } = classifyScript(step.script, step.language);
    return (
      level !== 'destructive' ||
      confirmDestructive({
        command: step.script,
        language: step.language,
        reasons,
        serverNames: listServerNames(plan, step),
      })
    );
  }

  return useAsyncAction(async (plan: BatchPlan) => {
    if (!platform.network.getState().isConnected) {
      throw new AppError('noNetwork', 'no network is attached');
    }
    if (isRerun && !(await confirmRerun(plan))) {
      return;
    }
    for (const step of plan.steps) {
      if (!(await confirmStep(plan, step))) {
        return;
      }
    }
    onStarted(await batchRunner.startRun(plan));
  });
}
