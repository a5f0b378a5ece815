import type { AnyAuthMethod, AuthenticationType, KeyboardInteractiveAuthMethod } from 'ssh2';
import type { SshConnectOptions } from '../../../types/ssh';
import { AppError } from '../../../utils/errors/AppError';
import type { ErrorCode } from '../../../utils/errors/errorMessages';
import { isPasswordPrompt } from '../passwordPrompt';

/** OpenSSH's order. With a second factor in PAM, only keyboard-interactive can succeed. */
const METHOD_ORDER = ['publickey', 'keyboard-interactive', 'password'] as const;
type MethodName = (typeof METHOD_ORDER)[number];

type Credentials = Pick<
  SshConnectOptions,
  'username' | 'getPrivateKey' | 'getPassword' | 'answerChallenge'
>;

function describeOfferedMethods(methodNames: AuthenticationType[]): string | undefined {
  if (methodNames.includes('publickey')) {
    return 'It asks for a key.';
  }
  return methodNames.includes('password') ? 'It asks for a password.' : undefined;
}

/** Chooses the methods of one login. The first rejected credential ends it, so none is sent twice. */
export class AuthenticationSequence {
  private readonly triedMethodNames = new Set<MethodName>();
  /** What it means if the current method fails. Null until the method has sent a credential. */
  private rejectionCode: ErrorCode | null = null;

  constructor(
    private readonly credentials: Credentials,
    private readonly onChallengeError: (error: unknown) => void,
  ) {}

  /** `offeredNames` is null before the first request. */
  async selectNextMethod(
    offeredNames: AuthenticationType[] | null,
    wasLastMethodAccepted: boolean,
  ): Promise<AnyAuthMethod> {
    const { username } = this.credentials;
    if (offeredNames === null) {
      return { type: 'none', username };
    }
    if (this.rejectionCode && !wasLastMethodAccepted) {
      throw new AppError(this.rejectionCode, 'the server rejected the credential');
    }
    this.rejectionCode = null;
    if (wasLastMethodAccepted) {
      // AuthenticationMethods can list it twice, for a password and then a code.
      this.triedMethodNames.delete('keyboard-interactive');
    }
    for (const name of METHOD_ORDER) {
      if (offeredNames.includes(name) && !this.triedMethodNames.has(name)) {
        this.triedMethodNames.add(name);
        const method = await this.prepareMethod(name);
        if (method) {
          return method;
        }
      }
    }
    throw new AppError('loginMethodUnavailable', `no credential for [${offeredNames}]`, {
      detail: describeOfferedMethods(offeredNames),
    });
  }

  /** At MaxAuthTries, OpenSSH disconnects instead of rejecting the credential. */
  findRejectionCode(disconnection: Error): ErrorCode | null {
    return /too many authentication failures/i.test(disconnection.message)
      ? this.rejectionCode
      : null;
  }

  private async prepareMethod(type: MethodName): Promise<AnyAuthMethod | null> {
    const { username } = this.credentials;
    if (type === 'keyboard-interactive') {
      return { type, username, prompt: this.handleChallenge };
    }
    if (type === 'publickey') {
      const key = await this.credentials.getPrivateKey();
      if (key === null) {
        return null;
      }
      this.rejectionCode = 'loginKeyRejected';
      return { type, username, key };
    }
    const password = await this.credentials.getPassword();
    if (password === null) {
      return null;
    }
    this.rejectionCode = 'loginPasswordRejected';
    return { type, username, password };
  }

  /** ssh2 itself answers a round that has no prompts. */
  private readonly handleChallenge: KeyboardInteractiveAuthMethod['prompt'] = (
    name,
    instructions,
    _language,
    serverPrompts,
    sendAnswers,
  ) => {
    const prompts = serverPrompts.map(({ prompt, echo }) => ({ text: prompt, isEchoed: !!echo }));
    const isPasswordOnly = this.rejectionCode === null && prompts.every(isPasswordPrompt);
    this.rejectionCode = isPasswordOnly ? 'loginPasswordRejected' : 'loginAnswerRejected';
    this.credentials
      .answerChallenge({ name, instructions, prompts })
      .then(sendAnswers)
      .catch(this.onChallengeError);
  };
}
