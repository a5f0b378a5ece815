import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { splitPublicKeyLine } from '../../services/keys/publicKeyLine';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { SshKey } from '../../types/sshKey';
import { AppText, Button, Row } from '../ui';

/** An Ed25519 key fits on a narrow phone. An RSA key would fill the screen. */
const MAX_BASE64_LINES = 3;
const ZERO_WIDTH_SPACE = '\u200b';

/** Otherwise lines break only after `/` and `+`, and are ragged. */
function allowBreaksAnywhere(text: string): string {
  return [...text].join(ZERO_WIDTH_SPACE);
}

/** The key's `authorized_keys` line, with Copy and Share. It belongs in a padded card. */
export function PublicKeyView({ sshKey }: { sshKey: SshKey }): ReactNode {
  const styles = useStyles();
  const { system } = useServices().platform;
  const copyText = useCopyText();
  const [sharePublicKey] = useAsyncAction(() => system.shareText(sshKey.publicKey));
  const { algorithm, base64, comment } = splitPublicKeyLine(sshKey.publicKey);
  return (
    <View style={styles.container}>
      <View accessible aria-label={`Public key of ${sshKey.label}`} style={styles.codeBox}>
        <AppText variant="monospace" color="primary">
          {algorithm}
        </AppText>
        <AppText variant="monospace" numberOfLines={MAX_BASE64_LINES}>
          {allowBreaksAnywhere(base64)}
        </AppText>
        {comment !== '' && (
          <AppText variant="monospace" color="foregroundTertiary" numberOfLines={1}>
            {comment}
          </AppText>
        )}
      </View>
      <Row>
        <Button
          label="Copy"
          accessibilityLabel="Copy public key"
          variant="tinted"
          icon={Copy}
          onPress={() => copyText(sshKey.publicKey, 'Public key copied')}
          style={styles.button}
        />
        <Button
          label="Share"
          accessibilityLabel="Share public key"
          icon={Share}
          onPress={sharePublicKey}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: spacing.md },
  codeBox: {
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  button: { flex: 1 },
}));
