import {
  buildNumberedLines,
  createTestTerminal,
  readVisibleText,
} from '../../../../test/support/terminalModel';
import { waitUntil } from '../../../../test/support/waitUntil';

const OUTPUT = `first Error\r\n${buildNumberedLines(900)}second ERROR\r\n${buildNumberedLines(50)}`;

test('counts the matches of the whole scrollback in any letter case', async () => {
  const { search } = await createTestTerminal(OUTPUT);

  await search.setQuery('error');

  expect(search.store.getState()).toMatchObject({ matchCount: 2, matchIndex: 1 });
});

test('scrolls to the previous match', async () => {
  const terminal = await createTestTerminal(OUTPUT);
  await terminal.search.setQuery('error');

  terminal.search.moveToMatch(-1);

  expect(readVisibleText(terminal)).toContain('first Error');
});

test('treats the query as literal text', async () => {
  const { search } = await createTestTerminal('a.*[b] axxb');

  await search.setQuery('a.*[b]');

  expect(search.store.getState().matchCount).toBe(1);
});

test('highlights a match across a wrap, after wide characters', async () => {
  const { search } = await createTestTerminal(`${'服'.repeat(19)}needle`);

  await search.setQuery('needle');

  expect(search.listHighlights(0, 10)).toEqual([
    {
      range: { start: { lineIndex: 0, columnIndex: 38 }, end: { lineIndex: 1, columnIndex: 4 } },
      isCurrent: true,
    },
  ]);
});

test('discards the result of a replaced query', async () => {
  const { search } = await createTestTerminal(OUTPUT);

  await Promise.all([search.setQuery('line'), search.setQuery('second')]);

  expect(search.store.getState().matchCount).toBe(1);
});

test('counts new output and keeps the current match', async () => {
  const { search, writeOutput } = await createTestTerminal(OUTPUT);
  await search.setQuery('error');

  await writeOutput('third error\r\n');
  await waitUntil(() => search.store.getState().matchCount === 3);

  expect(search.store.getState().matchIndex).toBe(1);
});

test('keeps 10,000 of the matches in one huge line', async () => {
  const { search } = await createTestTerminal('x'.repeat(300_000));

  await search.setQuery('x');

  expect(search.store.getState().matchCount).toBe(10_000);
});
