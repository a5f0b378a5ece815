import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { VisibilityContext } from '../../hooks/useIsVisible';
import { findTopEntry, type PortalStore } from '../../stores/portalStore';

/** Stacks the entries of `store` over its parent. Only the top one is accessible. */
export function PortalLayers({ store }: { store: PortalStore }): ReactNode {
  const entries = useStore(store, state => state.entries);
  const topEntry = useStore(store, findTopEntry);
  return entries.map(entry => (
    <View
      key={entry.id}
      collapsable={false}
      aria-hidden={entry !== topEntry}
      style={[StyleSheet.absoluteFill, !entry.isVisible && styles.hidden]}
    >
      <VisibilityContext value={entry.isVisible}>{entry.node}</VisibilityContext>
    </View>
  ));
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
