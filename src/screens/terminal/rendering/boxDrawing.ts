import type { CellBox, PixelRect } from './cellShapes';

const NONE = 0;
const DOUBLE = 3;

/**
 * The weight of each character's left, up, right and down arm: 0 for none, 1 for light, 2 for heavy
 * and 3 for double. A weight is also the arm's width in strokes.
 */
const ARM_TABLE = `
  ─1010 ━2020 │0101 ┃0202 ╴1000 ╵0100 ╶0010 ╷0001 ╸2000 ╹0200 ╺0020 ╻0002 ╼1020 ╽0102 ╾2010 ╿0201
  ┌0011 ┍0021 ┎0012 ┏0022 ┐1001 ┑2001 ┒1002 ┓2002 └0110 ┕0120 ┖0210 ┗0220 ┘1100 ┙2100 ┚1200 ┛2200
  ├0111 ┝0121 ┞0211 ┟0112 ┠0212 ┡0221 ┢0122 ┣0222 ┤1101 ┥2101 ┦1201 ┧1102 ┨1202 ┩2201 ┪2102 ┫2202
  ┬1011 ┭2011 ┮1021 ┯2021 ┰1012 ┱2012 ┲1022 ┳2022 ┴1110 ┵2110 ┶1120 ┷2120 ┸1210 ┹2210 ┺1220 ┻2220
  ┼1111 ┽2111 ┾1121 ┿2121 ╀1211 ╁1112 ╂1212 ╃2211 ╄1221 ╅2112 ╆1122 ╇2221 ╈2122 ╉2212 ╊1222 ╋2222
  ═3030 ║0303 ╒0031 ╓0013 ╔0033 ╕3001 ╖1003 ╗3003 ╘0130 ╙0310 ╚0330 ╛3100 ╜1300 ╝3300
  ╞0131 ╟0313 ╠0333 ╡3101 ╢1303 ╣3303 ╤3031 ╥1013 ╦3033 ╧3130 ╨1310 ╩3330 ╪3131 ╫1313 ╬3333`;

const ARM_WEIGHTS_BY_CHARACTER = new Map(
  ARM_TABLE.trim()
    .split(/\s+/)
    .map(entry => [entry[0], Array.from(entry.slice(1), Number)]),
);

/** One line of an arm, in strokes from the light stroke through the cell's centre. */
interface Rail {
  sideOffset: number;
  width: number;
  /** How far the rail passes the centre stroke. Negative if it stops short. */
  overshoot: number;
}

/** `crossWeights` are the two perpendicular arms: up and down, or left and right. */
function listRails(weight: number, oppositeWeight: number, crossWeights: number[]): Rail[] {
  const meetsDouble = crossWeights.includes(DOUBLE);
  if (weight === DOUBLE) {
    const outerOvershoot = meetsDouble ? 1 : 0;
    return crossWeights.map((crossWeight, sideIndex) => ({
      sideOffset: sideIndex === 0 ? -1 : 1,
      width: 1,
      overshoot: crossWeight === DOUBLE ? -1 : outerOvershoot,
    }));
  }
  const endsAtNearRail = meetsDouble && oppositeWeight === NONE && !crossWeights.includes(NONE);
  const overshoot = endsAtNearRail ? -1 : (Math.max(1, ...crossWeights) - 1) / 2;
  return weight === NONE ? [] : [{ sideOffset: (1 - weight) / 2, width: weight, overshoot }];
}

/** Returns the offset of the light stroke through the centre of a side of `length` pixels. */
export function getCenterOffset(length: number, strokeWidth: number): number {
  return Math.floor((length - strokeWidth) / 2);
}

/** Returns the rectangles of a line-drawing character, or null for any other character. */
export function listLineRects(
  character: string,
  { width, height, strokeWidth }: CellBox,
): PixelRect[] | null {
  const weights = ARM_WEIGHTS_BY_CHARACTER.get(character);
  if (!weights) {
    return null;
  }
  const [left, up, right, down] = weights;
  return weights.flatMap((weight, armIndex) => {
    const isHorizontal = armIndex % 2 === 0;
    const startsAtEdge = armIndex < 2;
    const length = isHorizontal ? width : height;
    const center = getCenterOffset(length, strokeWidth);
    const sideCenter = getCenterOffset(isHorizontal ? height : width, strokeWidth);
    const rails = listRails(
      weight,
      weights[(armIndex + 2) % 4],
      isHorizontal ? [up, down] : [left, right],
    );
    return rails.map(rail => {
      const start = startsAtEdge ? 0 : Math.floor(center - rail.overshoot * strokeWidth);
      const end = startsAtEdge ? Math.floor(center + (1 + rail.overshoot) * strokeWidth) : length;
      const side = Math.floor(sideCenter + rail.sideOffset * strokeWidth);
      return isHorizontal
        ? { x: start, y: side, width: end - start, height: rail.width * strokeWidth }
        : { x: side, y: start, width: rail.width * strokeWidth, height: end - start };
    });
  });
}
