import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import House from 'lucide-react-native/icons/house';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Fill,
  IconButton,
  ListRow,
  Row,
  Section,
  Sheet,
  TextField,
} from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { formatDisplayPath, formatFileName } from '../../services/files/fileNames';
import type { FileEntry } from '../../services/files/listing/fileEntry';
import { formatRemotePath, getBaseName, getParentPath } from '../../services/files/remotePath';
import type { ServerFiles } from '../../services/files/ServerFiles';
import { describeError } from '../../utils/errors/describeError';
import { useBookmarkedPaths } from './useBookmarkedPaths';

interface Props {
  files: ServerFiles;
  directory: string;
  onOpenEntry(entry: FileEntry): void;
  onClose(): void;
}

export function GoToSheet({ files, directory, onOpenEntry, onClose }: Props): ReactNode {
  const { bookmarks } = useServices();
  const bookmarkedPaths = useBookmarkedPaths(files.serverId);
  const [pathText, setPathText] = useState(formatRemotePath(directory));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [addBookmark] = useAsyncAction(() => bookmarks.addBookmark(files.serverId, directory));
  const [removeBookmark] = useAsyncAction((path: string) =>
    bookmarks.removeBookmark(files.serverId, path),
  );

  const [openTypedPath, isOpening] = useAsyncAction(
    async () => {
      const entry = await files.getEntry(await files.resolveTypedPath(pathText));
      if (entry.kind !== 'directory') {
        files.browser.openDirectory(getParentPath(entry.path));
      }
      onClose();
      onOpenEntry(entry);
    },
    error => setErrorMessage(describeError(error).message),
  );

  function changePathText(text: string): void {
    setPathText(text);
    setErrorMessage(null);
  }

  function openDirectory(path: string | null): void {
    files.browser.openDirectory(path);
    onClose();
  }

  return (
    <Sheet title="Go to" onClose={onClose}>
      <TextField
        label="Path"
        hint="A folder or a file. ~ is your home folder."
        isCode
        keyboardType="default"
        returnKeyType="go"
        selectTextOnFocus
        value={pathText}
        onChangeText={changePathText}
        onSubmitEditing={openTypedPath}
        errorMessage={errorMessage}
        accessory={
          <IconButton
            icon={ArrowRight}
            variant="accent"
            accessibilityLabel="Go"
            isLoading={isOpening}
            onPress={openTypedPath}
          />
        }
      />
      <Section title="Bookmarks">
        <ListRow title="Home folder" icon={House} tone="info" onPress={() => openDirectory(null)} />
        {bookmarkedPaths.map(path => (
          <Row key={path} gap={0}>
            <Fill>
              <ListRow
                title={formatFileName(getBaseName(path))}
                subtitle={formatDisplayPath(path)}
                isSubtitleCode
                icon={Bookmark}
                accessory={null}
                onPress={() => openDirectory(path)}
              />
            </Fill>
            <IconButton
              icon={X}
              accessibilityLabel={`Remove bookmark ${formatDisplayPath(path)}`}
              onPress={() => removeBookmark(path)}
            />
          </Row>
        ))}
      </Section>
      {!bookmarkedPaths.includes(directory) && (
        <Button
          label="Bookmark this folder"
          variant="tinted"
          icon={BookmarkPlus}
          onPress={addBookmark}
        />
      )}
    </Sheet>
  );
}
