import { waitForDelay } from '../../utils/waitForDelay';
import {
  MAX_OUTGOING_LENGTH,
  prepareOutgoingText,
  type OutgoingText,
} from '../ai/conversation/outgoingText';
import { REDACTION_PLACEHOLDER } from '../ai/redaction';
import type { Probe, ProbeResult, ProbeStatus } from './types';

/** A few lines. `du` repeats its error for every directory that it cannot read. */
const MAX_STDERR_LENGTH = 240;
/** Redacted but never sent, because a secret that the excerpt cuts in two is not recognized. */
const REDACTION_MARGIN_LENGTH = 4000;
/** Redacting a few secrets shortens an excerpt by less than this, so it needs no second, longer one. */
const EXPECTED_REMOVED_LENGTH = 500;
const OMISSION_MARKER = '[… more omitted …]';
const SECTION_SEPARATOR = '\n\n';

const STATUS_NOTES: Partial<Record<ProbeStatus, string>> = {
  missing: 'not installed',
  denied: 'permission denied, so the output is incomplete',
  failed: 'failed',
  timedOut: 'timed out',
};

/** Splits `totalLength` equally, and passes on what a short text does not need. */
export function allocateLengths(requestedLengths: number[], totalLength: number): number[] {
  const allocatedLengths = [...requestedLengths];
  const shortestFirst = [...requestedLengths.entries()].sort((left, right) => left[1] - right[1]);
  let remainingLength = Math.max(0, totalLength);
  let remainingCount = requestedLengths.length;
  for (const [index, requestedLength] of shortestFirst) {
    const equalLength = Math.floor(remainingLength / remainingCount);
    allocatedLengths[index] = Math.min(requestedLength, equalLength);
    remainingLength -= allocatedLengths[index];
    remainingCount -= 1;
  }
  return allocatedLengths;
}

function truncateOutput(text: string, maxLength: number, keptPart: Probe['keptPart']): string {
  if (text.length <= maxLength) {
    return text;
  }
  const keptLength = maxLength - OMISSION_MARKER.length;
  if (keptLength <= 0) {
    return '';
  }
  // Neither part may keep half of a surrogate pair.
  return keptPart === 'tail'
    ? OMISSION_MARKER + text.slice(-keptLength).replace(/^[\udc00-\udfff]/, '')
    : text.slice(0, keptLength).replace(/[\ud800-\udbff]$/, '') + OMISSION_MARKER;
}

/** Redacting every output in one task would block touches and rendering for seconds. */
async function redactInNewTask(text: string): Promise<string> {
  await waitForDelay(0);
  return prepareOutgoingText(text, Infinity).text;
}

/** Redaction is slow on Hermes, so this reads only enough of `output` to return `minLength` characters. */
async function redactOutput(
  output: string,
  minLength: number,
  keptPart: Probe['keptPart'],
): Promise<string> {
  const requiredLength = minLength + REDACTION_MARGIN_LENGTH;
  const firstLength = requiredLength + EXPECTED_REMOVED_LENGTH;
  for (let excerptLength = firstLength; excerptLength < output.length; excerptLength *= 2) {
    const text = await redactInNewTask(truncateOutput(output, excerptLength, keptPart));
    if (text.length >= requiredLength) {
      return truncateOutput(text, text.length - REDACTION_MARGIN_LENGTH, keptPart).trimEnd();
    }
  }
  return output === '' ? '' : (await redactInNewTask(output)).trimEnd();
}

/** df lists mounts in the order of mounting, so truncation could remove the one that is full. */
function sortFullestFirst(table: string): string {
  const [header, ...lines] = table.trimEnd().split('\n');
  const rows = lines.map(line => ({ line, usedPct: Number(/ (\d+)% /.exec(line)?.[1] ?? 0) }));
  rows.sort((left, right) => right.usedPct - left.usedPct);
  return [header, ...rows.map(row => row.line)].join('\n');
}

async function buildSectionHeader({
  probe,
  status,
  stderr,
  usedSudo,
}: ProbeResult): Promise<string> {
  const errorText = await redactOutput(stderr, MAX_STDERR_LENGTH, 'head');
  const note = STATUS_NOTES[status];
  const lines = [
    note ? `# ${probe.title} (${note})` : `# ${probe.title}`,
    `${usedSudo ? 'root' : ''}$ ${probe.command}`,
    truncateOutput(errorText, MAX_STDERR_LENGTH, 'head'),
  ];
  return `${lines.filter(Boolean).join('\n')}\n`;
}

/** Returns the redacted text that the model receives, in which no probe can crowd out another. */
export async function buildProbeReport(results: ProbeResult[]): Promise<OutgoingText> {
  const estimatedLengths = allocateLengths(
    results.map(({ stdout }) => stdout.length),
    MAX_OUTGOING_LENGTH,
  );
  const headers: string[] = [];
  const outputs: string[] = [];
  for (const [index, result] of results.entries()) {
    const { keptPart, isUsageTable } = result.probe;
    const stdout = isUsageTable ? sortFullestFirst(result.stdout) : result.stdout;
    headers.push(await buildSectionHeader(result));
    outputs.push((await redactOutput(stdout, estimatedLengths[index], keptPart)) || '(no output)');
  }
  const maxLengths = allocateLengths(
    outputs.map(output => output.length),
    MAX_OUTGOING_LENGTH - headers.join(SECTION_SEPARATOR).length,
  );
  const text = results
    .map(
      ({ probe }, index) =>
        headers[index] + truncateOutput(outputs[index], maxLengths[index], probe.keptPart),
    )
    .join(SECTION_SEPARATOR);
  return {
    text,
    redactionCount: text.split(REDACTION_PLACEHOLDER).length - 1,
    isTruncated: text.includes(OMISSION_MARKER),
  };
}
