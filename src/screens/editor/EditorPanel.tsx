import type { ReactNode } from 'react';
import type { OpenFile } from '../../services/editor/OpenFile';
import { DisplaySheet } from './DisplaySheet';
import { ExplainSheet } from './ExplainSheet';
import { ReviewSheet } from './review/ReviewSheet';
import type { EditorControls } from './useEditorControls';

interface Props {
  file: OpenFile;
  controls: EditorControls;
}

export function EditorPanel({ file, controls }: Props): ReactNode {
  const { panel, closePanel } = controls;
  switch (panel?.kind) {
    case 'review':
      return <ReviewSheet file={file} version={panel.version} controls={controls} />;
    case 'explain':
      return <ExplainSheet file={file} selectedText={panel.selectedText} onClose={closePanel} />;
    case 'display':
      return <DisplaySheet onClose={closePanel} />;
    default:
      return null;
  }
}
