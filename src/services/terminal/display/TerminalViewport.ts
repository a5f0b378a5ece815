import type { IBuffer } from '@xterm/headless';
import { createStore } from 'zustand/vanilla';
import { clampNumber } from '../../../utils/clampNumber';
import { ListenerSet } from '../../../utils/ListenerSet';
import { findWrapStart, readLogicalLine, readRangeText } from '../emulator/bufferText';
import { copyBuffer } from '../emulator/copyBuffer';
import { LineAnchor } from '../emulator/LineAnchor';
import type { TerminalEmulator } from '../emulator/TerminalEmulator';
import type { CellPosition, CellRange } from '../types';

interface ViewportState {
  isAtEnd: boolean;
  hasSelection: boolean;
}

interface Snapshot {
  buffer: IBuffer;
  revision: number;
}

interface Selection {
  /** The start of the last logical line. The line indexes below are relative to its creation. */
  anchor: LineAnchor;
  startAnchor: LineAnchor;
  range: CellRange;
  /** The viewport stays here, so that new output does not carry the selection away. */
  viewportLineIndex: number;
  /** The alternate screen has no scrollback to stay in, so this copy of it is shown instead. */
  snapshot: Snapshot | null;
}

/** Which lines of a terminal are in view, and which cells are selected. */
export class TerminalViewport {
  readonly store = createStore<ViewportState>(() => ({ isAtEnd: true, hasSelection: false }));

  private readonly changeListeners = new ListenerSet();
  /** Reports scrolling and selecting, but not output. */
  readonly subscribeToChanges = this.changeListeners.subscribe;

  /** How much of the top line is scrolled out of view. xterm.js keeps the whole lines. */
  private lineFraction = 0;
  private selection: Selection | null = null;

  constructor(private readonly emulator: TerminalEmulator) {
    let { columnCount } = emulator.size;
    emulator.subscribeToChanges(() => this.followOutput());
    emulator.xterm.buffer.onBufferChange(() => this.setSelection(null));
    emulator.xterm.onResize(({ cols }) => {
      if (cols !== columnCount) {
        this.reflowSelection(columnCount, cols);
        columnCount = cols;
      }
    });
  }

  /** The buffer that is drawn and that a selection refers to. */
  get buffer(): IBuffer {
    return this.selection?.snapshot?.buffer ?? this.emulator.buffer;
  }

  /** Returns the index of the line at the top edge, with a fraction between lines. */
  getScrollPosition(): number {
    const { viewportY, baseY } = this.emulator.buffer;
    return Math.min(viewportY + this.lineFraction, baseY);
  }

  /** Returns false if the viewport was at the limit already. */
  scrollBy(lineCount: number): boolean {
    const previousPosition = this.getScrollPosition();
    const position = clampNumber(previousPosition + lineCount, 0, this.emulator.buffer.baseY);
    const lineIndex = Math.floor(position);
    this.emulator.xterm.scrollLines(lineIndex - this.emulator.buffer.viewportY);
    this.lineFraction = position - lineIndex;
    if (position === previousPosition) {
      return false;
    }
    if (this.selection) {
      this.selection.viewportLineIndex = lineIndex - this.selection.anchor.lineOffset;
    }
    this.reportChange();
    return true;
  }

  scrollToEnd(): void {
    this.setSelection(null);
    this.scrollBy(Infinity);
  }

  /** Centres the line `lineIndex`, unless it is in view. */
  revealLine(lineIndex: number): void {
    const { rowCount } = this.emulator.size;
    const position = this.getScrollPosition();
    if (lineIndex < position || lineIndex + 1 > position + rowCount) {
      this.scrollBy(lineIndex - Math.floor(rowCount / 2) - position);
    }
  }

  getSelection(): CellRange | null {
    if (!this.selection) {
      return null;
    }
    const { anchor, range } = this.selection;
    const movePosition = (position: CellPosition): CellPosition => {
      const lineIndex = Math.min(position.lineIndex + anchor.lineOffset, this.buffer.length - 1);
      const columnIndex = Math.min(position.columnIndex, this.emulator.size.columnCount);
      return lineIndex < 0 ? { lineIndex: 0, columnIndex: 0 } : { lineIndex, columnIndex };
    };
    return { start: movePosition(range.start), end: movePosition(range.end) };
  }

  getSelectedText(): string {
    const range = this.getSelection();
    return range ? readRangeText(this.buffer, range) : '';
  }

  setSelection(range: CellRange | null): void {
    if (!range && !this.selection) {
      return;
    }
    const { emulator } = this;
    this.selection?.anchor.dispose();
    this.selection?.startAnchor.dispose();
    this.selection = range && {
      anchor: new LineAnchor(emulator, findWrapStart(emulator.buffer, range.end.lineIndex, 0)),
      startAnchor: new LineAnchor(emulator, range.start.lineIndex),
      range,
      viewportLineIndex: emulator.buffer.viewportY,
      snapshot: this.selection?.snapshot ?? this.copyAlternateScreen(),
    };
    this.reportChange();
  }

  private copyAlternateScreen(): Snapshot | null {
    const { buffer, isAlternateScreen, revision } = this.emulator;
    return isAlternateScreen ? { buffer: copyBuffer(buffer), revision } : null;
  }

  /** Whole lines stay selected when the width changes, as it does when Explain opens beside them. */
  private reflowSelection(previousColumnCount: number, columnCount: number): void {
    if (!this.selection) {
      return;
    }
    const { anchor, startAnchor, range } = this.selection;
    const { buffer, isAlternateScreen } = this.emulator;
    const hasWholeLines =
      range.start.columnIndex === 0 && range.end.columnIndex >= previousColumnCount;
    if (!hasWholeLines || isAlternateScreen || anchor.isLost || startAnchor.isLost) {
      this.setSelection(null);
      return;
    }
    this.setSelection({
      start: { lineIndex: startAnchor.lineIndex, columnIndex: 0 },
      end: {
        lineIndex: readLogicalLine(buffer, anchor.lineIndex).lastLineIndex,
        columnIndex: columnCount,
      },
    });
  }

  private followOutput(): void {
    if (this.selection?.anchor.isLost) {
      this.setSelection(null);
    } else if (this.selection) {
      const { anchor, viewportLineIndex } = this.selection;
      this.emulator.xterm.scrollToLine(Math.max(0, viewportLineIndex + anchor.lineOffset));
    }
    this.publishState();
  }

  private reportChange(): void {
    this.publishState();
    this.changeListeners.emit();
  }

  private publishState(): void {
    const { viewportY, baseY } = this.emulator.buffer;
    const shownRevision = this.selection?.snapshot?.revision ?? this.emulator.revision;
    const isAtEnd = viewportY === baseY && shownRevision === this.emulator.revision;
    const hasSelection = this.selection !== null;
    const state = this.store.getState();
    if (isAtEnd !== state.isAtEnd || hasSelection !== state.hasSelection) {
      this.store.setState({ isAtEnd, hasSelection });
    }
  }
}
