import Check from 'lucide-react-native/icons/check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { radius, spacing, TOUCH_TARGET } from '../../theme';
import type { CommandTarget } from '../../types/commandTarget';
import { AppText, Button, Fill, Row, StatusBadge, Touchable } from '../ui';
import { AskAiReply } from './AskAiReply';
import { PromptComposer } from './PromptComposer';
import { ProviderSwitcher } from './ProviderSwitcher';
import { useConversation } from './useConversation';

/** Leaves some terminal rows visible above a long reply. */
const MAX_HEIGHT_FRACTION = 0.62;
/** Below this height, in points, as above an open keyboard, a review card and the composer do not both fit. */
const MIN_FULL_LAYOUT_HEIGHT = 640;
/** Below this height, the composer fits only without its toolbar. */
const MIN_TOOLBAR_LAYOUT_HEIGHT = 440;

interface Props {
  serverId: string;
  target: CommandTarget;
  /** Called for a request only while the user has turned on "Attach output". */
  getRecentOutput(): string;
  /** Also called after a command was run or inserted. */
  onClose(): void;
}

/** Turns a description into a command to review. Where space is short, the reply shrinks and scrolls. */
export function AskAiPanel({ serverId, target, getRecentOutput, onClose }: Props): ReactNode {
  const conversation = useConversation({ serverId, purpose: 'command' });
  const { isCompact, screenMargin } = useLayout();
  const frameHeight = useSafeAreaFrame().height;
  const maxHeight = frameHeight * MAX_HEIGHT_FRACTION;
  const paddingHorizontal = isCompact ? spacing.sm : screenMargin;
  const [attachesOutput, setAttachesOutput] = useState(false);
  const input = useRef<TextInput>(null);
  const [isComposing, setIsComposing] = useState(false);
  const isComposerCollapsed =
    frameHeight < MIN_FULL_LAYOUT_HEIGHT &&
    conversation.reply !== null &&
    !conversation.isBusy &&
    !isComposing;
  const followUpPlaceholder = isCompact
    ? 'Refine or ask again…'
    : 'Refine this command or describe another…';

  const toolbar = (
    <Row style={styles.toolbar}>
      <ProviderSwitcher />
      <Fill />
      {!isCompact && (
        <AppText variant="footnote" color="foregroundTertiary">
          Nothing runs until you tap Run
        </AppText>
      )}
      <Touchable
        role="switch"
        aria-label="Attach output"
        accessibilityHint="Sends the terminal’s recent output with your request"
        aria-checked={attachesOutput}
        onPress={() => setAttachesOutput(!attachesOutput)}
        style={styles.attachSwitch}
      >
        <StatusBadge
          label="Attach output"
          icon={attachesOutput ? Check : Paperclip}
          tone={attachesOutput ? 'primary' : 'neutral'}
        />
      </Touchable>
    </Row>
  );

  return (
    <View
      role="region"
      aria-label="Ask AI"
      style={[styles.panel, { maxHeight, paddingHorizontal }]}
    >
      <ScrollView
        style={styles.reply}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <AskAiReply conversation={conversation} target={target} onClose={onClose} />
        {isComposerCollapsed && (
          <Button
            label="Refine or ask again"
            variant="accent"
            onPress={() => input.current?.focus()}
          />
        )}
      </ScrollView>
      <View
        aria-hidden={isComposerCollapsed}
        collapsable={false}
        style={isComposerCollapsed && styles.collapsed}
      >
        <PromptComposer
          ref={input}
          onFocus={() => setIsComposing(true)}
          onBlur={() => setIsComposing(false)}
          placeholder={conversation.reply ? followUpPlaceholder : 'Describe what you need…'}
          autoFocus
          toolbar={isComposing && frameHeight < MIN_TOOLBAR_LAYOUT_HEIGHT ? null : toolbar}
          isBusy={conversation.isBusy}
          onSend={text =>
            conversation.sendMessage({
              text,
              attachment: attachesOutput ? getRecentOutput() : undefined,
            })
          }
          onStop={conversation.stopReply}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  reply: { flexGrow: 0, borderRadius: radius.pill },
  // The composer stays mounted, so that it keeps its text and can take the focus.
  collapsed: { height: 0, marginTop: -spacing.sm, overflow: 'hidden' },
  toolbar: { paddingLeft: spacing.lg, paddingRight: 10 },
  attachSwitch: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
