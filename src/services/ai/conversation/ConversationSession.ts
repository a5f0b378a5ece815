import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  AssistantMessageStatus,
  Conversation,
  ConversationPurpose,
  UserMessage,
} from '../../../types/ai';
import type { PlatformServices } from '../../../types/platformServices';
import { AppError, hasErrorCode } from '../../../utils/errors/AppError';
import type { LlmClient, StopReason } from '../llm/types';
import type { ProviderRegistry } from '../providers/ProviderRegistry';
import { endsInsideFence } from '../reply/markdownBlocks';
import { removeReasoning } from '../reply/reasoning';
import type { ConversationArchive } from './ConversationArchive';
import { prepareOutgoingText } from './outgoingText';
import type { PreparedRequest, RequestOptions, RequestPreparer } from './RequestPreparer';
import { buildSentRequest, type SentRequest } from './sentRequest';
import { TokenBuffer } from './TokenBuffer';

/** Two lines of a row in the conversation list. */
const MAX_TITLE_LENGTH = 100;
/** Ends a self-hosted model that repeats itself forever. Real answers, with reasoning, are far shorter. */
export const MAX_REPLY_LENGTH = 200_000;

export interface SessionDependencies {
  llm: LlmClient;
  providers: ProviderRegistry;
  preparer: RequestPreparer;
  archive: ConversationArchive;
  platform: Pick<PlatformServices, 'crypto' | 'clock'>;
}

export interface SessionSubject {
  /** A conversation without a server is not stored. */
  serverId: string | null;
  purpose: ConversationPurpose;
  /** A stored conversation to continue. */
  savedConversation?: Conversation;
}

export interface MessageDraft {
  text: string;
  /** Raw server output. It is stripped, redacted and truncated before it is sent. */
  attachment?: string;
  /** Names a new conversation in the history. Defaults to `text`. */
  title?: string;
}

export interface SessionState {
  conversation: Conversation;
  /** True from a call to send until its reply ends. */
  isBusy: boolean;
  /** Why the last request failed, or null. */
  error: unknown;
  sentRequest: SentRequest | null;
}

/** Does not trust `complete` for a reply that ends inside a code block, where a command may be cut. */
function verifyStopReason(stopReason: StopReason, content: string): StopReason {
  if (stopReason === 'complete' && content === '') {
    throw new AppError('replyEmpty', 'completion has no text outside its reasoning');
  }
  return endsInsideFence(content) ? 'truncated' : stopReason;
}

/** One open conversation. Every AI request of the app goes through `sendMessage`. */
export class ConversationSession {
  readonly store: StoreApi<SessionState>;
  private activeRequest: AbortController | null = null;
  /** A message for which the user declined setup or consent, and the conversation before it. */
  private unsentRequest: { history: Conversation; message: UserMessage } | null = null;

  constructor(
    private readonly subject: SessionSubject,
    private readonly dependencies: SessionDependencies,
  ) {
    this.store = createStore(() => this.createInitialState(subject.savedConversation));
  }

  /** Resolves true as soon as the request starts, and false if nothing was sent. */
  sendMessage(draft: MessageDraft, options: RequestOptions): Promise<boolean> {
    const { conversation } = this.store.getState();
    const title =
      conversation.title ||
      prepareOutgoingText(draft.title ?? draft.text)
        .text.replace(/\s+/g, ' ')
        .trim()
        .slice(0, MAX_TITLE_LENGTH);
    return this.startRequest({ ...conversation, title }, this.createUserMessage(draft), options);
  }

  /** Sends the last message again. The new reply replaces the previous one. */
  async retryRequest(options: RequestOptions): Promise<boolean> {
    if (this.unsentRequest) {
      return this.startRequest(this.unsentRequest.history, this.unsentRequest.message, options);
    }
    const { conversation } = this.store.getState();
    const message = conversation.messages.at(-2);
    if (message?.role !== 'user') {
      return false;
    }
    return this.startRequest(
      { ...conversation, messages: conversation.messages.slice(0, -2) },
      message,
      options,
    );
  }

  stopReply(): void {
    this.activeRequest?.abort();
    if (this.unsentRequest) {
      // The wait for the server's facts cannot be aborted, so the request is abandoned instead.
      this.activeRequest = null;
      this.store.setState({ isBusy: false });
    }
  }

