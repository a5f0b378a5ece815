import type { ChannelExit, SshChannel, TerminalSize } from '../../types/ssh';
import { AppError } from '../../utils/errors/AppError';
import type { ServerConnection } from '../ssh/ServerConnection';

interface ShellListener {
  onOutput(bytes: Uint8Array): void;
  onClose(exit: ChannelExit): void;
}

/**
 * The channel of one remote shell. Calls made before the server has opened it take effect then, and
 * nothing is reported after `close`. A reconnect makes a new one, so no input is ever replayed.
 */
export class ShellChannel {
  isClosed = false;

  private channel: SshChannel | null = null;
  private readonly deferredCalls: ((channel: SshChannel) => void)[] = [];

  constructor(private readonly listener: ShellListener) {}

  async open(connection: ServerConnection, size: TerminalSize, command?: string): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const reportOutput = (bytes: Uint8Array): void => {
      if (!this.isClosed) {
        this.listener.onOutput(bytes);
      }
    };
    const reportClose = (exit: ChannelExit): void => {
      if (!this.isClosed) {
        this.isClosed = true;
        this.listener.onClose(exit);
      }
    };
    const channel = await connection.openShell(
      { size, command },
      { onStdout: reportOutput, onStderr: reportOutput, onClose: reportClose },
    );
    if (this.isClosed) {
      channel.close();
    } else {
      this.channel = channel;
      this.deferredCalls.splice(0).forEach(call => call(channel));
    }
  }

  write(data: string | Uint8Array): void {
    this.callWhenOpen(channel => channel.write(data));
  }

  resize(size: TerminalSize): void {
    this.callWhenOpen(channel => channel.resize(size));
  }

  setPaused(isPaused: boolean): void {
    this.callWhenOpen(channel => (isPaused ? channel.pause() : channel.resume()));
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.channel?.close();
    }
  }

  private callWhenOpen(call: (channel: SshChannel) => void): void {
    if (this.isClosed) {
      return;
    }
    if (this.channel) {
      call(this.channel);
    } else {
      this.deferredCalls.push(call);
    }
  }
}

export function assertShellIsOpen(shell: ShellChannel | null): void {
  if (!shell || shell.isClosed) {
    throw new AppError('terminalNotRunning', 'shell is null or closed');
  }
}
