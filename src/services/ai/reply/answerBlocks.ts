import type { RiskLevel } from '../commandRisk';
import { splitMarkdownBlocks, type CodeBlock, type ProseBlock } from './markdownBlocks';
import { findFirstStatement, isShellLanguage, looksLikeCommand, removePrompts } from './shellText';

/** The rating that the system prompt asks for. Models number it, quote it, or add it to a sentence. */
const RISK_LINE =
  /(?:^[^a-z>\n]{0,12}|(?<=[.!]) [*_(]{0,3})risk(?: level)?[*_]*:[*_` ]*([a-z-]+(?: only| server)?)[*_`.") ]*(.*)$/im;

export interface CommandBlock extends Omit<CodeBlock, 'kind'> {
  kind: 'command';
  suggestedLevel?: RiskLevel;
}

export type AnswerBlock = ProseBlock | CodeBlock | CommandBlock;

function convertRating(rating: string): RiskLevel | undefined {
  if (/^(destructive|dangerous|high|critical)/i.test(rating)) {
    return 'destructive';
  }
  if (/^(changes|mutating|modifies|medium|moderate)/i.test(rating)) {
    return 'mutating';
  }
  return /^(read|low|none|safe|minimal)/i.test(rating) ? 'readOnly' : undefined;
}

/** Separates the model's rating from `prose`. A warning that comes with a reason stays in the text. */
export function extractRating(prose: string): { text: string; suggestedLevel?: RiskLevel } {
  const match = RISK_LINE.exec(prose);
  const suggestedLevel = match && convertRating(match[1]);
  if (!suggestedLevel) {
    return { text: prose };
  }
  const [line, , reason] = match;
  // The model's "read-only" must not appear beside a badge that says otherwise.
  const isWarning = reason !== '' && suggestedLevel !== 'readOnly';
  return { text: isWarning ? prose : prose.replace(line, '').trim(), suggestedLevel };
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
