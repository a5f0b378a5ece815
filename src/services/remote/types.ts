import type { ServerConnection } from '../ssh/ServerConnection';

export interface CommandOptions {
  /**
   * Defaults to 30 s; null runs until the script ends or `signal` aborts. Waiting for a free
   * channel or at a sudo prompt does not count.
   */
  timeoutMs?: number | null;
  signal?: AbortSignal;
  /** How much of the start of each stream the result keeps. Defaults to 4 MiB. */
  maxOutputBytes?: number;
  /** Receives all output as it arrives, past `maxOutputBytes` too. No character is split. */
  onStdout?(text: string): void;
  onStderr?(text: string): void;
}

/** `wholeScript` runs the script as root. `onDemand` answers the script's own `sudo` calls. */
export type SudoMode = 'wholeScript' | 'onDemand';

export interface ScriptOptions extends CommandOptions {
  /** The script starts only after all of this has reached the server. Defaults to empty. */
  stdin?: Uint8Array | string;
  sudo?: SudoMode;
  /** Keeps the account's locale instead of setting `LC_ALL=C`, for a user's own script. */
  keepsLocale?: boolean;
  /** Lets a started script run to its end after a cancel, a timeout or a lost connection. */
  isUninterruptible?: boolean;
}

export interface ScriptResult {
  exitCode: number;
  stdout: string;
  stderr: string;
  /** The exact bytes of `stdout`. */
  stdoutBytes: Uint8Array;
  /** Whether either stream exceeded `maxOutputBytes`. */
  isTruncated: boolean;
}

export type StreamName = 'stdout' | 'stderr';

/** The part of a connection that scripts use. */
export interface ScriptConnection extends Pick<
  ServerConnection,
  'serverId' | 'openExec' | 'subscribeToClose'
> {
  /** The connection that this one wraps, whose sudo password it shares. */
  readonly baseConnection?: ScriptConnection;
}
