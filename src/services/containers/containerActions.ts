import type { ContainerAction, ContainerState, RuntimeName } from './types';

const ACTIONS_BY_STATE: Record<ContainerState, ContainerAction[]> = {
  running: ['stop', 'pause', 'restart'],
  paused: ['stop', 'unpause', 'restart'],
  restarting: ['stop'],
  exited: ['start', 'remove'],
  created: ['start', 'remove'],
  stopping: [],
  removing: [],
  dead: ['remove'],
  unknown: [],
};

export function listValidActions(
  state: ContainerState,
  runtimeName: RuntimeName,
): ContainerAction[] {
  // Podman refuses to stop or restart a paused container.
  return state === 'paused' && runtimeName === 'podman' ? ['unpause'] : ACTIONS_BY_STATE[state];
}
