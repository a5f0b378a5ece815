import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  Notice,
  Row,
  StatusBadge,
} from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { describeScope } from '../../../services/batch/batchReport';
import {
  countResults,
  listResults,
  MAX_CONCURRENT_SERVERS,
} from '../../../services/batch/batchRuns';
import { spacing, TONES, useTheme, type Tone } from '../../../theme';
import type { BatchResult, BatchRun, ResultStatus } from '../../../types/batchRun';
import { formatDateTime } from '../../../utils/format';

const STATUS_GROUPS: { label: string; tone: Tone; statuses: ResultStatus[] }[] = [
  { label: 'OK', tone: 'primary', statuses: ['ok'] },
  { label: 'failed', tone: 'error', statuses: ['failed'] },
  { label: 'stopped', tone: 'warning', statuses: ['stopped'] },
  { label: 'interrupted', tone: 'warning', statuses: ['interrupted'] },
  { label: 'skipped', tone: 'neutral', statuses: ['skipped'] },
  { label: 'running', tone: 'info', statuses: ['connecting', 'running'] },
];

function getHeadline(run: BatchRun): string {
  const totalCount = listResults(run).length;
  switch (run.status) {
    case 'running':
      return `${countResults(run, 'ok', 'failed', 'skipped', 'stopped')} of ${totalCount} finished`;
    case 'finished':
      return countResults(run, 'ok') === totalCount
        ? 'Everything succeeded'
        : 'Finished with failures';
    case 'stopped':
      return 'You stopped this run';
    case 'interrupted':
      return 'This run was interrupted';
  }
}

interface Props {
  run: BatchRun;
  /** Missing while a run is in progress. */
  onRunAgain?(results: BatchResult[]): void;
}

export function RunSummary({ run, onRunAgain }: Props): ReactNode {
  const { colors } = useTheme();
  const { batchHistory, platform } = useServices();
  const saveError = useStore(batchHistory.store, state =>
    state.runs?.[0]?.id === run.id ? state.saveError : null,
  );
  const groups = STATUS_GROUPS.map(group => ({
    ...group,
    count: countResults(run, ...group.statuses),
  })).filter(({ count }) => count > 0);
  const pendingCount = countResults(run, 'pending');
  const unsuccessfulResults = listResults(run).filter(result => result.status !== 'ok');
  const note =
    run.status === 'running'
      ? `${MAX_CONCURRENT_SERVERS} at a time`
      : formatDateTime(run.startedAt, platform.clock.getTime());
  return (
    <Card isPadded>
      <Row style={styles.wrapping}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{getHeadline(run)}</AppText>
          <AppText variant="footnote" color="foregroundTertiary">
            {describeScope(run)} · {note}
          </AppText>
        </View>
        <Row gap={6} style={styles.wrapping}>
          {groups.map(({ label, tone, count }) => (
            <StatusBadge key={label} tone={tone} label={`${count} ${label}`} />
          ))}
        </Row>
      </Row>
      <Row aria-hidden gap={spacing.xxs} style={styles.bar}>
        {groups.map(({ label, tone, count }) => (
          <View key={label} style={{ flex: count, backgroundColor: colors[TONES[tone].graphic] }} />
        ))}
        {pendingCount > 0 && (
          <View style={{ flex: pendingCount, backgroundColor: colors.separator }} />
        )}
      </Row>
      {run.status === 'interrupted' && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title="Rackside closed during the run"
          message="An interrupted snippet may have run in part or in full. Check before you run it again."
        />
      )}
      {saveError && <ErrorNotice error={saveError} />}
      {onRunAgain && unsuccessfulResults.length > 0 && (
        <Button
          label={run.status === 'finished' ? 'Run failed again' : 'Run the rest again'}
          icon={RotateCw}
          isCompact
          onPress={() => onRunAgain(unsuccessfulResults)}
          style={styles.rerunButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap', flexShrink: 1 },
  texts: { flexGrow: 1, flexShrink: 1 },
  bar: { height: 6, alignItems: 'stretch', overflow: 'hidden', borderRadius: 3 },
  rerunButton: { alignSelf: 'flex-start' },
});
