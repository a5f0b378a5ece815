import type { Server } from '../../types/server';
import type { AuthenticationChallenge } from '../../types/ssh';
import { AppError } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import { isCodePrompt, isPasswordPrompt } from './passwordPrompt';
import type { PromptRequest } from './PromptQueue';

/** Supplies the credentials of one login: saved ones where they apply, otherwise the user's answers. */
export class LoginCredentials {
  private readonly privateKeyEnc: string | null = null;
  private hasSentKey = false;
  private hasSentSavedPassword = false;

  constructor(
    private readonly server: Server,
    private readonly services: Pick<CoreServices, 'sshKeys' | 'storage'>,
    private readonly askUser: (request: PromptRequest) => Promise<string[]>,
  ) {
    if (server.authType === 'key') {
      const key = services.sshKeys.findRecord(server.keyId ?? '');
      if (!key) {
        throw new AppError('loginKeyMissing', `no key has the ID ${server.keyId}`);
      }
      this.privateKeyEnc = key.privateKeyEnc;
    }
  }

  async getPrivateKey(): Promise<string | null> {
    if (this.privateKeyEnc === null) {
      return null;
    }
    this.hasSentKey = true;
    return this.services.storage.secrets.decryptSecret(this.privateKeyEnc);
  }

  async getPassword(): Promise<string> {
    this.assertKeyWasSent();
    const savedPassword = await this.takeSavedPassword();
    if (savedPassword !== null) {
      return savedPassword;
    }
    const { name: serverName, username } = this.server;
    const [password] = await this.askUser({ kind: 'password', serverName, username });
    return password;
  }

  async answerChallenge(challenge: AuthenticationChallenge): Promise<string[]> {
    this.assertKeyWasSent();
    const passwordIndex = challenge.prompts.findIndex(isPasswordPrompt);
    const savedPassword = passwordIndex === -1 ? null : await this.takeSavedPassword();
    if (savedPassword === null) {
      return this.askChallenge(challenge);
    }
    const prompts = challenge.prompts.filter((_prompt, index) => index !== passwordIndex);
    const answers = await this.askChallenge({ ...challenge, prompts });
    return [...answers.slice(0, passwordIndex), savedPassword, ...answers.slice(passwordIndex)];
  }

  private async askChallenge(challenge: AuthenticationChallenge): Promise<string[]> {
    if (challenge.prompts.length === 0) {
      return [];
    }
    const { name: serverName, username } = this.server;
    const answers = await this.askUser({ kind: 'challenge', serverName, username, challenge });
    // Authenticator apps display and copy a code as "123 456".
    return answers.map((answer, index) =>
      isCodePrompt(challenge.prompts[index]) && /^[\d\s]+$/.test(answer)
        ? answer.replace(/\s/g, '')
        : answer,
    );
  }

  /** Resolves the saved password only once: a server that asks again has rejected it. */
  private async takeSavedPassword(): Promise<string | null> {
    if (this.server.secretEnc === null || this.hasSentSavedPassword) {
      return null;
    }
    this.hasSentSavedPassword = true;
    return this.services.storage.secrets.decryptSecret(this.server.secretEnc);
  }

  /** With key login, a password or code is a second factor and never a fallback. */
  private assertKeyWasSent(): void {
    if (this.privateKeyEnc !== null && !this.hasSentKey) {
      throw new AppError('loginMethodUnavailable', 'the server does not offer publickey', {
        detail: 'It asks for a password.',
      });
    }
  }
}
