import pLimit from 'p-limit';
import type { LimitFunction } from 'p-limit';
import { encodeUtf8 } from '../../utils/bytes';
import { AppError } from '../../utils/errors/AppError';
import { DEFAULT_TIMEOUT_MS, ScriptChannel } from './ScriptChannel';
import type { ScriptConnection } from './types';
import { buildRootShellScript, buildSudoValidationScript, SHELL_COMMAND } from './wrapperScripts';

export type SudoPasswordPrompt = (
  serverId: string,
  wasRejected: boolean,
  signal: AbortSignal,
) => Promise<string>;

interface SudoState {
  /** Holds only a password that sudo has accepted. */
  password: string | null;
  /** One script authenticates at a time, so that concurrent ones share one prompt. */
  runExclusive: LimitFunction;
}

/** Older versions of sudo read no more than this, and leave the rest on stdin. */
const MAX_PASSWORD_BYTES = 255;

/** PAM delays a failure by a few seconds, and sudo can wait for DNS or a directory server. */
const VERDICT_TIMEOUT_MS = 60_000;

/** Keeps the job's watchdog from using a rejected password to end root's processes. */
const WITHDRAW_PASSWORD_LINE = '\n';

/** What sudo prints when it exits after the last allowed attempt. */
const REJECTION_PATTERN = /incorrect (password|authentication) attempt|authentication fail/i;

/** sudo reads one line. Whatever it left on stdin would reach the root shell as a command. */
function isReadWhole(password: string): boolean {
  return !/[\r\n\0]/.test(password) && encodeUtf8(password).length <= MAX_PASSWORD_BYTES;
}

function createSudoError(channel: ScriptChannel): AppError {
  const message = `sudo exited with code ${channel.exit?.exitCode}`;
  // A refusal quotes the wrapper's command, which means nothing to the user.
  const detail = channel.takeStartupText().replace(/'\S*sh -c .*'/, 'a shell');
  return REJECTION_PATTERN.test(detail)
    ? new AppError('sudoRejected', message)
    : new AppError('sudoUnavailable', message, { detail });
}

/** Answers sudo's password prompts, and remembers an accepted password for its connection. */
export class SudoAuthenticator {
  private readonly states = new Map<ScriptConnection, SudoState>();

  constructor(private readonly requestPassword: SudoPasswordPrompt) {}

  forgetPasswords(): void {
    this.states.forEach(state => (state.password = null));
    this.states.clear();
  }

  /** Resolves when the channel's shell runs as root. */
  async startRootShell(channel: ScriptChannel): Promise<void> {
    channel.write(buildRootShellScript(channel.token));
    await this.answerPrompts(channel);
  }

  /**
   * Returns the function that answers the askpass requests of one script. Askpass does not report
   * a rejection, so sudo first checks the password on a second channel.
   */
  createAskpassResponder(channel: ScriptChannel): (sudoProcessId: string) => Promise<void> {
    let lastProcessId: string | null = null;
    return async sudoProcessId => {
      const state = this.getState(channel.connection);
      if (sudoProcessId === lastProcessId) {
        state.password = null;
        channel.write(WITHDRAW_PASSWORD_LINE);
        throw new AppError('sudoRejected', `sudo process ${sudoProcessId} asked a second time`);
      }
      const checkedPassword = lastProcessId === null ? null : state.password;
      const password =
        checkedPassword ?? (await channel.timer.runPaused(() => this.getCheckedPassword(channel)));
      lastProcessId = sudoProcessId;
      channel.write(`${password}\n`);
    };
  }

  private async getCheckedPassword(scriptChannel: ScriptChannel): Promise<string> {
    const { connection, token, closeSignal } = scriptChannel;
    const channel = new ScriptChannel({ connection, token, signal: closeSignal });
    try {
      // It skips the queue, where the scripts that wait for this password could hold every slot.
      await channel.open(SHELL_COMMAND, { isLongLived: true });
      channel.timer.setTimeout(DEFAULT_TIMEOUT_MS);
      channel.write(buildSudoValidationScript(token));
      const password = await this.answerPrompts(channel);
      if (password === null) {
        throw new AppError('sudoUnavailable', 'sudo -v did not ask for the password');
      }
      return password;
    } catch (error) {
      scriptChannel.assertNotAborted();
      throw error;
    } finally {
      channel.close();
    }
  }

  /** Resolves the accepted password, or null if sudo did not prompt. */
  private async answerPrompts(channel: ScriptChannel): Promise<string | null> {
    await channel.readFirstMarker();
    if (await this.readVerdict(channel)) {
      return null;
    }
    const state = this.getState(channel.connection);
    const authentication = state.runExclusive(() => this.submitPasswords(channel, state));
    return channel.timer.runPaused(() => Promise.race([authentication, channel.rejectOnAbort()]));
  }

  private async submitPasswords(channel: ScriptChannel, state: SudoState): Promise<string> {
    channel.assertNotAborted();
    for (let wasRejected = false; ; wasRejected = true) {
      const password = state.password ?? (await this.promptUser(channel, wasRejected));
      state.password = null;
      if (isReadWhole(password)) {
        channel.takeStartupText();
        channel.write(`${password}\n`);
        if (await this.readVerdict(channel)) {
          state.password = password;
          return password;
        }
      }
    }
  }

  /** Resolves true if sudo proceeds, and false if it prompts. */
  private async readVerdict(channel: ScriptChannel): Promise<boolean> {
    const timer = setTimeout(
      () => channel.close(new AppError('commandTimedOut', 'sudo neither prompted nor proceeded')),
      VERDICT_TIMEOUT_MS,
    );
    const marker = await channel.readMarker().finally(() => clearTimeout(timer));
    if (!marker) {
      throw createSudoError(channel);
    }
    return marker.name === 'sudoReady';
  }

  private async promptUser(channel: ScriptChannel, wasRejected: boolean): Promise<string> {
    const { connection, closeSignal } = channel;
    try {
      const password = await this.requestPassword(connection.serverId, wasRejected, closeSignal);
      // A pasted password often ends in a line break.
      return password.replace(/[\r\n]+$/, '');
    } catch (error) {
      throw channel.exit ? createSudoError(channel) : error;
    }
  }

  private getState(scriptConnection: ScriptConnection): SudoState {
    const connection = scriptConnection.baseConnection ?? scriptConnection;
    let state = this.states.get(connection);
    if (!state) {
      state = { password: null, runExclusive: pLimit(1) };
      this.states.set(connection, state);
      connection.subscribeToClose(() => this.states.delete(connection));
    }
    return state;
  }
}
