import type { ReactNode } from 'react';
import { useIsVisible, VisibilityContext } from '../../hooks/useIsVisible';
import { EditorWorkspace } from './EditorWorkspace';
import { useWorkspace } from './useWorkspace';

/** The server's open files. It stays mounted behind the listing, so that they keep their undo history. */
export function EditorPane({ serverId }: { serverId: string }): ReactNode {
  const { files, activeFile, isVisible } = useWorkspace(serverId);
  const isTabVisible = useIsVisible();
  if (!activeFile) {
    return null;
  }
  return (
    <VisibilityContext value={isTabVisible && isVisible}>
      <EditorWorkspace files={files} file={activeFile} isShown={isVisible} />
    </VisibilityContext>
  );
}
