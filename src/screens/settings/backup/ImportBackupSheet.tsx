import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import { Button, ErrorNotice, Sheet, TextField } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { decryptBackup, type BackupFile } from '../../../services/backup/backupFile';
import { planImport } from '../../../services/backup/backupImport';
import { ImportPreviewSheet, type ImportPreview } from './ImportPreviewSheet';

interface Props {
  file: BackupFile;
  onClose(): void;
}

/** Asks for the passphrase, and then shows the preview. */
export function ImportBackupSheet({ file, onClose }: Props): ReactNode {
  const { platform, storage } = useServices();
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  const [openBackup, isOpening] = useAsyncAction(async () => {
    setError(null);
    const content = await decryptBackup(platform.crypto, file, passphrase);
    setPreview({ content, items: await planImport(storage.records, content) });
  }, setError);

  if (preview) {
    return <ImportPreviewSheet {...preview} onClose={onClose} />;
  }
  return (
    <Sheet
      title="Import a backup"
      icon={ArchiveRestore}
      hasUnsavedInput
      onClose={onClose}
      footer={
        <Button
          label="Open backup"
          variant="primary"
          isDisabled={passphrase === ''}
          isLoading={isOpening}
          onPress={openBackup}
        />
      }
    >
      <TextField
        label="Passphrase"
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={openBackup}
        secureTextEntry
        autoFocus
      />
      {error !== null && <ErrorNotice error={error} />}
    </Sheet>
  );
}
