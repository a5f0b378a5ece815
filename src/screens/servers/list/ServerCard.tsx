import { memo, useMemo, type ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { Button, Touchable } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLayout } from '../../../hooks/useLayout';
import { useOpenServer } from '../../../hooks/useOpenServer';
import { useServices } from '../../../hooks/useServices';
import { matchesStatusFilter } from '../../../services/servers/serverList';
import { spacing } from '../../../theme';
import { formatAccessibilityLabel } from './cardContent';
import { CompactCardBody } from './CompactCardBody';
import { SwipeActions } from './SwipeActions';
import { useCardContent } from './useCardContent';
import { useServerActions } from './useServerActions';
import type { ServerEntry } from './useServerFilters';
import { useReachabilityWatch } from './useServerStatus';
import { WideCardBody } from './WideCardBody';

interface Props extends ServerEntry {
  isSwiped: boolean;
  /** Receives the ID of the server whose swipe actions show, or null. */
  onSwipe(serverId: string | null): void;
}

function ServerCardView({ server, status, isSwiped, onSwipe }: Props): ReactNode {
  const { haptics } = useServices().platform;
  const { isCompact } = useLayout();
  const dialogs = useDialogs();
  const openServer = useOpenServer();
  const content = useCardContent({ server, status });
  const actions = useServerActions(server);
  useReachabilityWatch(useMemo(() => [server], [server]));

  const menuItems = Object.values(actions);
  const isOffline = matchesStatusFilter(status, 'offline');
  const hasWakeButton = isCompact && isOffline && !isSwiped && !actions.wake.isDisabled;

  function showMenu(event: GestureResponderEvent): void {
    haptics.playFeedback('selection');
    dialogs.showMenu({ title: server.name, items: menuItems, anchor: event.nativeEvent });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    menuItems.find(item => item.label === nativeEvent.actionName)?.onSelect();
  }

  return (
    <SwipeActions
      actions={[actions.wake, actions.delete]}
      isStacked={!isCompact}
      isOpen={isSwiped}
      onOpenChange={isOpen => onSwipe(isOpen ? server.id : null)}
    >
      <Touchable
        aria-label={formatAccessibilityLabel(content)}
        // VoiceOver has no disabled custom action, so the label carries the reason.
        accessibilityActions={menuItems.map(({ label, shortDetail }) => ({
          name: label,
          label: shortDetail ? `${label}, ${shortDetail}` : label,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        // The release that ends a swipe must not count as a press.
        onPress={isSwiped ? undefined : () => openServer(server.id)}
        onLongPress={showMenu}
      >
        {isCompact ? (
          <CompactCardBody content={content} hasWakeButton={hasWakeButton} />
        ) : (
          <WideCardBody content={content} isNarrowed={isSwiped} />
        )}
      </Touchable>
      {hasWakeButton && (
        <Button
          label="Wake"
          accessibilityLabel={`Wake ${server.name}`}
          icon={actions.wake.icon}
          variant="tinted"
          isCompact
          isLoading={status === 'waking'}
          onPress={actions.wake.onSelect}
          style={styles.wakeButton}
        />
      )}
    </SwipeActions>
  );
}

export const ServerCard = memo(ServerCardView);

const styles = StyleSheet.create({
  wakeButton: { position: 'absolute', top: 18, right: spacing.lg },
});
