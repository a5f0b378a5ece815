import type { IMarker } from '@xterm/headless';
import type { TerminalEmulator } from './TerminalEmulator';

/** Follows one line, whose index falls as a full scrollback drops its oldest lines. */
export class LineAnchor {
  /** Undefined on the alternate screen, which has no scrollback. */
  private readonly marker: IMarker | undefined;

  constructor(
    { xterm, buffer }: TerminalEmulator,
    private readonly initialLineIndex: number,
  ) {
    this.marker = xterm.registerMarker(initialLineIndex - buffer.baseY - buffer.cursorY);
  }

  /** True when the line has been erased or dropped. */
  get isLost(): boolean {
    return this.marker?.isDisposed ?? false;
  }

  /** What to add to a line index from the time of the anchor's creation. */
  get lineOffset(): number {
    return this.marker && !this.isLost ? this.marker.line - this.initialLineIndex : 0;
  }

  get lineIndex(): number {
    return this.initialLineIndex + this.lineOffset;
  }

  dispose(): void {
    this.marker?.dispose();
  }
}
