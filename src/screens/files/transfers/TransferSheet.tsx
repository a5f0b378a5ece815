import { FlashList } from '@shopify/flash-list';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Fill, Row, Sheet } from '../../../components/ui';
import type { TransferQueue } from '../../../services/files/transfers/TransferQueue';
import type { TransferState } from '../../../services/files/transfers/types';
import { spacing } from '../../../theme';
import { TransferCard } from './TransferCard';
import { isFinished, listTransferIds, summarizeTransfers } from './transferText';

interface Props {
  queue: TransferQueue;
  transfers: TransferState[];
  onClose(): void;
}

export function TransferSheet({ queue, transfers, onClose }: Props): ReactNode {
  const unfinishedIds = transfers
    .filter(transfer => !isFinished(transfer))
    .map(transfer => transfer.id);
  const failedIds = listTransferIds(transfers, 'failed');
  const finishedIds = [...failedIds, ...listTransferIds(transfers, 'completed')];
  return (
    <Sheet
      title="Transfers"
      subtitle={summarizeTransfers(transfers)}
      icon={ArrowDownUp}
      tone="info"
      hasOwnList
      onClose={onClose}
      footer={
        <Row style={styles.buttons}>
          {failedIds.length > 0 && (
            <Button
              label="Retry failed"
              variant="tinted"
              onPress={() => queue.retryTransfers(failedIds)}
              style={styles.button}
            />
          )}
          {finishedIds.length > 0 && (
            <Button
              label="Clear finished"
              onPress={() => queue.removeTransfers(finishedIds)}
              style={styles.button}
            />
          )}
          {unfinishedIds.length > 0 && (
            <Button
              label="Cancel all"
              variant="destructiveTinted"
              onPress={() => queue.removeTransfers(unfinishedIds)}
              style={styles.button}
            />
          )}
        </Row>
      }
    >
      <Fill>
        <FlashList
          data={transfers}
          keyExtractor={transfer => String(transfer.id)}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <TransferCard queue={queue} transfer={item} showsErrorMessage />
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      </Fill>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  item: { paddingBottom: spacing.md },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
