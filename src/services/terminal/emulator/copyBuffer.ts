import type { IBuffer, IBufferLine } from '@xterm/headless';

function copyLine(line: IBufferLine): IBufferLine {
  const { isWrapped, length } = line;
  const cells = Array.from({ length }, (_, columnIndex) => line.getCell(columnIndex));

  function translateToString(trimRight = false, startColumn = 0, endColumn = length): string {
    // The second column of a wide character has a width of 0.
    const characters = cells
      .slice(startColumn, endColumn)
      .flatMap(cell => (cell?.getWidth() ? [cell.getChars()] : []));
    while (trimRight && characters[characters.length - 1] === '') {
      characters.pop();
    }
    return characters.map(character => character || ' ').join('');
  }

  return { isWrapped, length, getCell: columnIndex => cells[columnIndex], translateToString };
}

/** Returns a snapshot of `buffer`. Its `getCell` returns the cell and fills no scratch cell. */
export function copyBuffer(buffer: IBuffer): IBuffer {
  const { type, cursorX, cursorY, viewportY, baseY, length } = buffer;
  const lines = Array.from({ length }, (_, lineIndex) => {
    const line = buffer.getLine(lineIndex);
    return line && copyLine(line);
  });
  return {
    type,
    cursorX,
    cursorY,
    viewportY,
    baseY,
    length,
    getLine: lineIndex => lines[lineIndex],
    getNullCell: () => buffer.getNullCell(),
  };
}
