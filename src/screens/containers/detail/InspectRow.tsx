import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { highlightCode } from '../../../components/code/highlightCode';
import { AppText, Icon, Touchable } from '../../../components/ui';
import type { InspectLine } from '../../../services/containers/inspectDocument';
import { spacing, TOUCH_TARGET } from '../../../theme';
import { TokenSpans } from './TokenSpans';

const INDENT_WIDTH = 12;
const CHEVRON_SIZE = 14;
const CHEVRON_WIDTH = CHEVRON_SIZE + spacing.xs;

interface Props {
  line: InspectLine;
  query: string;
  isFolded: boolean;
  /** Absent for a line that cannot fold. */
  onToggle?(): void;
}

export function InspectRow({ line, query, isFolded, onToggle }: Props): ReactNode {
  const { text, depth } = line;
  const tokens = useMemo(() => highlightCode(text, 'json'), [text]);
  const content = (
    <AppText variant="monospaceSmall" selectable={!onToggle} style={styles.text}>
      <TokenSpans tokens={tokens} query={query} />
      {isFolded && (text.endsWith('{') ? ' … }' : ' … ]')}
    </AppText>
  );
  if (!onToggle) {
    return (
      <View style={[styles.row, { paddingLeft: depth * INDENT_WIDTH + CHEVRON_WIDTH }]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-expanded={!isFolded}
      onPress={onToggle}
      style={[styles.row, styles.foldableRow, { paddingLeft: depth * INDENT_WIDTH }]}
    >
      <Icon
        icon={isFolded ? ChevronRight : ChevronDown}
        size={CHEVRON_SIZE}
        color="foregroundTertiary"
      />
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: spacing.lg, paddingVertical: spacing.xxs },
  foldableRow: { minHeight: TOUCH_TARGET, alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, minWidth: 0, writingDirection: 'ltr' },
});
