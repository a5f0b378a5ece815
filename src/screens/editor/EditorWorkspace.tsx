import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EditorKeyBar } from '../../components/editor/EditorKeyBar';
import { EditorSurface } from '../../components/editor/EditorSurface';
import { Fill } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { findTextBuffer, type OpenFile } from '../../services/editor/OpenFile';
import { CompactEditorHeader } from './CompactEditorHeader';
import { EditorPanel } from './EditorPanel';
import { EditorStatusBar } from './EditorStatusBar';
import { EditorTabs } from './EditorTabs';
import { FileNotices } from './FileNotices';
import { FilePlaceholder } from './FilePlaceholder';
import { FindBar } from './FindBar';
import { useEditorControls } from './useEditorControls';

interface Props {
  files: OpenFile[];
  file: OpenFile;
  isShown: boolean;
}

export function EditorWorkspace({ files, file, isShown }: Props): ReactNode {
  const { isCompact } = useLayout();
  const state = useStore(file.store);
  const controls = useEditorControls(file);
  const { page, search } = controls;
  const buffer = findTextBuffer(state);
  const isEditable = state.loaded?.saved.readOnlyReason === null;
  const Header = isCompact ? CompactEditorHeader : EditorTabs;

  useEffect(() => {
    page.retainBuffers(files.flatMap(({ store }) => findTextBuffer(store.getState()) ?? []));
  }, [page, files, buffer]);

  return (
    <Fill
      collapsable={false}
      aria-hidden={!isShown}
      style={!isShown && [StyleSheet.absoluteFill, styles.hidden]}
    >
      {isShown && (
        <>
          <Header files={files} file={file} controls={controls} />
          {buffer && search && (
            <FindBar controls={controls} search={search} canReplace={isEditable} />
          )}
          <FileNotices file={file} controls={controls} />
        </>
      )}
      <Fill>
        <Fill collapsable={false} aria-hidden={!buffer}>
          <EditorSurface
            page={page}
            buffer={buffer}
            languageId={state.languageId}
            indentUnit={state.indentUnit}
            isReadOnly={!isEditable}
            search={search}
            accessibilityLabel="File contents"
          />
        </Fill>
        {isShown && !buffer && <FilePlaceholder file={file} controls={controls} />}
      </Fill>
      {isShown && buffer && (
        <>
          {/* On a phone, the find bar and the keyboard leave little room for text. */}
          {!(isCompact && search) && (
            <EditorStatusBar file={file} buffer={buffer} controls={controls} />
          )}
          {isEditable && <EditorKeyBar page={page} hasHistoryKeys={isCompact} />}
          <EditorPanel file={file} controls={controls} />
        </>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  // With `display: 'none'`, iOS would destroy the web view.
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
