import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useConnectionState } from '../../../hooks/useConnectionState';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import type { OpenFile } from '../../../services/editor/OpenFile';
import type { ServerCopy } from '../../../services/editor/remoteFile/RemoteFiles';
import {
  classifyServerCopy,
  mergeWithServerCopy,
  type ServerCopyStatus,
} from '../../../services/editor/saveConflicts';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { useCanUseSudo } from '../useCanUseSudo';
import type { StoredVersion } from '../useEditorControls';

/** A docked review follows further typing after this pause. */
const REFRESH_DELAY_MS = 300;

export interface SaveReview {
  /** The text that Save writes. */
  newText: string;
  savedText: string;
  /** Undefined until it has been read, and null if the file has been deleted. */
  serverCopy: ServerCopy | null | undefined;
  serverStatus: ServerCopyStatus | 'unknown';
  error: unknown;
  usesSudo: boolean;
  /** True once a save without sudo has been denied. */
  needsSudo: boolean;
  isSaving: boolean;
  /** False while `newText` is behind the editor. */
  isCurrent: boolean;
  saveFile(): void;
  /** Null unless the server's changes and the user's are on different lines. */
  mergeChanges: (() => void) | null;
  keepServerCopy(): void;
}

function useEditedText(file: OpenFile): { text: string; isCurrent: boolean } {
  const buffer = useStore(file.store, state => state.loaded?.buffer);
  const [snapshot, setSnapshot] = useState(() => ({ text: file.getFileText(), isCurrent: true }));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = buffer?.subscribeToEdits(() => {
      setSnapshot(current => (current.isCurrent ? { ...current, isCurrent: false } : current));
      clearTimeout(timer);
      timer = setTimeout(
        () => setSnapshot({ text: file.getFileText(), isCurrent: true }),
        REFRESH_DELAY_MS,
      );
    });
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [buffer, file]);
  return snapshot;
}

/** Reads the server's copy, and again after a reconnect or a change of `attemptCount`. */
function useServerCopy(
  file: OpenFile,
  attemptCount: number,
): { serverCopy?: ServerCopy | null; error?: unknown } {
  const isConnected = useConnectionState(file.serverId)?.status === 'connected';
  const [result, setResult] = useState({});
  useEffect(() => {
    let isActive = true;
    if (isConnected) {
      file.saver.readServerCopy().then(
        serverCopy => isActive && setResult({ serverCopy }),
        error => isActive && setResult({ error }),
      );
    }
    return () => {
      isActive = false;
    };
  }, [file, isConnected, attemptCount]);
  return result;
}

export function useSaveReview(
  file: OpenFile,
  version: StoredVersion | undefined,
  onDone: () => void,
): SaveReview {
  const { haptics } = useServices().platform;
  const dialogs = useDialogs();
  const state = useStore(file.store);
  const canUseSudo = useCanUseSudo(file.serverId);
  const edited = useEditedText(file);
  const [saveError, setSaveError] = useState<unknown>(null);
  const [needsSudo, setNeedsSudo] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const { serverCopy, error: readError } = useServerCopy(file, attemptCount);

  const newText = version?.text ?? edited.text;
  const savedText = file.getLoaded().saved.text;
  const usesSudo = state.usesSudo || needsSudo;
  const serverStatus = serverCopy === undefined ? 'unknown' : classifyServerCopy(serverCopy, state);
  const mergedText = useMemo(
    () =>
      serverCopy && serverStatus === 'changed' && !version
        ? mergeWithServerCopy(savedText, newText, serverCopy)
        : null,
    [newText, savedText, serverCopy, serverStatus, version],
  );

  function handleSaveError(error: unknown): void {
    if (hasErrorCode(error, 'cancelled')) {
      return;
    }
    haptics.playFeedback('error');
    if (!version && file.store.getState().unverifiedSave) {
      // The editor's notice takes over, with Finish and Restore. A lost connection has its own banner.
      if (!hasErrorCode(error, 'connectionLost')) {
        dialogs.showError(error);
      }
      onDone();
      return;
    }
    if (hasErrorCode(error, 'permissionDenied') && canUseSudo && !usesSudo) {
      setNeedsSudo(true);
      return;
    }
    setSaveError(error);
    if (hasErrorCode(error, 'fileChangedOnServer', 'serverCopyNotEditable', 'saveNotVerified')) {
      setAttemptCount(count => count + 1);
    }
  }

  const [saveFile, isSaving] = useAsyncAction(async () => {
    setSaveError(null);
    await file.saver.saveText(newText, { usesSudo, reviewedServerCopy: serverCopy });
    haptics.playFeedback('success');
    dialogs.showToast(`Saved ${file.name}`);
    onDone();
  }, handleSaveError);

  const [keepServerCopy] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Use the server’s copy?',
      message: 'Your unsaved changes will be lost.',
      confirmLabel: 'Discard my changes',
      isDestructive: true,
    });
    if (isConfirmed && serverCopy) {
      await file.saver.abandonUnverifiedSave();
      onDone();
      file.discardEdits(serverCopy);
    }
  });

  function mergeChanges(): void {
    if (serverCopy && mergedText !== null) {
      onDone();
      file.applyMerge(serverCopy, mergedText);
      dialogs.showToast('Merged. Check the result, then save.');
    }
  }

  return {
    newText,
    savedText,
    serverCopy,
    serverStatus,
    error: saveError ?? readError ?? null,
    usesSudo,
    needsSudo,
    isSaving,
    isCurrent: edited.isCurrent,
    saveFile,
    mergeChanges: mergedText === null ? null : mergeChanges,
    keepServerCopy,
  };
}
