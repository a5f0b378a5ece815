import { zodResolver } from '@hookform/resolvers/zod';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppText, Button, FormTextField, Sheet } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { exportBackup, MIN_PASSPHRASE_LENGTH } from '../../../services/backup/backupExport';
import { formatCount } from '../../../utils/format';

const formSchema = z
  .object({
    passphrase: z
      .string()
      .trim()
      .min(MIN_PASSPHRASE_LENGTH, `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`),
    repetition: z.string().trim(),
  })
  .refine(values => values.passphrase === values.repetition, {
    path: ['repetition'],
    error: 'The passphrases don’t match.',
  });

export function ExportBackupSheet({ onClose }: { onClose(): void }): ReactNode {
  const services = useServices();
  const dialogs = useDialogs();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { passphrase: '', repetition: '' },
  });

  async function exportFile({ passphrase }: z.infer<typeof formSchema>): Promise<void> {
    const skippedCount = await exportBackup(services, passphrase);
    if (skippedCount > 0) {
      dialogs.showToast(
        `Left out ${formatCount(skippedCount, 'item')} that this device can’t read`,
      );
    }
    onClose();
  }

  const [submitForm, isExporting] = useAsyncAction(() => handleSubmit(exportFile)());

  return (
    <Sheet
      title="Export a backup"
      icon={Share}
      hasUnsavedInput
      onClose={onClose}
      footer={
        <Button label="Export" variant="primary" isLoading={isExporting} onPress={submitForm} />
      }
    >
      <AppText color="foregroundSecondary">
        Anyone with the file and this passphrase can sign in to your servers. A forgotten passphrase
        can’t be recovered.
      </AppText>
      <FormTextField control={control} name="passphrase" label="Passphrase" secureTextEntry />
      <FormTextField
        control={control}
        name="repetition"
        label="Repeat passphrase"
        secureTextEntry
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
