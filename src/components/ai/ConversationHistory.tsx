import Activity from 'lucide-react-native/icons/activity';
import Braces from 'lucide-react-native/icons/braces';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { getConversationTitle } from '../../services/ai/conversation/conversationTitle';
import { spacing } from '../../theme';
import type { Conversation } from '../../types/ai';
import type { CommandTarget } from '../../types/commandTarget';
import { formatCount, formatDateTime } from '../../utils/format';
import {
  AppText,
  Button,
  ErrorNotice,
  Fill,
  IconButton,
  ListRow,
  Row,
  Section,
  Spinner,
  Touchable,
} from '../ui';
import { ConversationSheet } from './ConversationSheet';
import { useConversation } from './useConversation';
import { useDefaultProvider } from './useDefaultProvider';
import { useSavedConversations } from './useSavedConversations';

/** The list is inside its screen's scroll view, so it renders one page at a time. */
const PAGE_ROW_COUNT = 20;

const PURPOSES = {
  command: { label: 'Ask AI', icon: SquareTerminal, tone: 'primary' },
  explain: { label: 'Explain', icon: MessageSquareText, tone: 'info' },
  diagnose: { label: 'Diagnose', icon: Stethoscope, tone: 'violet' },
  optimize: { label: 'Recommendations', icon: Activity, tone: 'warning' },
  snippet: { label: 'Snippet', icon: Braces, tone: 'neutral' },
} as const;

interface Props {
  serverId: string;
  target: CommandTarget;
  /** A conversation that the screen already shows. */
  excludedConversationId?: string;
}

interface SavedSheetProps {
  savedConversation: Conversation;
  target: CommandTarget;
  onClose(): void;
}

function SavedConversationSheet({ savedConversation, ...sheetProps }: SavedSheetProps): ReactNode {
  const { serverId, purpose } = savedConversation;
  const conversation = useConversation({ serverId, purpose, savedConversation });
  const provider = useDefaultProvider();
  return (
    <ConversationSheet
      title={PURPOSES[purpose].label}
      subtitle={provider && `Follow-ups go to ${provider.label} · ${provider.model}`}
      conversation={conversation}
      {...sheetProps}
    />
  );
}

/** A section that lists a server's past conversations, to reopen, continue or delete. */
export function ConversationHistory({
  serverId,
  target,
  excludedConversationId,
}: Props): ReactNode {
  const { conversations, platform } = useServices();
  const dialogs = useDialogs();
  const { list, error, reloadList } = useSavedConversations(serverId);
  const [openConversation, setOpenConversation] = useState<Conversation | null>(null);
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);

  const [deleteConversation] = useAsyncAction(async (conversation: Conversation) => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete this conversation?',
      message: `“${getConversationTitle(conversation)}” will be removed from this device.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      setOpenConversation(current => (current?.id === conversation.id ? null : current));
      await conversations.deleteConversation(conversation.id);
    }
  });

  const [deleteAllConversations] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete all conversations?',
      message: `Every conversation about ${target.serverName} will be removed from this device.`,
      confirmLabel: 'Delete all',
      isDestructive: true,
    });
    if (isConfirmed) {
      setOpenConversation(null);
      await conversations.deleteServerConversations(serverId);
    }
  });

  function renderRow(conversation: Conversation): ReactNode {
    const { label, icon, tone } = PURPOSES[conversation.purpose];
    const title = getConversationTitle(conversation);
    return (
      <Row key={conversation.id} gap={0} style={styles.row}>
        <Fill>
          <ListRow
            title={title}
            subtitle={`${label} · ${formatDateTime(conversation.updatedAt, platform.clock.getTime())}`}
            icon={icon}
            tone={tone}
            accessory={null}
            onPress={() =>
              setOpenConversation(current =>
                current?.id === conversation.id ? current : conversation,
              )
            }
          />
        </Fill>
        <IconButton
          icon={Trash}
          accessibilityLabel={`Delete ${title}`}
          onPress={() => deleteConversation(conversation)}
        />
      </Row>
    );
  }

  if (error) {
    return (
      <ErrorNotice error={error}>
        <Button label="Try again" isCompact onPress={reloadList} />
      </ErrorNotice>
    );
  }
  const items = list?.items.filter(({ id }) => id !== excludedConversationId) ?? [];
  const clearButton = (
    <Touchable
      aria-label="Delete all conversations"
      hitSlop={14}
      onPress={() => deleteAllConversations()}
    >
      <AppText variant="footnoteStrong" color="foregroundSecondary">
        Delete all
      </AppText>
    </Touchable>
  );
  return (
    <>
      <Section
        title="Past conversations"
        accessory={items.length > 1 && clearButton}
        footer={
          list?.unreadableCount
            ? `${formatCount(list.unreadableCount, 'conversation')} can’t be decrypted on this device.`
            : undefined
        }
      >
        {!list && <ListRow title="Loading…" accessory={<Spinner />} />}
        {list && items.length === 0 && (
          <ListRow
            title={list.items.length > 0 ? 'No other conversations' : 'No conversations yet'}
            subtitle="What you ask about this server is kept here, on this device only."
            icon={MessagesSquare}
            tone="neutral"
          />
        )}
        {items.slice(0, rowLimit).map(renderRow)}
        {items.length > rowLimit && (
          <Button
            label="Show older"
            variant="accent"
            onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
          />
        )}
      </Section>
      {openConversation && (
        <SavedConversationSheet
          key={openConversation.id}
          savedConversation={openConversation}
          target={target}
          onClose={() => setOpenConversation(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
});
