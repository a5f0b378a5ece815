import {
  buildNumberedLines,
  createTestTerminal,
  readVisibleText,
} from '../../../../test/support/terminalModel';
import { FrameBuilder } from './FrameBuilder';
import { findOutputRange } from './textRanges';

async function createTerminalWithSelection(lineCount: number) {
  const terminal = await createTestTerminal(buildNumberedLines(lineCount));
  const { buffer } = terminal.emulator;
  terminal.viewport.setSelection(findOutputRange(buffer, buffer.length - 2));
  return terminal;
}

test.each([300, 11_000])('stays in place when output follows %i lines', async lineCount => {
  const terminal = await createTestTerminal(buildNumberedLines(lineCount));
  terminal.viewport.scrollBy(-100);
  const expectedText = readVisibleText(terminal);

  await terminal.writeOutput('one more\r\n');

  expect(readVisibleText(terminal)).toBe(expectedText);
});

test('returns to the end on a key press', async () => {
  const terminal = await createTestTerminal(buildNumberedLines(300));
  terminal.viewport.scrollBy(-100.5);

  terminal.input.sendKey({ text: 'a' });

  expect(terminal.viewport.getScrollPosition()).toBe(terminal.emulator.buffer.baseY);
  expect(terminal.viewport.store.getState().isAtEnd).toBe(true);
});

test('stops at the start of the scrollback', async () => {
  const { viewport } = await createTestTerminal(buildNumberedLines(30));

  expect([viewport.scrollBy(-100), viewport.scrollBy(-1)]).toEqual([true, false]);
});

test('keeps a selection on its text while a full scrollback drops lines', async () => {
  const terminal = await createTerminalWithSelection(11_000);

  await terminal.writeOutput(buildNumberedLines(500, 11_001));

  expect(terminal.viewport.getSelectedText()).toBe('line 11000');
});

test('keeps a selection in view while output arrives', async () => {
  const terminal = await createTerminalWithSelection(30);

  await terminal.writeOutput(buildNumberedLines(50, 31));

  expect(readVisibleText(terminal)).toContain('line 30');
});

test.each([
  ['a full-screen program starts', '\x1b[?1049h'],
  ['the screen is cleared', '\x1b[2J'],
])('drops the selection when %s', async (_name, output) => {
  const terminal = await createTerminalWithSelection(30);

  await terminal.writeOutput(output);

  expect(terminal.viewport.getSelection()).toBeNull();
});

test.each([20, 100])('keeps whole lines selected at a new width of %i', async columnCount => {
  const line = 'x'.repeat(70);
  const { emulator, viewport } = await createTestTerminal(
    `${line}\r\n$ ls\r\n${line}\r\n${line}\r\n$ `,
  );
  viewport.setSelection(findOutputRange(emulator.buffer, 3));

  emulator.resize({ columnCount, rowCount: 10 });

  expect(viewport.getSelectedText()).toBe(`${line}\n${line}`);
});

test('starts a selection at the oldest line after its own start is dropped', async () => {
  const { viewport, writeOutput } = await createTestTerminal(buildNumberedLines(10_009));
  viewport.setSelection({
    start: { lineIndex: 0, columnIndex: 3 },
    end: { lineIndex: 2, columnIndex: 40 },
  });

  await writeOutput('one more\r\n');

  expect(viewport.getSelectedText()).toBe('line 2\nline 3');
});

describe('when output overwrites a selection on the alternate screen', () => {
  const OUTPUT = `日本語\x1b[2C${'x'.repeat(50)}`;
  const EXPECTED_TEXT = `日本語  ${'x'.repeat(50)}`;

  async function createOverwrittenTerminal() {
    const terminal = await createTestTerminal(`\x1b[?1049h\x1b[31m${OUTPUT}`);
    const frameBuilder = new FrameBuilder(terminal);
    const initialRows = frameBuilder.buildFrame().rows;
    terminal.viewport.setSelection(findOutputRange(terminal.emulator.buffer, 0));
    await terminal.writeOutput('\x1b[2J\x1b[Hnew');
    return { ...terminal, frameBuilder, initialRows };
  }

  test('keeps the selected text', async () => {
    const { viewport } = await createOverwrittenTerminal();

    expect(viewport.getSelectedText()).toBe(EXPECTED_TEXT);
  });

  test('keeps drawing the selected screen', async () => {
    const { frameBuilder, initialRows } = await createOverwrittenTerminal();

    expect(frameBuilder.buildFrame().rows).toEqual(initialRows);
  });

  test('reports that the view is not at the end', async () => {
    const { viewport } = await createOverwrittenTerminal();

    expect(viewport.store.getState().isAtEnd).toBe(false);
  });

  test('draws the new output once the selection ends', async () => {
    const { viewport, frameBuilder } = await createOverwrittenTerminal();
    frameBuilder.buildFrame();

    viewport.setSelection(null);

    expect(frameBuilder.buildFrame().rows[0].runs[0].cells.join('')).toBe('new');
  });
});
