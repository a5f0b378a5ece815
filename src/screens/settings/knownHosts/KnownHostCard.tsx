import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatHostKeyType } from '../../../components/connection/connectionLabels';
import { AppText, Card, Fill, IconButton } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { formatAddress } from '../../../services/ssh/hostIdentity';
import { spacing } from '../../../theme';
import type { KnownHost } from '../../../types/knownHost';
import { formatDate } from '../../../utils/format';

export function KnownHostCard({ knownHost }: { knownHost: KnownHost }): ReactNode {
  const { trustedHostKeys } = useServices();
  const dialogs = useDialogs();
  const { keyType, fingerprint, jumpRoute, createdAt } = knownHost;
  const address = formatAddress(knownHost);
  const route = jumpRoute.length > 0 ? ` · via ${jumpRoute.join(', ')}` : '';

  const [removeHost] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirmAction({
      icon: Trash2,
      title: 'Remove this host key?',
      message: `The next connection to ${address} will ask you to confirm its fingerprint again.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await trustedHostKeys.forgetHost(knownHost);
    }
  });

  return (
    <Card style={styles.card}>
      <Fill style={styles.texts}>
        <AppText variant="bodyStrong">{address}</AppText>
        <AppText selectable variant="monospaceSmall" color="foregroundSecondary">
          {fingerprint}
        </AppText>
        <AppText variant="footnote" color="foregroundTertiary">
          {`${formatHostKeyType(keyType)} · saved ${formatDate(createdAt)}${route}`}
        </AppText>
      </Fill>
      <IconButton
        icon={Trash2}
        accessibilityLabel={`Remove ${address}`}
        onPress={() => removeHost()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  texts: { gap: spacing.xs },
});
