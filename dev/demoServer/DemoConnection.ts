import { setImmediate } from 'node:timers';
import { SHELL_COMMAND } from '../../src/services/remote/wrapperScripts';
import type { SftpClient } from '../../src/types/sftp';
import type { ChannelListener, ShellOptions, SshChannel, SshConnection } from '../../src/types/ssh';
import { AppError } from '../../src/utils/errors/AppError';
import { DemoChannel } from './DemoChannel';
import type { DemoMachine } from './DemoMachine';
import { DemoSftpClient } from './DemoSftpClient';
import { DemoShell } from './DemoShell';
import { DemoTerminal } from './DemoTerminal';
import { ScriptResponder, unwrapLoginShellCommand } from './ScriptResponder';

export interface ExecutedCommand {
  hostname: string;
  /** `root` for a script that runs whole under sudo. */
  username: string;
  source: 'terminal' | 'exec';
  /** A line that was entered, or a script without the app's wrapper. */
  commandLine: string;
}

interface ConnectionListener {
  onCommand(command: ExecutedCommand): void;
  onClose(isConnectionLost: boolean): void;
}

export class DemoConnection implements SshConnection {
  private readonly channels = new Set<DemoChannel>();
  private isClosed = false;

  constructor(
    readonly machine: DemoMachine,
    private readonly username: string,
    private readonly listener: ConnectionListener,
  ) {}

  async openShell({ size, command }: ShellOptions, listener: ChannelListener): Promise<SshChannel> {
    const shellChannel = this.openChannel(listener, (shell, channel) => {
      const terminal = new DemoTerminal(shell, channel, commandLine =>
        this.logCommand('terminal', commandLine, this.username),
      );
      return terminal.runSession(command && unwrapLoginShellCommand(command));
    });
    shellChannel.resize(size);
    return shellChannel;
  }

  async openExec(command: string, listener: ChannelListener): Promise<SshChannel> {
    return this.openChannel(listener, async (shell, channel) => {
      const responder = new ScriptResponder(shell, channel, (commandLine, username) =>
        this.logCommand('exec', commandLine, username),
      );
      const isWindows = this.machine.host.osFamily === 'windows';
      if (isWindows && command === SHELL_COMMAND) {
        channel.streams.writeStderr("The term 'sh' is not recognized as the name of a cmdlet.\r\n");
        return 1;
      }
      if (isWindows && command.startsWith('powershell ')) {
        return responder.runPowerShell();
      }
      return command === SHELL_COMMAND
        ? responder.runShell()
        : responder.runCommand(unwrapLoginShellCommand(command));
    });
  }

  async openSftp(): Promise<SftpClient> {
    this.assertConnected();
    return new DemoSftpClient(
      this.machine.openFileSystem(this.username),
      this.machine.getHomeDirectory(this.username),
      () => this.assertConnected(),
    );
  }

  async measureLatency(): Promise<number> {
    this.assertConnected();
    return this.machine.host.latencyMs;
  }

  close(): void {
    this.endConnection(false);
  }

  dropConnection(): void {
    this.endConnection(true);
  }

  private endConnection(isConnectionLost: boolean): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    for (const channel of this.channels) {
      channel.sendExit({ exitCode: null, isConnectionLost: true });
      channel.resume();
    }
    this.listener.onClose(isConnectionLost);
  }

  private openChannel(
    listener: ChannelListener,
    runSession: (shell: DemoShell, channel: DemoChannel) => Promise<number>,
  ): DemoChannel {
    this.assertConnected();
    const channel = new DemoChannel(listener);
    this.channels.add(channel);
    // As with a real server, output starts after the caller has received the channel.
    setImmediate(async () => {
      let exitCode = 1;
      if (this.machine.host.fault === 'sftpOnly') {
        channel.streams.writeStdout('This service allows sftp connections only.\n');
      } else if (!channel.streams.signal.aborted) {
        exitCode = await runSession(new DemoShell(this.machine, this.username), channel);
      }
      channel.sendExit({ exitCode, isConnectionLost: false });
      this.channels.delete(channel);
    });
    return channel;
  }

  private logCommand(
    source: ExecutedCommand['source'],
    commandLine: string,
    username: string,
  ): void {
    const { hostname } = this.machine.host;
    this.listener.onCommand({ hostname, username, source, commandLine });
  }

  private assertConnected(): void {
    if (this.isClosed) {
      throw new AppError('connectionLost', `connection to ${this.machine.host.hostname} is closed`);
    }
  }
}
