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

/** Redaction is slow on Hermes, so this reads only enough of `output` to return `minLength` characters. */
function redactOutput(output: string, minLength: number, keptPart: Probe['keptPart']): string {
  const requiredLength = minLength + REDACTION_MARGIN_LENGTH;
  for (let excerptLength = requiredLength; excerptLength < output.length; excerptLength *= 2) {
    const { text } = prepareOutgoingText(truncateOutput(output, excerptLength, keptPart), Infinity);
    if (text.length >= requiredLength) {
      return truncateOutput(text, text.length - REDACTION_MARGIN_LENGTH, keptPart).trimEnd();
    }
  }
  return prepareOutgoingText(output, Infinity).text.trimEnd();
}

function formatSectionHeader({ probe, status, stderr, usedSudo }: ProbeResult): string {
  const note = STATUS_NOTES[status];
  const lines = [
    note ? `# ${probe.title} (${note})` : `# ${probe.title}`,
    `${usedSudo ? 'root' : ''}$ ${probe.command}`,
    truncateOutput(redactOutput(stderr, MAX_STDERR_LENGTH, 'head'), MAX_STDERR_LENGTH, 'head'),
  ];
  return `${lines.filter(Boolean).join('\n')}\n`;
}

/** Returns the redacted text that the model receives, in which no probe can crowd out another. */
export function buildProbeReport(results: ProbeResult[]): OutgoingText {
  const headers = results.map(formatSectionHeader);
  const estimatedLengths = allocateLengths(
    results.map(({ stdout }) => stdout.length),
    MAX_OUTGOING_LENGTH,
  );
  const outputs = results.map(
    ({ probe, stdout }, index) =>
      redactOutput(stdout, estimatedLengths[index], probe.keptPart) || '(no output)',
  );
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
