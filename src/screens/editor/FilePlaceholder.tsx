import Binary from 'lucide-react-native/icons/binary';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, ErrorState, LoadingState } from '../../components/ui';
import type { OpenFile } from '../../services/editor/OpenFile';
import { getBaseName } from '../../services/files/remotePath';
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
  const name = getBaseName(file.path);
  const closeButton = <Button label="Close file" onPress={controls.closeFile} />;

  if (loaded) {
    return (
      <EmptyState
        icon={Binary}
        tone="neutral"
        title="This isn’t a text file"
        message={`${name} holds ${formatBytes(loaded.saved.size)} of binary data, which editing would damage. Download it to open it in another app.`}
      >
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
    return (
      <EmptyState icon={Lock} tone="warning" {...describeError(loadError)}>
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
