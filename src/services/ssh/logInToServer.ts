import type { Server } from '../../types/server';
import type { HostKey, SshConnection } from '../../types/ssh';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import { getHostIdentity } from './hostIdentity';
import { LoginCredentials } from './LoginCredentials';
import type { PromptQueue, PromptRequest } from './PromptQueue';
import type { TrustedHostKeys } from './TrustedHostKeys';

export interface LoginServices extends Pick<
  CoreServices,
  'platform' | 'servers' | 'sshKeys' | 'storage'
> {
  prompts: PromptQueue;
  trustedHostKeys: TrustedHostKeys;
}

export interface LoginOptions {
  /** Read at each prompt, since the user can join a login that started in the background. */
  canPrompt(): boolean;
  signal?: AbortSignal;
  onConnectionLost(): void;
}

export interface Login {
  sshConnection: SshConnection;
  hostKey: HostKey;
  close(): void;
}

type AskUser = (request: PromptRequest) => Promise<string[]>;

async function verifyHostKey(
  services: LoginServices,
  server: Server,
  hostKey: HostKey,
  askUser: AskUser,
): Promise<void> {
  const { servers, trustedHostKeys } = services;
  const identity = getHostIdentity(server, servers);
  const knownHost = trustedHostKeys.findKnownHost(identity);
  if (knownHost?.fingerprint === hostKey.fingerprint) {
    return;
  }
  try {
    await askUser({ kind: 'hostKey', endpoint: identity, hostKey, knownHost });
  } catch (error) {
    if (!knownHost) {
      throw error;
    }
    const message = `expected ${knownHost.fingerprint}, received ${hostKey.fingerprint}`;
    throw new AppError('hostKeyChanged', message);
  }
  // A sync or another login can store a key during the prompt. The user has not agreed to replace it.
  if (trustedHostKeys.findKnownHost(identity)?.fingerprint !== knownHost?.fingerprint) {
    return verifyHostKey(services, server, hostKey, askUser);
  }
  await trustedHostKeys.trustHostKey(identity, hostKey);
}

/** iOS reports a denied local network permission as an ordinary socket failure. */
async function identifySocketFailure(
  { platform: { network } }: LoginServices,
  server: Server,
  error: unknown,
): Promise<unknown> {
  if (
    !hasErrorCode(
      error,
      'connectionFailed',
      'connectionTimedOut',
      'hostNotFound',
      'hostUnreachable',
    )
  ) {
    return error;
  }
  if (!network.getState().isConnected) {
    return new AppError('noNetwork', 'the network went down during the login', { cause: error });
  }
  const isDirect = server.jumpServerId === null;
  if (isDirect && (await network.checkLocalNetworkDenied(server.hostname, server.port))) {
    return new AppError('localNetworkDenied', 'iOS blocks the endpoint', { cause: error });
  }
  return error;
}

/** Makes one attempt to log in to `server`, directly or through `jumpConnection`. */
export async function logInToServer(
  services: LoginServices,
  server: Server,
  { canPrompt, signal, onConnectionLost }: LoginOptions,
  jumpConnection?: SshConnection,
): Promise<Login> {
  const promptAbortController = new AbortController();
  const askUser: AskUser = async request => {
    if (!canPrompt()) {
      throw new AppError('loginNeedsUser', `a ${request.kind} prompt is required`);
    }
    return services.prompts.requestAnswers(request, promptAbortController.signal);
  };
  const credentials = new LoginCredentials(server, services, askUser);
  const identity = getHostIdentity(server, services.servers);
  let hostKey!: HostKey;
  try {
    const sshConnection = await services.platform.sshTransport.connect({
      hostname: server.hostname,
      port: server.port,
      username: server.username,
      jumpConnection,
      preferredHostKeyType: services.trustedHostKeys.findKnownHost(identity)?.keyType,
      signal,
      verifyHostKey: presentedKey => {
        hostKey = presentedKey;
        return verifyHostKey(services, server, presentedKey, askUser);
      },
      getPrivateKey: () => credentials.getPrivateKey(),
      getPassword: () => credentials.getPassword(),
      answerChallenge: challenge => credentials.answerChallenge(challenge),
      onConnectionLost,
    });
    return { sshConnection, hostKey, close: () => sshConnection.close() };
  } catch (error) {
    throw await identifySocketFailure(services, server, error);
  } finally {
    // Withdraws a prompt that is still open when the server ends the login.
    promptAbortController.abort();
  }
}
