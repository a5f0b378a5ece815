import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Fill,
  Icon,
  IconTile,
  Row,
  Touchable,
  UsageBar,
} from '../../../components/ui';
import type { TransferState } from '../../../services/files/transfers/types';
import { spacing, type Tone } from '../../../theme';
import { formatCount } from '../../../utils/format';
import {
  formatProgress,
  getProgressPercent,
  isFinished,
  summarizeTransfers,
  sumProgress,
} from './transferText';

function getSummaryTone(transfers: TransferState[]): Tone {
  if (transfers.some(({ status }) => status === 'failed')) {
    return 'error';
  }
  if (transfers.some(({ status, result }) => status === 'paused' || result?.skippedCount)) {
    return 'warning';
  }
  return transfers.every(isFinished) ? 'primary' : 'info';
}

/** All transfers as one progress bar, below a narrow listing. */
export function TransferSummaryBar({
  transfers,
  onPress,
}: {
  transfers: TransferState[];
  onPress(): void;
}): ReactNode {
  const progress = sumProgress(transfers);
  const tone = getSummaryTone(transfers);
  const summary = summarizeTransfers(transfers);
  return (
    <Touchable aria-label={`Show all transfers, ${summary}`} onPress={onPress}>
      <Card style={styles.card}>
        <IconTile icon={ArrowDownUp} tone={tone} />
        <Fill style={styles.progress}>
          <Row>
            <AppText variant="detailStrong">{formatCount(transfers.length, 'transfer')}</AppText>
            <AppText
              variant="footnote"
              color="foregroundTertiary"
              numberOfLines={1}
              style={styles.summary}
            >
              {tone === 'info' ? formatProgress(progress) : summary}
            </AppText>
          </Row>
          <UsageBar
            percent={tone === 'primary' ? 100 : getProgressPercent(progress)}
            tone={tone}
            accessibilityLabel="Progress of all transfers"
          />
        </Fill>
        <Icon icon={ChevronUp} size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.md,
  },
  progress: { gap: spacing.sm },
  summary: { flex: 1, textAlign: 'right' },
});
