import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MarkdownAnswer } from '../../../components/ai/MarkdownAnswer';
import { PrivacyNotice } from '../../../components/ai/PrivacyNotice';
import { PromptComposer } from '../../../components/ai/PromptComposer';
import { ReplyStatus } from '../../../components/ai/ReplyStatus';
import { useConversation } from '../../../components/ai/useConversation';
import { CodeBlock } from '../../../components/code/CodeBlock';
import { AppText, Button, Notice, Row, SegmentedControl, Sheet } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { MAX_OUTGOING_LENGTH } from '../../../services/ai/conversation/outgoingText';
import {
  buildGenerationPrompt,
  extractScript,
  restoreSecrets,
  type RestoredScript,
} from '../../../services/snippets/generation';
import { SNIPPET_LANGUAGES } from '../../../services/snippets/languages';
import type { SnippetLanguage } from '../../../types/snippet';
import { formatCount } from '../../../utils/format';
import { ProposalView } from './ProposalView';

const MODES = [
  { value: 'revise', label: 'Revise my script' },
  { value: 'replace', label: 'Write a new one' },
] as const;

interface Props {
  body: string;
  language: SnippetLanguage;
  /** `request` is the user's first message. */
  onAccept(script: string, request: string): void;
  onClose(): void;
}

function describeLostSecrets(lostSecretCount: number): string {
  return `Secrets aren’t sent to the AI, and it changed ${formatCount(lostSecretCount, 'line')} that had one. You would have to put them back yourself.`;
}

export function GenerateSheet({ body, language, onAccept, onClose }: Props): ReactNode {
  const dialogs = useDialogs();
  const conversation = useConversation({
    serverId: null,
    purpose: 'snippet',
    systemPrompt: buildGenerationPrompt(language),
  });
  const { reply, messages, sentRequest, isBusy } = conversation;
  const hasBody = body.trim() !== '';
  const isTooLongToSend = body.length > MAX_OUTGOING_LENGTH;
  const [mode, setMode] = useState<'revise' | 'replace'>(
    hasBody && !isTooLongToSend ? 'revise' : 'replace',
  );
  const revisedBody = mode === 'revise' ? body : '';
  const requests = messages.filter(message => message.role === 'user');
  const wasBodyTruncated = mode === 'revise' && sentRequest?.isTruncated === true;
  const streamedScript = reply && extractScript(reply.content);
  const isComplete = reply?.status === 'complete' && !isBusy;
  const proposal = useMemo(
    () => (isComplete && streamedScript ? restoreSecrets(streamedScript, revisedBody) : null),
    [isComplete, revisedBody, streamedScript],
  );

  async function acceptProposal({ script, lostSecretCount }: RestoredScript): Promise<void> {
    const isConfirmed =
      lostSecretCount === 0 ||
      (await dialogs.confirmAction({
        title: 'Remove secrets from your script?',
        icon: KeyRound,
        message: describeLostSecrets(lostSecretCount),
        confirmLabel: 'Use it anyway',
        isDestructive: true,
      }));
    if (isConfirmed) {
      onAccept(script, requests[0].content);
    }
  }

  const footer = (
    <>
      {proposal && (
        <Row>
          <Button label="Discard" onPress={onClose} />
          <Button
            label={hasBody ? 'Replace my script' : 'Use this script'}
            variant="primary"
            icon={Check}
            onPress={() => acceptProposal(proposal)}
            style={styles.acceptButton}
          />
        </Row>
      )}
      <PromptComposer
        placeholder={
          reply || mode === 'revise' ? 'Describe what to change…' : 'Describe what it should do…'
        }
        autoFocus
        isBusy={isBusy}
        onSend={text =>
          conversation.sendMessage({
            text,
            attachment: messages.length === 0 ? revisedBody : undefined,
          })
        }
        onStop={conversation.stopReply}
      />
    </>
  );

  return (
    <Sheet
      title="Generate with AI"
      subtitle={`${SNIPPET_LANGUAGES[language].label} script`}
      icon={Sparkles}
      hasUnsavedInput
      onClose={onClose}
      footer={footer}
    >
      {messages.length === 0 && hasBody && !isTooLongToSend && (
        <SegmentedControl
          accessibilityLabel="What to generate"
          segments={MODES}
          value={mode}
          onChange={setMode}
          isStretched
        />
      )}
      {isTooLongToSend && (
        <Notice
          tone="neutral"
          icon={Scissors}
          title="Too long to revise"
          message="The AI can read only 12,000 characters, so it writes a new script instead."
        />
      )}
      {wasBodyTruncated && (
        <Notice
          tone="warning"
          icon={Scissors}
          title="The AI saw only a part"
          message="The request was too long to send in full. Check that no lines went missing."
        />
      )}
      <AppText color="foregroundSecondary">
        {requests.length > 0
          ? `“${requests[requests.length - 1].content}”`
          : 'Say what you need, such as “list the 10 largest files in a folder”. Your snippet changes only if you accept the result.'}
      </AppText>
      {proposal && proposal.lostSecretCount > 0 && (
        <Notice
          tone="warning"
          icon={KeyRound}
          title="A secret would be lost"
          message={describeLostSecrets(proposal.lostSecretCount)}
        />
      )}
      {proposal && (
        <ProposalView script={proposal.script} revisedBody={revisedBody} language={language} />
      )}
      {!proposal && streamedScript && <CodeBlock code={streamedScript} language="text" />}
      {isComplete && !streamedScript && (
        <MarkdownAnswer text={reply.content} status={reply.status} />
      )}
      <ReplyStatus conversation={conversation} />
      <PrivacyNotice sentRequest={sentRequest} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  acceptButton: { flex: 1 },
});
