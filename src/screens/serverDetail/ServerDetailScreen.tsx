import ServerOff from 'lucide-react-native/icons/server-off';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../../components/connection/ConnectionBanner';
import { EmptyState, Fill, Screen, TitleBar } from '../../components/ui';
import { useIsVisible, VisibilityContext } from '../../hooks/useIsVisible';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { BackButton } from '../../navigation/NavigationButtons';
import type { ScreenProps, ServerTab } from '../../navigation/routes';
import { ContainersTab } from '../containers/ContainersTab';
import { AiTab } from '../diagnose/AiTab';
import { FilesTab } from '../files/FilesTab';
import { MetricsTab } from '../metrics/MetricsTab';
import { TerminalTab } from '../terminal/TerminalTab';
import { SERVER_TABS, ServerTitleBar } from './ServerTitleBar';
import { createTitleBarSlots, TitleBarSlotsContext } from './titleBarSlots';

/** Each entry is a function, so that a tab's code loads when the tab first opens. */
const TAB_COMPONENT_GETTERS: Record<ServerTab, () => ComponentType<{ serverId: string }>> = {
  terminal: () => TerminalTab,
  metrics: () => MetricsTab,
  files: () => FilesTab,
  containers: () => ContainersTab,
  ai: () => AiTab,
};

interface TabPageProps {
  serverId: string;
  tab: ServerTab;
  isActive: boolean;
}

/** Mounts a tab when it first becomes active, and keeps its state while it is hidden. */
function TabPage({ serverId, tab, isActive }: TabPageProps): ReactNode {
  const isScreenVisible = useIsVisible();
  const [wasOpened, setWasOpened] = useState(isActive);
  if (isActive && !wasOpened) {
    setWasOpened(true);
  }
  if (!wasOpened) {
    return null;
  }
  const TabComponent = TAB_COMPONENT_GETTERS[tab]();
  return (
    <View
      collapsable={false}
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, isActive ? styles.activePage : styles.hiddenPage]}
    >
      <VisibilityContext value={isScreenVisible && isActive}>
        <TabComponent serverId={serverId} />
      </VisibilityContext>
    </View>
  );
}

export function ServerDetailScreen({ route, navigation }: ScreenProps<'ServerDetail'>): ReactNode {
  const { serverId, tab: activeTab = 'terminal' } = route.params;
  const server = useRecord(useServices().servers, serverId);
  const [titleBarSlots] = useState(createTitleBarSlots);

  function selectTab(tab: ServerTab): void {
    Keyboard.dismiss();
    navigation.setParams({ tab });
  }

  if (!server) {
    return (
      <Screen titleBar={<TitleBar title="Server" leading={<BackButton />} />}>
        <EmptyState
          icon={ServerOff}
          tone="neutral"
          title="This server was deleted"
          message="It was removed here or on another of your devices."
        />
      </Screen>
    );
  }
  return (
    <TitleBarSlotsContext value={titleBarSlots}>
      <Screen
        key={serverId}
        titleBar={<ServerTitleBar server={server} activeTab={activeTab} onSelectTab={selectTab} />}
      >
        <ConnectionBanner serverId={serverId} />
        <Fill>
          {SERVER_TABS.map(({ value }) => (
            <TabPage key={value} serverId={serverId} tab={value} isActive={value === activeTab} />
          ))}
        </Fill>
      </Screen>
    </TitleBarSlotsContext>
  );
}

const styles = StyleSheet.create({
  activePage: { zIndex: 1 },
  // On iOS, `display: 'none'` destroys the native views, with their scroll positions and the editor's page.
  hiddenPage: { opacity: 0, pointerEvents: 'none' },
});
