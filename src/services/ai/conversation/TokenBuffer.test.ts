import { FLUSH_INTERVAL_MS, TokenBuffer } from './TokenBuffer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFilledBuffer() {
  const flushedTexts: string[] = [];
  const buffer = new TokenBuffer(text => flushedTexts.push(text));
  [...'abc'].forEach(token => buffer.appendToken(token));
  return { buffer, flushedTexts };
}

test('reports the first token at once', () => {
  expect(createFilledBuffer().flushedTexts).toEqual(['a']);
});

test('reports later tokens together', () => {
  const { flushedTexts } = createFilledBuffer();

  jest.advanceTimersByTime(5 * FLUSH_INTERVAL_MS);

  expect(flushedTexts).toEqual(['a', 'abc']);
});

test('reports nothing after it is disposed', () => {
  const { buffer, flushedTexts } = createFilledBuffer();

  buffer.dispose();
  jest.runAllTimers();

  expect(flushedTexts).toEqual(['a']);
});
