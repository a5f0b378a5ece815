import { AppError } from '../../../utils/errors/AppError';
import type { ScriptOptions } from '../../remote/types';
import { classifyProbeOutput, runProbe } from './runProbe';

const PROBE = { title: 'Probe', command: 'probe' };
const MERGING_PROBE = { ...PROBE, mergesStreams: true };

test.each([
  ['missing', 'sh: 1: eval: vmstat: not found\n', 127],
  ['missing', 'sh: line 1: top: command not found\n', 0],
  ['denied', 'dmesg: read kernel buffer failed: Operation not permitted\n', 0],
  ['denied', 'Hint: You are currently not seeing messages from other users and the system.\n', 0],
  ['denied', 'No journal files were opened due to insufficient permissions.\n', 1],
  ['failed', 'Cannot connect to the Docker daemon\n', 1],
  ['failed', 'tail: /var/log/messages: No such file or directory\n', 0],
  ['done', '', 0],
])('reports %s for stderr %j', (expectedStatus, stderr, exitCode) => {
  expect(classifyProbeOutput(PROBE, { stdout: '', stderr, exitCode })).toBe(expectedStatus);
});

test('accepts the output of a fallback tool', () => {
  const output = { stdout: 'tcp 0.0.0.0:22\n', stderr: 'sh: ss: not found\n', exitCode: 0 };

  expect(classifyProbeOutput(PROBE, output)).toBe('done');
});

test('accepts the status of a unit that failed with a permission error', () => {
  const output = { stdout: 'Active: failed\nEACCES: permission denied\n', stderr: '', exitCode: 3 };

  expect(classifyProbeOutput(PROBE, output)).toBe('done');
});

test.each([
  [0, 'done'],
  [1, 'denied'],
])('merged output with a permission error and exit code %i is %s', (exitCode, expectedStatus) => {
  const output = { stdout: 'permission denied\n', stderr: '', exitCode };

  expect(classifyProbeOutput(MERGING_PROBE, output)).toBe(expectedStatus);
});

test('keeps the output of a probe that timed out', async () => {
  const runScript = async (_script: string, options?: ScriptOptions) => {
    options?.onStdout?.('first line\n');
    throw new AppError('commandTimedOut', 'timed out');
  };
  const options = {
    signal: new AbortController().signal,
    usesSudo: false,
    isJournalRestricted: false,
  };

  expect(await runProbe({ runScript }, PROBE, options)).toMatchObject({
    status: 'timedOut',
    stdout: 'first line\n',
  });
});
