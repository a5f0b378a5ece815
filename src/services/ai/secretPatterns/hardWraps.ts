import { findSecrets } from './findSecrets';
import { splitLines, type Line } from './lines';
import type { Span } from './types';
import { isHarmlessValue, REDACTION_PLACEHOLDER } from './values';

/** The terminal is never narrower, even on a small phone with a large font. */
const MIN_COLUMN_COUNT = 20;
/** No line of a wrapped screen is wider than a full one. This many following lines are compared. */
const COMPARED_LINE_COUNT = 3;

/** The start of a setting, a prompt, a comment, a section, a list item or a log entry. */
const RECORD_START =
  /^ ?((export )?[A-Za-z_][\w.-]{1,80}( ?=[^=\s"']| = |:( |$))|[A-Z]+_[A-Z_]+=|[\w.-]{1,32}@[\w.-]{1,64}(:[~/]| \S+ [%$#])|[$#%>*<-]( |$)|\[[\w@ ~/.:-]+\]|<\/?\w+[ >]|---|\d{4}-\d\d-\d\d|[A-Z][a-z]{2} [ \d]\d )/;
/** A word, an identifier or a path, which the rest of a generated secret seldom resembles. */
const WORD_START =
  /^[-/{"]{0,2}[A-Z]?[a-z]{2,40}([A-Z][a-z]{3,20}|[-_./:(@]{1,3}[a-z\d]{1,20}){0,8}[-.,:)"]{0,3}(\s|$)|^(OK|INFO|WARN|WARNING|ERROR|FATAL|DEBUG)\b/;
/** From this width, a word alone on the next line is taken for the rest of a secret. */
const TYPICAL_MIN_COLUMN_COUNT = 40;

/** A line, and where it starts in the text whose wrapped lines are joined. */
interface JoinedLine extends Span {
  joinedStart: number;
  /** True if the line was joined to the one before it, but more likely stands alone. */
  isIndependent: boolean;
}

interface JoinedText {
  joinedText: string;
  joinedLines: JoinedLine[];
}

/**
 * Returns the text that joins a line to the next, which is a line feed if the line cannot be full.
 * Terminals trim trailing spaces, so a line that was wrapped after a space is one column short.
 */
function getSeparator(lines: Line[], index: number, assumedSeparator: string): string {
  const { text } = lines[index];
  if (
    text.length < MIN_COLUMN_COUNT ||
    text.endsWith(REDACTION_PLACEHOLDER) ||
    /^-----.*-----$/.test(text)
  ) {
    return '\n';
  }
  const isOneColumnShort = [lines[index - 1], lines[index + 1]].some(
    line => line?.text.length === text.length + 1,
  );
  const separator = isOneColumnShort ? ' ' : assumedSeparator;
  const followingLines = lines.slice(index + 1, index + 1 + COMPARED_LINE_COUNT);
  const mayBeFull = followingLines.every(
    line => line.text.length <= text.length + separator.length,
  );
  return mayBeFull && /^ ?\S/.test(followingLines[0]?.text ?? '') ? separator : '\n';
}

function isIndependentLine(lines: Line[], index: number): boolean {
  const { text } = lines[index];
  const width = lines[index - 1].text.length;
  const isWidthConfirmed = text.length === width || lines[index - 2]?.text.length === width;
  const isLikelyRemainder = width >= TYPICAL_MIN_COLUMN_COUNT && /^\w+["']?$/.test(text);
  return (
    RECORD_START.test(text) || (!isWidthConfirmed && !isLikelyRemainder && WORD_START.test(text))
  );
}

function joinWrappedLines(lines: Line[], assumedSeparator: string): JoinedText {
  const separators = lines.map((_line, index) => getSeparator(lines, index, assumedSeparator));
  let nextStart = 0;
  const joinedLines = lines.map(({ start, end }, index) => {
    const joinedStart = nextStart;
    nextStart += end - start + separators[index].length;
    const isJoined = index > 0 && separators[index - 1] !== '\n';
    return { start, end, joinedStart, isIndependent: isJoined && isIndependentLine(lines, index) };
  });
  return {
    joinedText: lines.map((line, index) => line.text + separators[index]).join(''),
    joinedLines,
  };
}

/** Maps spans of the joined text to the original. A secret does not continue into an independent line. */
function mapToOriginal(spans: Span[], lines: JoinedLine[]): Span[] {
  let firstIndex = 0;
  return spans
    .sort((left, right) => left.start - right.start)
    .flatMap(({ start, end }) => {
      while (lines[firstIndex + 1]?.joinedStart <= start) {
        firstIndex++;
      }
      let lastIndex = firstIndex;
      while (lines[lastIndex + 1]?.joinedStart < end && !lines[lastIndex + 1].isIndependent) {
        lastIndex++;
      }
      const firstLine = lines[firstIndex];
      const lastLine = lines[lastIndex];
      const span = {
        start: firstLine.start + start - firstLine.joinedStart,
        end: Math.min(lastLine.end, lastLine.start + end - lastLine.joinedStart),
      };
      const startsIndependentLine = firstLine.isIndependent && span.start === firstLine.start;
      return startsIndependentLine || span.end <= span.start ? [] : [span];
    });
}

/**
 * Finds secrets that tmux or a pager split across lines. Such a break looks like any other, so lines
 * that may be full are joined, without and with a space, and searched again.
 */
export function findWrappedSecrets(text: string): Span[] {
  const lines = splitLines(text);
  return ['', ' '].flatMap(separator => {
    const { joinedText, joinedLines } = joinWrappedLines(lines, separator);
    const hasJoin = joinedText !== `${text}\n`;
    const spans = hasJoin ? mapToOriginal(findSecrets(joinedText), joinedLines) : [];
    return spans.filter(({ start, end }) => !isHarmlessValue(text.slice(start, end)));
  });
}
