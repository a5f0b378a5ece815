import type { ChannelExit, ChannelListener, SshConnection } from '../../src/types/ssh';

/** Returns a channel listener, and functions that read what it has received. */
export function recordChannel() {
  const stdoutChunks: Uint8Array[] = [];
  const stderrChunks: Uint8Array[] = [];
  let onClose!: ChannelListener['onClose'];
  const exit = new Promise<ChannelExit>(resolve => (onClose = resolve));
  const listener: ChannelListener = {
    onStdout: bytes => stdoutChunks.push(bytes),
    onStderr: bytes => stderrChunks.push(bytes),
    onClose,
  };
  return {
    listener,
    exit,
    getStdout: () => Buffer.concat(stdoutChunks).toString(),
    getStderr: () => Buffer.concat(stderrChunks).toString(),
  };
}

export async function runCommand(connection: Pick<SshConnection, 'openExec'>, command: string) {
  const recording = recordChannel();
  await connection.openExec(command, recording.listener);
  const { exitCode } = await recording.exit;
  return { exitCode, stdout: recording.getStdout(), stderr: recording.getStderr() };
}
