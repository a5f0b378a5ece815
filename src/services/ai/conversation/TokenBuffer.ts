/** Ten updates a second still read as live typing. */
export const FLUSH_INTERVAL_MS = 100;

/** Collects tokens, and reports the text at once for the first one and then once per interval. */
export class TokenBuffer {
  text = '';
  private flushedLength = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onFlush: (text: string) => void) {}

  appendToken(token: string): void {
    this.text += token;
    if (this.timer === undefined) {
      this.flushText();
    }
  }

  dispose(): void {
    clearTimeout(this.timer);
  }

  private flushText(): void {
    this.timer = undefined;
    if (this.text.length > this.flushedLength) {
      this.flushedLength = this.text.length;
      this.timer = setTimeout(() => this.flushText(), FLUSH_INTERVAL_MS);
      this.onFlush(this.text);
    }
  }
}
