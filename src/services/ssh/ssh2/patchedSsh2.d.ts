import 'ssh2';

/** What patches/ssh2+2.0.0.patch adds, and what @types/ssh2 omits. */
declare module 'ssh2' {
  interface ConnectConfig {
    /** The receive window of channels that set none, in bytes. */
    windowSize?: number;
  }

  interface ExecOptions {
    windowSize?: number;
  }

  interface ShellOptions {
    windowSize?: number;
  }

  interface Client {
    exec(command: Buffer, options: ExecOptions, callback: ClientCallback): this;
    /** Sends a keepalive request, and calls `callback` on the reply. */
    ping(callback: (error?: Error) => void): this;
  }

  interface SFTPWrapper {
    encodePath(path: string): Uint8Array;
    decodePath(bytes: Uint8Array): string;
  }
}
