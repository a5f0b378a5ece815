import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Checkbox, Icon, Row, Touchable } from '../../../components/ui';
import { createThemedStyles, spacing } from '../../../theme';
import type { Snippet } from '../../../types/snippet';
import { SnippetSummary } from '../SnippetSummary';

interface Props {
  snippet: Snippet;
  isChecked: boolean;
  /** Whether the pane beside the list shows this snippet. */
  isOpen: boolean;
  onToggle(): void;
  onPress(): void;
  onLongPress(event: GestureResponderEvent): void;
}

export function SnippetRow({
  snippet,
  isChecked,
  isOpen,
  onToggle,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0} style={[styles.row, isOpen && styles.openRow]}>
      <Checkbox
        accessibilityLabel={`Select ${snippet.title}`}
        isChecked={isChecked}
        onPress={onToggle}
      />
      <Touchable
        aria-label={snippet.title}
        aria-selected={isOpen}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.content}
      >
        <SnippetSummary snippet={snippet} />
        <Icon icon={ChevronRight} size={16} color="foregroundTertiary" />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingLeft: spacing.xxs },
  openRow: { backgroundColor: colors.controlBackground },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingRight: 10,
  },
}));
