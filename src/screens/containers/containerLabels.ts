import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import type {
  ContainerAction,
  ContainerInfo,
  ContainerState,
} from '../../services/containers/types';
import type { Tone } from '../../theme';

interface ActionLabels {
  label: string;
  progressLabel: string;
  icon: LucideIcon;
  /** If present, the action asks for confirmation with this message. */
  warning?: string;
}

export const ACTION_LABELS: Record<ContainerAction, ActionLabels> = {
  start: { label: 'Start', progressLabel: 'Starting…', icon: Play },
  stop: {
    label: 'Stop',
    progressLabel: 'Stopping…',
    icon: Square,
    warning: 'Whatever it serves is unavailable until you start it again.',
  },
  pause: { label: 'Pause', progressLabel: 'Pausing…', icon: Pause },
  unpause: { label: 'Unpause', progressLabel: 'Unpausing…', icon: Play },
  restart: {
    label: 'Restart',
    progressLabel: 'Restarting…',
    icon: RotateCw,
    warning: 'Whatever it serves is unavailable while it restarts.',
  },
  remove: {
    label: 'Remove',
    progressLabel: 'Removing…',
    icon: Trash,
    warning: 'Its logs and any files outside its volumes are deleted. This can’t be undone.',
  },
};

interface StateBadge {
  label: string;
  tone: Tone;
}

const STATE_BADGES: Record<ContainerState, StateBadge> = {
  running: { label: 'Running', tone: 'primary' },
  paused: { label: 'Paused', tone: 'warning' },
  restarting: { label: 'Restarting', tone: 'info' },
  stopping: { label: 'Stopping', tone: 'info' },
  exited: { label: 'Exited', tone: 'error' },
  created: { label: 'Created', tone: 'neutral' },
  removing: { label: 'Removing', tone: 'neutral' },
  dead: { label: 'Dead', tone: 'error' },
  unknown: { label: 'Unknown', tone: 'neutral' },
};

export function getStateBadge(
  { state, health, exitCode }: ContainerInfo,
  pendingAction?: ContainerAction,
): StateBadge {
  if (pendingAction) {
    return { label: ACTION_LABELS[pendingAction].progressLabel, tone: 'neutral' };
  }
  if (state === 'running' && health === 'unhealthy') {
    return { label: 'Unhealthy', tone: 'error' };
  }
  const hasExitedCleanly = state === 'exited' && exitCode === 0;
  return hasExitedCleanly ? { ...STATE_BADGES.exited, tone: 'neutral' } : STATE_BADGES[state];
}

export function formatCpuPercent(cpuPct: number): string {
  return `${cpuPct.toFixed(cpuPct < 100 ? 1 : 0)}%`;
}
