import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { AppText, Fill, Icon, IconTile, StatusDot } from '../../../components/ui';
import type { ServerStatus } from '../../../services/servers/serverStatus';
import { formatAddress } from '../../../services/ssh/hostIdentity';
import { getUsageTone, TONES, type ColorName } from '../../../theme';
import { OS_FAMILIES } from '../osFamilies';
import type { CardContent } from './cardContent';
import { Sparkline } from './Sparkline';

export function getPercentColor(percent: number, isActive: boolean): ColorName {
  if (!isActive) {
    return 'foregroundTertiary';
  }
  const tone = getUsageTone(percent);
  return tone === 'neutral' ? 'foreground' : TONES[tone].text;
}

/** The icon, the name and the address. It belongs in a Row. */
export function ServerIdentity({
  content: { server, isActive },
}: {
  content: CardContent;
}): ReactNode {
  return (
    <>
      <IconTile icon={OS_FAMILIES[server.osFamily].icon} tone={isActive ? 'primary' : 'neutral'} />
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {server.name}
        </AppText>
        <AppText variant="monospaceSmall" color="foregroundTertiary" numberOfLines={1}>
          {formatAddress(server)}
        </AppText>
      </Fill>
    </>
  );
}

export function ServerStatusDot({ status }: { status: ServerStatus }): ReactNode {
  switch (status) {
    case 'online':
      return <StatusDot tone="primary" />;
    case 'offline':
      return <StatusDot tone="neutral" isHollow />;
    case 'checking':
      return <StatusDot tone="neutral" />;
    case 'unknown':
      return <Icon icon={CircleQuestionMark} size={13} color="foregroundTertiary" />;
    default:
      return <StatusDot tone="warning" />;
  }
}

interface CpuSparklineProps {
  content: CardContent;
  width: number;
  height: number;
}

export function CpuSparkline({
  content: { cpu, isActive },
  ...size
}: CpuSparklineProps): ReactNode {
  return (
    cpu && (
      <Sparkline
        percents={cpu.recentPercents}
        tone={isActive ? getUsageTone(cpu.percent, 'primary') : 'neutral'}
        isInterrupted={!isActive}
        {...size}
      />
    )
  );
}
