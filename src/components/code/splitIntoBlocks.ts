/** iOS draws each Text into one bitmap, and leaves it blank if that is many screens high. */
const MAX_BLOCK_LINE_COUNT = 150;

/** Splits `text` at line ends into at least one block, each for a Text of its own. */
export function splitIntoBlocks(text: string): string[] {
  const lines = text.split('\n');
  return Array.from({ length: Math.ceil(lines.length / MAX_BLOCK_LINE_COUNT) }, (_, index) =>
    lines.slice(index * MAX_BLOCK_LINE_COUNT, (index + 1) * MAX_BLOCK_LINE_COUNT).join('\n'),
  );
}
