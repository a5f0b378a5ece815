import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { parseCommandProposal } from '../../services/ai/reply/commandProposal';
import type { CommandTarget } from '../../types/commandTarget';
import { CommandReviewCard } from './CommandReviewCard';
import { MarkdownAnswer } from './MarkdownAnswer';
import { PanelCard, PanelCardHeader } from './PanelCard';
import { PrivacyNotice } from './PrivacyNotice';
import { ReplyStatus } from './ReplyStatus';
import type { ConversationController } from './useConversation';

/** Below this window width, in points, the full title pushes the risk badge to a second line. */
const MIN_FULL_TITLE_WIDTH = 375;

interface Props {
  conversation: ConversationController;
  target: CommandTarget;
  onClose(): void;
}

/** The last reply in Ask AI: a review card for one command, and Markdown for anything else. */
export function AskAiReply({ conversation, target, onClose }: Props): ReactNode {
  const { messages, reply, sentRequest, dialect } = conversation;
  const proposal = useMemo(() => reply && parseCommandProposal(reply.content), [reply]);
  const question = messages.findLast(message => message.role === 'user');
  const subtitle = question && `“${question.content}”`;
  const title = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH ? 'Review' : 'Review command';
  const notice = <PrivacyNotice sentRequest={sentRequest} />;

  if (reply && proposal) {
    return (
      <CommandReviewCard
        command={proposal.command}
        language={proposal.language}
        explanation={proposal.explanation}
        suggestedLevel={proposal.suggestedLevel}
        replyStatus={reply.status}
        dialect={dialect}
        target={target}
        title={title}
        icon={Sparkles}
        subtitle={subtitle}
        notice={notice}
        onClose={onClose}
        onSent={onClose}
      >
        {proposal.notes !== '' && <MarkdownAnswer text={proposal.notes} status={reply.status} />}
        <ReplyStatus conversation={conversation} />
      </CommandReviewCard>
    );
  }
  return (
    <PanelCard isAccented>
      <PanelCardHeader title="Ask AI" icon={Sparkles} subtitle={subtitle} onClose={onClose} />
      {reply?.content ? (
        <MarkdownAnswer
          text={reply.content}
          status={reply.status}
          target={target}
          dialect={dialect}
        />
      ) : null}
      <ReplyStatus conversation={conversation} />
      {notice}
    </PanelCard>
  );
}
