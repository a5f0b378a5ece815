import PencilLine from 'lucide-react-native/icons/pencil-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { RiskLevel } from '../../services/ai/commandRisk';
import { StatusBadge } from '../ui';

const BADGES = {
  readOnly: { label: 'Read-only', tone: 'primary', icon: ShieldCheck },
  mutating: { label: 'Changes server', tone: 'warning', icon: PencilLine },
  destructive: { label: 'Destructive', tone: 'error', icon: TriangleAlert },
} as const;

export function RiskBadge({ level }: { level: RiskLevel }): ReactNode {
  return <StatusBadge {...BADGES[level]} />;
}
