import Files from 'lucide-react-native/icons/files';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertCard, AppText, Button, Notice, Toggle } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { formatDisplayPath, formatFileName } from '../../../services/files/fileNames';
import type {
  ConflictChoice,
  NameConflict,
  TransferState,
} from '../../../services/files/transfers/types';
import { formatBytes, formatDateTime } from '../../../utils/format';

interface Props {
  transfer: TransferState;
  conflict: NameConflict;
  canApplyToAll: boolean;
  onChoose(choice: ConflictChoice, appliesToAll: boolean): void;
}

export function ConflictDialog({ transfer, conflict, canApplyToAll, onChoose }: Props): ReactNode {
  const { clock } = useServices().platform;
  const [appliesToAll, setAppliesToAll] = useState(false);
  const { canReplace, isDirectory, size, modifiedAt, linkTargetPath } = conflict;
  const location =
    transfer.kind === 'upload'
      ? `in ${formatDisplayPath(transfer.remoteDirectory)}`
      : 'on this device';
  const warning = isDirectory && canReplace ? ' Replacing it removes everything inside.' : '';
  const dateText =
    modifiedAt === undefined ? '' : ` · ${formatDateTime(modifiedAt, clock.getTime())}`;
  return (
    <AlertCard
      icon={Files}
      tone="warning"
      title={`“${formatFileName(transfer.name)}” already exists`}
      message={`There’s a ${isDirectory ? 'folder' : 'file'} with that name ${location}.${warning}`}
      buttons={
        <>
          {canReplace && (
            <Button
              label="Replace"
              variant="destructiveTinted"
              onPress={() => onChoose('replace', appliesToAll)}
            />
          )}
          <Button label="Keep both" onPress={() => onChoose('keepBoth', appliesToAll)} />
          <Button label="Skip" onPress={() => onChoose('skip', appliesToAll)} />
        </>
      }
    >
      {canReplace && !isDirectory && (
        <AppText variant="detail" color="foregroundTertiary" isCentered>
          {`Existing: ${formatBytes(size)}${dateText}\nNew: ${formatBytes(transfer.totalBytes)}`}
        </AppText>
      )}
      {canReplace && linkTargetPath !== undefined && (
        <Notice
          tone="warning"
          icon={Link}
          title="It’s a link"
          message={`Replace changes ${formatDisplayPath(linkTargetPath)}.`}
        />
      )}
      {canApplyToAll && (
        <View style={styles.toggle}>
          <Toggle label="Apply to all" isOn={appliesToAll} onChange={setAppliesToAll} />
        </View>
      )}
    </AlertCard>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center' },
});
