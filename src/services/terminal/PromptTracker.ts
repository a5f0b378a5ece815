import type { TerminalEmulator } from './emulator/TerminalEmulator';
import {
  canBeCommentStart,
  canBeShellPrompt,
  isKnownShellPrompt,
  isPagerPrompt,
} from './promptPatterns';

/** A longer line is output, and is not matched against the patterns. */
const MAX_PROMPT_LENGTH = 500;

const ENTER_OR_INTERRUPT_PATTERN = /(^|[^\x1b])[\r\x03]$/;
/** Backspace, Ctrl+U and Ctrl+W. */
const ERASE_KEY_PATTERN = /^[\x7f\x15\x17]$/;
const CONTROL_CHARACTER_PATTERN = /[\x00-\x1f\x7f]/;
/** Ctrl+D, Ctrl+L and Ctrl+Z, which leave no input behind. */
const NON_EDITING_KEY_PATTERN = /^[\x04\x0c\x1a]$/;

/**
 * The input since the last Enter or Ctrl+C: none, text, text whose last key erased, or keys that can
 * change a mode without a trace on the screen.
 */
type PendingInput = 'none' | 'text' | 'erased' | 'unknown';

/**
 * Decides whether a shell waits at an empty prompt. Terminal modes cannot tell, since tmux always
 * uses the alternate screen, so this follows the input and reads the cursor's line.
 */
export class PromptTracker {
  /** Whether the current shell has received any input. */
  hasReceivedInput = false;

  private pendingInput: PendingInput = 'none';
  private lineBeforeInput: string | null = null;
  private isAwaitingOutput = true;
  private readonly confirmedPrompts = new Set<string>();

  constructor(private readonly emulator: TerminalEmulator) {
    emulator.xterm.buffer.onBufferChange(buffer => {
      // The key that quits a full-screen program, such as `q`, never reaches the shell.
      if (buffer.type === 'normal') {
        this.pendingInput = 'none';
      }
    });
  }

  resetForNewShell(): void {
    this.hasReceivedInput = false;
    this.pendingInput = 'none';
    this.isAwaitingOutput = true;
  }

  recordOutput(): void {
    this.isAwaitingOutput = false;
  }

  recordMouseAction(): void {
    this.pendingInput = 'unknown';
  }

  recordInput(data: string): void {
    if (this.pendingInput === 'none') {
      this.lineBeforeInput = this.readIdleLine();
    }
    this.hasReceivedInput = true;
    this.isAwaitingOutput = true;
    if (ENTER_OR_INTERRUPT_PATTERN.test(data.slice(-2)) || this.isQuitKey(data)) {
      this.pendingInput = 'none';
    } else if (this.pendingInput === 'unknown' || NON_EDITING_KEY_PATTERN.test(data)) {
      return;
    } else if (ERASE_KEY_PATTERN.test(data)) {
      this.pendingInput = 'erased';
    } else {
      this.pendingInput = CONTROL_CHARACTER_PATTERN.test(data) ? 'unknown' : 'text';
    }
  }

  /** Returns the prompt if a shell waits at it with nothing typed, and otherwise null. */
  readEmptyPrompt(): string | null {
    const line = this.readIdleLine();
    const isPrompt = line !== null && (this.confirmedPrompts.has(line) || isKnownShellPrompt(line));
    return isPrompt ? line : null;
  }

  /** True if something was typed and not yet entered, so that waiting would bring no prompt. */
  get hasPendingInput(): boolean {
    return this.pendingInput === 'text' || this.pendingInput === 'unknown';
  }

  /** Treats the cursor's line as a prompt from now on, if it can be one. */
  confirmPrompt(): void {
    const line = this.readIdleLine();
    if (line !== null && canBeShellPrompt(line)) {
      this.confirmedPrompts.add(line);
    }
  }

  /**
   * A pager, or a monitor that hides the cursor, consumes its `q`. No change of screen shows that
   * inside tmux, or for top and the pagers of git and systemctl.
   */
  private isQuitKey(data: string): boolean {
    if (data !== 'q') {
      return false;
    }
    const { buffer, extraModes } = this.emulator;
    const cursorLine = buffer.getLine(buffer.baseY + buffer.cursorY)?.translateToString(true) ?? '';
    return !extraModes.isCursorVisible || isPagerPrompt(cursorLine.trimEnd());
  }

  /** Returns the text before the cursor, if none of it is input and nothing follows it. */
  private readIdleLine(): string | null {
    const { buffer, hasPendingOutput, isAlternateScreen } = this.emulator;
    if (this.hasPendingInput || this.isAwaitingOutput || hasPendingOutput) {
      return null;
    }
    const lineIndex = buffer.baseY + buffer.cursorY;
    const bufferLine = buffer.getLine(lineIndex);
    // Only two cells are checked, since zsh and fish can show a second prompt at the right edge.
    if (
      !bufferLine ||
      bufferLine.translateToString(true, buffer.cursorX, buffer.cursorX + 2).trim()
    ) {
      return null;
    }
    const wrappedText = bufferLine.isWrapped ? this.readWrappedText(lineIndex) : '';
    const line = wrappedText + bufferLine.translateToString(false, 0, buffer.cursorX);
    const isEditorLine = isAlternateScreen && canBeCommentStart(line);
    const hasInputLeft = this.pendingInput === 'erased' && line !== this.lineBeforeInput;
    return isEditorLine || hasInputLeft || line.length > MAX_PROMPT_LENGTH ? null : line;
  }

  /** Returns the part of a wrapped prompt that is above the line `lineIndex`. */
  private readWrappedText(lineIndex: number): string {
    const { buffer } = this.emulator;
    let text = '';
    for (
      let index = lineIndex;
      index > 0 && buffer.getLine(index)?.isWrapped && text.length <= MAX_PROMPT_LENGTH;
      index--
    ) {
      text = buffer.getLine(index - 1)?.translateToString(true) + text;
    }
    return text;
  }
}
