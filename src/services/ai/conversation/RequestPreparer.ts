import type { AiProvider, Conversation, UserMessage } from '../../../types/ai';
import { AppError } from '../../../utils/errors/AppError';
import type { CoreServices } from '../../createCoreServices';
import type { RemoteServices } from '../../remote/createRemoteServices';
import type { ServerFacts } from '../../remote/factScripts';
import type { SshServices } from '../../ssh/createSshServices';
import { getOrigin } from '../providers/baseUrl';
import type { ProviderRegistry } from '../providers/ProviderRegistry';
import { prepareOutgoingText } from './outgoingText';
import { buildSentRequest, type SentRequest } from './sentRequest';
import { buildSystemPrompt, DEFAULT_INSTRUCTIONS } from './systemPrompts';

/** The questions that a request may need to ask the user. */
export interface RequestPrompts {
  /** Resolves when the user leaves provider setup, with or without a provider. */
  requestProviderSetup(): Promise<void>;
  requestConsent(request: SentRequest): Promise<boolean>;
}

export interface RequestOptions extends RequestPrompts {
  /** Replaces the default instructions of the conversation's purpose. */
  instructions?: string;
}

export interface PreparedRequest {
  provider: AiProvider;
  /** Ends with the new user message. */
  conversation: Conversation;
  sentRequest: SentRequest;
}

function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AppError('cancelled', 'request was cancelled before it was sent');
  }
}

/** The steps before anything leaves the device: provider setup, the system prompt and consent. */
export class RequestPreparer {
  constructor(
    private readonly providers: ProviderRegistry,
    private readonly services: Pick<
      CoreServices & SshServices & RemoteServices,
      'servers' | 'connections' | 'serverFacts'
    >,
  ) {}

  /** Rejects with `providerMissing` or `cancelled` if the user declines setup or consent. */
  async prepareRequest(
    history: Conversation,
    message: UserMessage,
    options: RequestOptions,
    signal: AbortSignal,
  ): Promise<PreparedRequest> {
    const provider = await this.requireProvider(options);
    const recipient = {
      label: provider.label,
      model: provider.model,
      origin: getOrigin(provider.baseUrl),
    };
    const conversation: Conversation = {
      ...history,
      recipient,
      systemPrompt: await this.resolveSystemPrompt(history, options.instructions),
      messages: [...history.messages, message],
    };
    const sentRequest = buildSentRequest(conversation, recipient);
    assertNotCancelled(signal);
    if (!this.providers.hasConsent(provider)) {
      if (!(await options.requestConsent(sentRequest))) {
        throw new AppError('cancelled', 'user declined to send the request');
      }
      await this.providers.recordConsent(provider);
      assertNotCancelled(signal);
    }
    return { provider, conversation, sentRequest };
  }

  private async requireProvider(prompts: RequestPrompts): Promise<AiProvider> {
    if (!this.providers.findDefaultProvider()) {
      await prompts.requestProviderSetup();
    }
    const provider = this.providers.findDefaultProvider();
    if (!provider) {
      throw new AppError('providerMissing', 'provider setup ended without a provider');
    }
    return provider;
  }

  private async resolveSystemPrompt(
    { serverId, purpose, systemPrompt }: Conversation,
    instructions?: string,
  ): Promise<string> {
    // A reopened conversation continues with the instructions that it began with.
    if (instructions === undefined && systemPrompt !== '') {
      return systemPrompt;
    }
    const server = serverId === null ? undefined : this.services.servers.findRecord(serverId);
    const context = server
      ? { osFamily: server.osFamily, facts: await this.findFacts(server.id) }
      : null;
    return prepareOutgoingText(
      buildSystemPrompt(instructions ?? DEFAULT_INSTRUCTIONS[purpose], context),
    ).text;
  }

  /** Waits for the server only after its first login, and never starts a login. */
  private async findFacts(serverId: string): Promise<ServerFacts | undefined> {
    const { connections, serverFacts } = this.services;
    const knownFacts = serverFacts.store.getState().factsByServerId[serverId];
    const isConnected =
      connections.store.getState().statesByServerId[serverId]?.status === 'connected';
    if (knownFacts || !isConnected) {
      return knownFacts;
    }
    try {
      const lease = await connections.acquireConnection(serverId, { canPrompt: false });
      return await serverFacts.getFacts(lease.connection).finally(() => lease.release());
    } catch {
      // An SFTP-only account has no facts. The prompt then names only the OS family.
      return undefined;
    }
  }
}
