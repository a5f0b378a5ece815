/**
 * just-bash has no processes, signals or FIFOs, so it cannot run the wrappers that
 * src/services/remote sends. This file takes the script out of a wrapper, runs it, and answers with
 * the markers that the wrapper would print.
 */
import { formatMarker } from '../../src/services/remote/MarkerParser';
import type { MarkerName } from '../../src/services/remote/MarkerParser';
import { checkSudoAccess } from './commands/sudo';
import { translatePowerShell } from './commands/windows';
import type { DemoChannel } from './DemoChannel';
import { DemoShell } from './DemoShell';

const TOKEN_PATTERN = /\^rackside%+([\w-]+):/;
const JOB_PATTERN = /^\{\njob_script='([^']*(?:'\\''[^']*)*)'\n(?:print_job_stdin\(\) (.*)\n)?/;
const LOGIN_SHELL_COMMAND_PATTERN = /^exec sh -c 'eval "\$\(printf "(.*)"\)"'$/;
/** Starts the shell of a batch step, whose script is the job's stdin. */
const SNIPPET_LAUNCHER_PATTERN = /^exec .*sh'.* \/dev\/fd\/3 3<&0 .*$/;
const POWERSHELL_SCRIPT_PATTERN = /^\$jobScript = '([^']*(?:''[^']*)*)'/;

function decodePrintfFormat(format: string): Buffer {
  const binaryText = format.replace(/\\(\d{3})/g, (_, octal) =>
    String.fromCharCode(parseInt(octal, 8)),
  );
  return Buffer.from(binaryText, 'latin1');
}

/** Reverses `buildLoginShellCommand`, and returns any other command unchanged. */
export function unwrapLoginShellCommand(command: string): string {
  const match = LOGIN_SHELL_COMMAND_PATTERN.exec(command);
  return match ? decodePrintfFormat(match[1]).toString() : command;
}

export class ScriptResponder {
  private token = '';
  private askpassCount = 0;

  constructor(
    private shell: DemoShell,
    private readonly channel: DemoChannel,
    private readonly logCommand: (commandLine: string, username: string) => void,
  ) {}

  /** Stands in for `sh -s`, and takes each write as a complete script. Resolves the exit code. */
  async runShell(): Promise<number> {
    let exitCode = 0;
    let input: string | null;
    while ((input = await this.channel.readInput()) !== null) {
      const token = TOKEN_PATTERN.exec(input)?.[1];
      const jobMatch = JOB_PATTERN.exec(input);
      this.token = token ?? this.token;
      if (!token) {
        exitCode = await this.runCommand(input);
      } else if (jobMatch) {
        await this.runJob(jobMatch);
      } else if (!input.includes('sudo -S')) {
        this.sendMarker('start');
      } else if (!(await this.becomeRoot())) {
        return 1;
      }
    }
    return exitCode;
  }

  async runPowerShell(): Promise<number> {
    const wrapper = Buffer.from((await this.channel.readInput()) ?? '', 'base64').toString();
    const script = POWERSHELL_SCRIPT_PATTERN.exec(wrapper)?.[1].replaceAll("''", "'") ?? '';
    this.token = TOKEN_PATTERN.exec(wrapper)?.[1] ?? '';
    this.sendMarker('start', '4120');
    this.logCommand(script, this.shell.username);
    const posixScript = translatePowerShell(script, this.shell.machine);
    return this.shell.runScript(posixScript, this.channel.streams);
  }

  runCommand(commandLine: string): Promise<number> {
    this.logCommand(commandLine, this.shell.username);
    return this.shell.runScript(commandLine, this.channel.streams);
  }

  /** A session's request has no stdin function, and its start marker was sent before. */
  private async runJob(match: RegExpExecArray): Promise<void> {
    const [header, quotedScript, stdinFunction] = match;
    const jobScript = quotedScript.replaceAll("'\\''", "'");
    const stdinFormats = [...(stdinFunction ?? '').matchAll(/'([^']*)'/g)];
    const jobStdin = Buffer.concat(stdinFormats.map(([, format]) => decodePrintfFormat(format)));
    const isSnippet = SNIPPET_LAUNCHER_PATTERN.test(jobScript);
    const script = isSnippet ? jobStdin.toString().trimEnd() : jobScript;
    const stdin = isSnippet ? undefined : jobStdin;
    const hasSudoRelay = match.input.includes('SUDO_ASKPASS', header.length);
    if (stdinFunction) {
      this.sendMarker('start');
    }
    this.logCommand(script, this.shell.username);
    const readSudoPassword = hasSudoRelay
      ? () => this.readPassword('askpass', String(++this.askpassCount))
      : undefined;
    const streams = { ...this.channel.streams, readSudoPassword };
    this.sendMarker('end', String(await this.shell.runScript(script, streams, { stdin })));
  }

  private async becomeRoot(): Promise<boolean> {
    const { machine, username } = this.shell;
    const { writeStderr } = this.channel.streams;
    writeStderr(formatMarker(this.token, 'sudoStart'));
    const refusal = await checkSudoAccess(machine, username, () => this.readPassword('sudoPrompt'));
    if (refusal) {
      writeStderr(`${refusal}\n`);
      return false;
    }
    this.shell = new DemoShell(machine, 'root', this.shell.getWorkingDirectory());
    writeStderr(formatMarker(this.token, 'sudoReady'));
    return true;
  }

  private async readPassword(name: MarkerName, value?: string): Promise<string | null> {
    this.channel.streams.writeStderr(formatMarker(this.token, name, value));
    return (await this.channel.readInput())?.replace(/\n$/, '') ?? null;
  }

  private sendMarker(name: MarkerName, value?: string): void {
    this.channel.streams.writeStdout(formatMarker(this.token, name, value));
    this.channel.streams.writeStderr(formatMarker(this.token, name, value));
  }
}
