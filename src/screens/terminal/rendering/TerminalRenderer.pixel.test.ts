import { Skia, type SkPicture } from '@shopify/react-native-skia';
import fs from 'node:fs';
import {
  buildNumberedLines,
  createTestTerminal,
  TEST_THEME,
} from '../../../../test/support/terminalModel';
import { FrameBuilder } from '../../../services/terminal/display/FrameBuilder';
import { calculateGrid } from '../../../services/terminal/display/grid';
import { GlyphPainter, type TerminalFonts } from './GlyphPainter';
import { CURSOR_BLINK_INTERVAL_MS, startRendering } from './startRendering';
import { TerminalRenderer } from './TerminalRenderer';
import { TEXT_BLINK_INTERVAL_MS } from './TextBlinker';

// The package's own build for Node, which draws with the same Skia.
jest.mock('@shopify/react-native-skia', () => {
  const headless = require('@shopify/react-native-skia/lib/module/headless');
  return Object.defineProperty({ ...headless }, 'Skia', {
    get: () => headless.getSkiaExports().Skia,
  });
});

const { background: BLACK, foreground: WHITE, cursor: GREEN } = TEST_THEME;
const PIXEL_RATIO = 3;

let fonts: TerminalFonts;

function loadTypeface(modulePath: string) {
  const bytes = new Uint8Array(fs.readFileSync(require.resolve(modulePath)));
  return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes))!;
}

