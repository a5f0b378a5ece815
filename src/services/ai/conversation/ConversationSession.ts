import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  AssistantMessage,
  Conversation,
  ConversationPurpose,
  UserMessage,
} from '../../../types/ai';
import type { PlatformServices } from '../../../types/platformServices';
import { AppError, hasErrorCode } from '../../../utils/errors/AppError';
import type { LlmClient } from '../llm/types';
import type { ProviderRegistry } from '../providers/ProviderRegistry';
import type { ConversationArchive } from './ConversationArchive';
import { prepareOutgoingText, type OutgoingText } from './outgoingText';
import type { PreparedRequest, RequestOptions, RequestPreparer } from './RequestPreparer';
import { buildSentRequest, type SentRequest } from './sentRequest';
import { streamReply } from './streamReply';

/** Two lines of a row in the conversation list. */
const MAX_TITLE_LENGTH = 100;

export interface SessionDependencies {
  llm: LlmClient;
  providers: ProviderRegistry;
  preparer: RequestPreparer;
  archive: ConversationArchive;
  platform: Pick<PlatformServices, 'crypto' | 'clock' | 'backgroundTask'>;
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
  /** Server output. It is stripped, redacted and truncated before it is sent, even if it was before. */
  attachment?: string | OutgoingText;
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

function prepareAttachment(attachment: string | OutgoingText): OutgoingText {
  if (typeof attachment === 'string') {
    return prepareOutgoingText(attachment);
  }
  const { text, redactionCount, isTruncated } = prepareOutgoingText(attachment.text);
  return {
    text,
    redactionCount: attachment.redactionCount + redactionCount,
    isTruncated: attachment.isTruncated || isTruncated,
  };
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
    const attachment = prepareAttachment(draft.attachment ?? '');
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
      void this.receiveReply(request, controller);
      return true;
    } catch (error) {
      this.publishState(controller, {
        isBusy: false,
        error: hasErrorCode(error, 'cancelled') ? null : error,
      });
      return false;
    }
  }

  private async receiveReply(request: PreparedRequest, controller: AbortController): Promise<void> {
    const { clock, backgroundTask } = this.dependencies.platform;
    const createdAt = clock.getTime();
    const appendReply = (reply: Omit<AssistantMessage, 'role' | 'createdAt'>): Conversation => ({
      ...request.conversation,
      updatedAt: createdAt,
      messages: [...request.conversation.messages, { role: 'assistant', createdAt, ...reply }],
    });

    this.saveState(controller, {
      conversation: appendReply({ content: '', status: 'streaming' }),
      sentRequest: request.sentRequest,
    });
    const endBackgroundTask = backgroundTask.beginTask('AI reply');
    const { content, status, error } = await streamReply(
      this.dependencies,
      request,
      controller,
      text =>
        this.publishState(controller, {
          conversation: appendReply({ content: text, status: 'streaming' }),
        }),
    );
    const redactedContent = prepareOutgoingText(content, Infinity).text;
    this.saveState(controller, {
      conversation: appendReply({ content, redactedContent, status }),
      error,
      isBusy: false,
    });
    endBackgroundTask();
  }

  private saveState(
    controller: AbortController,
    changes: Partial<SessionState> & { conversation: Conversation },
  ): void {
    this.publishState(controller, changes);
    this.dependencies.archive.saveConversation(changes.conversation).catch(cause => {
      const error = new AppError('conversationNotSaved', 'saving the conversation failed', {
        cause,
      });
      this.publishState(controller, { error });
    });
  }

  /** Ignores a request that a reset or a newer request has replaced. */
  private publishState(controller: AbortController, changes: Partial<SessionState>): void {
    if (this.activeRequest === controller) {
      this.store.setState(changes);
    }
  }
}
