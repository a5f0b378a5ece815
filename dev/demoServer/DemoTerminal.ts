import { colorText } from './commands/programHelpers';
import type { DemoChannel } from './DemoChannel';
import type { DemoShell } from './DemoShell';
import { LineEditor, splitKeys } from './LineEditor';
import type { LineEvent } from './LineEditor';

const ENABLE_BRACKETED_PASTE = '\x1b[?2004h';
const DISABLE_BRACKETED_PASTE = '\x1b[?2004l';
const INTERRUPT_KEY = '\x03';
const EXIT_PATTERN = /^\s*(?:exit|logout)(?:\s+(\d+))?\s*$/;

/** Matches where a startup script hands over to the login shell, as in `exec "$SHELL" -l`. */
const EXEC_LOGIN_SHELL_PATTERN = /exec "?\$\{?SHELL\b[^\s;]*(?: -\w+)*/g;

/** An interactive login on a pseudo-terminal. */
export class DemoTerminal {
  private readonly history: string[] = [];
  private unreadKeys: string[] = [];
  private runningCommand: AbortController | null = null;
  private isInputEnded = false;
  private notifyReader = (): void => {};

  constructor(
    private readonly shell: DemoShell,
    private readonly channel: DemoChannel,
    private readonly logCommand: (commandLine: string) => void,
  ) {}

  /** Resolves the exit code. `startupScript` runs instead of the login shell, unless it starts one. */
  async runSession(startupScript?: string): Promise<number> {
    void this.receiveInput();
    if (startupScript !== undefined) {
      this.logCommand(startupScript);
      const script = startupScript.replace(EXEC_LOGIN_SHELL_PATTERN, ':');
      const exitCode = await this.runCommand(script);
      const opensContainerShell = exitCode === 0 && script.includes('docker exec -it ');
      if (script === startupScript && !opensContainerShell) {
        return exitCode;
      }
    }
    for (;;) {
      const commandLine = await this.readCommandLine();
      const exitMatch = EXIT_PATTERN.exec(commandLine);
      if (exitMatch) {
        this.writeOutput('logout\n');
        return Number(exitMatch[1] ?? 0);
      }
      if (commandLine.trim()) {
        this.history.push(commandLine);
        this.logCommand(commandLine);
        await this.runCommand(commandLine);
      }
    }
  }

  private async receiveInput(): Promise<void> {
    let input: string | null;
    while ((input = await this.channel.readInput()) !== null) {
      if (this.runningCommand && input.includes(INTERRUPT_KEY)) {
        this.writeOutput('^C\n');
        this.unreadKeys = [];
        this.runningCommand.abort();
        input = input.slice(input.indexOf(INTERRUPT_KEY) + 1);
      }
      this.unreadKeys = this.unreadKeys.concat(splitKeys(input));
      this.notifyReader();
    }
    this.isInputEnded = true;
    this.notifyReader();
  }

  private async runCommand(commandLine: string): Promise<number> {
    const controller = new AbortController();
    const abortCommand = (): void => controller.abort();
    this.channel.streams.signal.addEventListener('abort', abortCommand);
    this.runningCommand = controller;
    const exitCode = await this.shell.runScript(commandLine, {
      // just-bash does not tell a command where its output goes.
      isTerminal: !/[|>`]|\$\(/.test(commandLine),
      signal: controller.signal,
      writeStdout: this.writeOutput,
      writeStderr: this.writeOutput,
      readSudoPassword: async () => {
        const event = await this.readLine(`[sudo] password for ${this.shell.username}: `, false);
        return event.type === 'line' ? event.text : null;
      },
    });
    this.runningCommand = null;
    this.channel.streams.signal.removeEventListener('abort', abortCommand);
    return exitCode;
  }

  /** Ctrl+D reads as `exit`, and Ctrl+C as an empty line. */
  private async readCommandLine(previousLines: string = ''): Promise<string> {
    this.writeOutput(ENABLE_BRACKETED_PASTE);
    const event = await this.readLine(previousLines ? '> ' : this.formatPrompt(), true);
    this.writeOutput(DISABLE_BRACKETED_PASTE);
    if (event.type !== 'line') {
      return event.type === 'eof' ? 'exit' : '';
    }
    const text = previousLines + event.text;
    return text.endsWith('\\') ? this.readCommandLine(`${text}\n`) : text;
  }

  private async readLine(prompt: string, isEchoed: boolean): Promise<LineEvent> {
    const editor = new LineEditor({
      prompt,
      isEchoed,
      history: isEchoed ? this.history : [],
      getColumnCount: () => this.channel.size.columnCount,
      writeOutput: this.writeOutput,
    });
    this.writeOutput(prompt);
    while (!this.runningCommand?.signal.aborted) {
      const key = this.unreadKeys.shift();
      const event = key === undefined ? null : editor.handleKey(key);
      if (event) {
        this.writeOutput(event.type === 'interrupt' ? '^C\n' : '\n');
        return event;
      }
      if (key === undefined && this.isInputEnded) {
        return { type: 'eof' };
      }
      if (key === undefined) {
        await new Promise<void>(resolve => (this.notifyReader = resolve));
      }
    }
    return { type: 'interrupt' };
  }

  private formatPrompt(): string {
    const { machine, username } = this.shell;
    const path = this.shell.getWorkingDirectory();
    if (machine.host.osFamily === 'windows') {
      return `PS ${path.slice(1).replaceAll('/', '\\')}> `;
    }
    const terminal = { isTerminal: true };
    const account = colorText(terminal, 'green', `${username}@${machine.host.name}`);
    const directory = path.replace(machine.getHomeDirectory(username), '~');
    return `${account}:${colorText(terminal, 'blue', directory)}${username === 'root' ? '#' : '$'} `;
  }

  /** Turns LF into CRLF, as a terminal driver does. */
  private readonly writeOutput = (data: Uint8Array | string): void => {
    const binaryText = Buffer.from(data).toString('latin1');
    this.channel.streams.writeStdout(Buffer.from(binaryText.replaceAll('\n', '\r\n'), 'latin1'));
  };
}
