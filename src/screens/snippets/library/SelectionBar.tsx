import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { Snippet } from '../../../types/snippet';
import { formatCount } from '../../../utils/format';
import { useActiveRunId } from '../useBatchRuns';
import type { SnippetActions } from './useSnippetActions';

interface Props {
  checkedSnippets: Snippet[];
  actions: SnippetActions;
  onClear(): void;
  onShowRun(runId: string): void;
}

/** The actions for the checked snippets, or the way back to the run in progress. */
export function SelectionBar({ checkedSnippets, actions, onClear, onShowRun }: Props): ReactNode {
  const activeRunId = useActiveRunId();
  const hasSelection = checkedSnippets.length > 0;
  return (
    <Row>
      {hasSelection && (
        <IconButton
          icon={X}
          variant="secondary"
          accessibilityLabel="Clear selection"
          onPress={onClear}
        />
      )}
      {activeRunId ? (
        <Button
          label="Running…"
          accessibilityLabel="Show the running batch"
          variant="tinted"
          icon={LoaderCircle}
          onPress={() => onShowRun(activeRunId)}
          style={styles.mainButton}
        />
      ) : (
        <Button
          label={
            hasSelection
              ? `Run ${formatCount(checkedSnippets.length, 'snippet')}`
              : 'Select snippets to run'
          }
          variant="primary"
          icon={hasSelection ? Play : undefined}
          isIconFilled
          isDisabled={!hasSelection}
          onPress={() => actions.runSnippets(checkedSnippets)}
          style={styles.mainButton}
        />
      )}
      {hasSelection && (
        <IconButton
          icon={Trash2}
          variant="destructiveTinted"
          accessibilityLabel="Delete selected snippets"
          onPress={() => actions.deleteSnippets(checkedSnippets)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1, paddingHorizontal: spacing.xs },
});
