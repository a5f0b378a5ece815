import { removeHiddenCharacters } from '../ai/hiddenCharacters';
import { parseAnswerBlocks, type AnswerBlock } from '../ai/reply/answerBlocks';

export type Severity = 'critical' | 'warning' | 'note';

export interface Finding {
  severity: Severity;
  title: string;
  /** The first paragraph. */
  summary: string;
  /** The lines of probe output that the model quotes. */
  evidence: string[];
  /** Everything else up to the next finding. Each command is a fix. */
  blocks: AnswerBlock[];
}

export interface ParsedFindings {
  /** What precedes the first finding, which is the whole of a reply in another format. */
  leadingBlocks: AnswerBlock[];
  findings: Finding[];
}

const SEVERITIES_BY_WORD: Record<string, Severity> = {
  critical: 'critical',
  high: 'critical',
  error: 'critical',
  warning: 'warning',
  medium: 'warning',
  note: 'note',
  info: 'note',
  low: 'note',
};
const SEVERITY_WORD = `(${Object.keys(SEVERITIES_BY_WORD).join('|')})`;

/** A Markdown heading, a line that is all bold, or one that starts with a tag such as `[HIGH]`. */
const HEADING_LINE = /^(#{1,6} |(\d+\. )?\*\*[^*]+\*\*$|\[\w+\] )/;
/** Numbers and emoji can precede the severity. */
const LEADING_SEVERITY = new RegExp(`^[^a-z]*${SEVERITY_WORD}(?:[\\])]:?| ?:| [-–—|]) *(.*)$`, 'i');
const TRAILING_SEVERITY = new RegExp(` [[(]${SEVERITY_WORD}[\\])]$`, 'i');
const EVIDENCE_PREFIX = /^(> ?|[-* ]*evidence\**:[* ]*)/i;
const LIST_ITEM_OR_HEADING = /^([-*+]|\d+[.)]|#+)( |$)/;

function createFinding(severityWord: string, title: string): Finding {
  const severity = SEVERITIES_BY_WORD[severityWord.toLowerCase()];
  return { severity, title, summary: '', evidence: [], blocks: [] };
}

function parseHeading(line: string): Finding | null {
  if (!HEADING_LINE.test(line.trim())) {
    return null;
  }
  const text = line
    .replace(/\*\*|`/g, '')
    .replace(/^[# ]*(\d+\. )?/, '')
    .trim();
  const leadingMatch = LEADING_SEVERITY.exec(text);
  if (leadingMatch) {
    return createFinding(leadingMatch[1], leadingMatch[2]);
  }
  const trailingMatch = TRAILING_SEVERITY.exec(text);
  return trailingMatch && createFinding(trailingMatch[1], text.slice(0, trailingMatch.index));
}

function appendParagraph(finding: Finding, lines: string[]): void {
  const evidence = lines
    .filter(line => EVIDENCE_PREFIX.test(line))
    .map(line =>
      line
        .replace(EVIDENCE_PREFIX, '')
        .trim()
        .replace(/^`([^`]*)`?$/, '$1'),
    );
  finding.evidence.push(...evidence.filter(Boolean));

  const proseLines = lines.filter(line => !EVIDENCE_PREFIX.test(line));
  const isFirstText = finding.summary === '' && finding.blocks.length === 0;
  if (isFirstText && !proseLines.some(line => LIST_ITEM_OR_HEADING.test(line))) {
    finding.summary = proseLines
      .join(' ')
      .replace(/\*\*|`/g, '')
      .trim();
  } else if (proseLines.length > 0) {
    finding.blocks.push({ kind: 'prose', source: proseLines.join('\n') });
  }
}

/** Parses a reply, or the part of it that has arrived. Text that fits no finding is kept. */
export function parseFindings(reply: string): ParsedFindings {
  const leadingBlocks: AnswerBlock[] = [];
  const findings: Finding[] = [];
  let paragraphLines: string[] = [];

  function endParagraph(): void {
    const finding = findings.at(-1);
    if (finding) {
      appendParagraph(finding, paragraphLines);
    } else if (paragraphLines.length > 0) {
      leadingBlocks.push({ kind: 'prose', source: paragraphLines.join('\n') });
    }
    paragraphLines = [];
  }

  for (const block of parseAnswerBlocks(reply)) {
    if (block.kind !== 'prose') {
      (findings.at(-1)?.blocks ?? leadingBlocks).push(block);
      continue;
    }
    for (const line of removeHiddenCharacters(block.source).split('\n')) {
      const finding = parseHeading(line);
      if (finding) {
        endParagraph();
        findings.push(finding);
      } else {
        paragraphLines.push(line);
      }
    }
    endParagraph();
  }
  return { leadingBlocks, findings };
}
