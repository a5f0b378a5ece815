import { followOutput, getOptionValue, hasFlag, joinLines } from '../programHelpers';
import type { DemoProcess } from '../types';
import type { DemoContainer } from './demoContainers';

/** Line `n` is logged at `n` intervals after the Unix epoch, so every command sees the same log. */
const LOG_INTERVAL_MS = 1100;
const MAX_LINE_COUNT = 800;

function listLineNumbers({ state, changedAt, logMessages }: DemoContainer): number[] {
  const listRange = (lastNumber: number, lineCount: number): number[] =>
    Array.from({ length: lineCount }, (_, index) => lastNumber - lineCount + 1 + index);
  if (state === 'created') {
    return [];
  }
  if (state === 'running' || state === 'restarting') {
    return listRange(Math.floor(Date.now() / LOG_INTERVAL_MS), MAX_LINE_COUNT);
  }
  const cycleCount = Math.floor(changedAt / LOG_INTERVAL_MS / logMessages.length);
  return listRange(cycleCount * logMessages.length - 1, logMessages.length);
}

export function printLogs(
  container: DemoContainer,
  args: string[],
  process: DemoProcess,
): string | Promise<string> {
  const { state, logMessages } = container;
  const hasTimestamps = args.includes('--timestamps') || hasFlag(args, 't');
  const formatLine = (lineNumber: number): string => {
    const timestamp = new Date(lineNumber * LOG_INTERVAL_MS).toISOString().replace('Z', '000000Z');
    return `${hasTimestamps ? `${timestamp} ` : ''}${logMessages[lineNumber % logMessages.length]}`;
  };
  const lineNumbers = listLineNumbers(container);
  const tailCount = Number(getOptionValue(args, '--tail', '-n'));
  const text = joinLines(lineNumbers.slice(-tailCount).map(formatLine));
  const shouldFollow = args.includes('--follow') || hasFlag(args, 'f');
  if (!shouldFollow || state !== 'running') {
    return text;
  }
  process.writeStdout(text);
  const controller = new AbortController();
  const signal = AbortSignal.any([process.signal, controller.signal]);
  return followOutput({ ...process, signal }, LOG_INTERVAL_MS, index => {
    if (container.state !== 'running') {
      controller.abort();
    }
    return formatLine(lineNumbers[lineNumbers.length - 1] + 1 + index);
  });
}
