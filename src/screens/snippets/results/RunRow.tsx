import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { countResults } from '../../../services/batch/batchRuns';
import type { BatchRun } from '../../../types/batchRun';
import { formatCount, formatDateTime } from '../../../utils/format';
import { STATUS_APPEARANCES } from './statusAppearance';

export function RunRow({ run, onPress }: { run: BatchRun; onPress(): void }): ReactNode {
  const { clock } = useServices().platform;
  const failedCount = countResults(run, 'failed');
  const finishedStatus = failedCount > 0 ? 'failed' : 'ok';
  const status = run.status === 'finished' ? finishedStatus : run.status;
  const { label, icon, tone } = STATUS_APPEARANCES[status];
  const details = [
    status === 'failed' ? `${failedCount} failed` : label,
    run.targets.length === 1 ? run.targets[0].name : formatCount(run.targets.length, 'server'),
    formatDateTime(run.startedAt, clock.getTime()),
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={run.steps.map(step => step.title).join(', ')}
      subtitle={details.join(' · ')}
      onPress={onPress}
    />
  );
}
