import type { ReactNode } from 'react';
import { MarkdownProse } from '../../../components/ai/MarkdownProse';
import { CodeBlock } from '../../../components/code/CodeBlock';
import { removeHiddenCharacters } from '../../../services/ai/hiddenCharacters';
import type { AnswerBlock } from '../../../services/ai/reply/answerBlocks';
import { FixCard, type FixContext } from './FixCard';

interface Props {
  blocks: AnswerBlock[];
  context: FixContext;
}

/** The parts of a reply that the format of a finding has no field for. */
export function BlockList({ blocks, context }: Props): ReactNode {
  return blocks.map((block, index) => {
    switch (block.kind) {
      case 'prose':
        return <MarkdownProse key={index} source={block.source} />;
      case 'code':
        return (
          <CodeBlock
            key={index}
            code={removeHiddenCharacters(block.code)}
            language="text"
            canCopy
          />
        );
      case 'command':
        return <FixCard key={index} block={block} context={context} />;
    }
  });
}