beforeAll(async () => {
  Object.assign(globalThis, { CanvasKit: await require('canvaskit-wasm/bin/full/canvaskit')() });
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(
    loadTypeface('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
    'Emoji',
  );
  const typefaces = ['Regular', 'Bold', 'Italic', 'BoldItalic'].map(style =>
    loadTypeface(`../../../assets/fonts/JetBrainsMono-${style}.ttf`),
  );
  fonts = { typefaces, fontProvider, fontFamilies: ['Emoji'] };
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function createScene(output: string, { fontSize = 13, lineHeight = 1.5 } = {}) {
  const view = { width: 660, height: 140, horizontalPadding: 12, pixelRatio: PIXEL_RATIO };
  const grid = calculateGrid(view, { fontSize, lineHeight });
  const terminal = await createTestTerminal(output, grid);
  const renderer = new TerminalRenderer(fonts, grid, TEST_THEME);
  const frameBuilder = new FrameBuilder(terminal);

  /** Coordinates are in cells, so 0.5 is the middle of the first. */
  function drawPixels(cursorShape: Parameters<TerminalRenderer['recordCursor']>[1] = null) {
    const frame = frameBuilder.buildFrame();
    const surface = Skia.Surface.Make(view.width * PIXEL_RATIO, view.height * PIXEL_RATIO)!;
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(BLACK));
    canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
    canvas.drawPicture(renderer.recordContent(frame));
    canvas.drawPicture(renderer.recordCursor(frame, cursorShape));
    const bytes = Buffer.from(surface.makeImageSnapshot().readPixels() as Uint8Array);
    const convertColumn = (column: number) =>
      Math.round((grid.horizontalPadding + column * grid.cellWidth) * PIXEL_RATIO);
    const convertRow = (row: number) =>
      Math.round((grid.top + row * grid.cellHeight) * PIXEL_RATIO);

    /** The ends are exclusive, but a range always has at least one pixel in each direction. */
    function listColors(
      startColumn: number,
      startRow: number,
      endColumn = startColumn,
      endRow = startRow,
    ) {
      const colors: string[] = [];
      const [left, top] = [convertColumn(startColumn), convertRow(startRow)];
      for (let y = top; y < Math.max(top + 1, convertRow(endRow)); y++) {
        for (let x = left; x < Math.max(left + 1, convertColumn(endColumn)); x++) {
          const offset = 4 * (y * view.width * PIXEL_RATIO + x);
          colors.push(`#${bytes.toString('hex', offset, offset + 3)}`);
        }
      }
      return colors;
    }

    return {
      listColors,
      getColor: (column: number, row: number) => listColors(column, row)[0],
      countGlyphPixels: (column: number) =>
        listColors(column, 0, column + 1, 1).filter(color => color !== BLACK).length,
    };
  }

  return { ...terminal, renderer, drawPixels };
}

async function drawOutput(...parameters: Parameters<typeof createScene>) {
  return (await createScene(...parameters)).drawPixels();
}

test.each([
  ['an ANSI background', '\x1b[41m ', TEST_THEME.ansiColors[1]],
  ['a bright foreground', '\x1b[92m█', TEST_THEME.ansiColors[10]],
  ['a 256-colour background', '\x1b[48;5;208m ', '#ff8700'],
  ['a truecolor foreground', '\x1b[38;2;1;2;3m█', '#010203'],
  ['an inverse cell', '\x1b[7m ', WHITE],
  ['a dim cell', '\x1b[2m█', '#999999'],
  ['an invisible cell', '\x1b[8m█', BLACK],
  ['a struck cell', '\x1b[9m ', WHITE],
])('draws %s', async (_name, output, expectedColor) => {
  expect((await drawOutput(output)).getColor(0.5, 0.52)).toBe(expectedColor);
});

test('draws an underline below the baseline', async () => {
  expect((await drawOutput('\x1b[4m ')).listColors(0.5, 0.75, 0.5, 1)).toContain(WHITE);
});

test('draws an overline at the top of the cell', async () => {
  expect((await drawOutput('\x1b[53m ')).getColor(0.5, 0)).toBe(WHITE);
});

test('draws bold text heavier', async () => {
  const { countGlyphPixels } = await drawOutput('H \x1b[1mH');

  expect(countGlyphPixels(2)).toBeGreaterThan(countGlyphPixels(0));
});

test('keeps the end of a long line in its column', async () => {
  const { countGlyphPixels } = await drawOutput(`|${' '.repeat(77)}|`);

  expect([77, 78, 79].map(column => countGlyphPixels(column) > 0)).toEqual([false, true, false]);
});

test('draws an emoji from the fallback font across two columns', async () => {
  const { countGlyphPixels } = await drawOutput('a🚀 b');

  expect([1, 2, 3, 4].map(column => countGlyphPixels(column) > 0)).toEqual([
    true,
    true,
    false,
    true,
  ]);
});

describe.each([
  { fontSize: 9, lineHeight: 1 },
  { fontSize: 13, lineHeight: 1.5 },
  { fontSize: 17, lineHeight: 1.9 },
])('at %j', appearance => {
  test.each([
    ['horizontal lines', '─┼┬──', [0, 0.47, 5, 0.47]],
    ['vertical lines', '│\r\n┼\r\n├', [0.46, 0, 0.46, 3]],
    ['blocks', '███\r\n███', [0, 0, 3, 2]],
    ['backgrounds', '\x1b[7m \x1b[1m \x1b[3m \r\n   ', [0, 0, 3, 2]],
  ] as const)('joins %s without a gap', async (_name, output, [left, top, right, bottom]) => {
    const { listColors } = await drawOutput(output, appearance);

    expect(new Set(listColors(left, top, right, bottom))).toEqual(new Set([WHITE]));
  });

  test('draws a Powerline arrow at the full row height', async () => {
    expect((await drawOutput('\ue0b0', appearance)).listColors(0, 0, 0, 1)).not.toContain(BLACK);
  });
});

test.each([
  ['block', [GREEN, GREEN, GREEN]],
  ['bar', [GREEN, BLACK, BLACK]],
  ['underline', [BLACK, BLACK, GREEN]],
  ['outline', [GREEN, BLACK, GREEN]],
] as const)('draws the %s cursor', async (shape, expectedColors) => {
  const { getColor } = (await createScene('')).drawPixels(shape);

  expect([getColor(0.05, 0.5), getColor(0.5, 0.5), getColor(0.5, 0.97)]).toEqual(expectedColors);
});

test('highlights only the selected cells', async () => {
  const scene = await createScene('');
  scene.viewport.setSelection({
    start: { lineIndex: 0, columnIndex: 2 },
    end: { lineIndex: 0, columnIndex: 6 },
  });

  const { getColor } = scene.drawPixels();

  expect([0.5, 4, 7.5].map(column => getColor(column, 0.5))).toEqual([
    BLACK,
    TEST_THEME.selection,
    BLACK,
  ]);
});

test('redraws only the row in which a character was typed', async () => {
  const scene = await createScene(`${buildNumberedLines(3)}$ `);
  scene.drawPixels();
  const drawRun = jest.spyOn(GlyphPainter.prototype, 'drawRun');

  await scene.writeOutput('l');
  scene.drawPixels();

  expect(drawRun.mock.calls.map(([, run]) => run.cells.join(''))).toEqual(['$ l']);
});

test('redraws only the row that scrolls into view', async () => {
  const scene = await createScene(buildNumberedLines(50));
  scene.drawPixels();
  const drawRun = jest.spyOn(GlyphPainter.prototype, 'drawRun');

  scene.viewport.scrollBy(-0.5);
  scene.drawPixels();

  expect(drawRun).toHaveBeenCalledTimes(1);
});

test('disposes the pictures of rows that leave the view', async () => {
  const scene = await createScene(buildNumberedLines(3));
  scene.drawPixels();
  const { JsiSkPicture } = require('@shopify/react-native-skia/lib/module/skia/web/JsiSkPicture');
  const disposePicture = jest.spyOn(JsiSkPicture.prototype, 'dispose');

  await scene.writeOutput('\x1b[2J');
  scene.drawPixels();

  expect(disposePicture).toHaveBeenCalledTimes(3);
});

test('draws nothing but the cursor while idle', async () => {
  const scene = await createScene('$ ');
  const contents: (SkPicture | null)[] = [];
  jest.useFakeTimers();
  const stopRendering = startRendering({
    source: scene,
    renderer: scene.renderer,
    cursorStyle: { shape: 'block', isBlinking: true },
    isFocused: true,
    showPictures: content => contents.push(content),
  });

  jest.advanceTimersByTime(3 * CURSOR_BLINK_INTERVAL_MS);
  stopRendering();

  expect(contents.slice(1)).toEqual([null, null, null]);
});

describe('blinking text', () => {
  async function startBlinking() {
    const scene = await createScene('\x1b[5malarm\x1b[25m steady');
    const drawRun = jest.spyOn(GlyphPainter.prototype, 'drawRun');
    jest.useFakeTimers();
    startRendering({
      source: scene,
      renderer: scene.renderer,
      cursorStyle: { shape: 'bar', isBlinking: false },
      isFocused: true,
      showPictures: () => {},
    });
    return { listDrawnTexts: () => drawRun.mock.calls.map(([, run]) => run.cells.join('')) };
  }

  test('disappears in every second phase', async () => {
    const { listDrawnTexts } = await startBlinking();

    jest.advanceTimersByTime(2 * TEXT_BLINK_INTERVAL_MS);

    expect(listDrawnTexts()).toEqual(['alarm', ' steady', ' steady', 'alarm', ' steady']);
  });

  test('stops within five seconds of the last frame', async () => {
    await startBlinking();

    jest.advanceTimersByTime(5000);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('is visible after it has stopped', async () => {
    const { listDrawnTexts } = await startBlinking();

    jest.runAllTimers();

    expect(listDrawnTexts().slice(-2)).toEqual(['alarm', ' steady']);
  });
});

test('disposes a renderer whose paragraph builder has no dispose method, as on iOS', async () => {
  const {
    JsiSkParagraphBuilderFactory,
  } = require('@shopify/react-native-skia/lib/module/skia/web/JsiSkParagraphBuilderFactory');
  jest.spyOn(JsiSkParagraphBuilderFactory.prototype, 'Make').mockReturnValue({});
  const { renderer } = await createScene('$ ');

  expect(() => renderer.dispose()).not.toThrow();
});
