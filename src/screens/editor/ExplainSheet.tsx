import type { ReactNode } from 'react';
import { AnswerSheet } from '../../components/ai/AnswerSheet';
import { useTerminalCommandTarget } from '../../hooks/useTerminalCommandTarget';
import type { OpenFile } from '../../services/editor/OpenFile';

interface Props {
  file: OpenFile;
  selectedText: string;
  onClose(): void;
}

export function ExplainSheet({ file, selectedText, onClose }: Props): ReactNode {
  const target = useTerminalCommandTarget(file.serverId);
  return (
    <AnswerSheet
      key={selectedText}
      serverId={file.serverId}
      purpose="explain"
      title="Explain"
      question={`Explain this part of the file ${file.name}.`}
      attachment={selectedText}
      target={target}
      onClose={onClose}
    />
  );
}
