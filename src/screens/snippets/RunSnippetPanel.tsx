import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { radius, spacing } from '../../theme';
import type { CommandTarget } from '../../types/commandTarget';
import type { Snippet } from '../../types/snippet';
import { SnippetPicker } from './terminalPanel/SnippetPicker';
import { SnippetReview } from './terminalPanel/SnippetReview';

/** Leaves some terminal rows visible above a long script. */
const MAX_HEIGHT_FRACTION = 0.62;

interface Props {
  serverId: string;
  target: CommandTarget;
  /** Also called after the snippet was run or inserted. */
  onClose(): void;
}

/** The terminal's "Run snippet": pick, fill in the variables, review, run. */
export function RunSnippetPanel({ serverId, target, onClose }: Props): ReactNode {
  const { isCompact, screenMargin } = useLayout();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  const paddingHorizontal = isCompact ? spacing.sm : screenMargin;
  const [snippet, setSnippet] = useState<Snippet | null>(null);
  return (
    <View
      role="region"
      aria-label="Run snippet"
      style={[styles.panel, { maxHeight, paddingHorizontal }]}
    >
      {snippet ? (
        <ScrollView
          style={styles.review}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <SnippetReview
            snippet={snippet}
            serverId={serverId}
            target={target}
            onBack={() => setSnippet(null)}
            onClose={onClose}
          />
        </ScrollView>
      ) : (
        <SnippetPicker onPick={setSnippet} onClose={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingVertical: spacing.sm },
  review: { flexGrow: 0, borderRadius: radius.pill },
});
