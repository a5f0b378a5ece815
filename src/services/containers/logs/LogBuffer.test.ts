import {
  GAP_NOTICE,
  LogBuffer,
  MAX_BATCH_LINE_COUNT,
  MAX_LOG_LENGTH,
  MAX_LOG_LINE_COUNT,
  MAX_LOG_LINE_LENGTH,
} from './LogBuffer';

function formatLine(nanosecond: number, text: string) {
  return `2027-01-08T16:53:12.${String(nanosecond).padStart(9, '0')}Z ${text}\n`;
}

/** Feeds each text as the output of a new command, and returns the texts of the lines. */
function readStreams(...streamTexts: string[]) {
  const buffer = new LogBuffer();
  for (const text of streamTexts) {
    buffer.startStream();
    buffer.appendText(text);
  }
  return buffer.readLines().map(line => line.text);
}

/** Feeds twice as many lines as the buffer holds, and returns the lines that it keeps. */
function readRepeatedLine(text: string) {
  const buffer = new LogBuffer();
  for (let count = 0; count < 2 * MAX_LOG_LINE_COUNT; count += MAX_BATCH_LINE_COUNT) {
    buffer.appendText(formatLine(count, text).repeat(MAX_BATCH_LINE_COUNT));
    buffer.readLines();
  }
  return buffer.readLines();
}

test('joins a line that arrives in pieces', () => {
  const buffer = new LogBuffer();

  [...formatLine(1, 'ready')].forEach(character => buffer.appendText(character));

  expect(buffer.readLines()).toMatchObject([{ text: 'ready' }]);
});

test('keeps a last line without a newline when the command ends', () => {
  const buffer = new LogBuffer();
  buffer.appendText(formatLine(1, 'bye').trimEnd());

  buffer.endStream();

  expect(buffer.readLines()).toMatchObject([{ text: 'bye' }]);
});

test('skips the lines that a new stream repeats', () => {
  const firstText = formatLine(1, 'a') + formatLine(2, 'b');

  expect(readStreams(firstText, firstText + formatLine(3, 'b'))).toEqual(['a', 'b', 'b']);
});

test('resumes between lines that share a timestamp', () => {
  const firstText = formatLine(1, 'a') + formatLine(1, 'b');

  expect(readStreams(firstText, firstText + formatLine(1, 'c'))).toEqual(['a', 'b', 'c']);
});

test('resumes after stdout and stderr lines that are out of order', () => {
  const firstText = formatLine(2, 'a') + formatLine(1, 'b');

  expect(readStreams(firstText, firstText + formatLine(3, 'c'))).toEqual(['a', 'b', 'c']);
});

test('replaces a line that a lost connection cut off', () => {
  const text = formatLine(1, 'a') + formatLine(2, 'complete');

  expect(readStreams(text.slice(0, -4), text)).toEqual(['a', 'complete']);
});

test('marks the gap when a new stream starts after the last known line', () => {
  expect(readStreams(formatLine(1, 'a'), formatLine(9, 'z'))).toEqual(['a', GAP_NOTICE, 'z']);
});

test('keeps the newest lines of a flood, after a gap notice', () => {
  const rawLines = Array.from({ length: 30_000 }, (_, index) => formatLine(index, `${index}`));

  const texts = readStreams(rawLines.join(''));

  expect([texts[0], texts.at(-1)]).toEqual([GAP_NOTICE, '29999']);
});

test('truncates a very long line', () => {
  const [text] = readStreams(formatLine(1, 'x'.repeat(1_000_000)));

  expect(text).toMatch(new RegExp(`^x{1,${MAX_LOG_LINE_LENGTH}}…$`));
});

test('bounds the number of lines', () => {
  expect(readRepeatedLine('x')).toHaveLength(MAX_LOG_LINE_COUNT);
});

test('bounds the total length of long lines', () => {
  expect(readRepeatedLine('x'.repeat(2000))).toHaveLength(MAX_LOG_LENGTH / 2000);
});

test('omits a warning of the runtime, but not the same text from the container', () => {
  const warning = 'time="2027-01-08T16:53:12Z" level=warning msg="Using cgroups-v1"';

  expect(readStreams(`${warning}\n${formatLine(1, warning)}`)).toEqual([warning]);
});
