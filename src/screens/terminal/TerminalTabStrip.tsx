import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Terminal from 'lucide-react-native/icons/terminal';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { formatHostKeyType } from '../../components/connection/connectionLabels';
import {
  AppText,
  Icon,
  Row,
  StatusDot,
  TabBar,
  Touchable,
  type TabBarItem,
} from '../../components/ui';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useDialogs } from '../../hooks/useDialogs';
import type { TerminalTabState } from '../../services/terminal/types';
import type { MenuItem } from '../../stores/Dialogs';
import { createThemedStyles, spacing, TOUCH_TARGET } from '../../theme';
import { formatCount } from '../../utils/format';
import { useTabActions } from './useTabActions';
import { useTerminalTabs } from './useTerminalTabs';

interface Props {
  serverId: string;
  activeTabId: string;
}

function getIndicator({ status, hasActivity }: TerminalTabState): TabBarItem['indicator'] {
  if (status === 'ended' || status === 'failed') {
    return { tone: 'neutral', description: 'Ended' };
  }
  return hasActivity ? { tone: 'info', description: 'New output' } : undefined;
}

function ConnectionDetails({ serverId }: { serverId: string }): ReactNode {
  const styles = useStyles();
  const state = useConnectionState(serverId);
  if (!state?.hostKeyType) {
    return null;
  }
  return (
    <Row gap={6} style={styles.details}>
      <Icon icon={Lock} size={13} color="foregroundTertiary" />
      <AppText variant="footnote" color="foregroundTertiary">
        {formatHostKeyType(state.hostKeyType)}
        {state.latencyMs !== null && ` · ${state.latencyMs} ms`}
      </AppText>
    </Row>
  );
}

export function TerminalTabStrip({ serverId, activeTabId }: Props): ReactNode {
  const tabs = useTerminalTabs(serverId);
  const { openTab, selectTab, closeTab } = useTabActions(serverId);
  return (
    <TabBar
      tabs={tabs.map(tab => ({
        id: tab.id,
        title: tab.title,
        icon: Terminal,
        indicator: getIndicator(tab),
      }))}
      activeTabId={activeTabId}
      addLabel="New terminal"
      onSelect={selectTab}
      onClose={closeTab}
      onAdd={openTab}
      trailing={<ConnectionDetails serverId={serverId} />}
    />
  );
}

/** Replaces the strip in a compact window: the number of tabs, which opens their menu. */
export function TabCountButton({ serverId, activeTabId }: Props): ReactNode {
  const styles = useStyles();
  const dialogs = useDialogs();
  const tabs = useTerminalTabs(serverId);
  const { openTab, selectTab, closeTab } = useTabActions(serverId);
  const hasActivity = tabs.some(tab => tab.hasActivity);

  function showTabMenu({ nativeEvent: anchor }: GestureResponderEvent): void {
    const items: MenuItem[] = [
      ...tabs.map((tab, index) => ({
        label: `${index + 1}. ${tab.title}`,
        detail: getIndicator(tab)?.description,
        icon: Terminal,
        isChecked: tab.id === activeTabId,
        onSelect: () => selectTab(tab.id),
      })),
      { label: 'New terminal', icon: Plus, onSelect: openTab },
      {
        label: 'Close terminal',
        icon: X,
        isDestructive: true,
        onSelect: () => closeTab(activeTabId),
      },
    ];
    dialogs.showMenu({ title: 'Terminals', items, anchor });
  }

  return (
    <Touchable
      aria-label={formatCount(tabs.length, 'terminal') + (hasActivity ? ', New output' : '')}
      onPress={showTabMenu}
      style={styles.countButton}
    >
      <View style={styles.countFrame}>
        <AppText variant="footnoteStrong" color="foregroundSecondary">
          {tabs.length}
        </AppText>
      </View>
      {hasActivity && (
        <View style={styles.activityDot}>
          <StatusDot tone="info" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  details: { paddingLeft: spacing.sm, paddingRight: spacing.xl },
  countButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  countFrame: {
    minWidth: 21,
    minHeight: 21,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.foregroundSecondary,
  },
  activityDot: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
