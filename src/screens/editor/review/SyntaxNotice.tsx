import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, Notice } from '../../../components/ui';
import type { EditorPageClient } from '../../../services/editor/EditorPageClient';
import { convertToEditorText } from '../../../services/editor/text/lineEnds';
import type { CheckedLanguageId, SyntaxProblem } from '../../../types/editorProtocol';
import { CheckLine } from './CheckLine';

interface Props {
  page: EditorPageClient;
  languageId: CheckedLanguageId;
  fileText: string;
  onShowLine?(lineNumber: number): void;
}

export function SyntaxNotice({ page, languageId, fileText, onShowLine }: Props): ReactNode {
  const isPageReady = useStore(page.store, state => state.isReady);
  const [result, setResult] = useState<{ fileText: string; problem: SyntaxProblem | null }>();
  const formatName = languageId === 'yaml' ? 'YAML' : 'JSON';

  useEffect(() => {
    if (isPageReady) {
      page
        .findSyntaxProblem(convertToEditorText(fileText), languageId)
        .then(problem => setResult({ fileText, problem }));
    }
  }, [fileText, isPageReady, languageId, page]);

  if (result?.fileText !== fileText) {
    return <CheckLine icon={CircleDashed} text={`Checking the ${formatName}…`} />;
  }
  if (!result.problem) {
    return <CheckLine icon={CircleCheck} color="primary" text={`Valid ${formatName}.`} />;
  }
  const { lineNumber, reason } = result.problem;
  return (
    <Notice
      tone="error"
      icon={TriangleAlert}
      title={`Invalid ${formatName} on line ${lineNumber}`}
      message={`${reason}.`}
    >
      {onShowLine && (
        <Button
          label="Show"
          accessibilityLabel={`Show line ${lineNumber}`}
          isCompact
          onPress={() => onShowLine(lineNumber)}
        />
      )}
    </Notice>
  );
}
