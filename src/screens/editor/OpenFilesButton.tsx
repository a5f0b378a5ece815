import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, StatusDot } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { hasUnsavedWork } from '../../services/editor/OpenFile';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { useWorkspace } from './useWorkspace';

/** Returns from the listing to the open files. Its dot says that one of them is unsaved. */
export function OpenFilesButton({ serverId }: { serverId: string }): ReactNode {
  const { editor } = useServices();
  const { files, activeFile } = useWorkspace(serverId);
  if (!activeFile) {
    return null;
  }
  const unsavedCount = files.filter(file => hasUnsavedWork(file.store.getState())).length;
  const label = formatCount(files.length, 'open file');
  return (
    <View>
      <IconButton
        icon={FilePen}
        accessibilityLabel={unsavedCount > 0 ? `${label}, ${unsavedCount} unsaved` : label}
        onPress={() => editor.showFile(activeFile)}
      />
      {unsavedCount > 0 && (
        <View style={styles.dot}>
          <StatusDot tone="warning" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: spacing.sm, right: spacing.sm, pointerEvents: 'none' },
});
