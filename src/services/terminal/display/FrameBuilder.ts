import type { IBuffer } from '@xterm/headless';
import type { ExtraModes } from '../emulator/extraModes';
import type { TerminalEmulator } from '../emulator/TerminalEmulator';
import type { CellPosition, CellRange } from '../types';
import { readStyledRow, type StyledRow } from './styledRow';
import type { SearchHighlight, TerminalSearch } from './TerminalSearch';
import type { TerminalViewport } from './TerminalViewport';

/** The parts of a terminal that decide what is drawn. */
export interface FrameSource {
  emulator: TerminalEmulator;
  viewport: TerminalViewport;
  search: TerminalSearch;
}

export interface Frame {
  /** The line index at the top edge. `rows` starts at its integer part. */
  scrollPosition: number;
  maxScrollPosition: number;
  rows: StyledRow[];
  /** Null while the cursor is hidden or out of view. */
  cursor: (CellPosition & { style: ExtraModes['cursorStyle'] }) | null;
  selection: CellRange | null;
  searchHighlights: SearchHighlight[];
}

/** Reads what is in view. Between two outputs it reads a line once, so scrolling costs little. */
export class FrameBuilder {
  private rowsByLineIndex = new Map<number, StyledRow>();
  private cachedBuffer: IBuffer | null = null;
  private cachedRevision = -1;

  constructor(private readonly source: FrameSource) {}

  buildFrame(): Frame {
    const { emulator, viewport, search } = this.source;
    const { extraModes, size } = emulator;
    const { buffer } = viewport;
    const scrollPosition = viewport.getScrollPosition();
    const startIndex = Math.floor(scrollPosition);
    const endIndex = Math.ceil(scrollPosition) + size.rowCount;
    const cursor = {
      lineIndex: buffer.baseY + buffer.cursorY,
      // After a character in the last column, the cursor waits beyond it.
      columnIndex: Math.min(buffer.cursorX, size.columnCount - 1),
      style: extraModes.cursorStyle,
    };
    return {
      scrollPosition,
      maxScrollPosition: buffer.baseY,
      rows: this.readRows(startIndex, endIndex),
      cursor: extraModes.isCursorVisible && cursor.lineIndex < endIndex ? cursor : null,
      selection: viewport.getSelection(),
      searchHighlights: search.listHighlights(startIndex, endIndex),
    };
  }

  private readRows(startIndex: number, endIndex: number): StyledRow[] {
    const { revision, size } = this.source.emulator;
    const { buffer } = this.source.viewport;
    const isCacheValid = buffer === this.cachedBuffer && revision === this.cachedRevision;
    const cachedRows = isCacheValid ? this.rowsByLineIndex : null;
    const scratchCell = buffer.getNullCell();
    this.cachedBuffer = buffer;
    this.cachedRevision = revision;
    this.rowsByLineIndex = new Map();
    for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex++) {
      const line = buffer.getLine(lineIndex);
      if (line) {
        const row =
          cachedRows?.get(lineIndex) ?? readStyledRow(line, size.columnCount, scratchCell);
        this.rowsByLineIndex.set(lineIndex, row);
      }
    }
    return [...this.rowsByLineIndex.values()];
  }
}
