import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { selectWorkspace, type Workspace } from '../../services/editor/EditorService';

/** Returns the server's open files, including the drafts of an earlier run. */
export function useWorkspace(serverId: string): Workspace {
  const { editor } = useServices();
  useEffect(() => {
    void editor.restoreDrafts(serverId);
  }, [editor, serverId]);
  return useStore(editor.store, state => selectWorkspace(state, serverId));
}
