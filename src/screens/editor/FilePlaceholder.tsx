import Binary from 'lucide-react-native/icons/binary';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, ErrorState, LoadingState } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { OpenFile } from '../../services/editor/OpenFile';
import { useTheme } from '../../theme';
import { hasErrorCode } from '../../utils/errors/AppError';
import { describeError } from '../../utils/errors/describeError';
import { formatBytes } from '../../utils/format';
import { useCanUseSudo } from './useCanUseSudo';
import type { EditorControls } from './useEditorControls';

interface Props {
  file: OpenFile;
  controls: EditorControls;
}

function PlaceholderContent({ file, controls }: Props): ReactNode {
  const { loaded, isLoading, loadError } = useStore(file.store);
  const canUseSudo = useCanUseSudo(file.serverId);
  const { name, serverId, path } = file;
  const { editor, files } = useServices();
  const [downloadFile, isStartingDownload] = useAsyncAction(async () => {
    const serverFiles = files.getServerFiles(serverId);
    serverFiles.downloadEntries([await serverFiles.getEntry(path)]);
    editor.hideEditor(serverId);
    await editor.closeFile(file);
  });
  const closeButton = <Button label="Close file" onPress={controls.closeFile} />;

  if (loaded) {
    return (
      <EmptyState
        icon={Binary}
        tone="neutral"
        title="This isn’t a text file"
        message={`${name} holds ${formatBytes(loaded.saved.size)} of binary data, which editing would damage. Download it to open it in another app.`}
      >
        <Button
          label="Download"
          variant="primary"
          icon={Download}
          isLoading={isStartingDownload}
          onPress={() => downloadFile()}
        />
        {closeButton}
      </EmptyState>
    );
  }
  if (isLoading || !loadError) {
    return (
      <LoadingState message={`Opening ${name}…`}>
        <Button label="Cancel" onPress={controls.closeFile} />
      </LoadingState>
    );
  }
  if (canUseSudo && hasErrorCode(loadError, 'permissionDenied', 'sudoRejected')) {
    const { title, message } = describeError(loadError);
    return (
      <EmptyState
        icon={Lock}
        tone="warning"
        title={title}
        message={
          hasErrorCode(loadError, 'permissionDenied') ? `Your account can’t read ${name}.` : message
        }
      >
        <Button
          label="Open with sudo"
          variant="primary"
          icon={ShieldCheck}
          onPress={() => file.loadContent({ usesSudo: true })}
        />
        {closeButton}
      </EmptyState>
    );
  }
  const canRetry = !hasErrorCode(loadError, 'notRegularFile');
  return (
    <ErrorState error={loadError} onRetry={canRetry ? () => file.loadContent() : undefined}>
      {closeButton}
    </ErrorState>
  );
}

/** Covers the editor page while the file has no text to show. */
export function FilePlaceholder(props: Props): ReactNode {
  const backgroundColor = useTheme().colors.screenBackground;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <PlaceholderContent {...props} />
    </View>
  );
}
