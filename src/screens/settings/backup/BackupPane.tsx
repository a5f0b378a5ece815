import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ErrorNotice, ListRow, ScreenScrollView, Section } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import type { BackupFile } from '../../../services/backup/backupFile';
import { pickBackupFile } from '../../../services/backup/backupImport';
import { ExportBackupSheet } from './ExportBackupSheet';
import { ImportBackupSheet } from './ImportBackupSheet';

export function useBackupSummary(): string {
  return 'Export or import a file';
}

export function BackupPane(): ReactNode {
  const { deviceFiles } = useServices().platform;
  const [isExporting, setIsExporting] = useState(false);
  const [pickedFile, setPickedFile] = useState<BackupFile | null>(null);
  const [pickError, setPickError] = useState<unknown>(null);

  const [pickFile] = useAsyncAction(async () => {
    setPickError(null);
    setPickedFile(await pickBackupFile(deviceFiles));
  }, setPickError);

  return (
    <>
      <ScreenScrollView>
        {pickError !== null && <ErrorNotice error={pickError} />}
        <Section
          title="Backup file"
          footer="A backup holds your servers, passwords, keys, snippets and everything else that syncs. It opens on any device with its passphrase, without iCloud."
        >
          <ListRow
            title="Export a backup"
            subtitle="One file, encrypted with a passphrase"
            icon={Share}
            onPress={() => setIsExporting(true)}
          />
          <ListRow
            title="Import a backup"
            subtitle="See what it adds, then merge it"
            icon={ArchiveRestore}
            onPress={pickFile}
          />
        </Section>
      </ScreenScrollView>
      {isExporting && <ExportBackupSheet onClose={() => setIsExporting(false)} />}
      {pickedFile && <ImportBackupSheet file={pickedFile} onClose={() => setPickedFile(null)} />}
    </>
  );
}
