import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatHostKeyType } from '../../components/connection/connectionLabels';
import { AppText, Fill, Row, Separator, Touchable } from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { createThemedStyles, radius, spacing, type ColorName } from '../../theme';
import type { KnownHost } from '../../types/knownHost';
import type { HostKey } from '../../types/ssh';
import { formatDate } from '../../utils/format';

interface RowProps {
  caption: string;
  captionColor?: ColorName;
  color?: ColorName;
  hostKey: HostKey;
}

function FingerprintRow({
  caption,
  captionColor = 'foregroundTertiary',
  color,
  hostKey,
}: RowProps): ReactNode {
  const styles = useStyles();
  const copyText = useCopyText();
  const { fingerprint, keyType } = hostKey;
  const middleIndex = Math.ceil(fingerprint.length / 2);
  return (
    <Touchable
      aria-label={`${caption}: ${fingerprint}`}
      accessibilityHint="Copies the fingerprint"
      onPress={() => copyText(fingerprint, 'Fingerprint copied')}
      style={styles.row}
    >
      <Row>
        <Fill>
          <AppText variant="caption" color={captionColor}>
            {caption}
          </AppText>
        </Fill>
        <AppText variant="footnote" color="foregroundTertiary">
          {formatHostKeyType(keyType)}
        </AppText>
      </Row>
      <AppText variant="monospace" color={color}>
        {`${fingerprint.slice(0, middleIndex)}\n${fingerprint.slice(middleIndex)}`}
      </AppText>
    </Touchable>
  );
}

interface Props {
  hostKey: HostKey;
  /** The stored key to compare `hostKey` with. */
  knownHost: KnownHost | null;
}

export function FingerprintCard({ hostKey, knownHost }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {knownHost ? (
        <>
          <FingerprintRow
            caption={`Saved ${formatDate(knownHost.createdAt)}`}
            color="foregroundSecondary"
            hostKey={knownHost}
          />
          <Separator />
          <FingerprintRow caption="Received now" captionColor="statusError" hostKey={hostKey} />
        </>
      ) : (
        <FingerprintRow caption="Fingerprint" hostKey={hostKey} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  row: { gap: spacing.xs, padding: spacing.md },
}));
