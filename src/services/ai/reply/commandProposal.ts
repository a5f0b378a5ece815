import { z } from 'zod';
import type { RiskLevel } from '../commandRisk';
import { parseJson } from '../parseJson';
import { extractRating, parseAnswerBlocks } from './answerBlocks';
import { looksLikeCommand, removePrompts, startsWithPrompt } from './shellText';

/** Inline code that fills a line, or that follows a colon or a verb such as "run". */
const OFFERED_INLINE_CODE =
  /^`+([^`\n]+)`+$|(?:\b(?:run|use|try|execute|command(?: is)?)|:\**) +`+([^`\n]+)`+/gim;
const NEGATED_OFFER = /(?:not|never|n['’]t) (?:run|use|try|execute) +`/i;
const COMMAND_LABEL = /^\**command:\** +(?!`)/im;
const EXPLANATION_LABEL = /^(?:explanation|description):\s*/i;
const LIST_NUMBER = /^\d[.)](\s+|$)/;
/** A paragraph that says nothing about the command. */
const FILLER =
  /^(?:(?:sure|certainly|of course|here you go|here it is|(?:example |sample )?output|command)\b.{0,24}[:!]|(?:let me know|hope this helps|feel free).*)$/i;

const jsonProposalSchema = z.object({
  command: z.string().min(1),
  explanation: z.string().catch(''),
});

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

function describeCommand(prose: string[]): Pick<CommandProposal, 'explanation' | 'notes'> {
  const paragraphs = prose
    .map(paragraph => paragraph.trim().replace(LIST_NUMBER, ''))
    .filter(paragraph => paragraph !== '' && !FILLER.test(convertToPlainText(paragraph)));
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

function createProposal(command: string, proseLines: string[]): CommandProposal {
  const paragraphs = proseLines.join('\n').split('\n\n');
  return {
    command: removePrompts(command, 'bash'),
    language: 'bash',
    ...describeCommand(paragraphs),
  };
}

function findJsonCommand(text: string): CommandProposal | null {
  const fields = jsonProposalSchema.safeParse(parseJson(text)).data;
  return fields ? createProposal(fields.command, [fields.explanation]) : null;
}

/** Finds a command that starts the reply, or that follows a prompt or a label. */
function findBareCommand(text: string): CommandProposal | null {
  const lines = text.replace(COMMAND_LABEL, '$ ').split('\n');
  const startIndex = looksLikeCommand(lines[0]) ? 0 : lines.findIndex(startsWithPrompt);
  if (startIndex === -1) {
    return null;
  }
  const endIndex = findCommandEnd(lines, startIndex);
  const proseLines = [...lines.slice(0, startIndex), '', ...lines.slice(endIndex)];
  return createProposal(lines.slice(startIndex, endIndex).join('\n'), proseLines);
}

function findInlineCommand(text: string): CommandProposal | null {
  const commands = [...text.matchAll(OFFERED_INLINE_CODE)]
    .map(match => match[1] ?? match[2])
    .filter(looksLikeCommand);
  if (commands.length !== 1 || NEGATED_OFFER.test(text)) {
    return null;
  }
  const [command] = commands;
  return createProposal(
    command,
    text.split('\n').filter(line => line.replaceAll('`', '') !== command),
  );
}

/** Returns null unless `reply` proposes exactly one command. Any other reply is shown as Markdown. */
export function parseCommandProposal(reply: string): CommandProposal | null {
  const blocks = parseAnswerBlocks(reply);
  const paragraphs = blocks.flatMap(block => (block.kind === 'prose' ? [block.source] : []));
  const commandBlocks = blocks.filter(block => block.kind === 'command');
  // An untagged block beside a command is sample output. A tagged one, such as a file, must be shown.
  const taggedBlock = blocks
    .filter(block => block.kind === 'code')
    .find(block => block.language !== '');
  if (taggedBlock) {
    return commandBlocks.length === 0 ? findJsonCommand(taggedBlock.code) : null;
  }
  const { text, suggestedLevel } = extractRating(paragraphs.join('\n\n'));
  if (commandBlocks.length === 1) {
    const [block] = commandBlocks;
    return {
      command: block.code,
      language: block.language,
      suggestedLevel: block.suggestedLevel ?? suggestedLevel,
      ...describeCommand(text.split('\n\n')),
    };
  }
  if (paragraphs.length < blocks.length) {
    return null;
  }
  const proposal = findJsonCommand(text) ?? findInlineCommand(text) ?? findBareCommand(text);
  return proposal && { ...proposal, suggestedLevel };
}
