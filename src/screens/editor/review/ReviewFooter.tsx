import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import GitMerge from 'lucide-react-native/icons/git-merge';
import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorNotice, Notice, Row } from '../../../components/ui';
import { useConnectionState } from '../../../hooks/useConnectionState';
import { createThemedStyles, spacing } from '../../../theme';
import { CheckLine } from './CheckLine';
import type { SaveReview } from './useSaveReview';

interface Props {
  review: SaveReview;
  serverId: string;
  onClose(): void;
}

function ServerCheck({ review, serverId }: Omit<Props, 'onClose'>): ReactNode {
  const isConnected = useConnectionState(serverId)?.status === 'connected';
  if (review.error) {
    return <ErrorNotice error={review.error} />;
  }
  if (review.needsSudo) {
    return (
      <Notice
        tone="warning"
        icon={ShieldCheck}
        title="This file needs sudo"
        message="Not saved: your account can’t change it."
      />
    );
  }
  if (!isConnected) {
    return (
      <CheckLine
        icon={CircleDashed}
        text="Not connected. Saving connects and checks the server’s copy first."
      />
    );
  }
  if (review.serverStatus === 'unknown') {
    return <CheckLine icon={CircleDashed} text="Checking the server’s copy…" />;
  }
  return (
    review.serverStatus === 'unchanged' && (
      <CheckLine
        icon={CircleCheck}
        color="primary"
        text="The server’s copy hasn’t changed since you opened it."
      />
    )
  );
}

function ConflictActions({ review }: Pick<Props, 'review'>): ReactNode {
  const styles = useStyles();
  const isBusy = review.isSaving || !review.isCurrent;
  return (
    <>
      {review.mergeChanges && (
        <Button
          label="Merge both"
          variant="primary"
          icon={GitMerge}
          isDisabled={isBusy}
          onPress={review.mergeChanges}
        />
      )}
      <Row style={styles.actions}>
        <Button
          label="Use server’s copy"
          isDisabled={review.isSaving}
          onPress={() => review.keepServerCopy()}
          style={styles.action}
        />
        {review.serverStatus === 'changed' && (
          <Button
            label="Overwrite"
            variant="destructiveTinted"
            isLoading={review.isSaving}
            isDisabled={!review.isCurrent}
            onPress={() => review.saveFile()}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

export function ReviewFooter({ review, serverId, onClose }: Props): ReactNode {
  const styles = useStyles();
  const keepsReplacedVersion = ['unknown', 'unchanged', 'changed'].includes(review.serverStatus);
  const hasConflict = review.serverStatus === 'changed' || review.serverStatus === 'notEditable';
  return (
    <View style={styles.footer}>
      <View style={styles.checks}>
        <ServerCheck review={review} serverId={serverId} />
        {!review.error && keepsReplacedVersion && (
          <CheckLine icon={History} text="The old version is kept on this device." />
        )}
      </View>
      {hasConflict ? (
        <ConflictActions review={review} />
      ) : (
        <Row style={styles.actions}>
          <Button label="Keep editing" onPress={onClose} style={styles.action} />
          <Button
            label={review.usesSudo ? 'Save with sudo' : 'Save to server'}
            variant="primary"
            icon={review.usesSudo ? ShieldCheck : Upload}
            isLoading={review.isSaving}
            isDisabled={!review.isCurrent}
            onPress={() => review.saveFile()}
            style={styles.action}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  checks: { gap: spacing.sm, marginBottom: spacing.xs },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
}));
