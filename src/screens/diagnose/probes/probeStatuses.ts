import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ProbeStatus } from '../../../services/diagnose/types';
import type { Tone } from '../../../theme';

export const PROBE_STATUSES: Record<ProbeStatus, { label: string; tone: Tone; icon: LucideIcon }> =
  {
    idle: { label: 'Not run', tone: 'neutral', icon: CircleDashed },
    running: { label: 'Running', tone: 'neutral', icon: CircleDashed },
    done: { label: 'Done', tone: 'primary', icon: CircleCheck },
    missing: { label: 'Not installed', tone: 'neutral', icon: CircleMinus },
    denied: { label: 'Denied', tone: 'warning', icon: LockKeyhole },
    failed: { label: 'Failed', tone: 'error', icon: CircleX },
    timedOut: { label: 'Timed out', tone: 'warning', icon: ClockAlert },
  };
