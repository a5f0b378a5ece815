import type { Terminal } from '@xterm/headless';

/**
 * Counted from the end of a task's first write, so a task takes about one frame at 120 Hz. Left alone,
 * xterm.js parses for 12 ms or more, during which no touch is handled.
 */
const TASK_BUDGET_MS = 5;

interface Write {
  data: string | Uint8Array;
  onParsed(): void;
}

/** Passes writes to xterm.js one at a time, and makes it yield once `TASK_BUDGET_MS` has elapsed. */
export class WriteQueue {
  private readonly writes: Write[] = [];
  private isWriting = false;
  private taskDeadline: number | null = null;

  constructor(private readonly xterm: Terminal) {
    // This event ends a parsing task, and xterm.js starts a new task for the next write.
    xterm.onWriteParsed(() => {
      this.taskDeadline = null;
      this.startNextWrite();
    });
  }

  enqueueWrite(data: string | Uint8Array, onParsed: () => void): void {
    this.writes.push({ data, onParsed });
    this.startNextWrite();
  }

  private startNextWrite(): void {
    const write = this.isWriting ? undefined : this.writes.shift();
    if (!write) {
      return;
    }
    this.isWriting = true;
    this.xterm.write(write.data, () => {
      write.onParsed();
      this.isWriting = false;
      this.taskDeadline ??= performance.now() + TASK_BUDGET_MS;
      if (performance.now() < this.taskDeadline) {
        this.startNextWrite();
      }
    });
  }
}
