const OPENING_FENCE = /^([ \t]*(?:(?:[-*+]|\d+[.)]) +)?)(`{3,}|~{3,})([^`]*)$/;
/** Small models put a fence on a line with other text, which Markdown does not allow. */
const OPENING_FENCE_AFTER_TEXT = /^([^`\n]*[a-z][:.]) *(```[a-z]+)$/gm;
const SINGLE_LINE_FENCE = /^```(bash|sh|powershell) ([a-zA-Z][\w-]*(?: [^`\n]*)?)```$/gm;
const CLOSING_FENCE_AFTER_CODE = /^(```[a-z]*\n[^`\n]*[^`\s])```$/gm;
const TOP_LEVEL_LIST_ITEM = /^(?:[-*+]|\d+[.)]) /;

export interface ProseBlock {
  kind: 'prose';
  source: string;
}

export interface CodeBlock {
  kind: 'code';
  code: string;
  /** In lowercase. Empty if the fence names none. */
  language: string;
  isClosed: boolean;
}

export type MarkdownBlock = ProseBlock | CodeBlock;

function moveFencesToOwnLines(text: string): string {
  return text
    .replace(OPENING_FENCE_AFTER_TEXT, '$1\n$2')
    .replace(SINGLE_LINE_FENCE, '```$1\n$2\n```')
    .replace(CLOSING_FENCE_AFTER_CODE, '$1\n```');
}

function measureIndent(line: string): number {
  return line.length - line.trimStart().length;
}

function joinWithoutIndent(lines: string[], indentLength: number): string {
  return lines.map(line => line.slice(Math.min(indentLength, measureIndent(line)))).join('\n');
}

function isClosingFence(line: string, openingMarker: string): boolean {
  const text = line.trim();
  return text.startsWith(openingMarker) && /^(`+|~+)$/.test(text);
}

function startsProseBlock(line: string, previousLine = ''): boolean {
  return TOP_LEVEL_LIST_ITEM.test(line) || (previousLine.trim() === '' && /^\S/.test(line));
}

/**
 * Splits Markdown into fenced code and pieces of prose that render independently. Appending to
 * `text` changes only the last blocks, so a streaming view can keep the earlier ones.
 */
export function splitMarkdownBlocks(text: string): MarkdownBlock[] {
  const lines = moveFencesToOwnLines(text.replaceAll('\r\n', '\n')).split('\n');
  const blocks: MarkdownBlock[] = [];
  let proseLines: string[] = [];

  function endProseBlock(): void {
    const firstLine = proseLines.find(line => line.trim() !== '');
    if (firstLine !== undefined) {
      blocks.push({
        kind: 'prose',
        source: joinWithoutIndent(proseLines, measureIndent(firstLine)).trim(),
      });
    }
    proseLines = [];
  }

  for (let index = 0; index < lines.length; index += 1) {
    const fence = OPENING_FENCE.exec(lines[index]);
    if (fence || startsProseBlock(lines[index], lines[index - 1])) {
      endProseBlock();
    }
    if (!fence) {
      proseLines.push(lines[index]);
      continue;
    }
    const [, indent, marker, info] = fence;
    let endIndex = index + 1;
    while (endIndex < lines.length && !isClosingFence(lines[endIndex], marker)) {
      endIndex += 1;
    }
    blocks.push({
      kind: 'code',
      code: joinWithoutIndent(lines.slice(index + 1, endIndex), indent.length),
      language: info.trim().split(/\s/)[0].toLowerCase(),
      isClosed: endIndex < lines.length,
    });
    index = endIndex;
  }
  endProseBlock();
  return blocks;
}

export function endsInsideFence(text: string): boolean {
  const lastBlock = splitMarkdownBlocks(text).at(-1);
  return lastBlock?.kind === 'code' && !lastBlock.isClosed;
}
