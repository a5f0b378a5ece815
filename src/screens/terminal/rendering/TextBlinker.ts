import type { Frame } from '../../../services/terminal/display/FrameBuilder';
import {
  BLINK_FLAG,
  createStyledRow,
  INVISIBLE_FLAG,
  type StyledRow,
  type StyledRun,
} from '../../../services/terminal/display/styledRow';

export const TEXT_BLINK_INTERVAL_MS = 600;

/** Just under five seconds, which is WCAG's limit for blinking that the user cannot stop. */
const MAX_TOGGLE_COUNT = 8;

function isBlinking({ flags }: StyledRun): boolean {
  return (flags & BLINK_FLAG) !== 0;
}

function hideBlinkingRuns({ runs }: StyledRow): StyledRow {
  return createStyledRow(
    runs.map(run => (isBlinking(run) ? { ...run, flags: run.flags | INVISIBLE_FLAG } : run)),
  );
}

/** Blinks text for a few seconds after the last frame, so that an idle terminal stops drawing. */
export class TextBlinker {
  private isTextHidden = false;
  private remainingToggleCount = 0;
  private timer?: ReturnType<typeof setInterval>;

  constructor(private readonly onToggle: () => void) {}

  /** A running timer keeps its phase, or steady output would prevent every toggle. */
  recordFrame({ rows }: Frame): void {
    if (rows.some(row => row.runs.some(isBlinking))) {
      this.remainingToggleCount = MAX_TOGGLE_COUNT;
      this.timer ??= setInterval(() => this.toggleText(), TEXT_BLINK_INTERVAL_MS);
    } else {
      this.stopBlinking();
    }
  }

  /** Returns `frame` as it looks in the current phase. */
  applyPhase(frame: Frame): Frame {
    return this.isTextHidden ? { ...frame, rows: frame.rows.map(hideBlinkingRuns) } : frame;
  }

  stopBlinking(): void {
    clearInterval(this.timer);
    this.timer = undefined;
    this.isTextHidden = false;
  }

  private toggleText(): void {
    this.isTextHidden = !this.isTextHidden;
    this.remainingToggleCount -= 1;
    if (this.remainingToggleCount === 0) {
      this.stopBlinking();
    }
    this.onToggle();
  }
}
