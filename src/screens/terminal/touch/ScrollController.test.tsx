import { buildNumberedLines, createTestTerminal } from '../../../../test/support/terminalModel';
import { calculateGrid } from '../../../services/terminal/display/grid';
import { ScrollController } from './ScrollController';

const GRID = calculateGrid(
  { width: 480, height: 220, horizontalPadding: 0, pixelRatio: 2 },
  { fontSize: 20, lineHeight: 1 },
);

afterEach(() => jest.useRealTimers());

test('a fling of 2,000 points a second comes to rest after about 1,000 points', async () => {
  const terminal = await createTestTerminal(buildNumberedLines(500), GRID);
  const controller = new ScrollController(terminal, GRID);
  jest.useFakeTimers();

  controller.startMomentum(2000, { x: 0, y: 0 });
  jest.runAllTimers();

  const lineCount = terminal.emulator.buffer.baseY - terminal.viewport.getScrollPosition();
  expect((lineCount * GRID.cellHeight) / 1000).toBeCloseTo(1, 1);
});
