import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../hooks/useServices';
import type { ConnectionsState } from '../../services/ssh/connectionState';
import { spacing } from '../../theme';
import { AppText, Separator } from '../ui';
import { OpenConnectionItem } from './OpenConnectionItem';

function selectOpenServerIds({ statesByServerId }: ConnectionsState): string[] {
  return Object.keys(statesByServerId).filter(serverId => {
    const state = statesByServerId[serverId];
    return state?.isOpenedByUser && state.status !== 'failed';
  });
}

interface Props {
  activeServerId: string | null;
  /** True in the rail, false in the pane. */
  isCompact: boolean;
}

/** The connections that the user has opened, in the order of opening. */
export function OpenConnectionList({ activeServerId, isCompact }: Props): ReactNode {
  const serverIds = useStore(useServices().connections.store, useShallow(selectOpenServerIds));
  if (serverIds.length === 0) {
    return null;
  }
  return (
    <>
      {isCompact ? (
        <View style={styles.separator}>
          <Separator />
        </View>
      ) : (
        <AppText role="heading" variant="caption" color="foregroundTertiary" style={styles.heading}>
          Open connections
        </AppText>
      )}
      {serverIds.map(serverId => (
        <OpenConnectionItem
          key={serverId}
          serverId={serverId}
          isActive={serverId === activeServerId}
          isCompact={isCompact}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { width: 28, marginVertical: spacing.md },
  heading: { marginTop: spacing.xl, marginBottom: spacing.xs, paddingHorizontal: spacing.md },
});
