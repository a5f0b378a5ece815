import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { AppText, Fill, Icon, IconTile, Touchable } from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { listServersUsingKey } from '../../services/keys/keyUsage';
import { describeKeyType } from '../../services/keys/publicKeyLine';
import { createThemedStyles, spacing, TONES } from '../../theme';
import type { Server } from '../../types/server';
import type { SshKey } from '../../types/sshKey';
import { KEY_TYPE_TONES } from './keyTypeTones';
import { useKeyActions } from './useKeyActions';

interface Props {
  sshKey: SshKey;
  isSelected: boolean;
  onPress(): void;
}

function describeUsage(servers: Server[]): string {
  if (servers.length === 0) {
    return 'Not in use';
  }
  const names = servers.map(server => server.name);
  return names.length <= 2 ? names.join(', ') : `${names[0]} +${names.length - 1} more`;
}

export function KeyRow({ sshKey, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const { requestRename, requestDeletion } = useKeyActions(sshKey);
  const servers = listServersUsingKey(sshKey.id, useRecords(useServices().servers));
  const usage = describeUsage(servers);
  const tone = KEY_TYPE_TONES[sshKey.type];
  const keyType = describeKeyType(sshKey);

  function showMenu(event: GestureResponderEvent): void {
    dialogs.showMenu({
      title: sshKey.label,
      anchor: event.nativeEvent,
      items: [
        {
          label: 'Copy public key',
          icon: Copy,
          onSelect: () => copyText(sshKey.publicKey, 'Public key copied'),
        },
        { label: 'Rename', icon: Pencil, onSelect: requestRename },
        { label: 'Delete', icon: Trash2, isDestructive: true, onSelect: requestDeletion },
      ],
    });
  }

  return (
    <Touchable
      aria-label={`${sshKey.label}, ${keyType}, ${usage}`}
      aria-selected={isSelected}
      onPress={onPress}
      onLongPress={showMenu}
      style={[styles.row, isSelected && styles.selected]}
    >
      <IconTile icon={KeyRound} tone={tone} />
      <Fill style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {sshKey.label}
        </AppText>
        <AppText variant="monospaceSmall" color="foregroundSecondary" numberOfLines={1}>
          {sshKey.fingerprint}
        </AppText>
        <AppText variant="footnote" color="foregroundTertiary" numberOfLines={2}>
          <AppText variant="footnoteStrong" color={TONES[tone].text}>
            {keyType}
          </AppText>
          {` · ${usage}`}
        </AppText>
      </Fill>
      <Icon icon={ChevronRight} size={18} color="foregroundTertiary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  selected: { backgroundColor: colors.controlBackground },
  texts: { gap: spacing.xxs },
}));
