import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { EmptyState, ErrorState, LoadingState, Screen, TitleBar } from '../../../components/ui';
import { useBatchRuns } from '../useBatchRuns';
import { BatchRunView } from './BatchRunView';

interface Props {
  runId: string;
  leading: ReactNode;
  onShowRun(runId: string): void;
}

/** Follows one run of the history, so that its progress renders nothing outside this pane. */
export function BatchRunPane({ runId, leading, onShowRun }: Props): ReactNode {
  const { runs, loadError, loadRuns } = useBatchRuns();
  const run = runs?.find(({ id }) => id === runId);
  if (run) {
    return <BatchRunView key={run.id} run={run} leading={leading} onShowRun={onShowRun} />;
  }
  return (
    <Screen titleBar={<TitleBar title="Batch run" leading={leading} />}>
      {runs && (
        <EmptyState
          icon={History}
          tone="neutral"
          title="Run not found"
          message="It was removed from the history."
        />
      )}
      {!runs &&
        (loadError ? (
          <ErrorState error={loadError} onRetry={loadRuns} />
        ) : (
          <LoadingState message="Loading the run…" />
        ))}
    </Screen>
  );
}
