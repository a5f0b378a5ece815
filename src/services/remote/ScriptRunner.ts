import type { WebCrypto } from '../../types/crypto';
import { AppError } from '../../utils/errors/AppError';
import { OutputCapture } from './OutputCapture';
import {
  buildPowerShellInput,
  buildTaskKillCommand,
  POWERSHELL_COMMAND,
} from './powerShellWrapper';
import { DEFAULT_TIMEOUT_MS, ScriptChannel } from './ScriptChannel';
import { ScriptSession } from './ScriptSession';
import { SudoAuthenticator } from './SudoAuthenticator';
import type { SudoPasswordPrompt } from './SudoAuthenticator';
import type { CommandOptions, ScriptConnection, ScriptOptions, ScriptResult } from './types';
import { buildJobScript, SHELL_COMMAND } from './wrapperScripts';

function ignoreEvent(): void {}

/** Runs scripts on servers. */
export class ScriptRunner {
  private readonly sudo: SudoAuthenticator;

  constructor(
    private readonly crypto: Pick<WebCrypto, 'randomUUID'>,
    requestSudoPassword: SudoPasswordPrompt,
  ) {
    this.sudo = new SudoAuthenticator(requestSudoPassword);
  }

  /**
   * Runs a POSIX script in `sh`, whatever the login shell is and whatever its rc files print. A
   * non-zero exit code resolves. A cancel, a timeout or a lost connection ends its processes.
   *
   * Rejects with `cancelled`, `commandTimedOut`, `commandInterrupted`, `connectionLost`,
   * `shellUnavailable`, `sudoRejected` or `sudoUnavailable`.
   */
  runScript(
    connection: ScriptConnection,
    script: string,
    options: ScriptOptions = {},
  ): Promise<ScriptResult> {
    return this.runOnChannel(connection, SHELL_COMMAND, options, async channel => {
      const jobScript = buildJobScript(channel.token, script, options);
      const answerAskpass = this.sudo.createAskpassResponder(channel);
      if (options.sudo === 'wholeScript') {
        await this.sudo.startRootShell(channel);
      }
      channel.write(jobScript);
      await channel.readFirstMarker();
      let marker = await channel.readMarker();
      while (marker?.name === 'askpass') {
        await answerAskpass(marker.value);
        marker = await channel.readMarker();
      }
      return marker && Number(marker.value);
    });
  }

  /** Runs a script in Windows PowerShell. It resolves and rejects like `runScript`. */
  runPowerShell(
    connection: ScriptConnection,
    script: string,
    options: CommandOptions = {},
  ): Promise<ScriptResult> {
    return this.runOnChannel(connection, POWERSHELL_COMMAND, options, async channel => {
      channel.write(buildPowerShellInput(channel.token, script));
      channel.endInput();
      const processId = Number((await channel.readFirstMarker()).value);
      try {
        await channel.readMarker();
      } catch (error) {
        const listener = { onStdout: ignoreEvent, onStderr: ignoreEvent, onClose: ignoreEvent };
        connection.openExec(buildTaskKillCommand(processId), listener).catch(ignoreEvent);
        throw error;
      }
      return channel.exit?.exitCode ?? null;
    });
  }

  /** Opens a shell for frequent small scripts. Aborting `signal` closes it. */
  async openScriptSession(
    connection: ScriptConnection,
    signal?: AbortSignal,
  ): Promise<ScriptSession> {
    const session = new ScriptSession({ connection, token: this.crypto.randomUUID(), signal });
    await session.open();
    return session;
  }

  forgetSudoPasswords(): void {
    this.sudo.forgetPasswords();
  }

  /** `runJob` resolves the exit code, or null if the channel closed without one. */
  private async runOnChannel(
    connection: ScriptConnection,
    command: string,
    options: CommandOptions,
    runJob: (channel: ScriptChannel) => Promise<number | null>,
  ): Promise<ScriptResult> {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, signal } = options;
    const capture = new OutputCapture(options);
    const channel = new ScriptChannel({
      connection,
      signal,
      token: this.crypto.randomUUID(),
      onOutput: (streamName, bytes) => capture.appendBytes(streamName, bytes),
    });
    try {
      await channel.open(command, { isLongLived: timeoutMs === null });
      channel.timer.setTimeout(timeoutMs);
      const exitCode = await runJob(channel);
      if (exitCode === null) {
        throw new AppError('commandInterrupted', 'the channel closed before the script ended');
      }
      return capture.buildResult(exitCode);
    } finally {
      channel.close();
    }
  }
}
