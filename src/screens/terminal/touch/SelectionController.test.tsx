import { buildNumberedLines, createTestTerminal } from '../../../../test/support/terminalModel';
import { calculateGrid } from '../../../services/terminal/display/grid';
import { SelectionController } from './SelectionController';

const GRID = calculateGrid(
  { width: 480, height: 220, horizontalPadding: 0, pixelRatio: 2 },
  { fontSize: 20, lineHeight: 1 },
);
const OUTPUT = '$ ls\r\nalpha beta gamma\r\ndelta epsilon\r\n$ ';

function getCellCenter(columnIndex: number, rowIndex: number) {
  return {
    x: (columnIndex + 0.5) * GRID.cellWidth,
    y: GRID.top + (rowIndex + 0.5) * GRID.cellHeight,
  };
}

async function createController(output: string) {
  const terminal = await createTestTerminal(output, GRID);
  jest.useFakeTimers();
  return { controller: new SelectionController(terminal, GRID), viewport: terminal.viewport };
}

afterEach(() => jest.useRealTimers());

test('a long press selects the output of a command', async () => {
  const { controller, viewport } = await createController(OUTPUT);

  controller.startLongPress(getCellCenter(7, 1));

  expect(viewport.getSelectedText()).toBe('alpha beta gamma\ndelta epsilon');
});

test('a drag after a long press selects from the pressed word', async () => {
  const { controller, viewport } = await createController(OUTPUT);

  controller.startLongPress(getCellCenter(7, 1));
  controller.moveDrag(getCellCenter(4, 2));

  expect(viewport.getSelectedText()).toBe('beta gamma\ndelta');
});

test('a tap inside a selection narrows it to one word', async () => {
  const { controller, viewport } = await createController(OUTPUT);
  controller.startLongPress(getCellCenter(0, 1));

  controller.narrowSelection(getCellCenter(7, 1));

  expect(viewport.getSelectedText()).toBe('beta');
});

test('a handle moves its own end of the selection', async () => {
  const { controller, viewport } = await createController(OUTPUT);
  controller.selectWord(getCellCenter(7, 1));

  controller.startHandleDrag(getCellCenter(6, 1));
  controller.moveDrag(getCellCenter(2, 1));

  expect(viewport.getSelectedText()).toBe('pha beta');
});

test('a drag that rests at the top edge selects into the scrollback', async () => {
  const { controller, viewport } = await createController(buildNumberedLines(40));
  controller.startLongPress(getCellCenter(0, 5));

  controller.moveDrag({ x: 0, y: 0 });
  jest.advanceTimersByTime(3000);

  expect(viewport.getSelectedText()).toMatch(/^line 1\n/);
});

test('a drag keeps its start while a full scrollback drops lines', async () => {
  const terminal = await createTestTerminal(buildNumberedLines(11_000), GRID);
  const controller = new SelectionController(terminal, GRID);
  controller.startLongPress(getCellCenter(0, 4));

  await terminal.writeOutput(buildNumberedLines(3, 11_001));
  controller.moveDrag(getCellCenter(20, 5));
  controller.endDrag();

  expect(terminal.viewport.getSelectedText()).toBe('line 10996\nline 10997');
});
