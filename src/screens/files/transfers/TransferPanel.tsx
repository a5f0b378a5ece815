import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useServices } from '../../../hooks/useServices';
import type { TransferQueue } from '../../../services/files/transfers/TransferQueue';
import type { TransferState, TransferStatus } from '../../../services/files/transfers/types';
import { ConflictDialog } from './ConflictDialog';
import { TransferSheet } from './TransferSheet';
import { TransferStrip } from './TransferStrip';
import { TransferSummaryBar } from './TransferSummaryBar';
import { isFinished } from './transferText';

/** A card with its share of the margins. */
const MIN_CARD_WIDTH = 305;

/** Puts first what needs attention, and the newest first among the completed. */
function orderTransfers(transfers: TransferState[]): TransferState[] {
  const filterByStatus = (status: TransferStatus): TransferState[] =>
    transfers.filter(transfer => transfer.status === status);
  const statuses: TransferStatus[] = ['running', 'conflict', 'paused', 'failed', 'queued'];
  return [...statuses.flatMap(filterByStatus), ...filterByStatus('completed').reverse()];
}

/** Opens the share sheet when a share is ready. Behind another tab or the lock, its card waits instead. */
function useAutomaticShare(queue: TransferQueue): void {
  const { deviceFiles, lifecycle } = useServices().platform;
  const dialogs = useDialogs();
  const isVisible = useIsVisible();
  useEffect(
    () =>
      queue.subscribeToCompletions(({ kind, result }) => {
        if (
          kind === 'share' &&
          result?.localPath &&
          isVisible &&
          lifecycle.getActivity() === 'active'
        ) {
          deviceFiles.shareFile(result.localPath).catch(dialogs.showError);
        }
      }),
    [deviceFiles, dialogs, isVisible, lifecycle, queue],
  );
}

/** The only subscriber to the queue, so progress never renders the listing. */
export function TransferPanel({
  queue,
  width,
}: {
  queue: TransferQueue;
  width: number;
}): ReactNode {
  const { transfers: queuedTransfers, oldestConflict } = useStore(queue.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useAutomaticShare(queue);

  if (queuedTransfers.length === 0) {
    if (isSheetOpen) {
      setIsSheetOpen(false);
    }
    return null;
  }
  const transfers = orderTransfers(queuedTransfers);
  const cardCount = Math.floor(width / MIN_CARD_WIDTH);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {cardCount > 1 ? (
        <TransferStrip
          queue={queue}
          transfers={transfers}
          cardCount={cardCount}
          onShowAll={openSheet}
        />
      ) : (
        <TransferSummaryBar transfers={transfers} onPress={openSheet} />
      )}
      {isSheetOpen && (
        <TransferSheet queue={queue} transfers={transfers} onClose={() => setIsSheetOpen(false)} />
      )}
      {oldestConflict?.conflict && (
        <ConflictDialog
          key={oldestConflict.id}
          transfer={oldestConflict}
          conflict={oldestConflict.conflict}
          canApplyToAll={transfers.some(
            other =>
              other !== oldestConflict &&
              other.batchId === oldestConflict.batchId &&
              !isFinished(other),
          )}
          onChoose={(choice, appliesToAll) =>
            queue.resolveConflict(oldestConflict.id, choice, appliesToAll)
          }
        />
      )}
    </>
  );
}
