import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, Screen, TitleBar } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { buildRunReport } from '../../../services/batch/batchReport';
import { buildRerunPlan, listItems } from '../../../services/batch/batchRuns';
import type { BatchResult, BatchRun } from '../../../types/batchRun';
import { useActiveRunId } from '../useBatchRuns';
import { useStartBatch } from '../useStartBatch';
import { ExplainResultSheet, type ExplainRequest } from './ExplainResultSheet';
import { ResultDetail } from './ResultDetail';
import { ResultGrid } from './ResultGrid';
import { RunSummary } from './RunSummary';

/** In a lower window, in points, a result card would leave no room for the grid. */
const MIN_RESULT_CARD_WINDOW_HEIGHT = 600;

interface Props {
  run: BatchRun;
  leading: ReactNode;
  onShowRun(runId: string): void;
}

/** The progress and results of one run. Another run needs another `key`. */
export function BatchRunView({ run, leading, onShowRun }: Props): ReactNode {
  const { batchRunner, servers, platform } = useServices();
  const { isCompact } = useLayout();
  const windowHeight = useWindowDimensions().height;
  const activeRunId = useActiveRunId();
  const [selectedResultId, setSelectedResultId] = useState<string | null>(null);
  const [explainRequest, setExplainRequest] = useState<ExplainRequest | null>(null);
  const selectedItem = listItems(run).find(item => item.result.id === selectedResultId);
  const [startBatch] = useStartBatch(onShowRun);
  const [shareRun, isSharing] = useAsyncAction(async () =>
    platform.system.shareText(
      await buildRunReport(run, resultId => batchRunner.readOutput(resultId)),
    ),
  );
  const runAgain = activeRunId
    ? undefined
    : (results: BatchResult[]) =>
        startBatch(buildRerunPlan(run, results, servers.listRecords()), { rerunResults: results });

  const trailing =
    run.status === 'running' ? (
      <Button
        label="Stop"
        variant="destructiveTinted"
        icon={Square}
        isIconFilled
        isCompact
        onPress={() => batchRunner.stopRun()}
      />
    ) : (
      <IconButton
        icon={Share}
        accessibilityLabel="Share results"
        isLoading={isSharing}
        onPress={() => shareRun()}
      />
    );

  return (
    <Screen titleBar={<TitleBar title="Batch run" leading={leading} trailing={trailing} />}>
      <ResultGrid
        run={run}
        header={<RunSummary run={run} onRunAgain={runAgain} />}
        selectedResultId={selectedResultId}
        onSelect={setSelectedResultId}
      />
      {selectedItem && (
        <ResultDetail
          key={selectedItem.result.id}
          item={selectedItem}
          isSheet={isCompact || windowHeight < MIN_RESULT_CARD_WINDOW_HEIGHT}
          onExplain={attachment =>
            setExplainRequest({ serverId: selectedItem.target.serverId, attachment })
          }
          onRunAgain={runAgain}
          onClose={() => setSelectedResultId(null)}
        />
      )}
      {explainRequest && (
        <ExplainResultSheet
          key={explainRequest.serverId + explainRequest.attachment}
          {...explainRequest}
          onClose={() => setExplainRequest(null)}
        />
      )}
    </Screen>
  );
}
