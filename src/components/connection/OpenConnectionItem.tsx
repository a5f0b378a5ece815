import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { useDialogs } from '../../hooks/useDialogs';
import { useDisconnectServer } from '../../hooks/useDisconnectServer';
import { useOpenServer } from '../../hooks/useOpenServer';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useUiStores } from '../../hooks/useUiStores';
import { createThemedStyles, radius, spacing, TOUCH_TARGET } from '../../theme';
import { AppText, Fill, StatusDot, Touchable } from '../ui';
import { abbreviateServerName, STATUS_APPEARANCES, summarizeConnection } from './connectionLabels';

const ACCESSIBILITY_ACTIONS = [{ name: 'disconnect', label: 'Disconnect' }];

interface Props {
  serverId: string;
  isActive: boolean;
  /** Draws a tile for the rail instead of a row. */
  isCompact: boolean;
}

export function OpenConnectionItem({ serverId, isActive, isCompact }: Props): ReactNode {
  const styles = useStyles();
  const { servers, terminals } = useServices();
  const { shell } = useUiStores();
  const dialogs = useDialogs();
  const openServer = useOpenServer();
  const disconnectServer = useDisconnectServer(serverId);
  const server = useRecord(servers, serverId);
  const state = useConnectionState(serverId);
  const terminalCount = useStore(
    terminals.store,
    ({ tabsByServerId }) => tabsByServerId[serverId]?.length ?? 0,
  );
  if (!server || !state) {
    return null;
  }
  const { name } = server;
  const summary = summarizeConnection(state, terminalCount);
  const dot = <StatusDot tone={STATUS_APPEARANCES[state.status].tone} />;

  function showServer(): void {
    shell.setState({ isDrawerOpen: false });
    openServer(serverId);
  }

  function showMenu({ nativeEvent: anchor }: GestureResponderEvent): void {
    const items = [
      { label: 'Disconnect', icon: Unplug, isDestructive: true, onSelect: disconnectServer },
    ];
    dialogs.showMenu({ title: name, items, anchor });
  }

  return (
    <Touchable
      aria-label={`Connection to ${name}, ${summary}`}
      aria-selected={isActive}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => disconnectServer()}
      onPress={showServer}
      onLongPress={showMenu}
      style={
        isCompact
          ? [styles.tile, isActive && styles.activeTile]
          : [styles.row, isActive && styles.activeRow]
      }
    >
      {isCompact ? (
        <>
          <AppText
            variant="detailStrong"
            color={isActive ? 'primary' : 'foregroundSecondary'}
            numberOfLines={1}
          >
            {abbreviateServerName(name)}
          </AppText>
          <View style={styles.tileDot}>{dot}</View>
        </>
      ) : (
        <>
          <View style={styles.rowDot}>{dot}</View>
          <Fill>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="footnote" color="foregroundTertiary" numberOfLines={1}>
              {summary}
            </AppText>
          </Fill>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  activeRow: { backgroundColor: colors.controlBackground },
  rowDot: { width: 20, alignItems: 'center' },
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 6,
    borderRadius: radius.field,
    backgroundColor: colors.controlBackground,
  },
  activeTile: { backgroundColor: colors.primaryTint },
  tileDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    padding: 3,
    borderRadius: radius.tile,
    backgroundColor: colors.navigationBackground,
  },
}));
