import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OpenConnectionList } from '../components/connection/OpenConnectionList';
import { SyncStatusFooter } from '../components/sync/SyncStatusFooter';
import { IconButton } from '../components/ui';
import { TITLE_BAR_HEIGHT } from '../components/ui/TitleBar';
import { spacing } from '../theme';
import type { AppLocation } from './appLocation';
import { NavigationColumn } from './NavigationColumn';
import { useDestinations } from './useDestinations';

const RAIL_WIDTH = 68;

interface Props {
  location: AppLocation;
  onExpand(): void;
}

export function NavigationRail({ location, onExpand }: Props): ReactNode {
  const destinations = useDestinations(location);
  return (
    <NavigationColumn width={RAIL_WIDTH}>
      <View style={styles.header}>
        <IconButton icon={PanelLeftOpen} accessibilityLabel="Show sidebar" onPress={onExpand} />
      </View>
      <ScrollView
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        alwaysBounceVertical={false}
      >
        {destinations.map(({ name, icon, isSelected, onPress }) => (
          <IconButton
            key={name}
            icon={icon}
            accessibilityLabel={name}
            isSelected={isSelected}
            onPress={onPress}
          />
        ))}
        <OpenConnectionList activeServerId={location.serverId} isCompact />
      </ScrollView>
      <SyncStatusFooter isCompact />
    </NavigationColumn>
  );
}

const styles = StyleSheet.create({
  header: { height: TITLE_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  list: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.md },
});
