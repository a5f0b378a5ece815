import Box from 'lucide-react-native/icons/box';
import Braces from 'lucide-react-native/icons/braces';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { AnswerSheet } from '../../../components/ai/AnswerSheet';
import {
  Fill,
  MenuButton,
  Row,
  SegmentedControl,
  Separator,
  SideSheet,
  Toggle,
  type Segment,
} from '../../../components/ui';
import { useTerminalCommandTarget } from '../../../hooks/useTerminalCommandTarget';
import { formatPort, getShortId } from '../../../services/containers/containerOutput';
import { RUNTIME_LABELS } from '../../../services/containers/runtimeCommands';
import type { ContainerAction, ContainerInfo } from '../../../services/containers/types';
import { spacing } from '../../../theme';
import { ACTION_LABELS, getStateBadge } from '../containerLabels';
import { useContainerActions } from '../useContainerActions';
import { useServerContainers } from '../useServerContainers';
import { InspectLoader } from './InspectLoader';
import { LogPane } from './LogPane';
import { useContainerLog } from './useContainerLog';

type PaneName = 'logs' | 'inspect';

const PANES: Segment<PaneName>[] = [
  { value: 'logs', label: 'Logs', icon: ScrollText },
  { value: 'inspect', label: 'Inspect', icon: Braces },
];
const PANES_WITHOUT_ICONS = PANES.map(({ value, label }) => ({ value, label }));
/** In a narrower window, the icons would push the Follow switch out of the toolbar. */
const MIN_WIDTH_FOR_ICONS = 385;

function describeContainer(container: ContainerInfo, pendingAction?: ContainerAction): string {
  const { id, status, health, ports } = container;
  const statusText = pendingAction ? ACTION_LABELS[pendingAction].progressLabel : status;
  return [statusText, health !== 'healthy' && health, ...ports.map(formatPort), getShortId(id)]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  serverId: string;
  container: ContainerInfo;
  onClose(): void;
}

/** The logs and the metadata of one container. */
export function ContainerSheet({ serverId, container, onClose }: Props): ReactNode {
  const { id, name, image, state, status } = container;
  const { serverContainers, runtime, pendingActionsById } = useServerContainers(serverId);
  const actions = useContainerActions(serverId);
  const target = useTerminalCommandTarget(serverId);
  const windowWidth = useWindowDimensions().width;
  const [paneName, setPaneName] = useState<PaneName>('logs');
  const [query, setQuery] = useState<string | null>(null);
  const [textToExplain, setTextToExplain] = useState<string | null>(null);
  const logController = useContainerLog(serverId, container, paneName === 'logs');
  const runtimeLabel = RUNTIME_LABELS[runtime?.name ?? 'docker'];

  function selectPane(newPaneName: PaneName): void {
    setQuery(null);
    setPaneName(newPaneName);
  }

  function explainText(text: string): void {
    Keyboard.dismiss();
    setTextToExplain(text);
  }

  return (
    <>
      <SideSheet
        title={name}
        subtitle={describeContainer(container, pendingActionsById[id])}
        icon={Box}
        tone={getStateBadge(container).tone}
        onClose={onClose}
      >
        <Row gap={0} style={styles.toolbar}>
          <SegmentedControl
            accessibilityLabel="Container details"
            segments={windowWidth < MIN_WIDTH_FOR_ICONS ? PANES_WITHOUT_ICONS : PANES}
            value={paneName}
            onChange={selectPane}
          />
          <Fill style={styles.follow}>
            {paneName === 'logs' && (
              <Toggle
                label="Follow"
                isOn={logController.shouldFollow}
                onChange={logController.setShouldFollow}
              />
            )}
          </Fill>
          <MenuButton
            accessibilityLabel="Container actions"
            title={name}
            items={actions.buildMenuItems(container)}
          />
        </Row>
        <Separator />
        {paneName === 'logs' ? (
          <LogPane
            log={logController.log}
            followStatus={logController.followStatus}
            query={query}
            onChangeQuery={setQuery}
            onRetry={logController.retryFollowing}
            onExplain={explainText}
          />
        ) : (
          <InspectLoader
            // A new state loads the document again.
            key={state}
            serverContainers={serverContainers}
            containerId={id}
            query={query}
            onChangeQuery={setQuery}
          />
        )}
      </SideSheet>
      {textToExplain !== null && (
        <AnswerSheet
          serverId={serverId}
          purpose="explain"
          title="Explain"
          question={`Explain these logs of the ${runtimeLabel} container ${name} (${image}, ${status}).`}
          attachment={textToExplain}
          target={target}
          onClose={() => setTextToExplain(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  follow: { alignItems: 'flex-end' },
});
