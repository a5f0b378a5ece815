import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RiskLevel, ShellDialect } from '../../services/ai/commandRisk';
import { removeHiddenCharacters } from '../../services/ai/hiddenCharacters';
import { parseAnswerBlocks } from '../../services/ai/reply/answerBlocks';
import type { AssistantMessageStatus } from '../../types/ai';
import type { CommandTarget } from '../../types/commandTarget';
import { CodeBlock } from '../code/CodeBlock';
import { CommandReviewCard } from './CommandReviewCard';
import { MarkdownProse } from './MarkdownProse';

interface Props {
  text: string;
  status: AssistantMessageStatus;
  /** Without a target, shell commands are shown as plain code. */
  target?: CommandTarget;
  dialect?: ShellDialect;
}

interface FencedBlockProps extends Omit<Props, 'text'> {
  code: string;
  language: string;
  suggestedLevel?: RiskLevel;
}

const FencedBlock = memo(function FencedBlockContent({
  code,
  language,
  status,
  target,
  ...reviewOptions
}: FencedBlockProps): ReactNode {
  if (!target) {
    return <CodeBlock code={removeHiddenCharacters(code)} language={language} canCopy />;
  }
  return (
    <CommandReviewCard
      title="Suggested command"
      command={code}
      language={language}
      replyStatus={status}
      target={target}
      {...reviewOptions}
    />
  );
});

/** A model's answer. While `text` grows, only its last block renders again. */
export const MarkdownAnswer = memo(function MarkdownAnswerBlocks({
  text,
  status,
  target,
  dialect,
}: Props): ReactNode {
  const blocks = useMemo(() => parseAnswerBlocks(text), [text]);
  return (
    <View style={styles.answer}>
      {blocks.map((block, index) => {
        if (block.kind === 'prose') {
          return <MarkdownProse key={index} source={block.source} />;
        }
        const commandProps = block.kind === 'command' && {
          target,
          dialect,
          suggestedLevel: block.suggestedLevel,
        };
        // On Hermes, a grammar needs up to 100 ms for a long block, so it waits for the closing fence.
        const isGrowing = block.kind === 'code' && !block.isClosed && status === 'streaming';
        return (
          <FencedBlock
            key={index}
            code={block.code}
            language={isGrowing ? 'text' : block.language}
            status={status}
            {...commandProps}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  answer: { gap: 10 },
});
