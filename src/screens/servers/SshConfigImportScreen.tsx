import { useState, type ReactNode } from 'react';
import { Button, Screen, TitleBar } from '../../components/ui';
import { useDialogs } from '../../hooks/useDialogs';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { BackButton } from '../../navigation/NavigationButtons';
import type { ImportPreview } from '../../services/servers/importPreview';
import { formatCount } from '../../utils/format';
import { ConfigSourceStep } from './import/ConfigSourceStep';
import { PreviewStep } from './import/PreviewStep';

export function SshConfigImportScreen(): ReactNode {
  const dialogs = useDialogs();
  const [pastedText, setPastedText] = useState('');
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const closeScreen = useUnsavedChangesGuard(pastedText !== '' || preview !== null);

  function finishImport(serverCount: number): void {
    dialogs.showToast(`${formatCount(serverCount, 'server')} imported`);
    closeScreen();
  }

  const changeButton = preview && (
    <Button
      label="Change"
      accessibilityLabel="Change config"
      variant="accent"
      isCompact
      onPress={() => setPreview(null)}
    />
  );
  return (
    <Screen
      titleBar={
        <TitleBar title="Import SSH config" leading={<BackButton />} trailing={changeButton} />
      }
    >
      {preview ? (
        <PreviewStep preview={preview} onImported={finishImport} />
      ) : (
        <ConfigSourceStep
          pastedText={pastedText}
          onChangeText={setPastedText}
          onPreview={setPreview}
        />
      )}
    </Screen>
  );
}
