import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton, Row } from '../../../components/ui';
import type { ContainerAction, ContainerInfo } from '../../../services/containers/types';
import { ACTION_LABELS } from '../containerLabels';
import type { ContainerActions } from '../useContainerActions';

interface Props {
  container: ContainerInfo;
  pendingAction?: ContainerAction;
  actions: ContainerActions;
  hasShellButton?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Each button keeps its position in every state, and is disabled where it does not apply. */
export function ActionButtons({
  container,
  pendingAction,
  actions,
  hasShellButton,
  style,
}: Props): ReactNode {
  const { name, state } = container;
  const availableActions = actions.listAvailableActions(container);
  const shownActions: ContainerAction[] = [
    state === 'exited' || state === 'created' ? 'start' : 'stop',
    state === 'paused' ? 'unpause' : 'pause',
    'restart',
  ];
  return (
    <Row gap={0} style={style}>
      {shownActions.map(action => (
        <IconButton
          key={action}
          icon={ACTION_LABELS[action].icon}
          accessibilityLabel={`${ACTION_LABELS[action].label} ${name}`}
          variant={action === 'start' || action === 'unpause' ? 'accent' : 'plain'}
          isIconFilled={action !== 'restart'}
          isDisabled={!availableActions.includes(action)}
          isLoading={action === pendingAction}
          onPress={() => actions.requestAction(container, action)}
        />
      ))}
      {hasShellButton && (
        <IconButton
          icon={SquareTerminal}
          accessibilityLabel={`Open shell in ${name}`}
          isDisabled={!actions.canOpenShell(container)}
          onPress={() => actions.openShell(container)}
        />
      )}
    </Row>
  );
}
