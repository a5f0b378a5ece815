import pLimit from 'p-limit';
import { AppError } from '../../utils/errors/AppError';
import { OutputCapture } from './OutputCapture';
import { DEFAULT_TIMEOUT_MS, ScriptChannel } from './ScriptChannel';
import type { ScriptChannelOptions } from './ScriptChannel';
import type { ScriptResult } from './types';
import { buildSessionPreamble, buildSessionRequest, SHELL_COMMAND } from './wrapperScripts';

/** One long-lived `sh`. A script costs one round trip, and no process beyond its own commands. */
export class ScriptSession {
  private readonly channel: ScriptChannel;
  private readonly queue = pLimit(1);
  private capture = new OutputCapture({});

  constructor(options: Pick<ScriptChannelOptions, 'connection' | 'token' | 'signal'>) {
    this.channel = new ScriptChannel({
      ...options,
      isPersistent: true,
      onOutput: (streamName, bytes) => this.capture.appendBytes(streamName, bytes),
    });
  }

  /** A closed session runs nothing more. Any failure of `runScript` closes it. */
  get isClosed(): boolean {
    return this.channel.closeSignal.aborted;
  }

  async open(): Promise<void> {
    await this.channel.open(SHELL_COMMAND, { isLongLived: true });
    this.channel.timer.setTimeout(DEFAULT_TIMEOUT_MS);
    this.channel.write(buildSessionPreamble(this.channel.token));
    await this.channel.readFirstMarker().finally(() => this.channel.timer.setTimeout(null));
  }

  /**
   * Runs `script` after earlier ones, in the same shell, so variables and functions persist and
   * `exit` ends the session. What a background job prints later is part of the next result.
   */
  runScript(
    script: string,
    { timeoutMs = DEFAULT_TIMEOUT_MS }: { timeoutMs?: number } = {},
  ): Promise<ScriptResult> {
    const { channel } = this;
    return this.queue(async () => {
      channel.write(buildSessionRequest(channel.token, script));
      channel.timer.setTimeout(timeoutMs);
      const marker = await channel.readMarker().finally(() => channel.timer.setTimeout(null));
      if (!marker) {
        throw new AppError('commandInterrupted', `sh exited with code ${channel.exit?.exitCode}`);
      }
      const result = this.capture.buildResult(Number(marker.value));
      this.capture = new OutputCapture({});
      return result;
    });
  }

  /** The shell exits after its current command; that command is not signalled. */
  close(): void {
    this.channel.close();
  }
}
