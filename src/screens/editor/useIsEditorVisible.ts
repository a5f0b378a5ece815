import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { selectWorkspace } from '../../services/editor/EditorService';

export function useIsEditorVisible(serverId: string): boolean {
  return useStore(useServices().editor.store, state => selectWorkspace(state, serverId).isVisible);
}
