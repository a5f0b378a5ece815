import type { TerminalModel } from '../../../services/terminal/createTerminalModel';
import { findScreenCell, type Grid, type Point } from '../../../services/terminal/display/grid';
import { FrameLoop } from './FrameLoop';

/** The share of the velocity that is left after a millisecond: UIScrollView's normal and fast rates. */
const SCROLLBACK_DECELERATION = 0.998;
const PROGRAM_DECELERATION = 0.99;
const MIN_VELOCITY_POINTS_PER_SEC = 30;

/** Turns a drag into scrolling with momentum. */
export class ScrollController {
  private readonly momentum = new FrameLoop();

  constructor(
    private readonly model: TerminalModel,
    private readonly grid: Grid,
  ) {}

  /** Moves the content down by `distance` points. Returns false at either end. */
  dragBy(distance: number, point: Point): boolean {
    return this.model.input.scrollBy(
      -distance / this.grid.cellHeight,
      findScreenCell(this.grid, point),
    );
  }

  /** Ends when the screen changes, or a shell would receive the arrow keys meant for a pager. */
  startMomentum(initialVelocity: number, point: Point): void {
    const { emulator, tmuxScrollback } = this.model;
    const { isAlternateScreen } = emulator;
    const isProgramScrolling = isAlternateScreen && !tmuxScrollback.isEnabled;
    const deceleration = isProgramScrolling ? PROGRAM_DECELERATION : SCROLLBACK_DECELERATION;
    let velocity = initialVelocity;
    this.momentum.start(elapsedMs => {
      velocity *= deceleration ** elapsedMs;
      return (
        Math.abs(velocity) > MIN_VELOCITY_POINTS_PER_SEC &&
        emulator.isAlternateScreen === isAlternateScreen &&
        (elapsedMs === 0 || this.dragBy((velocity * elapsedMs) / 1000, point))
      );
    });
  }

  /** Returns true if the content was moving. */
  stopMomentum(): boolean {
    const wasMoving = this.momentum.isRunning;
    this.momentum.stop();
    return wasMoving;
  }
}
