import fc from 'fast-check';
import { describeEnclosingBlocks, segmentLine } from './lineDetails';
import { splitLines } from './lineDiff';
import { computeChangeSet, createDocument, mergeTexts } from './textChanges';
import { buildUnifiedDiff } from './unifiedDiff';

const texts = fc.string({
  unit: fc.constantFrom('a\n', 'b\n', 'c\n', 'd', ' ', '\n', '\r'),
  maxLength: 25,
});

function buildLines(lineCount: number, buildLine: (index: number) => string) {
  return Array.from({ length: lineCount }, (_, index) => `${buildLine(index)}\n`).join('');
}

test('the changes turn any old text into the new text', () => {
  fc.assert(
    fc.property(
      texts,
      texts,
      (oldText, newText) =>
        computeChangeSet(oldText, newText).apply(createDocument(oldText)).toString() === newText,
    ),
    { seed: 5, numRuns: 2000 },
  );
});

test('numbers the lines of a hunk on both sides', () => {
  expect(buildUnifiedDiff('a\nb\nc\n', 'a\nB\nnew\nc\n').rows).toMatchObject([
    { kind: 'hunkStart' },
    { kind: 'context', oldNumber: 1, newNumber: 1 },
    { kind: 'removed', oldNumber: 2 },
    { kind: 'added', newNumber: 2 },
    { kind: 'added', newNumber: 3 },
    { kind: 'context', oldNumber: 3, newNumber: 4 },
    { kind: 'hunkEnd' },
  ]);
});

test('removes only the indentation that a whole hunk shares', () => {
  const { rows } = buildUnifiedDiff('  a:\n  b\n', '  a:\n    b\n');

  expect(rows.slice(1, -1)).toMatchObject([{ line: 'a:\n' }, { line: 'b\n' }, { line: '  b\n' }]);
});

test('counts every change of a large file, and limits the rows', () => {
  const oldText = buildLines(50_000, index => `setting_${index} = old`);
  const newText = buildLines(50_000, index => `setting_${index} = ${index % 2 ? 'old' : 'new'}`);

  expect(buildUnifiedDiff(oldText, newText)).toMatchObject({
    changeCount: 25_000,
    addedLineCount: 25_000,
    isTruncated: true,
  });
});

test('highlights whole words', () => {
  expect(
    segmentLine({ kind: 'added', line: 'timeout 90s;\n', counterpart: 'timeout 30s;\n' }),
  ).toEqual({ before: 'timeout ', changed: '90s', after: ';', note: null });
});

test('the segments of any line add up to its text', () => {
  const lines = fc.string({ unit: fc.constantFrom('a', 'b', ' ', ';', '🚀', '🚁') });
  fc.assert(
    fc.property(lines, lines, (line, counterpart) => {
      const { before, changed, after } = segmentLine({ kind: 'added', line, counterpart });
      return before + changed + after === line;
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test('shows the change in the middle of a very long line', () => {
  const padding = '0,'.repeat(100_000);
  const { before, changed, after } = segmentLine({
    kind: 'added',
    line: `${padding}new,${padding}`,
    counterpart: `${padding}old,${padding}`,
  });

  expect(changed).toBe('new');
  expect(before.length + after.length).toBeLessThan(300);
});

test('names a removed final newline', () => {
  expect(segmentLine({ kind: 'added', line: 'a', counterpart: 'a\n' }).note).toBe(
    'no newline at end',
  );
});

test.each([
  ['http {\n  a {\n  }\n  server {\n    listen 80;\n', 4, 'http › server'],
  ['[Unit]\nA=1\n[Service]\nB=2\n', 3, '[Service]'],
  ['a\nb\n', 1, 'Line 2'],
])('names the blocks around a line of %j', (text, lineIndex, expected) => {
  expect(describeEnclosingBlocks(splitLines(text), lineIndex)).toBe(expected);
});

test('merges edits of different lines', () => {
  expect(mergeTexts('a\nb\nc\n', 'a\nb\nmine\n', 'top\ntheirs\nb\nc\n')).toBe(
    'top\ntheirs\nb\nmine\n',
  );
});

test('does not merge edits of the same line', () => {
  expect(mergeTexts('a\nb\n', 'a\nmine\n', 'a\ntheirs\n')).toBeNull();
});

test('does not merge insertions at the same line', () => {
  expect(mergeTexts('a\n', 'a\nmine\n', 'a\ntheirs\n')).toBeNull();
});
