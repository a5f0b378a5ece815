import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Import from 'lucide-react-native/icons/import';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ErrorNotice, Row } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRecord } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';

interface Props {
  themeId: string;
  onImported(themeId: string): void;
}

/** Edit and Duplicate for the selected theme, and Import. */
export function ThemeActions({ themeId, onImported }: Props): ReactNode {
  const { terminalThemes } = useServices();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const isCustomTheme = useRecord(terminalThemes.customThemes, themeId) !== undefined;
  const [importError, setImportError] = useState<unknown>(null);

  const [importTheme, isImporting] = useAsyncAction(async () => {
    setImportError(null);
    const theme = await terminalThemes.importTheme();
    if (theme) {
      onImported(theme.id);
      dialogs.showToast(`Imported ${theme.name}`);
    }
  }, setImportError);

  return (
    <>
      <Row style={styles.buttons}>
        {isCustomTheme && (
          <Button
            label="Edit"
            icon={Pencil}
            isCompact
            onPress={() => navigation.navigate('ThemeEditor', { themeId })}
            style={styles.button}
          />
        )}
        <Button
          label="Duplicate"
          icon={CopyPlus}
          isCompact
          onPress={() => navigation.navigate('ThemeEditor', { themeId, isDuplicate: true })}
          style={styles.button}
        />
        <Button
          label="Import"
          icon={Import}
          isCompact
          isLoading={isImporting}
          onPress={importTheme}
          style={styles.button}
        />
      </Row>
      {importError !== null && <ErrorNotice error={importError} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
