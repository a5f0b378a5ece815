import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing, TOUCH_TARGET } from '../../theme';
import type { CommandTarget } from '../../types/commandTarget';
import { AppText, Button, EmptyState, Icon, Separator, SideSheet, Touchable } from '../ui';
import { MessageList } from './MessageList';
import { PromptComposer } from './PromptComposer';
import { describeRedactions, SentRequestSheet } from './SentRequestView';
import type { ConversationController } from './useConversation';

/** Within this distance of the end, in points, the view follows a streaming answer. */
const FOLLOW_DISTANCE = 48;

interface Props {
  title: string;
  subtitle?: string;
  conversation: ConversationController;
  target: CommandTarget;
  /** The index of the first message to show. */
  startIndex?: number;
  onClose(): void;
}

function ConversationBody({
  conversation,
  target,
  startIndex,
}: Pick<Props, 'conversation' | 'target' | 'startIndex'>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  // The first answer is read from its start. The view follows once the user asks or scrolls to the end.
  const isFollowing = useRef(false);
  const { messages, isBusy, error } = conversation;

  function updateFollowing({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isFollowing.current = isBusy && distanceToEnd < FOLLOW_DISTANCE;
  }

  function stopFollowing(): void {
    isFollowing.current = false;
  }

  function sendFollowUp(text: string): Promise<boolean> {
    isFollowing.current = true;
    return conversation.sendMessage({ text });
  }

  if (messages.length === 0 && !isBusy && !error) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title="Nothing was sent"
        message="The text is still on this device."
      >
        <Button
          label="Review and send"
          variant="primary"
          onPress={() => conversation.retryRequest()}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ScrollView
        ref={scrollView}
        style={styles.fill}
        contentContainerStyle={styles.messages}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onTouchStart={stopFollowing}
        onScrollEndDrag={event => updateFollowing(event.nativeEvent)}
        onMomentumScrollEnd={event => updateFollowing(event.nativeEvent)}
        onContentSizeChange={() =>
          isFollowing.current && scrollView.current?.scrollToEnd({ animated: false })
        }
      >
        <MessageList conversation={conversation} target={target} startIndex={startIndex} />
      </ScrollView>
      {messages.length > 0 && (
        <View style={styles.composer}>
          <PromptComposer
            placeholder="Ask a follow-up…"
            isBusy={isBusy}
            onSend={sendFollowUp}
            onStop={conversation.stopReply}
          />
        </View>
      )}
    </>
  );
}

/** Returns `target`, changed to call `onSent` after it has accepted a command. */
function observeTarget(target: CommandTarget, onSent: () => void): CommandTarget {
  function reportResult(wasSent: boolean): boolean {
    if (wasSent) {
      onSent();
    }
    return wasSent;
  }
  return {
    serverName: target.serverName,
    isConnected: target.isConnected,
    canInsertCommand: command => target.canInsertCommand(command),
    runCommand: command => target.runCommand(command).then(reportResult),
    insertCommand: command => target.insertCommand(command).then(reportResult),
  };
}

/** A conversation in the side sheet, with its privacy summary and a field for follow-ups. */
export function ConversationSheet({
  title,
  subtitle,
  target,
  onClose,
  ...bodyProps
}: Props): ReactNode {
  const { sentRequest } = bodyProps.conversation;
  const [isRequestOpen, setIsRequestOpen] = useState(false);
  const isDocked = useLayout().breakpoint === 'expanded';
  // A sheet that covers the terminal closes, so that the user sees the command run.
  const sheetTarget = useMemo(
    () => (isDocked ? target : observeTarget(target, onClose)),
    [isDocked, onClose, target],
  );
  return (
    <>
      <SideSheet title={title} subtitle={subtitle} icon={Sparkles} onClose={onClose}>
        {sentRequest && (
          <>
            <Touchable onPress={() => setIsRequestOpen(true)} style={styles.privacyRow}>
              <Icon icon={EyeOff} size={16} />
              <AppText variant="detail" color="foregroundSecondary" style={styles.fill}>
                {describeRedactions(sentRequest.redactionCount)} ·{' '}
                <AppText variant="detailStrong" color="primary">
                  View what was sent
                </AppText>
              </AppText>
              <Icon icon={ChevronRight} size={16} color="foregroundTertiary" />
            </Touchable>
            <Separator />
          </>
        )}
        <ConversationBody {...bodyProps} target={sheetTarget} />
      </SideSheet>
      {isRequestOpen && sentRequest && (
        <SentRequestSheet request={sentRequest} onClose={() => setIsRequestOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  privacyRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  messages: { padding: spacing.lg, paddingTop: spacing.md },
  composer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
