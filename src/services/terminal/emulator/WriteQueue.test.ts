import { Terminal } from '@xterm/headless';
import { WriteQueue } from './WriteQueue';

jest.useFakeTimers();

/** Returns the writes in the order of their parsing, with `|` at the end of each task. */
function parseWrites(texts: string[], writeDurationMs: number) {
  const xterm = new Terminal();
  let currentTime = 0;
  let log = '';
  jest.spyOn(performance, 'now').mockImplementation(() => currentTime);
  xterm.onWriteParsed(() => (log += '|'));
  const queue = new WriteQueue(xterm);
  for (const text of texts) {
    queue.enqueueWrite(text, () => {
      log += text;
      currentTime += writeDurationMs;
    });
  }
  jest.runAllTimers();
  return log;
}

test('parses fast writes in one task', () => {
  expect(parseWrites(['a', 'b', 'c', 'd', 'e'], 0)).toBe('abcde|');
});

test('continues in a new task once the budget has elapsed', () => {
  expect(parseWrites(['a', 'b', 'c', 'd', 'e'], 3)).toBe('abc|de|');
});
