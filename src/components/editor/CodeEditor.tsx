import { useEffect, useState, type ReactNode } from 'react';
import { EditorPageClient } from '../../services/editor/EditorPageClient';
import { detectIndentUnit } from '../../services/editor/text/indentation';
import { convertToEditorText } from '../../services/editor/text/lineEnds';
import { TextBuffer } from '../../services/editor/TextBuffer';
import type { LanguageId } from '../../types/editorProtocol';
import { Fill } from '../ui';
import { EditorKeyBar } from './EditorKeyBar';
import { EditorSurface } from './EditorSurface';

interface Props {
  /** Read once. To replace the text, give the component a new `key`. */
  initialText: string;
  languageId: LanguageId;
  accessibilityLabel: string;
  /** Receives the whole text, with LF line ends, after each edit. */
  onChangeText(text: string): void;
}

/** A form field for a short script, with the symbol key bar. It fills its parent. */
export function CodeEditor({
  initialText,
  languageId,
  accessibilityLabel,
  onChangeText,
}: Props): ReactNode {
  const [page] = useState(() => new EditorPageClient());
  const [buffer] = useState(() => new TextBuffer(convertToEditorText(initialText)));
  const [indentUnit] = useState(() => detectIndentUnit(buffer.getText(), languageId));

  useEffect(
    () => buffer.subscribeToEdits(() => onChangeText(buffer.getText())),
    [buffer, onChangeText],
  );

  return (
    <Fill>
      <EditorSurface
        page={page}
        buffer={buffer}
        languageId={languageId}
        indentUnit={indentUnit}
        isReadOnly={false}
        background="cardBackground"
        accessibilityLabel={accessibilityLabel}
      />
      <EditorKeyBar page={page} />
    </Fill>
  );
}
