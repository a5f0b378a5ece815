import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Finding, Severity } from '../../../services/diagnose/findings';
import type { Tone } from '../../../theme';
import { formatCount } from '../../../utils/format';

export const SEVERITIES: Record<Severity, { plural: string; tone: Tone; icon: LucideIcon }> = {
  critical: { plural: 'critical', tone: 'error', icon: OctagonAlert },
  warning: { plural: 'warnings', tone: 'warning', icon: TriangleAlert },
  note: { plural: 'notes', tone: 'info', icon: Info },
};

/** Returns "2 critical · 1 warning · 1 note". */
export function formatSeverityCounts(findings: Finding[]): string {
  return Object.entries(SEVERITIES)
    .flatMap(([severity, { plural }]) => {
      const count = findings.filter(finding => finding.severity === severity).length;
      return count > 0 ? formatCount(count, severity, plural) : [];
    })
    .join(' · ');
}
