import { getCenterOffset, listLineRects } from './boxDrawing';

/** A cell, in device pixels. */
export interface CellBox {
  width: number;
  height: number;
  strokeWidth: number;
}

export interface PixelRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type CellShape =
  { rects: PixelRect[]; opacity: number } | { svgPath: string; isFilled: boolean };

/** The rectangles of each block element, as left, top, right and bottom in eighths of the cell. */
const BLOCK_TABLE = `
  ▀0084 ▁0788 ▂0688 ▃0588 ▄0488 ▅0388 ▆0288 ▇0188 █0088 ░0088 ▒0088 ▓0088 ▔0081
  ▉0078 ▊0068 ▋0058 ▌0048 ▍0038 ▎0028 ▏0018 ▐4088 ▕7088 ▖0448 ▗4488 ▘0044 ▝4084
  ▙0048,4488 ▚0044,4488 ▛0048,4084 ▜0084,4488 ▞4084,0448 ▟4088,0448`;

const BLOCK_EDGES_BY_CHARACTER = new Map(
  BLOCK_TABLE.trim()
    .split(/\s+/)
    .map(entry => [
      entry[0],
      entry
        .slice(1)
        .split(',')
        .map(edges => Array.from(edges, Number)),
    ]),
);

const SHADE_OPACITIES: Record<string, number | undefined> = { '░': 0.25, '▒': 0.5, '▓': 0.75 };

const BRAILLE_START = 0x2800;
/** The column and the row of the dot that each bit of a braille code point stands for. */
const BRAILLE_COLUMNS = [0, 0, 0, 1, 1, 1, 0, 1];
const BRAILLE_ROWS = [0, 1, 2, 0, 1, 2, 3, 3];

function listBlockRects(character: string, { width, height }: CellBox): PixelRect[] | undefined {
  return BLOCK_EDGES_BY_CHARACTER.get(character)?.map(([left, top, right, bottom]) => {
    const x = Math.round((left * width) / 8);
    const y = Math.round((top * height) / 8);
    return {
      x,
      y,
      width: Math.round((right * width) / 8) - x,
      height: Math.round((bottom * height) / 8) - y,
    };
  });
}

function listBrailleRects(character: string, { width, height }: CellBox): PixelRect[] | null {
  const dotMask = character.charCodeAt(0) - BRAILLE_START;
  if (dotMask < 0 || dotMask > 0xff) {
    return null;
  }
  const dotSize = Math.max(1, Math.round(width / 4));
  return BRAILLE_ROWS.map((row, bitIndex) => ({
    x: Math.round(((BRAILLE_COLUMNS[bitIndex] + 0.5) * width) / 2 - dotSize / 2),
    y: Math.round(((row + 0.5) * height) / 4 - dotSize / 2),
    width: dotSize,
    height: dotSize,
  })).filter((_, bitIndex) => dotMask & (1 << bitIndex));
}

/** Returns a rounded corner that joins the side at `edgeX` to the side at `edgeY`. */
function buildCornerPath(
  { width, height, strokeWidth }: CellBox,
  edgeX: number,
  edgeY: number,
): string {
  const x = getCenterOffset(width, strokeWidth) + strokeWidth / 2;
  const y = getCenterOffset(height, strokeWidth) + strokeWidth / 2;
  const radius = Math.floor(width / 2) - 1;
  return `M${x} ${edgeY}V${y + Math.sign(edgeY - y) * radius}Q${x} ${y} ${x + Math.sign(edgeX - x) * radius} ${y}H${edgeX}`;
}

function getPathShape(character: string, box: CellBox): CellShape | null {
  const { width, height } = box;
  switch (character) {
    case '╭':
      return { svgPath: buildCornerPath(box, width, height), isFilled: false };
    case '╮':
      return { svgPath: buildCornerPath(box, 0, height), isFilled: false };
    case '╯':
      return { svgPath: buildCornerPath(box, 0, 0), isFilled: false };
    case '╰':
      return { svgPath: buildCornerPath(box, width, 0), isFilled: false };
    // Powerline's arrows and half circles, each solid and then outlined.
    case '\ue0b0':
    case '\ue0b1':
      return {
        svgPath: `M0 0L${width} ${height / 2}L0 ${height}`,
        isFilled: character === '\ue0b0',
      };
    case '\ue0b2':
    case '\ue0b3':
      return {
        svgPath: `M${width} 0L0 ${height / 2}L${width} ${height}`,
        isFilled: character === '\ue0b2',
      };
    case '\ue0b4':
    case '\ue0b5':
      return {
        svgPath: `M0 0A${width} ${height / 2} 0 0 1 0 ${height}`,
        isFilled: character === '\ue0b4',
      };
    case '\ue0b6':
    case '\ue0b7':
      return {
        svgPath: `M${width} 0A${width} ${height / 2} 0 0 0 ${width} ${height}`,
        isFilled: character === '\ue0b6',
      };
    default:
      return null;
  }
}

/**
 * Returns the geometry of a character that must meet its neighbours, or null. A font's glyphs meet
 * only at the font's own line height.
 */
export function getCellShape(character: string, box: CellBox): CellShape | null {
  const rects =
    listLineRects(character, box) ??
    listBlockRects(character, box) ??
    listBrailleRects(character, box);
  return rects ? { rects, opacity: SHADE_OPACITIES[character] ?? 1 } : getPathShape(character, box);
}
