import { createStore } from 'zustand/vanilla';
import type { TerminalEmulator } from '../emulator/TerminalEmulator';
import { COPY_MODE_TITLE, LEAVE_COPY_MODE_SEQUENCE } from './tmuxScripts';

/**
 * tmux keeps the scrollback of a session on the server, and shows it in copy mode, where keys do not
 * reach the shell. This ends that mode before input, as if the scrollback were local.
 */
export class TmuxScrollback {
  readonly store = createStore<{ isInCopyMode: boolean }>(() => ({ isInCopyMode: false }));
  /** True while the terminal is attached to one of the app's tmux sessions. */
  isEnabled = false;

  /** Unlike `isInCopyMode`, this does not lag by a round trip. */
  private mayBeInCopyMode = false;

  constructor(private readonly emulator: TerminalEmulator) {
    emulator.xterm.onTitleChange(title => {
      const isInCopyMode = this.isEnabled && title === COPY_MODE_TITLE;
      this.mayBeInCopyMode ||= isInCopyMode;
      this.store.setState({ isInCopyMode });
    });
  }

  recordMouseAction(): void {
    this.mayBeInCopyMode = true;
  }

  leaveCopyMode(): void {
    if (this.isEnabled && this.mayBeInCopyMode) {
      this.mayBeInCopyMode = false;
      this.emulator.sendInput(LEAVE_COPY_MODE_SEQUENCE);
    }
  }
}
