import type { TerminalModel } from '../../../services/terminal/createTerminalModel';
import {
  findCellPosition,
  getCellOrigin,
  type Grid,
  type Point,
} from '../../../services/terminal/display/grid';
import {
  findCharacterRange,
  findOutputRange,
  findWordRange,
} from '../../../services/terminal/display/textRanges';
import { containsPosition, joinRanges } from '../../../services/terminal/emulator/bufferText';
import { LineAnchor } from '../../../services/terminal/emulator/LineAnchor';
import type { CellPosition, CellRange } from '../../../services/terminal/types';
import { FrameLoop } from './FrameLoop';

/** A touch within this many points of a handle drags it. */
const HANDLE_TOUCH_RADIUS = 30;

/** A finger that rests moves by a few points, which must not replace a long press's selection. */
const MIN_DRAG_DISTANCE = 8;

/** A drag this close to the top or bottom edge scrolls, faster as it gets closer. */
const EDGE_HEIGHT = 28;
const EDGE_LINES_PER_MS_PER_POINT = 0.001;

interface Drag {
  /** The part of the selection that stays. */
  fixedRange: CellRange;
  /** Follows `fixedRange` while a full scrollback drops lines. */
  anchor: LineAnchor;
  /** From the finger to the cell that it moves, so that the finger does not cover that cell. */
  offset: Point;
  startPoint: Point;
  /** Null until the finger has moved by `MIN_DRAG_DISTANCE`. */
  point: Point | null;
}

function locateFixedRange({ fixedRange: { start, end }, anchor }: Drag): CellRange {
  return {
    start: { ...start, lineIndex: start.lineIndex + anchor.lineOffset },
    end: { ...end, lineIndex: end.lineIndex + anchor.lineOffset },
  };
}

/** Turns touches into a selection. */
export class SelectionController {
  private drag: Drag | null = null;
  private readonly edgeScrolling = new FrameLoop();

  constructor(
    private readonly model: TerminalModel,
    private readonly grid: Grid,
  ) {}

  get isDragging(): boolean {
    return this.drag !== null;
  }

  findPosition(point: Point): CellPosition {
    return findCellPosition(this.grid, this.model.viewport.getScrollPosition(), point);
  }

  /** Returns false, and clears the selection, if there is no word at `point`. */
  selectWord(point: Point): boolean {
    const range = findWordRange(this.model.viewport.buffer, this.findPosition(point));
    this.model.viewport.setSelection(range);
    return range !== null;
  }

  /** A tap inside the selection narrows it to one word, and any other tap clears it. */
  narrowSelection(point: Point): void {
    const { viewport } = this.model;
    const selection = viewport.getSelection();
    const isInside = selection !== null && containsPosition(selection, this.findPosition(point));
    const word = isInside
      ? findWordRange(this.model.viewport.buffer, this.findPosition(point))
      : null;
    viewport.setSelection(JSON.stringify(word) === JSON.stringify(selection) ? null : word);
  }

  /** Selects the command output at `point`. If the finger then moves, it selects from that word on. */
  startLongPress(point: Point): void {
    const { buffer } = this.model.viewport;
    const position = this.findPosition(point);
    const fixedRange = findWordRange(buffer, position) ?? findCharacterRange(buffer, position);
    this.model.viewport.setSelection(findOutputRange(buffer, position.lineIndex));
    this.startDrag(fixedRange, point, { x: 0, y: 0 });
  }

  /** Returns false if no handle is near `point`. */
  startHandleDrag(point: Point): boolean {
    const selection = this.model.viewport.getSelection();
    if (!selection) {
      return false;
    }
    const lastCell = { ...selection.end, columnIndex: selection.end.columnIndex - 1 };
    const [nearest] = [
      { ...this.measureOffset(point, selection.start), fixedCell: lastCell },
      { ...this.measureOffset(point, lastCell), fixedCell: selection.start },
    ].sort((first, second) => first.distance - second.distance);
    if (nearest.distance > HANDLE_TOUCH_RADIUS) {
      return false;
    }
    const fixedRange = findCharacterRange(this.model.viewport.buffer, nearest.fixedCell);
    this.startDrag(fixedRange, point, nearest.offset);
    return true;
  }

  moveDrag(point: Point): void {
    const { drag } = this;
    if (!drag || drag.anchor.isLost) {
      return;
    }
    if (
      drag.point ||
      Math.hypot(point.x - drag.startPoint.x, point.y - drag.startPoint.y) >= MIN_DRAG_DISTANCE
    ) {
      drag.point = point;
      const position = this.findPosition({
        x: point.x + drag.offset.x,
        y: point.y + drag.offset.y,
      });
      this.model.viewport.setSelection(
        joinRanges(
          locateFixedRange(drag),
          findCharacterRange(this.model.viewport.buffer, position),
        ),
      );
    }
  }

  endDrag(): void {
    this.drag?.anchor.dispose();
    this.drag = null;
    this.edgeScrolling.stop();
  }

  private measureOffset(point: Point, cell: CellPosition): { offset: Point; distance: number } {
    const { x, y } = getCellOrigin(this.grid, this.model.viewport.getScrollPosition(), cell);
    const offset = {
      x: x + this.grid.cellWidth / 2 - point.x,
      y: y + this.grid.cellHeight / 2 - point.y,
    };
    return { offset, distance: Math.hypot(offset.x, offset.y) };
  }

  private startDrag(fixedRange: CellRange, startPoint: Point, offset: Point): void {
    this.endDrag();
    const anchor = new LineAnchor(this.model.emulator, fixedRange.start.lineIndex);
    const drag: Drag = { fixedRange, anchor, offset, startPoint, point: null };
    this.drag = drag;
    this.edgeScrolling.start(elapsedMs => {
      if (drag.point) {
        const { y } = drag.point;
        const edgeDepth =
          Math.min(0, y - EDGE_HEIGHT) + Math.max(0, y - this.grid.height + EDGE_HEIGHT);
        if (this.model.viewport.scrollBy(edgeDepth * EDGE_LINES_PER_MS_PER_POINT * elapsedMs)) {
          this.moveDrag(drag.point);
        }
      }
      return true;
    });
  }
}
