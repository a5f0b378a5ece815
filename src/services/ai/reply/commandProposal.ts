import type { RiskLevel } from '../commandRisk';
import { extractRating, parseAnswerBlocks } from './answerBlocks';
import { looksLikeCommand, removePrompts, startsWithPrompt } from './shellText';

/** Inline code that fills a line, or that follows a colon or a verb such as "run". */
const OFFERED_INLINE_CODE =
  /^`+([^`\n]+)`+$|(?:\b(?:run|use|try|execute|command(?: is)?)|:\**) +`+([^`\n]+)`+/gim;
const NEGATED_OFFER = /(?:not|never|n['’]t) (?:run|use|try|execute) +`/i;
const EXPLANATION_LABEL = /^(?:explanation|description):\s*/i;

export interface CommandProposal {
  command: string;
  language: string;
  /** One paragraph of plain text. Empty if the model gave none. */
  explanation: string;
  /** The rest of the reply's prose, such as warnings, as Markdown. */
  notes: string;
  suggestedLevel?: RiskLevel;
}

function convertToPlainText(markdown: string): string {
  return markdown
    .replace(/\*\*|`|^[-*#>]+ /g, '')
    .replace(/\s+/g, ' ')
    .replace(EXPLANATION_LABEL, '')
    .trim();
}

function describeCommand(paragraphs: string[]): Pick<CommandProposal, 'explanation' | 'notes'> {
  const statements = paragraphs.filter(
    paragraph => !/:\**$/.test(paragraph) && !/^#.*$/.test(paragraph),
  );
  const [summary = paragraphs[0] ?? '', ...notes] = statements;
  return { explanation: convertToPlainText(summary).replace(/:$/, '.'), notes: notes.join('\n\n') };
}

/** Returns the index after the command that starts at `startIndex`: at a blank line or a sentence. */
function findCommandEnd(lines: string[], startIndex: number): number {
  if (lines[startIndex].includes('<<')) {
    return lines.length;
  }
  const endIndex = lines.findIndex(
    (line, index) =>
      index > startIndex &&
      (/^\**[A-Z][a-z]+[ :,]/.test(line) || (lines[index - 1] === '' && !looksLikeCommand(line))),
  );
  return endIndex === -1 ? lines.length : endIndex;
}

function parseUnfencedReply(reply: string): CommandProposal | null {
  const { text, suggestedLevel } = extractRating(reply);
  const lines = text.split('\n');
  const inlineCommands = [...text.matchAll(OFFERED_INLINE_CODE)]
    .map(match => match[1] ?? match[2])
    .filter(looksLikeCommand);
  let command: string;
  let proseLines: string[];
  if (inlineCommands.length > 0) {
    if (inlineCommands.length > 1 || NEGATED_OFFER.test(text)) {
      return null;
    }
    [command] = inlineCommands;
    proseLines = lines.filter(line => line.replaceAll('`', '') !== inlineCommands[0]);
  } else {
    const startIndex = looksLikeCommand(lines[0]) ? 0 : lines.findIndex(startsWithPrompt);
    if (startIndex === -1) {
      return null;
    }
    const endIndex = findCommandEnd(lines, startIndex);
    command = lines.slice(startIndex, endIndex).join('\n');
    proseLines = [...lines.slice(0, startIndex), '', ...lines.slice(endIndex)];
  }
  const paragraphs = proseLines
    .join('\n')
    .split('\n\n')
    .map(paragraph => paragraph.trim())
    .filter(Boolean);
  return {
    command: removePrompts(command, 'bash'),
    language: 'bash',
    suggestedLevel,
    ...describeCommand(paragraphs),
  };
}

/** Returns null unless `reply` proposes exactly one command. Such a reply is shown as Markdown. */
export function parseCommandProposal(reply: string): CommandProposal | null {
  const blocks = parseAnswerBlocks(reply);
  const paragraphs = blocks.flatMap(block => (block.kind === 'prose' ? [block.source] : []));
  const [codeBlock, ...otherCodeBlocks] = blocks.filter(block => block.kind !== 'prose');
  if (!codeBlock) {
    return parseUnfencedReply(paragraphs.join('\n\n'));
  }
  if (codeBlock.kind !== 'command' || otherCodeBlocks.length > 0) {
    return null;
  }
  const { code, language, suggestedLevel } = codeBlock;
  return { command: code, language, suggestedLevel, ...describeCommand(paragraphs) };
}
