import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Section,
  Sheet,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { MAX_KEPT_RUN_COUNT } from '../../../services/batch/BatchHistory';
import { useBatchRuns } from '../useBatchRuns';
import { RunRow } from './RunRow';

interface Props {
  onShowRun(runId: string): void;
  onClose(): void;
}

export function HistorySheet({ onShowRun, onClose }: Props): ReactNode {
  const { batchHistory } = useServices();
  const dialogs = useDialogs();
  const { runs, loadError, loadRuns } = useBatchRuns();
  const endedRuns = runs?.filter(run => run.status !== 'running') ?? [];
  const [clearHistory, isClearing] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Clear run history?',
      icon: Trash2,
      message: 'The results and output of past runs are deleted. Your snippets stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      await batchHistory.deleteRuns(endedRuns);
    }
  });

  return (
    <Sheet
      title="Run history"
      subtitle={`The last ${MAX_KEPT_RUN_COUNT} runs, kept only on this device`}
      icon={History}
      tone="info"
      onClose={onClose}
      footer={
        endedRuns.length > 0 && (
          <Button
            label="Clear history"
            variant="destructiveTinted"
            isLoading={isClearing}
            onPress={() => clearHistory()}
          />
        )
      }
    >
      {runs === null &&
        (loadError ? (
          <ErrorState error={loadError} onRetry={loadRuns} />
        ) : (
          <LoadingState message="Loading runs…" />
        ))}
      {runs?.length === 0 && (
        <EmptyState
          icon={History}
          tone="neutral"
          title="No runs yet"
          message="Select snippets and run them on your servers. The results are kept here."
        />
      )}
      {runs && runs.length > 0 && (
        <Section>
          {runs.map(run => (
            <RunRow key={run.id} run={run} onPress={() => onShowRun(run.id)} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
