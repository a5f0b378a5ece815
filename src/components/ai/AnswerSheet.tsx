import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import type { ConversationPurpose } from '../../types/ai';
import type { CommandTarget } from '../../types/commandTarget';
import { formatCount } from '../../utils/format';
import { ConversationSheet } from './ConversationSheet';
import { useConversation, type ConversationController } from './useConversation';

interface Props {
  serverId: string;
  purpose: ConversationPurpose;
  title: string;
  question: string;
  /** The raw output that `question` asks about. */
  attachment: string;
  target: CommandTarget;
  onClose(): void;
}

function describeRequest({
  messages: [firstMessage],
  sentRequest,
}: ConversationController): string | undefined {
  if (!sentRequest || firstMessage?.role !== 'user') {
    return undefined;
  }
  const lineCount = (firstMessage.attachment ?? firstMessage.content).split('\n').length;
  const { label, model } = sentRequest.recipient;
  return `${formatCount(lineCount, 'line')} sent to ${label} · ${model}`;
}

/** Asks `question` once, when it mounts, and streams the answer. A new question needs a new `key`. */
export function AnswerSheet({
  serverId,
  purpose,
  question,
  attachment,
  ...sheetProps
}: Props): ReactNode {
  const conversation = useConversation({ serverId, purpose });
  const sendQuestion = useEffectEvent(() =>
    conversation.sendMessage({ text: question, attachment }),
  );

  // A layout effect starts the request before the sheet could paint its "Nothing was sent" state.
  useLayoutEffect(() => {
    void sendQuestion();
  }, []);

  return (
    <ConversationSheet
      {...sheetProps}
      subtitle={describeRequest(conversation)}
      conversation={conversation}
      startIndex={1}
    />
  );
}
