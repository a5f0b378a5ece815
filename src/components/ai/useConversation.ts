import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { ShellDialect } from '../../services/ai/commandRisk';
import type {
  ConversationSession,
  MessageDraft,
  SessionState,
  SessionSubject,
} from '../../services/ai/conversation/ConversationSession';
import type { AssistantMessage, ConversationMessage } from '../../types/ai';
import { useRequestPrompts } from './useRequestPrompts';
import { useShellDialect } from './useShellDialect';

interface ConversationOptions extends SessionSubject {
  /** Replaces the purpose's default instructions. The server's facts are appended. */
  systemPrompt?: string;
}

export interface ConversationController extends Omit<SessionState, 'conversation'> {
  /** User messages and their replies, alternating. */
  messages: ConversationMessage[];
  /** The last reply, which grows while it streams. */
  reply: AssistantMessage | null;
  /** How the server parses the commands in a reply. */
  dialect: ShellDialect;
  /** Resolves true as soon as the request starts, and false if nothing was sent. Never rejects. */
  sendMessage(draft: MessageDraft): Promise<boolean>;
  retryRequest(): Promise<boolean>;
  stopReply(): void;
  resetConversation(): void;
}

/** Holds one conversation while the component is mounted. Unmounting stops its reply. */
export function useConversation({
  serverId,
  purpose,
  savedConversation,
  systemPrompt,
}: ConversationOptions): ConversationController {
  const { createConversationSession } = useServices();
  const session = useMemo(
    () => createConversationSession({ serverId, purpose, savedConversation }),
    [createConversationSession, purpose, savedConversation, serverId],
  );
  useEffect(() => () => session.stopReply(), [session]);
  return useConversationSession(session, systemPrompt);
}

/** Controls a conversation that a service owns, and that therefore outlives the component. */
export function useConversationSession(
  session: ConversationSession,
  systemPrompt?: string,
): ConversationController {
  const prompts = useRequestPrompts();
  const actions = useMemo(() => {
    const options = { ...prompts, instructions: systemPrompt };
    return {
      sendMessage: (draft: MessageDraft) => session.sendMessage(draft, options),
      retryRequest: () => session.retryRequest(options),
      stopReply: () => session.stopReply(),
      resetConversation: () => session.resetConversation(),
    };
  }, [prompts, session, systemPrompt]);

  const { conversation, ...state } = useStore(session.store);
  const dialect = useShellDialect(conversation.serverId);
  const lastMessage = conversation.messages.at(-1);
  const reply = lastMessage?.role === 'assistant' ? lastMessage : null;
  return { ...state, ...actions, messages: conversation.messages, reply, dialect };
}
