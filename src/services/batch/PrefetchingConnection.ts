import type { ChannelListener, SshChannel } from '../../types/ssh';
import type { ScriptConnection } from '../remote/types';
import { SHELL_COMMAND } from '../remote/wrapperScripts';
import type { ExecOptions } from '../ssh/ServerConnection';

/** Opening a shell takes two round trips and a short script takes one, so three keep the link busy. */
const MAX_PREFETCHED_SHELL_COUNT = 3;

interface PrefetchedShell {
  /** Resolves null if the server refused the session. */
  request: Promise<SshChannel | null>;
  /** Null until a script takes the shell. Earlier output is the noise of startup files. */
  listener: ChannelListener | null;
  isClosed: boolean;
}

/** Opens the shells of the next scripts ahead of time. A shell runs nothing until it gets its script. */
export class PrefetchingConnection implements ScriptConnection {
  readonly serverId: string;
  private readonly shells: PrefetchedShell[] = [];

  constructor(readonly baseConnection: ScriptConnection) {
    this.serverId = baseConnection.serverId;
  }

  subscribeToClose(listener: () => void): () => void {
    return this.baseConnection.subscribeToClose(listener);
  }

  prefetchShells(remainingScriptCount: number): void {
    while (this.shells.length < Math.min(remainingScriptCount, MAX_PREFETCHED_SHELL_COUNT)) {
      this.shells.push(this.openShell());
    }
  }

  async openExec(
    command: string,
    listener: ChannelListener,
    options?: ExecOptions,
  ): Promise<SshChannel> {
    const shell = command === SHELL_COMMAND ? this.shells.shift() : undefined;
    if (!shell) {
      return this.baseConnection.openExec(command, listener, options);
    }
    const channel = await shell.request;
    if (!channel || shell.isClosed) {
      return this.openExec(command, listener, options);
    }
    shell.listener = listener;
    return channel;
  }

  closeUnusedShells(): void {
    this.shells.splice(0).forEach(shell => shell.request.then(channel => channel?.close()));
  }

  private openShell(): PrefetchedShell {
    const forwarder: ChannelListener = {
      onStdout: bytes => shell.listener?.onStdout(bytes),
      onStderr: bytes => shell.listener?.onStderr(bytes),
      onClose: exit => {
        shell.isClosed = true;
        shell.listener?.onClose(exit);
      },
    };
    const request = this.baseConnection.openExec(SHELL_COMMAND, forwarder, { isSpeculative: true });
    const shell: PrefetchedShell = {
      request: request.catch(() => null),
      listener: null,
      isClosed: false,
    };
    return shell;
  }
}
