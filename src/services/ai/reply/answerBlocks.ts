import type { RiskLevel } from '../commandRisk';
import { splitMarkdownBlocks, type CodeBlock, type ProseBlock } from './markdownBlocks';
import { findFirstStatement, isShellLanguage, looksLikeCommand, removePrompts } from './shellText';

/** The line in which the system prompt asks the model to rate the command before it. */
const RISK_LINE = /^[*_ -]*risk(?: level)?[*_]*:[*_` ]*([a-z-]+(?: only| server)?)[*_`. ]*(.*)$/im;

export interface CommandBlock extends Omit<CodeBlock, 'kind'> {
  kind: 'command';
  suggestedLevel?: RiskLevel;
}

export type AnswerBlock = ProseBlock | CodeBlock | CommandBlock;

function convertRating(rating: string): RiskLevel {
  if (/^(destructive|dangerous|high|critical)/i.test(rating)) {
    return 'destructive';
  }
  return /^(changes|mutating|modifies|medium|moderate)/i.test(rating) ? 'mutating' : 'readOnly';
}

/** Separates the model's rating from `prose`. A rating that comes with a reason stays in the text. */
export function extractRating(prose: string): { text: string; suggestedLevel?: RiskLevel } {
  const match = RISK_LINE.exec(prose);
  if (!match) {
    return { text: prose };
  }
  const [line, rating, reason] = match;
  return {
    text: reason ? prose : prose.replace(line, '').trim(),
    suggestedLevel: convertRating(rating),
  };
}

function detectCommand(block: CodeBlock): CodeBlock | CommandBlock {
  const isShellCode =
    block.language === '' ? looksLikeCommand(block.code) : isShellLanguage(block.language);
  const code = isShellCode ? removePrompts(block.code, block.language) : '';
  if (findFirstStatement(code) === undefined) {
    return block;
  }
  return { ...block, kind: 'command', code, language: block.language || 'bash' };
}

/** Splits an answer into prose, shell commands and other code. */
export function parseAnswerBlocks(answer: string): AnswerBlock[] {
  const blocks: AnswerBlock[] = [];
  let unratedCommand: CommandBlock | null = null;
  for (const markdownBlock of splitMarkdownBlocks(answer)) {
    const block = markdownBlock.kind === 'code' ? detectCommand(markdownBlock) : markdownBlock;
    if (block.kind === 'command') {
      unratedCommand = block;
    }
    if (block.kind !== 'prose' || !unratedCommand) {
      blocks.push(block);
      continue;
    }
    const { text, suggestedLevel } = extractRating(block.source);
    if (suggestedLevel) {
      unratedCommand.suggestedLevel = suggestedLevel;
      unratedCommand = null;
    }
    if (text !== '') {
      blocks.push({ kind: 'prose', source: text });
    }
  }
  return blocks;
}
