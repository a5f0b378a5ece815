import { hasErrorCode } from '../../../utils/errors/AppError';
import { OutputBuffer } from '../../remote/OutputBuffer';
import type { ScriptResult } from '../../remote/types';
import type { DiagnosedHost } from '../DiagnosedHost';
import type { Probe, ProbeResult, ProbeStatus } from '../types';

/** The findings wait for the slowest probe, such as `du` on a large disk or `df` on a hung mount. */
const PROBE_TIMEOUT_MS = 20_000;
/** Keeps the cut in the middle, which can split a secret, far from the ends that are sent. */
const MAX_STREAM_LENGTH = 64_000;

const DENIED_PATTERN =
  /(permission|access) denied|operation not permitted|insufficient (permissions|privilege)|must be (run as )?root|not seeing messages from other users/i;
/** A pipeline has the exit code of its last command, so only the shell's message shows this. */
const MISSING_PATTERN = /: (command |applet )?not found$/m;

type ProbeOutput = Pick<ScriptResult, 'stdout' | 'stderr' | 'exitCode'>;

interface ProbeOptions {
  signal: AbortSignal;
  usesSudo: boolean;
  isJournalRestricted: boolean;
}

export function createEmptyResult(probe: Probe, status: ProbeStatus): ProbeResult {
  return { probe, status, stdout: '', stderr: '', exitCode: null, usedSudo: false };
}

/** A non-zero exit code with output is an answer: `systemctl status` has one for a stopped unit. */
export function classifyProbeOutput(
  probe: Probe,
  { stdout, stderr, exitCode }: ProbeOutput,
): ProbeStatus {
  const isStdoutAnError = probe.mergesStreams && exitCode !== 0;
  const errorText = isStdoutAnError ? stdout : stderr;
  if (DENIED_PATTERN.test(errorText)) {
    return 'denied';
  }
  if (!isStdoutAnError && stdout.trim() !== '') {
    return 'done';
  }
  if (MISSING_PATTERN.test(errorText)) {
    return 'missing';
  }
  return exitCode === 0 && errorText.trim() === '' ? 'done' : 'failed';
}

/** Rejects only for what affects every probe: a cancel, a lost connection, no shell or no sudo. */
export async function runProbe(
  host: Pick<DiagnosedHost, 'runScript'>,
  probe: Probe,
  { signal, usesSudo, isJournalRestricted }: ProbeOptions,
): Promise<ProbeResult> {
  const stdout = new OutputBuffer(MAX_STREAM_LENGTH);
  const stderr = new OutputBuffer(MAX_STREAM_LENGTH);
  const readOutput = (): Omit<ProbeResult, 'status' | 'exitCode'> => ({
    probe,
    stdout: stdout.getText(),
    stderr: stderr.getText(),
    usedSudo: usesSudo,
  });
  try {
    const { exitCode } = await host.runScript(probe.command, {
      signal,
      sudo: usesSudo ? 'wholeScript' : undefined,
      timeoutMs: PROBE_TIMEOUT_MS,
      maxOutputBytes: 0,
      onStdout: text => stdout.appendText(text),
      onStderr: text => stderr.appendText(text),
    });
    const output = { ...readOutput(), exitCode };
    const lacksEntries = probe.readsJournal && isJournalRestricted && !usesSudo;
    return { ...output, status: lacksEntries ? 'denied' : classifyProbeOutput(probe, output) };
  } catch (error) {
    if (!hasErrorCode(error, 'commandTimedOut', 'commandInterrupted')) {
      throw error;
    }
    const status = hasErrorCode(error, 'commandTimedOut') ? 'timedOut' : 'failed';
    return { ...readOutput(), status, exitCode: null };
  }
}
