import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { UnreadableRecordsNotice } from '../../components/sync/UnreadableRecordsNotice';
import { IconButton, Screen, TitleBar, TwoPane } from '../../components/ui';
import { useDialogs } from '../../hooks/useDialogs';
import { useLayout } from '../../hooks/useLayout';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { DrawerButton } from '../../navigation/NavigationButtons';
import type { ScreenProps } from '../../navigation/routes';
import { sortSnippets } from '../../services/snippets/snippetList';
import type { Snippet } from '../../types/snippet';
import { AppError } from '../../utils/errors/AppError';
import { NoSnippets } from './library/NoSnippets';
import { SnippetDetailPane, SnippetDetailSheet } from './library/SnippetDetail';
import { SnippetList } from './library/SnippetList';
import { useSnippetActions } from './library/useSnippetActions';
import { BatchRunPane } from './results/BatchRunPane';
import { HistorySheet } from './results/HistorySheet';
import { BatchSetupSheet } from './setup/BatchSetupSheet';
import { useActiveRunId } from './useBatchRuns';

export function SnippetsScreen({ navigation }: ScreenProps<'Snippets'>): ReactNode {
  const { snippets: collection, batchHistory } = useServices();
  const dialogs = useDialogs();
  const records = useRecords(collection);
  const snippets = useMemo(() => sortSnippets(records), [records]);
  const hasTwoPanes = !useLayout().isCompact && snippets.length > 0;
  const activeRunId = useActiveRunId();
  const [detail, setDetail] = useState<{ snippetId?: string; runId?: string }>({
    runId: activeRunId,
  });
  const [setupSnippets, setSetupSnippets] = useState<Snippet[] | null>(null);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const shownRunId = useStore(
    batchHistory.store,
    state => state.runs?.find(run => run.id === detail.runId)?.id,
  );
  const chosenSnippet = snippets.find(snippet => snippet.id === detail.snippetId);
  const paneSnippet = hasTwoPanes && !shownRunId ? (chosenSnippet ?? snippets[0]) : undefined;

  function showSnippet({ id }: Snippet): void {
    setDetail({ snippetId: id });
  }

  function showRun(runId: string): void {
    setSetupSnippets(null);
    setIsHistoryOpen(false);
    setDetail({ runId });
    if (!hasTwoPanes) {
      navigation.navigate('BatchRun', { runId });
    }
  }

  function openSetup(chosenSnippets: Snippet[]): void {
    if (activeRunId) {
      dialogs.showError(new AppError('batchAlreadyRunning', `run ${activeRunId} is active`));
    } else {
      setSetupSnippets(chosenSnippets);
    }
  }

  const actions = useSnippetActions({ onRun: openSetup, onDuplicated: showSnippet });
  const historyButton = (
    <IconButton
      icon={History}
      accessibilityLabel="Run history"
      onPress={() => setIsHistoryOpen(true)}
    />
  );
  const titleBar = (
    <TitleBar
      title="Snippets"
      leading={
        <>
          <DrawerButton />
          <IconButton
            icon={Sparkles}
            variant="accent"
            accessibilityLabel="New snippet with AI"
            onPress={() => navigation.navigate('SnippetEditor', { startsWithAi: true })}
          />
        </>
      }
      trailing={
        <>
          {!hasTwoPanes && historyButton}
          <IconButton
            icon={Plus}
            variant="accent"
            accessibilityLabel="New snippet"
            onPress={() => navigation.navigate('SnippetEditor', {})}
          />
        </>
      }
    />
  );
  const list = (
    <Screen titleBar={titleBar}>
      <UnreadableRecordsNotice collection={collection} />
      {snippets.length === 0 ? (
        <NoSnippets />
      ) : (
        <SnippetList
          snippets={snippets}
          openSnippetId={paneSnippet?.id}
          actions={actions}
          onShowSnippet={showSnippet}
          onShowRun={showRun}
        />
      )}
    </Screen>
  );
  const detailPane = paneSnippet ? (
    <SnippetDetailPane
      key={paneSnippet.id}
      snippet={paneSnippet}
      actions={actions}
      leading={historyButton}
      onShowRun={showRun}
    />
  ) : (
    shownRunId && <BatchRunPane runId={shownRunId} leading={historyButton} onShowRun={showRun} />
  );

  return (
    <>
      {hasTwoPanes ? <TwoPane list={list} detail={detailPane} /> : list}
      {!hasTwoPanes && chosenSnippet && !setupSnippets && (
        <SnippetDetailSheet
          snippet={chosenSnippet}
          actions={actions}
          onShowRun={showRun}
          onClose={() => setDetail({})}
        />
      )}
      {setupSnippets && (
        <BatchSetupSheet
          snippets={setupSnippets}
          onStarted={showRun}
          onClose={() => setSetupSnippets(null)}
        />
      )}
      {isHistoryOpen && (
        <HistorySheet onShowRun={showRun} onClose={() => setIsHistoryOpen(false)} />
      )}
    </>
  );
}
