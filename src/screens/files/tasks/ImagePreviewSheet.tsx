import Download from 'lucide-react-native/icons/download';
import FileImage from 'lucide-react-native/icons/file-image';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { Button, ErrorState, Fill, LoadingState, Row, Sheet } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { formatFileName } from '../../../services/files/fileNames';
import { downloadImagePreview } from '../../../services/files/imagePreview';
import { spacing } from '../../../theme';
import { AppError } from '../../../utils/errors/AppError';
import { describeContent } from '../listing/describeEntry';
import type { FileTaskProps } from './fileTask';
import { useTaskData } from './useTaskData';

const MAX_ZOOM_SCALE = 6;

function ZoomableImage({ localPath, name }: { localPath: string; name: string }): ReactNode {
  const { deviceFiles } = useServices().platform;
  const [source] = useState(() => ({ uri: deviceFiles.getFileUri(localPath) }));
  const [error, setError] = useState<AppError | null>(null);
  if (error) {
    return <ErrorState error={error} />;
  }
  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.canvas}
    >
      <Image
        source={source}
        alt={name}
        aria-label={name}
        resizeMode="contain"
        onError={() => setError(new AppError('imageUnreadable', `cannot decode ${localPath}`))}
        style={styles.stretched}
      />
    </ScrollView>
  );
}

export function ImagePreviewSheet({ files, entries: [entry], onClose }: FileTaskProps): ReactNode {
  const { platform } = useServices();
  const name = formatFileName(entry.name);
  const { data: localPath, error } = useTaskData(async signal =>
    downloadImagePreview(platform, await files.getSftp(), entry, signal),
  );
  const [shareImage] = useAsyncAction((path: string) => platform.deviceFiles.shareFile(path));

  function downloadImage(): void {
    files.downloadEntries([entry]);
    onClose();
  }

  return (
    <Sheet
      title={name}
      subtitle={describeContent(entry, null)}
      icon={FileImage}
      tone="violet"
      hasOwnList
      onClose={onClose}
      footer={
        <Row>
          <Button
            label="Share"
            icon={Share}
            isDisabled={!localPath}
            onPress={() => localPath && shareImage(localPath)}
            style={styles.stretched}
          />
          <Button
            label="Download"
            icon={Download}
            onPress={downloadImage}
            style={styles.stretched}
          />
        </Row>
      }
    >
      <Fill>
        {localPath !== null && <ZoomableImage localPath={localPath} name={name} />}
        {error ? (
          <ErrorState error={error} />
        ) : (
          !localPath && <LoadingState message="Loading image…" />
        )}
      </Fill>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  canvas: { flexGrow: 1, padding: spacing.lg },
  stretched: { flex: 1 },
});
