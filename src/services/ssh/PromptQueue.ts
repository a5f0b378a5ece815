import { createStore } from 'zustand/vanilla';
import type { KnownHost } from '../../types/knownHost';
import type { AuthenticationChallenge, HostKey, SshEndpoint } from '../../types/ssh';
import { AppError } from '../../utils/errors/AppError';

interface PromptAccount {
  serverName: string;
  username: string;
}

export interface HostKeyRequest {
  kind: 'hostKey';
  endpoint: SshEndpoint;
  hostKey: HostKey;
  /** The stored key that `hostKey` differs from, or null on first use. */
  knownHost: KnownHost | null;
}

export type CredentialRequest = PromptAccount &
  (
    | { kind: 'password' }
    | { kind: 'challenge'; challenge: AuthenticationChallenge }
    | { kind: 'sudoPassword'; wasRejected: boolean }
  );

export type PromptRequest = HostKeyRequest | CredentialRequest;

export interface PromptControls {
  id: number;
  /** Takes one answer for each field. A host key prompt has none, and submitting trusts the key. */
  submit(answers: string[]): void;
  cancel(): void;
}

export type ConnectionPrompt = PromptRequest & PromptControls;

/** The questions that connections ask the user. Only the first in `store` is shown. */
export class PromptQueue {
  readonly store = createStore<{ prompts: ConnectionPrompt[] }>(() => ({ prompts: [] }));
  private nextId = 1;

  /** Rejects with `cancelled` if the user cancels or `signal` withdraws the prompt. */
  requestAnswers(request: PromptRequest, signal?: AbortSignal): Promise<string[]> {
    return new Promise((resolve, reject) => {
      const id = this.nextId++;
      const removePrompt = (): void => {
        signal?.removeEventListener('abort', cancel);
        this.store.setState(({ prompts }) => ({ prompts: prompts.filter(item => item.id !== id) }));
      };
      const submit = (answers: string[]): void => {
        removePrompt();
        resolve(answers);
      };
      const cancel = (): void => {
        removePrompt();
        reject(new AppError('cancelled', `the ${request.kind} prompt was cancelled`));
      };
      if (signal?.aborted) {
        cancel();
        return;
      }
      signal?.addEventListener('abort', cancel);
      const prompt = { ...request, id, submit, cancel };
      this.store.setState(({ prompts }) => ({ prompts: [...prompts, prompt] }));
    });
  }

  async requestSudoPassword(
    request: PromptAccount & { wasRejected: boolean },
    signal?: AbortSignal,
  ): Promise<string> {
    const [password] = await this.requestAnswers({ kind: 'sudoPassword', ...request }, signal);
    return password;
  }
}
