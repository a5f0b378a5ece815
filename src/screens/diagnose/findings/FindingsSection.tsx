import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MessageList } from '../../../components/ai/MessageList';
import { ReplyStatus } from '../../../components/ai/ReplyStatus';
import { useConversationSession } from '../../../components/ai/useConversation';
import { AppText, Button, ErrorNotice, Notice, SectionHeader } from '../../../components/ui';
import { parseFindings } from '../../../services/diagnose/findings';
import { spacing } from '../../../theme';
import type { CommandTarget } from '../../../types/commandTarget';
import { DeniedProbesNotice } from '../probes/DeniedProbesNotice';
import type { DiagnosisProps } from '../useDiagnosis';
import { BlockList } from './BlockList';
import { FindingCard } from './FindingCard';
import { FindingsPlaceholder } from './FindingsPlaceholder';
import type { FixContext } from './FixCard';
import { formatSeverityCounts } from './severities';

/** The probe report is message 0. */
const FINDINGS_MESSAGE_INDEX = 1;

const PLACEHOLDERS = {
  idle: {
    title: 'Find out what’s wrong',
    message: 'AI reads the probes’ output and suggests fixes. You review each one before it runs.',
  },
  probing: { title: 'Running probes…', message: 'Nothing on the server is changed.' },
  reported: { title: 'Reading the output…', message: 'Findings appear here as they’re written.' },
};

interface Props extends DiagnosisProps {
  terminalTarget: CommandTarget;
  onFollowUp(): void;
}

export function FindingsSection({
  diagnosis,
  prompts,
  terminalTarget,
  onFollowUp,
}: Props): ReactNode {
  const { phase, error } = useStore(diagnosis.store);
  const conversation = useConversationSession(diagnosis.session);
  const { messages, isBusy } = conversation;
  const message = messages.at(FINDINGS_MESSAGE_INDEX);
  const replyText = message?.content ?? '';
  const { leadingBlocks, findings } = useMemo(() => parseFindings(replyText), [replyText]);
  const hasFollowUps = messages.length > FINDINGS_MESSAGE_INDEX + 1;
  const showsPlaceholder = !hasFollowUps && replyText === '' && (phase !== 'reported' || isBusy);
  const isUnsent = phase === 'reported' && messages.length === 0 && !isBusy && !conversation.error;
  const context: FixContext = {
    fixes: diagnosis.fixes,
    terminalTarget,
    replyStatus: message?.role === 'assistant' ? message.status : 'streaming',
    canSendFollowUp: !isBusy,
    sendFollowUp: draft => {
      onFollowUp();
      void conversation.sendMessage(draft);
    },
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Findings"
        accessory={
          <AppText variant="footnote" color="foregroundTertiary">
            {formatSeverityCounts(findings)}
          </AppText>
        }
      />
      {error ? <ErrorNotice error={error} /> : null}
      <DeniedProbesNotice diagnosis={diagnosis} prompts={prompts} />
      {showsPlaceholder && <FindingsPlaceholder {...PLACEHOLDERS[phase]} />}
      {isUnsent && (
        <Notice
          tone="neutral"
          icon={CloudOff}
          title="Nothing was sent"
          message="The probe output is still on this device."
        >
          <Button
            label="Review and send"
            variant="primary"
            isCompact
            onPress={() => conversation.retryRequest()}
          />
        </Notice>
      )}
      <BlockList blocks={leadingBlocks} context={context} />
      {findings.map((finding, index) => (
        <FindingCard key={index} finding={finding} context={context} />
      ))}
      {!showsPlaceholder && !hasFollowUps && <ReplyStatus conversation={conversation} />}
      {hasFollowUps && (
        <View style={styles.followUps}>
          <MessageList
            conversation={conversation}
            target={terminalTarget}
            startIndex={FINDINGS_MESSAGE_INDEX + 1}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  followUps: { marginTop: spacing.sm },
});
