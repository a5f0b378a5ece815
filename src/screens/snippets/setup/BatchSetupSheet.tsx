import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import ServerIcon from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FieldError, Notice, Row, Section, Sheet, ToggleRow } from '../../../components/ui';
import { useNetworkState } from '../../../hooks/useNetworkState';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { describeScope } from '../../../services/batch/batchReport';
import { buildPlan } from '../../../services/batch/batchRuns';
import {
  changeDraftValues,
  convertToSteps,
  createInitialDraft,
  createStepDraft,
} from '../../../services/batch/stepDraft';
import { sortServers } from '../../../services/servers/serverList';
import type { VariableValues } from '../../../services/snippets/variables/renderSnippet';
import type { Snippet } from '../../../types/snippet';
import { ERROR_MESSAGES } from '../../../utils/errors/errorMessages';
import { formatCount } from '../../../utils/format';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { useStartBatch } from '../useStartBatch';
import { ServerPicker } from './ServerPicker';
import { StepCard } from './StepCard';
import { TargetSummary } from './TargetSummary';

/** Longer than the gap between two keys. */
const TYPING_PAUSE_MS = 600;

interface Props {
  snippets: Snippet[];
  onStarted(runId: string): void;
  onClose(): void;
}

/** Two pages: the servers, then the review of what will run where. */
export function BatchSetupSheet({ snippets, onStarted, onClose }: Props): ReactNode {
  const servers = sortServers(useRecords(useServices().servers), 'name');
  const { isConnected } = useNetworkState();
  const [isReviewing, setIsReviewing] = useState(false);
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const [drafts, setDrafts] = useState(() => snippets.map(createInitialDraft));
  const [skipsAfterFailure, setSkipsAfterFailure] = useState(true);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [startBatch, isStarting] = useStartBatch(onStarted);
  const checkedServers = servers.filter(server => checkedIds.has(server.id));
  const serverCountText = formatCount(checkedServers.length, 'server');
  const steps = convertToSteps(drafts);
  const isDestructive = drafts.some(draft => draft.risk?.level === 'destructive');
  const isRunGuarded = useDoubleTapGuard(isReviewing);

  const hasStaleDraft = drafts.some(draft => draft.isStale);
  useEffect(() => {
    if (!hasStaleDraft || !isReviewing) {
      return undefined;
    }
    const refreshDrafts = (): void =>
      setDrafts(currentDrafts =>
        currentDrafts.map(draft =>
          draft.isStale ? createStepDraft(draft.snippet, draft.values) : draft,
        ),
      );
    const timer = setTimeout(refreshDrafts, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drafts, hasStaleDraft, isReviewing]);

  function changeValues(changedIndex: number, values: VariableValues): void {
    setDrafts(
      drafts.map((draft, index) =>
        index === changedIndex ? changeDraftValues(draft, values) : draft,
      ),
    );
  }

  function moveDraft(fromIndex: number, toIndex: number): void {
    const movedDrafts = drafts.filter((_, index) => index !== fromIndex);
    movedDrafts.splice(toIndex, 0, drafts[fromIndex]);
    setDrafts(movedDrafts);
  }

  async function submitPlan(): Promise<void> {
    setWasSubmitted(true);
    if (steps) {
      await startBatch(buildPlan(steps, checkedServers, skipsAfterFailure), { drafts });
    }
  }

  if (!isReviewing || checkedServers.length === 0) {
    return (
      <Sheet
        title="Choose servers"
        subtitle={drafts.map(draft => draft.snippet.title).join(', ')}
        icon={ServerIcon}
        hasOwnList
        hasUnsavedInput={checkedServers.length > 0}
        onClose={onClose}
        footer={
          <Button
            label={checkedServers.length > 0 ? `Continue with ${serverCountText}` : 'Continue'}
            variant="primary"
            isDisabled={checkedServers.length === 0}
            onPress={() => setIsReviewing(true)}
          />
        }
      >
        <ServerPicker servers={servers} checkedIds={checkedIds} onChange={setCheckedIds} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {!isConnected && <Notice tone="neutral" icon={WifiOff} {...ERROR_MESSAGES.noNetwork} />}
      {wasSubmitted && !steps && <FieldError message="Check the variables above." />}
      <Row>
        <Button label="Back" onPress={() => setIsReviewing(false)} />
        <Button
          label={`Run on ${serverCountText}`}
          variant={isDestructive ? 'destructiveTinted' : 'primary'}
          icon={isDestructive ? TriangleAlert : Play}
          isIconFilled={!isDestructive}
          isDisabled={!isConnected || isRunGuarded || hasStaleDraft}
          isLoading={isStarting}
          onPress={submitPlan}
          style={styles.runButton}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      title="Review run"
      subtitle={describeScope({ steps: drafts, targets: checkedServers })}
      icon={ListChecks}
      hasUnsavedInput
      onClose={onClose}
      footer={footer}
    >
      <TargetSummary servers={checkedServers} snippets={snippets} />
      {drafts.length > 1 && (
        <Section>
          <ToggleRow
            title="Skip the rest after a failure"
            subtitle="Only on the server where a snippet failed"
            isOn={skipsAfterFailure}
            onChange={setSkipsAfterFailure}
          />
        </Section>
      )}
      {drafts.map((draft, index) => (
        <StepCard
          key={draft.snippet.id}
          draft={draft}
          index={index}
          stepCount={drafts.length}
          showsAllErrors={wasSubmitted}
          onChangeValues={values => changeValues(index, values)}
          onMove={toIndex => moveDraft(index, toIndex)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  runButton: { flex: 1 },
});
