import Copy from 'lucide-react-native/icons/copy';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PublicKeyView } from '../../components/keys/PublicKeyView';
import {
  AppText,
  Button,
  Fill,
  IconButton,
  IconTile,
  ListRow,
  Row,
  Screen,
  ScreenScrollView,
  Section,
  StatusBadge,
  TitleBar,
} from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { describeKeyType } from '../../services/keys/publicKeyLine';
import { spacing } from '../../theme';
import type { SshKey } from '../../types/sshKey';
import { formatDate } from '../../utils/format';
import { InstallKeySheet } from './InstallKeySheet';
import { KEY_TYPE_TONES } from './keyTypeTones';
import { KeyUsageSection } from './KeyUsageSection';
import { useKeyActions } from './useKeyActions';

function KeySummary({ sshKey }: { sshKey: SshKey }): ReactNode {
  const copyText = useCopyText();
  const tone = KEY_TYPE_TONES[sshKey.type];
  return (
    <Section>
      <Row gap={spacing.lg} style={styles.summary}>
        <IconTile icon={KeyRound} tone={tone} shape="circle" />
        <Fill style={styles.summaryTexts}>
          <AppText variant="heading">{sshKey.label}</AppText>
          <Row style={styles.facts}>
            <StatusBadge label={describeKeyType(sshKey)} tone={tone} />
            <AppText variant="detail" color="foregroundTertiary">
              Added {formatDate(sshKey.createdAt)}
            </AppText>
          </Row>
        </Fill>
      </Row>
      <ListRow
        title="Fingerprint"
        subtitle={sshKey.fingerprint}
        isSubtitleCode
        accessory={
          <IconButton
            icon={Copy}
            accessibilityLabel="Copy fingerprint"
            onPress={() => copyText(sshKey.fingerprint, 'Fingerprint copied')}
          />
        }
      />
    </Section>
  );
}

export function KeyDetail({ sshKey, leading }: { sshKey: SshKey; leading?: ReactNode }): ReactNode {
  const { requestRename, requestDeletion } = useKeyActions(sshKey);
  const [isInstallSheetOpen, setIsInstallSheetOpen] = useState(false);
  const trailing = (
    <>
      <IconButton icon={Pencil} accessibilityLabel="Rename key" onPress={requestRename} />
      <IconButton icon={Trash2} accessibilityLabel="Delete key" onPress={requestDeletion} />
    </>
  );
  return (
    <Screen titleBar={<TitleBar title="Key details" leading={leading} trailing={trailing} />}>
      <ScreenScrollView>
        <KeySummary sshKey={sshKey} />
        <Section
          title="Public key"
          footer="This half is safe to share. The private key stays encrypted and is never shown."
          isForm
        >
          <PublicKeyView sshKey={sshKey} />
          <Button
            label="Install on server"
            variant="primary"
            icon={HardDriveUpload}
            onPress={() => setIsInstallSheetOpen(true)}
          />
        </Section>
        <KeyUsageSection keyId={sshKey.id} />
      </ScreenScrollView>
      {isInstallSheetOpen && (
        <InstallKeySheet sshKey={sshKey} onClose={() => setIsInstallSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  summaryTexts: { gap: spacing.xs },
  facts: { flexWrap: 'wrap' },
});
