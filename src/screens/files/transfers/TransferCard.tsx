import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Fill, IconButton, IconTile, Row, UsageBar } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { formatFileName } from '../../../services/files/fileNames';
import type { TransferQueue } from '../../../services/files/transfers/TransferQueue';
import type { TransferState } from '../../../services/files/transfers/types';
import { spacing, type Tone } from '../../../theme';
import { describeError } from '../../../utils/errors/describeError';
import {
  describeDestination,
  describeStatus,
  getProgressPercent,
  isFinished,
} from './transferText';

function getAppearance({ kind, status, result }: TransferState): { icon: LucideIcon; tone: Tone } {
  if (status === 'failed') {
    return { icon: TriangleAlert, tone: 'error' };
  }
  if (status === 'paused' || status === 'conflict') {
    return { icon: Pause, tone: 'warning' };
  }
  if (status === 'completed') {
    return result?.skippedCount
      ? { icon: TriangleAlert, tone: 'warning' }
      : { icon: Check, tone: 'primary' };
  }
  return kind === 'upload' ? { icon: Upload, tone: 'primary' } : { icon: Download, tone: 'info' };
}

interface Props {
  queue: TransferQueue;
  transfer: TransferState;
  /** Adds the full message of a failure, where the card may grow. */
  showsErrorMessage?: boolean;
}

export const TransferCard = memo(({ queue, transfer, showsErrorMessage }: Props): ReactNode => {
  const { deviceFiles } = useServices().platform;
  const [shareFile] = useAsyncAction((path: string) => deviceFiles.shareFile(path));
  const { id, status, result } = transfer;
  const name = formatFileName(result?.finalName ?? transfer.name);
  const localPath = result?.localPath;
  const appearance = getAppearance(transfer);
  const [statusText, detailText] = describeStatus(transfer);
  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.header}>
        <IconTile {...appearance} />
        <Fill style={styles.titles}>
          <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </AppText>
          <AppText
            variant="footnote"
            color="foregroundTertiary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {describeDestination(transfer)}
          </AppText>
        </Fill>
        {status === 'failed' && (
          <IconButton
            icon={RotateCw}
            accessibilityLabel={`Retry ${name}`}
            onPress={() => queue.retryTransfers([id])}
          />
        )}
        {localPath !== undefined && (
          <IconButton
            icon={Share}
            accessibilityLabel={`Share ${name}`}
            onPress={() => shareFile(localPath)}
          />
        )}
        {localPath === undefined && (
          <IconButton
            icon={X}
            accessibilityLabel={`${isFinished(transfer) ? 'Dismiss' : 'Cancel'} ${name}`}
            onPress={() => queue.removeTransfers([id])}
          />
        )}
      </Row>
      <UsageBar
        percent={status === 'completed' ? 100 : getProgressPercent(transfer)}
        tone={appearance.tone}
        accessibilityLabel={`Progress of ${name}`}
      />
      <Row>
        <Fill>
          <AppText
            variant="footnote"
            color={status === 'failed' ? 'statusError' : 'foregroundSecondary'}
            numberOfLines={1}
          >
            {statusText}
          </AppText>
        </Fill>
        <AppText
          variant="footnote"
          color={result?.skippedCount ? 'statusWarning' : 'foregroundTertiary'}
        >
          {detailText}
        </AppText>
      </Row>
      {showsErrorMessage && status === 'failed' && (
        <AppText variant="footnote" color="foregroundSecondary">
          {describeError(transfer.error).message}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 14,
  },
  header: { marginRight: -spacing.md },
  titles: { marginLeft: spacing.md },
});
