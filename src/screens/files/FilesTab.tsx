import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectionGate } from '../../components/connection/ConnectionGate';
import { Fill } from '../../components/ui';
import { useIsVisible, VisibilityContext } from '../../hooks/useIsVisible';
import { EditorPane } from '../editor/EditorPane';
import { useIsEditorVisible } from '../editor/useIsEditorVisible';
import { FileBrowser } from './FileBrowser';

/** The listing, or the editor in front of it. The editor needs no connection to show a draft. */
export function FilesTab({ serverId }: { serverId: string }): ReactNode {
  const isTabVisible = useIsVisible();
  const isEditorVisible = useIsEditorVisible(serverId);
  return (
    <Fill>
      <Fill
        collapsable={false}
        aria-hidden={isEditorVisible}
        style={isEditorVisible && [StyleSheet.absoluteFill, styles.hidden]}
      >
        <VisibilityContext value={isTabVisible && !isEditorVisible}>
          <ConnectionGate serverId={serverId}>
            <FileBrowser serverId={serverId} />
          </ConnectionGate>
        </VisibilityContext>
      </Fill>
      <EditorPane serverId={serverId} />
    </Fill>
  );
}

const styles = StyleSheet.create({
  // With `display: 'none'`, iOS would destroy the list and its scroll position.
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
