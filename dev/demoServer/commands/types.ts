import type { ExecResult, ResolvedCommandContext } from 'just-bash';
import type { UserFileSystem } from '../UserFileSystem';

/** How a running script reaches its SSH channel. */
export interface DemoStreams {
  /** Whether output goes straight to a terminal, so that it may have colours and columns. */
  isTerminal: boolean;
  /** Aborts at Ctrl+C, and when the channel closes. */
  signal: AbortSignal;
  /** Sends output at once, past any pipe. For a program that runs until `signal` aborts. */
  writeStdout(data: Uint8Array | string): void;
  writeStderr(data: Uint8Array | string): void;
  /** Missing if sudo has no way to ask. */
  readSudoPassword?(): Promise<string | null>;
}

export interface DemoProcess extends DemoStreams {
  username: string;
  files: UserFileSystem;
  /** Has stdin and the environment, and `origCommand` if the program replaces one of just-bash. */
  context: ResolvedCommandContext;
  /** Resolves `path` against the working directory. */
  resolvePath(path: string): string;
  /** Runs a command as another account, with this process's stdin and working directory. */
  runAsUser(username: string, commandWords: string[]): Promise<ExecResult>;
}

/** A string is the stdout of a successful run. */
export type DemoOutput = string | ExecResult;
export type DemoProgram = (
  args: string[],
  process: DemoProcess,
) => DemoOutput | Promise<DemoOutput>;
export type DemoPrograms = Record<string, DemoProgram>;
