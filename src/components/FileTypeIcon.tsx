import type { LucideIcon } from 'lucide-react-native';
import Database from 'lucide-react-native/icons/database';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileCode from 'lucide-react-native/icons/file-code';
import FileCog from 'lucide-react-native/icons/file-cog';
import FileImage from 'lucide-react-native/icons/file-image';
import FileKey from 'lucide-react-native/icons/file-key';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileSymlink from 'lucide-react-native/icons/file-symlink';
import FileTerminal from 'lucide-react-native/icons/file-terminal';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import Plug from 'lucide-react-native/icons/plug';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { getFileCategory, type FileCategory } from '../services/files/fileCategory';
import { TONES, type Tone } from '../theme';
import { Icon, IconTile } from './ui';

export type FileIconType =
  FileCategory | 'directory' | 'directoryLink' | 'fileLink' | 'brokenLink' | 'special';

const APPEARANCES: Record<FileIconType, { icon: LucideIcon; tone: Tone }> = {
  archive: { icon: FileArchive, tone: 'warning' },
  brokenLink: { icon: Unlink, tone: 'error' },
  code: { icon: FileCode, tone: 'primary' },
  config: { icon: FileCog, tone: 'violet' },
  data: { icon: FileBraces, tone: 'warning' },
  database: { icon: Database, tone: 'neutral' },
  directory: { icon: Folder, tone: 'info' },
  directoryLink: { icon: FolderSymlink, tone: 'info' },
  fileLink: { icon: FileSymlink, tone: 'neutral' },
  image: { icon: FileImage, tone: 'violet' },
  key: { icon: FileKey, tone: 'warning' },
  log: { icon: ScrollText, tone: 'neutral' },
  media: { icon: FilePlay, tone: 'violet' },
  script: { icon: FileTerminal, tone: 'primary' },
  special: { icon: Plug, tone: 'neutral' },
  text: { icon: FileText, tone: 'neutral' },
};

/** Returns the icon of a regular file. */
export function getFileIcon(name: string): LucideIcon {
  return APPEARANCES[getFileCategory(name)].icon;
}

export function FileTypeIcon({
  type,
  hasTile,
}: {
  type: FileIconType;
  hasTile?: boolean;
}): ReactNode {
  const { icon, tone } = APPEARANCES[type];
  return hasTile ? (
    <IconTile icon={icon} tone={tone} />
  ) : (
    <Icon icon={icon} color={TONES[tone].text} />
  );
}
