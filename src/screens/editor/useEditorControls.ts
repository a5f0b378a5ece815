import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { EditorPageClient } from '../../services/editor/EditorPageClient';
import { hasUnsavedWork, type OpenFile } from '../../services/editor/OpenFile';
import type { EditorShortcut, SearchOptions } from '../../types/editorProtocol';

const EMPTY_SEARCH: SearchOptions = {
  query: '',
  replacement: '',
  matchesCase: false,
  isRegExp: false,
};

/** A stored text that a review offers to write instead of the edits. */
export interface StoredVersion {
  title: string;
  text: string;
}

export type Panel =
  | { kind: 'review'; version?: StoredVersion }
  | { kind: 'explain'; selectedText: string }
  | { kind: 'display' };

export interface EditorControls {
  page: EditorPageClient;
  panel: Panel | null;
  /** Null while the find bar is closed. */
  search: SearchOptions | null;
  searchFieldRef: RefObject<TextInput | null>;
  openPanel(panel: Panel): void;
  closePanel(): void;
  openSearch(): void;
  updateSearch(changes: Partial<SearchOptions>): void;
  closeSearch(): void;
  reviewChanges(): void;
  requestLineNumber(): void;
  closeFile(): Promise<void>;
}

/** The state and actions that the editor's bars, menus and keyboard shortcuts share. */
export function useEditorControls(file: OpenFile): EditorControls {
  const { editor } = useServices();
  const dialogs = useDialogs();
  const [page] = useState(() => new EditorPageClient());
  const [filePanel, setFilePanel] = useState<{ file: OpenFile; panel: Panel } | null>(null);
  const [searchOptions, setSearchOptions] = useState(EMPTY_SEARCH);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const searchFieldRef = useRef<TextInput>(null);

  function openPanel(panel: Panel): void {
    setFilePanel({ file, panel });
  }

  function updateSearch(changes: Partial<SearchOptions>): void {
    setSearchOptions(options => ({ ...options, ...changes }));
  }

  function openSearch(): void {
    const selectedText = file.getLoaded().buffer.getSelectedText();
    if (!isSearchOpen && !searchOptions.isRegExp && /^.{1,100}$/.test(selectedText)) {
      updateSearch({ query: selectedText });
    }
    setIsSearchOpen(true);
    searchFieldRef.current?.focus();
  }

  function closeSearch(): void {
    setIsSearchOpen(false);
    page.runCommand('focus');
  }

  function reviewChanges(): void {
    if (file.store.getState().isModified) {
      openPanel({ kind: 'review' });
    } else {
      dialogs.showToast('No changes to save');
    }
  }

  function requestLineNumber(): void {
    const lineCount = file.getLoaded().buffer.store.getState().doc.lines;
    dialogs.requestText({
      title: 'Go to line',
      label: 'Line number',
      placeholder: `1 to ${lineCount}`,
      confirmLabel: 'Go',
      validateText: text =>
        Number.isInteger(Number(text)) && Number(text) >= 1 && Number(text) <= lineCount
          ? null
          : `Enter a number from 1 to ${lineCount}.`,
      onSubmit: text => page.goToLine(Number(text)),
    });
  }

  async function closeFile(): Promise<void> {
    const state = file.store.getState();
    const isConfirmed =
      !hasUnsavedWork(state) ||
      (await dialogs.confirmAction({
        title: `Close ${file.name}?`,
        message: state.unverifiedSave
          ? 'Its last save wasn’t confirmed, so the server’s copy may be incomplete. Your unsaved changes will be lost.'
          : 'Your unsaved changes will be lost.',
        confirmLabel: 'Discard and close',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await file.saver.abandonUnverifiedSave().catch(dialogs.showError);
      await editor.closeFile(file);
    }
  }

  const runShortcut = useEffectEvent((shortcut: EditorShortcut) => {
    const actions = {
      save: reviewChanges,
      find: openSearch,
      closeFind: closeSearch,
      goToLine: requestLineNumber,
    };
    actions[shortcut]();
  });
  useEffect(() => page.subscribeToShortcuts(shortcut => runShortcut(shortcut)), [page]);

  return {
    page,
    panel: filePanel?.file === file ? filePanel.panel : null,
    search: isSearchOpen ? searchOptions : null,
    searchFieldRef,
    openPanel,
    closePanel: () => setFilePanel(current => (current?.file === file ? null : current)),
    openSearch,
    updateSearch,
    closeSearch,
    reviewChanges,
    requestLineNumber,
    closeFile,
  };
}
