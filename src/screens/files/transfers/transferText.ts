import { formatDisplayPath } from '../../../services/files/fileNames';
import type {
  TransferProgress,
  TransferState,
  TransferStatus,
} from '../../../services/files/transfers/types';
import { describeError } from '../../../utils/errors/describeError';
import { formatBytes, formatCount, formatDuration } from '../../../utils/format';

export function isFinished({ status }: TransferState): boolean {
  return status === 'completed' || status === 'failed';
}

export function listTransferIds(
  transfers: readonly TransferState[],
  status: TransferStatus,
): number[] {
  return transfers.filter(transfer => transfer.status === status).map(transfer => transfer.id);
}

export function sumProgress(transfers: readonly TransferState[]): TransferProgress {
  const counted = transfers.filter(transfer => transfer.status !== 'failed');
  return {
    transferredBytes: counted.reduce((total, transfer) => total + transfer.transferredBytes, 0),
    totalBytes: counted.reduce((total, transfer) => total + transfer.totalBytes, 0),
  };
}

export function getProgressPercent({ transferredBytes, totalBytes }: TransferProgress): number {
  return totalBytes > 0 ? (100 * transferredBytes) / totalBytes : 0;
}

/** Returns "37.2 of 58.2 MB" or "512 KB of 58.2 MB". */
export function formatProgress({ transferredBytes, totalBytes }: TransferProgress): string {
  const [amount, unit] = formatBytes(transferredBytes).split(' ');
  const totalText = formatBytes(totalBytes);
  return totalText.endsWith(` ${unit}`)
    ? `${amount} of ${totalText}`
    : `${amount} ${unit} of ${totalText}`;
}

/** Returns "2 active · 1 failed". */
export function summarizeTransfers(transfers: readonly TransferState[]): string {
  const countStatus = (status: TransferStatus): number => listTransferIds(transfers, status).length;
  const counts = {
    active: countStatus('running') + countStatus('queued'),
    paused: countStatus('paused') + countStatus('conflict'),
    failed: countStatus('failed'),
    done: countStatus('completed'),
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count.toLocaleString('en')} ${label}`)
    .join(' · ');
}

export function describeDestination({ kind, status, remoteDirectory }: TransferState): string {
  if (kind === 'upload') {
    return `To ${formatDisplayPath(remoteDirectory)}`;
  }
  if (kind === 'share') {
    return 'To share';
  }
  return status === 'completed' ? 'In the Files app, under Rackside' : 'To this device';
}

function describeSpeed({ bytesPerSecond, transferredBytes, totalBytes }: TransferState): string {
  if (bytesPerSecond === null) {
    return '';
  }
  const remainingSeconds = Math.ceil((totalBytes - transferredBytes) / bytesPerSecond);
  return `${formatBytes(bytesPerSecond)}/s · ${formatDuration(remainingSeconds * 1000)} left`;
}

/** Returns the texts below the progress bar, on its left and on its right. */
export function describeStatus(transfer: TransferState): [string, string] {
  const sizeText = transfer.totalBytes > 0 ? formatBytes(transfer.totalBytes) : '';
  const skippedCount = transfer.result?.skippedCount ?? 0;
  switch (transfer.status) {
    case 'queued':
      return ['Waiting', sizeText];
    case 'running':
      return [
        transfer.totalBytes > 0 ? formatProgress(transfer) : 'Preparing…',
        describeSpeed(transfer),
      ];
    case 'paused':
      return [formatProgress(transfer), 'Waiting to reconnect'];
    case 'conflict':
      return ['Name already exists', sizeText];
    case 'failed':
      return [
        describeError(transfer.error).title,
        transfer.kind === 'upload' ? 'Not uploaded' : 'Not saved',
      ];
    case 'completed':
      return [
        { upload: 'Uploaded', download: 'Downloaded', share: 'Ready to share' }[transfer.kind],
        skippedCount > 0 ? `${formatCount(skippedCount, 'item')} skipped` : sizeText,
      ];
  }
}