  /** Begins a new conversation. The previous one stays in the history. */
  resetConversation(): void {
    this.stopReply();
    this.activeRequest = null;
    this.unsentRequest = null;
    this.store.setState(this.createInitialState());
  }

  private createInitialState(savedConversation?: Conversation): SessionState {
    const { crypto, clock } = this.dependencies.platform;
    const conversation = savedConversation ?? {
      id: crypto.randomUUID(),
      serverId: this.subject.serverId,
      purpose: this.subject.purpose,
      title: '',
      systemPrompt: '',
      messages: [],
      recipient: null,
      updatedAt: clock.getTime(),
    };
    const sentRequest =
      conversation.recipient && buildSentRequest(conversation, conversation.recipient);
    return { conversation, sentRequest, isBusy: false, error: null };
  }

  private createUserMessage(draft: MessageDraft): UserMessage {
    const content = prepareOutgoingText(draft.text);
    const attachment = prepareOutgoingText(draft.attachment ?? '');
    return {
      role: 'user',
      content: content.text.trim(),
      attachment: attachment.text.trimEnd() || null,
      redactionCount: content.redactionCount + attachment.redactionCount,
      isTruncated: content.isTruncated || attachment.isTruncated,
      createdAt: this.dependencies.platform.clock.getTime(),
    };
  }

  private async startRequest(
    history: Conversation,
    message: UserMessage,
    options: RequestOptions,
  ): Promise<boolean> {
    if (this.store.getState().isBusy) {
      return false;
    }
    const controller = new AbortController();
    this.activeRequest = controller;
    this.unsentRequest = { history, message };
    this.store.setState({ isBusy: true, error: null });
    try {
      const request = await this.dependencies.preparer.prepareRequest(
        history,
        message,
        options,
        controller.signal,
      );
      this.unsentRequest = null;
      void this.streamReply(request, controller);
      return true;
    } catch (error) {
      this.publishState(controller, {
        isBusy: false,
        error: hasErrorCode(error, 'cancelled') ? null : error,
      });
      return false;
    }
  }

  private async streamReply(
    { provider, conversation, sentRequest }: PreparedRequest,
    controller: AbortController,
  ): Promise<void> {
    const { llm, providers, archive, platform } = this.dependencies;
    const createdAt = platform.clock.getTime();
    const buffer = new TokenBuffer(() =>
      this.publishState(controller, { conversation: appendReply('streaming') }),
    );

    const appendReply = (status: AssistantMessageStatus): Conversation => ({
      ...conversation,
      updatedAt: createdAt,
      messages: [
        ...conversation.messages,
        { role: 'assistant', content: removeReasoning(buffer.text), status, createdAt },
      ],
    });
    const saveReply = (status: AssistantMessageStatus, error: unknown = null): void => {
      const updatedConversation = appendReply(status);
      this.publishState(controller, {
        conversation: updatedConversation,
        sentRequest,
        error,
        isBusy: status === 'streaming',
      });
      archive
        .saveConversation(updatedConversation)
        .catch(saveError => this.publishState(controller, { error: saveError }));
    };
    const handleToken = (token: string): void => {
      buffer.appendToken(token);
      if (buffer.text.length > MAX_REPLY_LENGTH) {
        controller.abort();
      }
    };

    saveReply('streaming');
    try {
      const stopReason = await llm.streamCompletion({
        endpoint: await providers.resolveEndpoint(provider),
        model: provider.model,
        prompt: sentRequest.prompt,
        signal: controller.signal,
        onToken: handleToken,
      });
      saveReply(verifyStopReason(stopReason, removeReasoning(buffer.text)));
    } catch (error) {
      if (controller.signal.aborted) {
        saveReply(buffer.text.length > MAX_REPLY_LENGTH ? 'truncated' : 'cancelled');
      } else {
        saveReply('failed', error);
      }
    } finally {
      buffer.dispose();
    }
  }

  /** Ignores a request that a reset or a newer request has replaced. */
  private publishState(controller: AbortController, changes: Partial<SessionState>): void {
    if (this.activeRequest === controller) {
      this.store.setState(changes);
    }
  }
}
