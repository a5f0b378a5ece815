import { findSecrets } from './findSecrets';
import { splitLines, type Line } from './lines';
import type { Span } from './types';
import { REDACTION_PLACEHOLDER } from './values';

/** The terminal is never narrower, even on a small phone with a large font. */
const MIN_COLUMN_COUNT = 20;
/** No line of a wrapped screen is wider than a full one. This many following lines are compared. */
const COMPARED_LINE_COUNT = 3;

/** The start of a setting, a prompt, a comment, a section, a list item or a log entry. */
const RECORD_START =
  /^(\s|(export )?[A-Za-z_][\w.-]{1,80}( ?=[^=\s"']| = |:( |$))|[A-Z]+_[A-Z_]+=|[\w.-]{1,32}@[\w.-]{1,64}(:[~/]| \S+ [%$#])|[$#%>*<-]( |$)|\[[\w@ ~/.:-]+\]|<\/?\w+[ >]|---|\d{4}-\d\d-\d\d|[A-Z][a-z]{2} [ \d]\d )/;
const WORD_START = /^([A-Z]?[a-z]{3,}|OK)[.,:]?( |$)/;

/** A line, and where it starts in the text whose wrapped lines are joined. */
interface JoinedLine extends Line {
  joinedStart: number;
  /** True if the line was joined to the one before it, but more likely stands alone. */
  isIndependent: boolean;
}

/** A line that was wrapped at a space is one column short, since terminals trim trailing spaces. */
function mayBeWrapped(lines: Line[], index: number, separator: string): boolean {
  const { text } = lines[index];
  const width = text.length + separator.length;
  const followingLines = lines.slice(index + 1, index + 1 + COMPARED_LINE_COUNT);
  return (
    width >= MIN_COLUMN_COUNT &&
    !text.endsWith(REDACTION_PLACEHOLDER) &&
    !/^-----.*-----$/.test(text) &&
    /^ ?\S/.test(followingLines[0]?.text ?? '') &&
    followingLines.every(line => line.text.length <= width)
  );
}

function isIndependentLine(lines: Line[], index: number): boolean {
  const width = lines[index - 1].text.length;
  const isWidthConfirmed =
    lines[index].text.length === width || lines[index - 2]?.text.length === width;
  return (
    RECORD_START.test(lines[index].text) ||
    (!isWidthConfirmed && WORD_START.test(lines[index].text))
  );
}

function joinWrappedLines(
  lines: Line[],
  separator: string,
): { joinedText: string; joinedLines: JoinedLine[]; hasJoin: boolean } {
  const wrapFlags = lines.map((_line, index) => mayBeWrapped(lines, index, separator));
  const parts = lines.map((line, index) => line.text + (wrapFlags[index] ? separator : '\n'));
  let nextStart = 0;
  const joinedLines = lines.map((line, index) => {
    const joinedStart = nextStart;
    nextStart += parts[index].length;
    return {
      ...line,
      joinedStart,
      isIndependent: index > 0 && wrapFlags[index - 1] && isIndependentLine(lines, index),
    };
  });
  return { joinedText: parts.join(''), joinedLines, hasJoin: wrapFlags.includes(true) };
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
    const { joinedText, joinedLines, hasJoin } = joinWrappedLines(lines, separator);
    return hasJoin ? mapToOriginal(findSecrets(joinedText), joinedLines) : [];
  });
}
