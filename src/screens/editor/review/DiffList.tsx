import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Fill, Row, StatusBadge } from '../../../components/ui';
import type { UnifiedDiff } from '../../../services/editor/diff/unifiedDiff';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { DiffRowView } from './DiffRowView';

function DiffSummary({ diff }: { diff: UnifiedDiff }): ReactNode {
  const { changeCount, addedLineCount, removedLineCount } = diff;
  return (
    <Row style={styles.summary}>
      <AppText variant="bodyStrong" style={styles.changeCount}>
        {changeCount === 0 ? 'No differences' : formatCount(changeCount, 'change')}
      </AppText>
      {addedLineCount > 0 && (
        <StatusBadge tone="primary" label={`${formatCount(addedLineCount, 'line')} added`} />
      )}
      {removedLineCount > 0 && (
        <StatusBadge tone="error" label={formatCount(removedLineCount, 'removed', 'removed')} />
      )}
    </Row>
  );
}

interface Props {
  diff: UnifiedDiff;
  /** Scrolls with the list, above the summary. */
  children: ReactNode;
}

export function DiffList({ diff, children }: Props): ReactNode {
  return (
    <Fill>
      <FlashList
        data={diff.rows}
        getItemType={row => row.kind}
        renderItem={({ item }) => <DiffRowView row={item} diff={diff} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <DiffSummary diff={diff} />
          </View>
        }
        ListFooterComponent={
          diff.isTruncated ? (
            <AppText variant="detail" color="foregroundTertiary" isCentered>
              There are more changes than this list can show.
            </AppText>
          ) : null
        }
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  summary: { flexWrap: 'wrap' },
  changeCount: { flexGrow: 1 },
});
