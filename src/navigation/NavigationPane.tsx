import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppLogo } from '../components/AppLogo';
import { OpenConnectionList } from '../components/connection/OpenConnectionList';
import { SyncStatusFooter } from '../components/sync/SyncStatusFooter';
import { AppText, Icon, IconButton, Row, Touchable } from '../components/ui';
import { TITLE_BAR_HEIGHT } from '../components/ui/TitleBar';
import { createThemedStyles, radius, spacing, TOUCH_TARGET } from '../theme';
import type { AppLocation } from './appLocation';
import { NavigationColumn } from './NavigationColumn';
import { useDestinations, type Destination } from './useDestinations';

const PANE_WIDTH = 260;

function DestinationRow({ name, icon, itemCount, isSelected, onPress }: Destination): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'foregroundSecondary';
  return (
    <Touchable
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon icon={icon} color={color} />
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={color} style={styles.label}>
        {name}
      </AppText>
      {itemCount > 0 && (
        <AppText variant="detail" color={isSelected ? 'primary' : 'foregroundTertiary'}>
          {itemCount}
        </AppText>
      )}
    </Touchable>
  );
}

interface Props {
  location: AppLocation;
  onCollapse(): void;
}

export function NavigationPane({ location, onCollapse }: Props): ReactNode {
  const styles = useStyles();
  const destinations = useDestinations(location);
  return (
    <NavigationColumn width={PANE_WIDTH}>
      <Row gap={10} style={styles.header}>
        <AppLogo size={34} />
        <AppText variant="title" style={styles.label}>
          Rackside
        </AppText>
        <IconButton icon={PanelLeftClose} accessibilityLabel="Hide sidebar" onPress={onCollapse} />
      </Row>
      <ScrollView
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {destinations.map(destination => (
          <DestinationRow key={destination.name} {...destination} />
        ))}
        <OpenConnectionList activeServerId={location.serverId} isCompact={false} />
      </ScrollView>
      <SyncStatusFooter isCompact={false} />
    </NavigationColumn>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { height: TITLE_BAR_HEIGHT, paddingLeft: 18, paddingRight: 6 },
  list: { gap: spacing.xxs, padding: spacing.md },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
}));
