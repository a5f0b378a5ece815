import type { ReactNode } from 'react';
import { BackButton } from '../../navigation/NavigationButtons';
import type { ScreenProps } from '../../navigation/routes';
import { BatchRunPane } from './results/BatchRunPane';

/** One run as a screen of its own, for a window without room for two panes. */
export function BatchRunScreen({ route, navigation }: ScreenProps<'BatchRun'>): ReactNode {
  return (
    <BatchRunPane
      runId={route.params.runId}
      leading={<BackButton />}
      onShowRun={runId => navigation.setParams({ runId })}
    />
  );
}
