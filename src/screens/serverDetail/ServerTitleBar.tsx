import Activity from 'lucide-react-native/icons/activity';
import Box from 'lucide-react-native/icons/box';
import Folder from 'lucide-react-native/icons/folder';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConnectionDot } from '../../components/connection/ConnectionDot';
import {
  AppText,
  Fill,
  Row,
  SegmentedControl,
  Separator,
  TitleBar,
  type Segment,
} from '../../components/ui';
import { TITLE_BAR_HEIGHT } from '../../components/ui/TitleBar';
import { useLayout } from '../../hooks/useLayout';
import { BackButton } from '../../navigation/NavigationButtons';
import type { ServerTab } from '../../navigation/routes';
import { findTopEntry } from '../../stores/portalStore';
import { spacing } from '../../theme';
import type { Server } from '../../types/server';
import { ServerMenuButton } from './ServerMenuButton';
import { useTitleBarSlots } from './titleBarSlots';

export const SERVER_TABS: Segment<ServerTab>[] = [
  { value: 'terminal', label: 'Terminal', icon: SquareTerminal },
  { value: 'metrics', label: 'Metrics', icon: Activity },
  { value: 'files', label: 'Files', icon: Folder },
  { value: 'containers', label: 'Containers', icon: Box },
  { value: 'ai', label: 'AI', icon: Sparkles },
];
const TABS_WITHOUT_ICONS = SERVER_TABS.map(({ value, label }) => ({ value, label }));

interface Props {
  server: Server;
  activeTab: ServerTab;
  onSelectTab(tab: ServerTab): void;
}

export function ServerTitleBar({ server, activeTab, onSelectTab }: Props): ReactNode {
  const { breakpoint, isCompact } = useLayout();
  const slots = useTitleBarSlots();
  const replacement = useStore(slots.replacement, findTopEntry);
  const tabActions = useStore(slots.actions, findTopEntry);
  if (replacement) {
    return replacement.node;
  }

  const actions = tabActions?.node ?? <ServerMenuButton serverId={server.id} />;
  const name = (
    <Row>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.name}>
        {server.name}
      </AppText>
      <ConnectionDot serverId={server.id} />
    </Row>
  );
  const tabs = (
    <SegmentedControl
      accessibilityLabel="Server sections"
      segments={breakpoint === 'expanded' ? SERVER_TABS : TABS_WITHOUT_ICONS}
      value={activeTab}
      onChange={onSelectTab}
      isStretched={isCompact}
    />
  );

  if (isCompact) {
    return (
      <TitleBar title={name} leading={<BackButton />} trailing={actions}>
        <View style={styles.compactTabs}>{tabs}</View>
      </TitleBar>
    );
  }
  return (
    <View>
      <Row gap={spacing.md} style={styles.wideBar}>
        <Fill>
          {name}
          <AppText variant="footnote" color="foregroundTertiary" numberOfLines={1}>
            {server.username}@{server.hostname}
          </AppText>
        </Fill>
        {tabs}
        <Row gap={0} style={styles.wideActions}>
          {actions}
        </Row>
      </Row>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  compactTabs: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  wideBar: { minHeight: TITLE_BAR_HEIGHT, paddingLeft: spacing.xl, paddingRight: spacing.md },
  wideActions: { flex: 1, justifyContent: 'flex-end' },
});
