import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getFileIcon } from '../../components/FileTypeIcon';
import { Button, IconButton, TabBar, type TabBarItem } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { findTextBuffer, hasUnsavedWork, type OpenFile } from '../../services/editor/OpenFile';
import { EditorMenuButton } from './EditorMenuButton';
import type { EditorControls } from './useEditorControls';

export interface EditorHeaderProps {
  files: OpenFile[];
  file: OpenFile;
  controls: EditorControls;
}

function buildTab({ id, name, store }: OpenFile): TabBarItem {
  const isUnsaved = hasUnsavedWork(store.getState());
  return {
    id,
    title: name,
    icon: getFileIcon(name),
    indicator: isUnsaved ? { tone: 'warning', description: 'unsaved' } : undefined,
  };
}

/** The editor's header in a wide window. */
export function EditorTabs({ files, file, controls }: EditorHeaderProps): ReactNode {
  const { editor } = useServices();
  const state = useStore(file.store);
  const isEditable = state.loaded?.saved.readOnlyReason === null;
  const showListing = (): void => editor.hideEditor(file.serverId);
  return (
    <TabBar
      tabs={files.map(buildTab)}
      activeTabId={file.id}
      addLabel="Open another file"
      onSelect={id => editor.showFile(files.find(candidate => candidate.id === id) ?? file)}
      onClose={controls.closeFile}
      onAdd={showListing}
      leading={
        <IconButton icon={ChevronLeft} accessibilityLabel="Back to files" onPress={showListing} />
      }
      trailing={
        <>
          {isEditable && (
            <>
              <IconButton
                icon={Undo2}
                accessibilityLabel="Undo"
                onPress={() => controls.page.runCommand('undo')}
              />
              <IconButton
                icon={Redo2}
                accessibilityLabel="Redo"
                onPress={() => controls.page.runCommand('redo')}
              />
            </>
          )}
          {findTextBuffer(state) && (
            <IconButton icon={Search} accessibilityLabel="Find" onPress={controls.openSearch} />
          )}
          <EditorMenuButton file={file} controls={controls} />
          {isEditable && (
            <Button
              label="Save"
              variant="accent"
              isDisabled={!state.isModified}
              onPress={controls.reviewChanges}
            />
          )}
        </>
      }
    />
  );
}
