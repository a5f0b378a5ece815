import Copy from 'lucide-react-native/icons/copy';
import Hash from 'lucide-react-native/icons/hash';
import History from 'lucide-react-native/icons/history';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MenuButton } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { findTextBuffer, hasUnsavedWork, type OpenFile } from '../../services/editor/OpenFile';
import { formatRemotePath } from '../../services/files/remotePath';
import type { MenuItem } from '../../stores/Dialogs';
import { formatDateTime } from '../../utils/format';
import type { EditorControls } from './useEditorControls';

export function EditorMenuButton({
  file,
  controls,
}: {
  file: OpenFile;
  controls: EditorControls;
}): ReactNode {
  const { fileVersions, platform } = useServices();
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const state = useStore(file.store);

  const [reviewVersion] = useAsyncAction(async (versionId: string) => {
    const text = await fileVersions.readVersionText(versionId);
    controls.openPanel({ kind: 'review', version: { title: 'Restore this version', text } });
  });

  const [showVersions] = useAsyncAction(async () => {
    const versions = await fileVersions.listVersions(file.serverId, file.path);
    if (versions.length === 0) {
      dialogs.showToast('No previous versions yet. Each save keeps one.');
      return;
    }
    dialogs.showMenu({
      title: 'Previous versions on this device',
      items: versions.map(({ id, replacedAt }, index) => ({
        label: index === 0 ? 'Before your last save' : `${index + 1} saves ago`,
        detail: formatDateTime(replacedAt, platform.clock.getTime()),
        icon: History,
        onSelect: () => reviewVersion(id),
      })),
    });
  });

  async function discardChanges(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Discard your changes?',
      message: 'The file goes back to how it was when you last opened or saved it.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      controls.closePanel();
      file.discardEdits();
    }
  }

  const needsSavedFile = hasUnsavedWork(state) && {
    isDisabled: true,
    detail: 'Save or discard your changes first',
  };
  const textItems: MenuItem[] = [
    { label: 'Go to line', icon: Hash, onSelect: controls.requestLineNumber },
    {
      label: 'Text size and wrapping',
      icon: Type,
      onSelect: () => controls.openPanel({ kind: 'display' }),
    },
    {
      label: 'Reload from server',
      icon: RotateCw,
      onSelect: () => file.loadContent(),
      ...needsSavedFile,
    },
  ];
  const editingItems: MenuItem[] = [
    { label: 'Previous versions', icon: History, onSelect: showVersions, ...needsSavedFile },
    {
      label: 'Discard changes',
      icon: Trash,
      isDestructive: true,
      isDisabled: !state.isModified || state.isSaving,
      onSelect: discardChanges,
    },
  ];
  return (
    <MenuButton
      accessibilityLabel="Editor actions"
      title={file.name}
      items={[
        ...(findTextBuffer(state) ? textItems : []),
        {
          label: 'Copy path',
          icon: Copy,
          onSelect: () => copyText(formatRemotePath(file.path), 'Path copied'),
        },
        ...(state.loaded?.saved.readOnlyReason === null ? editingItems : []),
        { label: 'Close file', icon: X, onSelect: controls.closeFile },
      ]}
    />
  );
}
