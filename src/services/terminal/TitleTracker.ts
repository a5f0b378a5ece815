import type { IDisposable } from '@xterm/headless';
import { readLogicalLine } from './emulator/bufferText';
import type { TerminalEmulator } from './emulator/TerminalEmulator';
import type { PromptTracker } from './PromptTracker';
import { COPY_MODE_TITLE } from './tmux/tmuxScripts';

/** A command that ends sooner never shows in the title, and output cannot make the title flicker. */
const TITLE_DELAY_MS = 400;
const MAX_TITLE_LENGTH = 80;

/** The window title that most shells set, which only repeats the prompt. */
const SHELL_TITLE_PATTERN = /^\S+@\S+:/;
const DIRECTORY_PATTERN = /(?:[~/]|[A-Z]:\\)[^\s$#%>\]]*/;
const PROGRAM_PATTERN = /^\s*(?:sudo\s+)?(?:\S*\/)?([a-z][\w.-]*)(?:\s|$)/i;

interface TitleOptions {
  getShellName(): string;
  onTitleChange(title: string): void;
}

/** Names a tab after its window title, its running program, or its shell and directory. */
export class TitleTracker {
  private windowTitle = '';
  private activityTitle = '';
  private commandSubscription?: IDisposable;
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly emulator: TerminalEmulator,
    prompt: PromptTracker,
    private readonly options: TitleOptions,
  ) {
    emulator.xterm.onTitleChange(title => {
      if (title !== COPY_MODE_TITLE) {
        const shortTitle = title.slice(0, MAX_TITLE_LENGTH).trim();
        this.windowTitle = SHELL_TITLE_PATTERN.test(shortTitle) ? '' : shortTitle;
        this.scheduleReport();
      }
    });
    emulator.subscribeToChanges(() => {
      const promptText = prompt.readEmptyPrompt();
      if (promptText !== null) {
        this.handlePrompt(promptText);
      }
    });
  }

  dispose(): void {
    clearTimeout(this.timer ?? undefined);
  }

  private handlePrompt(promptText: string): void {
    const path = DIRECTORY_PATTERN.exec(promptText)?.[0];
    const directoryName = path?.split(/[/\\]/).pop() || path;
    this.activityTitle = [this.options.getShellName(), directoryName].filter(Boolean).join(' · ');
    this.scheduleReport();
    // The command is read from its echo, so a password cannot end up in the title.
    this.commandSubscription?.dispose();
    this.commandSubscription = this.emulator.xterm.onLineFeed(() => {
      this.commandSubscription?.dispose();
      const { buffer } = this.emulator;
      const { text } = readLogicalLine(buffer, buffer.baseY + buffer.cursorY - 1);
      const command = text.startsWith(promptText) ? text.slice(promptText.length) : '';
      this.activityTitle =
        PROGRAM_PATTERN.exec(command.slice(0, MAX_TITLE_LENGTH))?.[1] ?? this.activityTitle;
      this.scheduleReport();
    });
  }

  private scheduleReport(): void {
    this.timer ??= setTimeout(() => {
      this.timer = null;
      this.options.onTitleChange(
        this.windowTitle || this.activityTitle || this.options.getShellName(),
      );
    }, TITLE_DELAY_MS);
  }
}
