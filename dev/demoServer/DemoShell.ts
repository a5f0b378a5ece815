import { posix } from 'node:path';
import {
  Bash,
  bytesOutput,
  defineCommand,
  latin1FromBytes,
  parse,
  unsafeBytesFromLatin1,
} from 'just-bash';
import type { Command, CommandNode, ExecResult, ScriptNode, StatementNode } from 'just-bash';
import { quoteShellArgument } from '../../src/services/remote/shellQuoting';
import { createFailure } from './commands/programHelpers';
import type { DemoProcess, DemoProgram, DemoStreams } from './commands/types';
import { createShellFileSystem } from './createShellFileSystem';
import type { DemoMachine } from './DemoMachine';
import { getUserId } from './FileNode';
import { FileSystemError } from './UserFileSystem';

type OutputWriters = Pick<DemoStreams, 'writeStdout' | 'writeStderr'>;

interface Redirections {
  stdin?: Buffer;
  /** Receives the commands' results instead of the channel. */
  output?: OutputWriters;
}

const STDOUT_DEVICE = '/dev/channel-stdout';
const STDERR_DEVICE = '/dev/channel-stderr';

/** just-bash turns a compound command's output into text. Redirected earlier, bytes stay exact. */
function redirectSimpleCommand(command: CommandNode): void {
  const [template] = parse(`: >>${STDOUT_DEVICE}`).statements[0].pipelines[0].commands;
  const namePart = command.type === 'SimpleCommand' ? command.name?.parts[0] : undefined;
  // On `exec`, a redirection would also apply to every later command substitution.
  if (namePart && !(namePart.type === 'Literal' && namePart.value === 'exec')) {
    command.redirections.unshift(...template.redirections);
  }
}

/** just-bash returns output only when a script ends. Redirecting each statement streams it. */
function redirectToChannel(statement: StatementNode): StatementNode {
  const [wrapper] = parse(`{ :; } >>${STDOUT_DEVICE} 2>>${STDERR_DEVICE}`).statements;
  const lastCommands = statement.pipelines.flatMap(({ commands }) => commands.slice(-1));
  if (lastCommands.every(command => command.type === 'SimpleCommand')) {
    lastCommands.forEach(redirectSimpleCommand);
  }
  Object.assign(wrapper.pipelines[0].commands[0], { body: [statement] });
  return wrapper;
}

function isFunctionDefinition(statement: StatementNode): boolean {
  return statement.pipelines[0]?.commands[0]?.type === 'FunctionDef';
}

/** One account's shell. Its variables, functions and working directory last between scripts. */
export class DemoShell {
  private variables: Record<string, string>;
  private readonly functionDefinitions: StatementNode[] = [];

  constructor(
    readonly machine: DemoMachine,
    readonly username: string,
    workingDirectory: string = machine.getHomeDirectory(username),
  ) {
    this.variables = {
      HOME: machine.getHomeDirectory(username),
      HOSTNAME: machine.host.name,
      LANG: 'en_US.UTF-8',
      PATH: '/usr/local/bin:/usr/bin:/bin',
      PWD: workingDirectory,
      SHELL: machine.host.osFamily === 'macos' ? '/bin/zsh' : '/bin/bash',
      USER: username,
    };
  }

  getWorkingDirectory(): string {
    return this.variables.PWD;
  }

  /** Resolves the exit code. */
  async runScript(
    script: string,
    streams: DemoStreams,
    { stdin = Buffer.alloc(0), output = streams }: Redirections = {},
  ): Promise<number> {
    try {
      const result = await this.createInterpreter(streams, output).exec(script, {
        rawScript: true,
        signal: streams.signal,
        stdin: stdin.toString('latin1'),
        stdinKind: 'bytes',
      });
      this.variables = result.env;
      output.writeStdout(result.stdout);
      output.writeStderr(streams.signal.aborted ? '' : result.stderr);
      return result.exitCode;
    } catch (error) {
      output.writeStderr(`bash: ${(error as Error).message}\n`);
      return 1;
    }
  }

  private createInterpreter(streams: DemoStreams, output: OutputWriters): Bash {
    const userId = getUserId(this.username);
    const interpreter = new Bash({
      fs: createShellFileSystem(this.machine.openFileSystem(this.username), {
        [STDOUT_DEVICE]: output.writeStdout,
        [STDERR_DEVICE]: output.writeStderr,
        '/dev/null': () => {},
      }),
      cwd: this.getWorkingDirectory(),
      env: this.variables,
      processInfo: { uid: userId, gid: userId },
      // That option patches Node's globals, which the preview's server and Jest also use.
      defenseInDepth: false,
      customCommands: Object.entries(this.machine.programs).map(([name, program]) =>
        this.createCommand(name, program, streams),
      ),
    });
    // The plugin also sees nested scripts, as of `sh -c`, whose output must stay in their pipes.
    let scriptCount = 0;
    interpreter.registerTransformPlugin({
      name: 'prepare-script',
      transform: ({ ast }) => ({ ast: scriptCount++ === 0 ? this.prepareScript(ast) : ast }),
    });
    return interpreter;
  }

  private prepareScript(script: ScriptNode): ScriptNode {
    const statements = [...this.functionDefinitions, ...script.statements.map(redirectToChannel)];
    this.functionDefinitions.push(...script.statements.filter(isFunctionDefinition));
    return { ...script, statements };
  }

  private createCommand(name: string, program: DemoProgram, streams: DemoStreams): Command {
    return defineCommand(name, async (args, context) => {
      const process: DemoProcess = {
        ...streams,
        context,
        username: this.username,
        files: this.machine.openFileSystem(this.username),
        resolvePath: path => posix.resolve(context.cwd, path),
        runAsUser: (username, commandWords) => this.runAsUser(username, commandWords, process),
      };
      try {
        const output = await program(args, process);
        return typeof output === 'string' ? { stdout: output, stderr: '', exitCode: 0 } : output;
      } catch (error) {
        if (error instanceof FileSystemError) {
          return createFailure(`${name}: ${error.path}: ${error.description}`);
        }
        throw error;
      }
    });
  }

  private async runAsUser(
    username: string,
    commandWords: string[],
    parent: DemoProcess,
  ): Promise<ExecResult> {
    const stdoutChunks: Uint8Array[] = [];
    const stderrChunks: Uint8Array[] = [];
    const shell = new DemoShell(this.machine, username, parent.context.cwd);
    const exitCode = await shell.runScript(commandWords.map(quoteShellArgument).join(' '), parent, {
      stdin: Buffer.from(latin1FromBytes(parent.context.stdin), 'latin1'),
      output: {
        writeStdout: data => stdoutChunks.push(Buffer.from(data)),
        writeStderr: data => stderrChunks.push(Buffer.from(data)),
      },
    });
    return {
      ...bytesOutput(unsafeBytesFromLatin1(Buffer.concat(stdoutChunks).toString('latin1'))),
      stderr: Buffer.concat(stderrChunks).toString(),
      exitCode,
    };
  }
}
