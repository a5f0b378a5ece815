import type { Span } from './types';

/** A line and its range, both without the line ending. */
export interface Line extends Span {
  text: string;
}

export function splitLines(text: string): Line[] {
  let nextStart = 0;
  return text.split('\n').map(rawLine => {
    const start = nextStart;
    const lineText = rawLine.endsWith('\r') ? rawLine.slice(0, -1) : rawLine;
    nextStart += rawLine.length + 1;
    return { text: lineText, start, end: start + lineText.length };
  });
}
