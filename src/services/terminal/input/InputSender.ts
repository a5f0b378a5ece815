import { ListenerSet } from '../../../utils/ListenerSet';
import type { TerminalViewport } from '../display/TerminalViewport';
import type { TerminalEmulator } from '../emulator/TerminalEmulator';
import type { PromptTracker } from '../PromptTracker';
import type { TmuxScrollback } from '../tmux/TmuxScrollback';
import { encodeKey, type Key, type KeyModifiers, NO_MODIFIERS } from './keyEncoding';
import { encodeMouseAction, type MouseAction, type ScreenCell } from './mouseEncoding';
import { encodePaste, sanitizePaste } from './pasteEncoding';

/** Sends keys, pastes and touches in the encodings that the running program has asked for. */
export class InputSender {
  private readonly scrollResetListeners = new ListenerSet();
  /** Reports each return to the end of the scrollback, which must also stop any momentum. */
  readonly subscribeToScrollResets = this.scrollResetListeners.subscribe;

  /** Programs scroll by whole lines. This is the rest of the drag so far. */
  private unsentLineCount = 0;

  constructor(
    private readonly emulator: TerminalEmulator,
    private readonly viewport: TerminalViewport,
    private readonly prompt: PromptTracker,
    private readonly tmuxScrollback: TmuxScrollback,
  ) {}

  /** Sends `data` as typed input, and returns to the end of the scrollback. */
  sendData(data: string): void {
    this.scrollToEnd();
    this.prompt.recordInput(data);
    this.emulator.sendInput(data);
  }

  sendKey(key: Key, modifiers: KeyModifiers = NO_MODIFIERS): void {
    this.sendData(encodeKey(key, modifiers, this.emulator.xterm.modes.applicationCursorKeysMode));
  }

  /** Returns true if a line break in `sanitizedText` could act as the Enter key. */
  canPasteExecute(sanitizedText: string): boolean {
    return sanitizedText.includes('\n') && !this.emulator.hasTrustedBracketedPaste;
  }

  sendPaste(text: string): void {
    this.sendData(encodePaste(sanitizePaste(text), this.emulator.xterm.modes.bracketedPasteMode));
  }

  /** Does nothing unless the program tracks the mouse. */
  sendClick(cell: ScreenCell): void {
    const { mouseTrackingMode } = this.emulator.xterm.modes;
    if (mouseTrackingMode !== 'none') {
      this.sendMouseAction('press', cell);
    }
    if (this.tracksAllButtons()) {
      this.sendMouseAction('release', cell);
    }
  }

  sendFocus(isFocused: boolean): void {
    const { xterm } = this.emulator;
    if (xterm.modes.sendFocusMode) {
      xterm.input(isFocused ? '\x1b[I' : '\x1b[O', false);
    }
  }

  /**
   * Scrolls toward newer output if `lineCount` is positive. A full-screen program receives the mouse
   * wheel at `cell`, or else arrow keys. Returns false at either end of the scrollback.
   */
  scrollBy(lineCount: number, cell: ScreenCell): boolean {
    const usesWheel = this.tracksAllButtons();
    if (!usesWheel && !this.emulator.isAlternateScreen) {
      return this.viewport.scrollBy(lineCount);
    }
    const stepCount = Math.trunc(this.unsentLineCount + lineCount);
    this.unsentLineCount += lineCount - stepCount;
    for (let stepIndex = 0; stepIndex < Math.abs(stepCount); stepIndex++) {
      if (usesWheel) {
        this.sendMouseAction(stepCount < 0 ? 'wheelUp' : 'wheelDown', cell);
      } else {
        this.sendScrollKey(stepCount < 0 ? 'up' : 'down');
      }
    }
    return true;
  }

  scrollToEnd(): void {
    this.scrollResetListeners.emit();
    this.viewport.scrollToEnd();
    this.tmuxScrollback.leaveCopyMode();
  }

  clearScrollback(): void {
    this.scrollToEnd();
    this.emulator.clearScrollback();
  }

  /** The X10 protocol has neither releases nor a wheel. */
  private tracksAllButtons(): boolean {
    const { mouseTrackingMode } = this.emulator.xterm.modes;
    return mouseTrackingMode !== 'none' && mouseTrackingMode !== 'x10';
  }

  private sendScrollKey(name: 'up' | 'down'): void {
    const { applicationCursorKeysMode } = this.emulator.xterm.modes;
    this.viewport.setSelection(null);
    this.prompt.recordMouseAction();
    this.emulator.sendInput(encodeKey({ name }, NO_MODIFIERS, applicationCursorKeysMode));
  }

  private sendMouseAction(action: MouseAction, cell: ScreenCell): void {
    this.viewport.setSelection(null);
    // The mouse can put tmux into copy mode. The app can end that only in its own sessions.
    if (this.tmuxScrollback.isEnabled) {
      this.tmuxScrollback.recordMouseAction();
    } else {
      this.prompt.recordMouseAction();
    }
    this.emulator.sendInput(encodeMouseAction(action, cell, this.emulator.extraModes.usesSgrMouse));
  }
}
