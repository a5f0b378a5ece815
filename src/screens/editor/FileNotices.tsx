import Eye from 'lucide-react-native/icons/eye';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, ErrorNotice, Notice } from '../../components/ui';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useDialogs } from '../../hooks/useDialogs';
import type { UnverifiedSave } from '../../services/editor/DraftStore';
import type { OpenFile } from '../../services/editor/OpenFile';
import {
  MAX_EDITABLE_BYTES,
  TAIL_BYTES,
  type FileContent,
} from '../../services/editor/remoteFile/fileContent';
import { AppError } from '../../utils/errors/AppError';
import { formatBytes } from '../../utils/format';
import type { EditorControls } from './useEditorControls';

interface Props {
  file: OpenFile;
  controls: EditorControls;
}

function describeReadOnlyFile({
  readOnlyReason,
  size,
}: FileContent): { title: string; message: string } | null {
  switch (readOnlyReason) {
    case 'tooLarge':
      return {
        title: 'Too large to edit',
        message: `This file is ${formatBytes(size)}. Files over ${formatBytes(MAX_EDITABLE_BYTES)} open read-only.`,
      };
    case 'tailOnly':
      return {
        title: `Showing the last ${formatBytes(TAIL_BYTES)} of ${formatBytes(size)}`,
        message: 'This file is too large to edit. Line numbers start at the part shown.',
      };
    case 'utf16':
      return {
        title: 'This file is UTF-16',
        message: 'Rackside edits only UTF-8 text, so it’s read-only.',
      };
    case 'notUtf8':
      return {
        title: 'This file isn’t UTF-8',
        message: 'Saving would damage some of its characters, so it’s read-only.',
      };
    case 'kernelFile':
      return {
        title: 'The kernel generates this file',
        message: 'It’s read-only here. Change kernel settings in the terminal.',
      };
    default:
      return null;
  }
}

function InterruptedSaveNotice({
  file,
  controls,
  unverifiedSave,
}: Props & { unverifiedSave: UnverifiedSave }): ReactNode {
  const dialogs = useDialogs();
  const isServerCopyDamaged = useStore(file.store, state => state.isServerCopyDamaged);
  const isConnected = useConnectionState(file.serverId)?.status === 'connected';

  useEffect(() => {
    async function reportOutcome(): Promise<void> {
      await file.saver.checkUnverifiedSave();
      if (file.store.getState().unverifiedSave) {
        return;
      }
      if (file.getLoaded().saved.text !== unverifiedSave.newText) {
        throw new AppError('saveFailed', 'the interrupted save left the previous text');
      }
      dialogs.showToast(`Saved ${file.name}`);
    }
    if (isConnected) {
      reportOutcome().catch(dialogs.showError);
    }
  }, [dialogs, file, isConnected, unverifiedSave]);

  function reviewVersion(title: string, text: string): void {
    controls.openPanel({ kind: 'review', version: { title, text } });
  }

  return (
    <Notice
      isBanner
      tone={isServerCopyDamaged ? 'error' : 'warning'}
      icon={TriangleAlert}
      title={
        isServerCopyDamaged ? 'The last save was interrupted' : 'The last save isn’t confirmed'
      }
      message={
        isServerCopyDamaged
          ? 'The server’s copy matches neither version. Both are safe on this device.'
          : 'Both versions are safe on this device until the server’s copy is checked.'
      }
    >
      <Button
        label="Restore"
        isCompact
        onPress={() => reviewVersion('Restore the old version', unverifiedSave.previousText)}
      />
      <Button
        label="Finish"
        variant="primary"
        isCompact
        onPress={() => reviewVersion('Finish saving', unverifiedSave.newText)}
      />
    </Notice>
  );
}

export function FileNotices({ file, controls }: Props): ReactNode {
  const { loaded, isLoading, loadError, isSaving, unverifiedSave } = useStore(file.store);
  const hasDraftFailed = useStore(file.draftWriter.store, state => state.hasFailed);
  if (!loaded) {
    return null;
  }
  const readOnlyDescription = describeReadOnlyFile(loaded.saved);
  const reloadButton = (
    <Button label="Reload" isCompact isLoading={isLoading} onPress={() => file.loadContent()} />
  );
  return (
    <>
      {readOnlyDescription && (
        <Notice isBanner tone="warning" icon={Eye} {...readOnlyDescription}>
          {loaded.saved.readOnlyReason === 'tailOnly' && reloadButton}
        </Notice>
      )}
      {loadError !== null && (
        <ErrorNotice isBanner error={loadError}>
          {reloadButton}
        </ErrorNotice>
      )}
      {unverifiedSave && !isSaving && (
        <InterruptedSaveNotice file={file} controls={controls} unverifiedSave={unverifiedSave} />
      )}
      {hasDraftFailed && (
        <Notice
          isBanner
          tone="error"
          icon={TriangleAlert}
          title="Can’t keep a draft on this device"
          message="Your changes will be lost if the app closes. Check that the device has free storage."
        />
      )}
    </>
  );
}
