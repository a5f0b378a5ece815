import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Fill, Row } from '../../../components/ui';
import type { TransferQueue } from '../../../services/files/transfers/TransferQueue';
import type { TransferState } from '../../../services/files/transfers/types';
import { spacing, TOUCH_TARGET } from '../../../theme';
import { TransferCard } from './TransferCard';
import { listTransferIds, summarizeTransfers } from './transferText';

interface Props {
  queue: TransferQueue;
  transfers: TransferState[];
  cardCount: number;
  onShowAll(): void;
}

/** The first transfers side by side, below a wide listing. */
export function TransferStrip({ queue, transfers, cardCount, onShowAll }: Props): ReactNode {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const completedIds = listTransferIds(transfers, 'completed');
  const shownTransfers = transfers.slice(0, cardCount);
  return (
    <View>
      <Row gap={0} style={styles.header}>
        <AppText role="heading" variant="caption" color="foregroundTertiary">
          Transfers
        </AppText>
        <AppText
          variant="footnote"
          color="foregroundTertiary"
          numberOfLines={1}
          style={styles.summary}
        >
          {summarizeTransfers(transfers)}
        </AppText>
        {completedIds.length > 0 && (
          <Button
            label="Clear done"
            variant="plain"
            isCompact
            onPress={() => queue.removeTransfers(completedIds)}
          />
        )}
        <Button
          label="Show all"
          accessibilityLabel="Show all transfers"
          variant="plain"
          isCompact
          onPress={onShowAll}
        />
        <Button
          label={isCollapsed ? 'Show' : 'Hide'}
          accessibilityLabel={isCollapsed ? 'Show transfers' : 'Hide transfers'}
          icon={isCollapsed ? ChevronUp : ChevronDown}
          variant="plain"
          isCompact
          onPress={() => setIsCollapsed(!isCollapsed)}
        />
      </Row>
      {!isCollapsed && (
        <Row gap={spacing.md}>
          {shownTransfers.map(transfer => (
            <Fill key={transfer.id}>
              <TransferCard queue={queue} transfer={transfer} />
            </Fill>
          ))}
          {Array.from({ length: cardCount - shownTransfers.length }, (_, index) => (
            <Fill key={index} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, paddingLeft: spacing.lg },
  summary: { flex: 1, marginLeft: spacing.sm },
});
