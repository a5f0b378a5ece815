import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { formatResultDuration } from '../../../services/batch/batchReport';
import type { Tone } from '../../../theme';
import type { BatchResult, ResultStatus } from '../../../types/batchRun';

export const STATUS_APPEARANCES: Record<
  ResultStatus,
  { label: string; tone: Tone; icon: LucideIcon }
> = {
  pending: { label: 'Waiting', tone: 'neutral', icon: Clock },
  connecting: { label: 'Connecting', tone: 'info', icon: LoaderCircle },
  running: { label: 'Running', tone: 'info', icon: LoaderCircle },
  ok: { label: 'OK', tone: 'primary', icon: CircleCheck },
  failed: { label: 'Failed', tone: 'error', icon: CircleX },
  skipped: { label: 'Skipped', tone: 'neutral', icon: CircleMinus },
  stopped: { label: 'Stopped', tone: 'warning', icon: CircleStop },
  interrupted: { label: 'Interrupted', tone: 'warning', icon: CircleAlert },
};

/** One word for each family of error codes, since a cell has room for no more. */
const FAILURE_WORDS: [codePattern: RegExp, word: string][] = [
  [/^(noNetwork|hostNotFound|hostUnreachable|connection(Refused|TimedOut|Failed))$/, 'offline'],
  [/^(connectionLost|commandInterrupted)$/, 'dropped'],
  [/^commandTimedOut$/, 'timeout'],
  [/^hostKey/, 'host key'],
  [/^login/, 'login'],
  [/^sudo/, 'sudo'],
  [/^cancelled$/, 'declined'],
];

/** Returns the short text at the end of a finished cell: "0.3 s", "exit 1" or "offline". */
export function getResultDetail({ error, exitCode, durationMs }: BatchResult): string {
  if (error) {
    return FAILURE_WORDS.find(([codePattern]) => codePattern.test(error.code))?.[1] ?? 'not run';
  }
  if (exitCode) {
    return `exit ${exitCode}`;
  }
  return durationMs === null ? '' : formatResultDuration(durationMs);
}
