import { splitIntoBlocks } from './splitIntoBlocks';

test('splits a long text without losing a line', () => {
  const text = Array.from({ length: 301 }, (_, index) => `line ${index}`).join('\n');

  const blocks = splitIntoBlocks(text);

  expect(blocks).toHaveLength(3);
  expect(blocks.join('\n')).toBe(text);
});
