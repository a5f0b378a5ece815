import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { removeHiddenCharacters } from '../../services/ai/hiddenCharacters';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { AssistantMessage, UserMessage } from '../../types/ai';
import type { CommandTarget } from '../../types/commandTarget';
import { AppText, Button, Row, StatusDot } from '../ui';
import { MarkdownAnswer } from './MarkdownAnswer';
import { ReplyStatus } from './ReplyStatus';
import type { ConversationController } from './useConversation';

interface Props {
  conversation: ConversationController;
  target: CommandTarget;
  /** Skips the messages that the screen shows in another form. */
  startIndex?: number;
}

function Question({ message }: { message: UserMessage }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <AppText selectable>{message.content}</AppText>
      {message.attachment ? (
        <AppText variant="monospaceSmall" color="foregroundSecondary" numberOfLines={3}>
          {message.attachment}
        </AppText>
      ) : null}
    </View>
  );
}

function Answer({
  message,
  conversation,
  target,
}: Props & { message: AssistantMessage }): ReactNode {
  const styles = useStyles();
  const copyText = useCopyText();
  const { content, status } = message;
  if (content === '') {
    return null;
  }
  const canRetry = message === conversation.reply && status === 'complete' && !conversation.isBusy;
  return (
    <View style={styles.answer}>
      <MarkdownAnswer
        text={content}
        status={status}
        target={target}
        dialect={conversation.dialect}
      />
      {status === 'streaming' ? (
        <StatusDot tone="primary" />
      ) : (
        <Row>
          <Button
            label="Copy"
            accessibilityLabel="Copy answer"
            icon={Copy}
            isCompact
            onPress={() => copyText(removeHiddenCharacters(content))}
          />
          {canRetry && (
            <Button
              label="Retry"
              icon={RotateCw}
              isCompact
              onPress={() => conversation.retryRequest()}
            />
          )}
        </Row>
      )}
    </View>
  );
}

/** The questions and answers of a conversation, and the status of its last request. */
export function MessageList({ conversation, target, startIndex = 0 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {conversation.messages
        .slice(startIndex)
        .map((message, index) =>
          message.role === 'user' ? (
            <Question key={index} message={message} />
          ) : (
            <Answer key={index} message={message} conversation={conversation} target={target} />
          ),
        )}
      <ReplyStatus conversation={conversation} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.lg },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
  answer: { gap: spacing.md },
}));
