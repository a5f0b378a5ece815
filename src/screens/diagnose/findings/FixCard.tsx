import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CommandReviewCard } from '../../../components/ai/CommandReviewCard';
import type { MessageDraft } from '../../../services/ai/conversation/ConversationSession';
import type { CommandBlock } from '../../../services/ai/reply/answerBlocks';
import type { FixRun, FixRunner } from '../../../services/diagnose/FixRunner';
import type { AssistantMessageStatus } from '../../../types/ai';
import type { CommandTarget } from '../../../types/commandTarget';
import { FixOutput } from './FixOutput';

/** What every fix of one reply shares. */
export interface FixContext {
  fixes: FixRunner;
  /** Receives a fix that the user inserts. */
  terminalTarget: CommandTarget;
  replyStatus: AssistantMessageStatus;
  canSendFollowUp: boolean;
  sendFollowUp(draft: MessageDraft): void;
}

interface Props {
  block: CommandBlock;
  context: FixContext;
  header?: ReactNode;
  children?: ReactNode;
}

function buildExplainDraft({ command, output, exitCode }: FixRun): MessageDraft {
  return {
    text: 'I ran this. What does the result mean?',
    attachment: `$ ${command}\n${output}\nExit code: ${exitCode ?? 'none, it was stopped'}`,
  };
}

/** A review card whose command runs in place. */
export function FixCard({ block, context, header, children }: Props): ReactNode {
  const { fixes, terminalTarget, replyStatus, canSendFollowUp, sendFollowUp } = context;
  const proposal = block.code;
  const run = useStore(fixes.store, state => state.runsByProposal.get(proposal));
  const target = useMemo(
    (): CommandTarget => ({
      ...terminalTarget,
      runCommand: command => fixes.runFix(proposal, command).then(() => true),
    }),
    [fixes, proposal, terminalTarget],
  );
  return (
    <CommandReviewCard
      title="Suggested command"
      command={proposal}
      language={block.language}
      suggestedLevel={block.suggestedLevel}
      dialect="posix"
      replyStatus={replyStatus}
      target={target}
      header={header}
      isInSection={header !== undefined}
    >
      {run && (
        <FixOutput
          run={run}
          wasEdited={run.command !== proposal.trim()}
          canExplain={canSendFollowUp}
          onStop={() => fixes.stopFix(proposal)}
          onExplain={() => sendFollowUp(buildExplainDraft(run))}
        />
      )}
      {children}
    </CommandReviewCard>
  );
}
