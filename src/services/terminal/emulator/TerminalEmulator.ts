import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal, type IBuffer, type IBufferNamespace } from '@xterm/headless';
import type { TerminalSize } from '../../../types/ssh';
import type { TerminalTheme } from '../../../types/terminalTheme';
import { ListenerSet } from '../../../utils/ListenerSet';
import { answerColorQueries } from './colorQueries';
import { observeExtraModes, type ExtraModes } from './extraModes';
import { limitRepeatCounts } from './repeatLimits';
import { WriteQueue } from './WriteQueue';

export const SCROLLBACK_LINE_COUNT = 10_000;

/** xterm.js yields only between writes, and Hermes parses about 1 KB in a millisecond. */
const WRITE_SLICE_BYTES = 2048;

/** All pending output is parsed before the effect of Ctrl+C shows, so the limit is low. */
const PAUSE_THRESHOLD_BYTES = 32 * 1024;
const RESUME_THRESHOLD_BYTES = 16 * 1024;

/** CAN ends an escape sequence that a lost connection has cut short. */
const CANCEL_SEQUENCE = '\x18';
const LEAVE_ALTERNATE_SCREEN = '\x1b[?1049l';
/** A soft reset, then the mouse modes and the window title, which it leaves alone. */
const RESET_MODES = '\x1b[!p\x1b[?1000;1006l\x1b]2;\x07';

export interface EmulatorOptions {
  size: TerminalSize;
  getTheme(): TerminalTheme | undefined;
  /** Receives the user's input and the emulator's replies to queries. */
  onInput(data: string | Uint8Array): void;
  onBackpressureChange(shouldPause: boolean): void;
}

/** The screen and scrollback of one terminal, with flow control. */
export class TerminalEmulator {
  readonly xterm: Terminal;
  readonly extraModes: Readonly<ExtraModes>;
  /** Increases whenever the content may have changed. */
  revision = 0;

  private readonly changeListeners = new ListenerSet();
  readonly subscribeToChanges = this.changeListeners.subscribe;

  private readonly buffers: IBufferNamespace;
  private readonly writeQueue: WriteQueue;
  private pendingByteCount = 0;
  private isPaused = false;

  constructor(private readonly options: EmulatorOptions) {
    this.xterm = new Terminal({
      cols: options.size.columnCount,
      rows: options.size.rowCount,
      scrollback: SCROLLBACK_LINE_COUNT,
      allowProposedApi: true,
      // xterm.js would log every malformed sequence of a binary file.
      logLevel: 'off',
      windowOptions: { pushTitle: true, popTitle: true, getWinSizeChars: true },
    });
    this.xterm.loadAddon(new Unicode11Addon());
    this.xterm.unicode.activeVersion = '11';
    this.buffers = this.xterm.buffer;
    this.extraModes = observeExtraModes(this.xterm.parser);
    limitRepeatCounts(this.xterm.parser);
    answerColorQueries(this.xterm, options.getTheme);
    this.xterm.onData(data => options.onInput(data));
    this.xterm.onWriteParsed(() => this.reportChange());
    this.writeQueue = new WriteQueue(this.xterm);
  }

  get buffer(): IBuffer {
    return this.buffers.active;
  }

  get size(): TerminalSize {
    return { columnCount: this.xterm.cols, rowCount: this.xterm.rows };
  }

  get isAlternateScreen(): boolean {
    return this.buffer.type === 'alternate';
  }

  /** tmux turns bracketed paste on whatever runs inside it, so only the normal screen is trusted. */
  get hasTrustedBracketedPaste(): boolean {
    return this.xterm.modes.bracketedPasteMode && !this.isAlternateScreen;
  }

  get hasPendingOutput(): boolean {
    return this.pendingByteCount > 0;
  }

  writeOutput(bytes: Uint8Array): void {
    this.pendingByteCount += bytes.length;
    for (let offset = 0; offset < bytes.length; offset += WRITE_SLICE_BYTES) {
      const slice = bytes.subarray(offset, offset + WRITE_SLICE_BYTES);
      this.writeQueue.enqueueWrite(slice, () => {
        this.pendingByteCount -= slice.length;
        this.updateBackpressure();
      });
    }
    this.updateBackpressure();
  }

  /** Resolves when `text` and all output before it have been parsed. */
  writeText(text: string): Promise<void> {
    return new Promise(resolve => this.writeQueue.enqueueWrite(text, resolve));
  }

  /** Text goes through xterm.js, which then parses the echo without waiting for a timer. */
  sendInput(data: string | Uint8Array): void {
    if (typeof data === 'string') {
      this.xterm.input(data);
    } else {
      this.options.onInput(data);
    }
  }

  resize({ columnCount, rowCount }: TerminalSize): void {
    this.xterm.resize(columnCount, rowCount);
    this.reportChange();
  }

  /** Keeps only the cursor's line. A full-screen program owns its screen, which is left alone. */
  clearScrollback(): void {
    if (!this.isAlternateScreen) {
      this.xterm.clear();
      this.reportChange();
    }
  }

  /** Undoes the modes of the previous shell's programs, and prints `notice` below their output. */
  async prepareForNewShell(notice: string): Promise<void> {
    await this.writeText(CANCEL_SEQUENCE);
    await this.writeText((this.isAlternateScreen ? LEAVE_ALTERNATE_SCREEN : '') + RESET_MODES);
    const { buffer } = this;
    let rowNumber = this.xterm.rows;
    while (
      rowNumber > 1 &&
      !buffer.getLine(buffer.baseY + rowNumber - 1)?.translateToString(true)
    ) {
      rowNumber -= 1;
    }
    await this.writeText(`\x1b[${rowNumber}H\r\n\x1b[2m── ${notice} ──\x1b[0m\r\n`);
  }

  dispose(): void {
    this.xterm.dispose();
  }

  private updateBackpressure(): void {
    const thresholdBytes = this.isPaused ? RESUME_THRESHOLD_BYTES : PAUSE_THRESHOLD_BYTES;
    const shouldPause = this.pendingByteCount > thresholdBytes;
    if (shouldPause !== this.isPaused) {
      this.isPaused = shouldPause;
      this.options.onBackpressureChange(shouldPause);
    }
  }

  private reportChange(): void {
    this.revision += 1;
    this.changeListeners.emit();
  }
}
