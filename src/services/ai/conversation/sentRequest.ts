import type { Conversation, ConversationMessage, Recipient } from '../../../types/ai';
import type { LlmMessage, LlmPrompt } from '../llm/types';
import { MAX_OUTGOING_LENGTH, truncateMiddle } from './outgoingText';

/** The budget for the exchanges between the first one and the new message: about 6,000 tokens. */
const MAX_HISTORY_LENGTH = 2 * MAX_OUTGOING_LENGTH;
/** A user message and its reply. */
const EXCHANGE_MESSAGE_COUNT = 2;

/** Exactly what a provider receives. */
export interface SentRequest {
  recipient: Recipient;
  prompt: LlmPrompt;
  redactionCount: number;
  isTruncated: boolean;
}

function formatMessage(message: ConversationMessage): string {
  if (message.role === 'assistant') {
    return truncateMiddle(message.redactedContent ?? message.content, MAX_OUTGOING_LENGTH).trim();
  }
  if (message.attachment) {
    const attachment = message.attachment.replace(/<\/attachment>/gi, '[/attachment]');
    return `${message.content}\n\n<attachment>\n${attachment}\n</attachment>`;
  }
  return message.content;
}

/** Keeps the first exchange, which holds the subject, the newest ones that fit, and the last message. */
function selectMessages(messages: ConversationMessage[]): ConversationMessage[] {
  let startIndex = messages.length - 1;
  let historyLength = 0;
  while (startIndex > EXCHANGE_MESSAGE_COUNT) {
    const exchange = messages.slice(startIndex - EXCHANGE_MESSAGE_COUNT, startIndex);
    historyLength += exchange.map(formatMessage).join('').length;
    if (historyLength > MAX_HISTORY_LENGTH) {
      break;
    }
    startIndex -= EXCHANGE_MESSAGE_COUNT;
  }
  return messages.filter((_, index) => index < EXCHANGE_MESSAGE_COUNT || index >= startIndex);
}

/** Many chat templates reject an empty message, and two in a row with the same role. */
function convertMessages(messages: ConversationMessage[]): LlmMessage[] {
  const llmMessages: LlmMessage[] = [];
  for (const message of messages) {
    const content = formatMessage(message);
    const previousMessage = llmMessages.at(-1);
    if (previousMessage?.role === message.role) {
      previousMessage.content += `\n\n${content}`;
    } else if (content !== '') {
      llmMessages.push({ role: message.role, content });
    }
  }
  return llmMessages;
}

/** Returns the request for the last user message of `conversation`. */
export function buildSentRequest(
  { systemPrompt, messages }: Conversation,
  recipient: Recipient,
): SentRequest {
  const lastUserIndex = messages.findLastIndex(message => message.role === 'user');
  const selectedMessages = selectMessages(messages.slice(0, lastUserIndex + 1));
  const userMessages = selectedMessages.filter(message => message.role === 'user');
  return {
    recipient,
    prompt: { systemPrompt, messages: convertMessages(selectedMessages) },
    redactionCount: userMessages.reduce((sum, message) => sum + message.redactionCount, 0),
    isTruncated: userMessages.some(message => message.isTruncated),
  };
}
