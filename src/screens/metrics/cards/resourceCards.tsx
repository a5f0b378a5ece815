import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Cpu from 'lucide-react-native/icons/cpu';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AppText, StatusBadge } from '../../../components/ui';
import type { SeriesSnapshot } from '../../../services/metrics/history/DownsampledSeries';
import type { HistorySnapshot } from '../../../services/metrics/history/MetricHistory';
import {
  formatInSharedUnit,
  formatLoadAverages,
  formatMegabytes,
  formatPercent,
} from '../../../services/metrics/metricFormat';
import { BYTES_PER_MB, type MetricReading } from '../../../services/metrics/types';
import { getUsageTone, TONES } from '../../../theme';
import { formatBytes, formatCount } from '../../../utils/format';
import { NETWORK_TONES } from '../chart/chartModels';
import { MetricCard, type CardFrame } from './MetricCard';

export interface ResourceCardProps {
  frame: CardFrame;
  history: HistorySnapshot;
  reading: MetricReading | null;
}

/** A card without samples shows none of its values. */
function getLatestValue({ statistics }: SeriesSnapshot): number {
  return statistics?.latest.value ?? 0;
}

function UsageBadge({
  percent,
  warningLabel,
  errorLabel,
}: {
  percent: number;
  warningLabel: string;
  errorLabel: string;
}): ReactNode {
  const tone = getUsageTone(percent);
  if (tone === 'neutral') {
    return null;
  }
  return (
    <StatusBadge
      icon={TriangleAlert}
      tone={tone}
      label={tone === 'error' ? errorLabel : warningLabel}
    />
  );
}

export function CpuCard({ frame, history, reading }: ResourceCardProps): ReactNode {
  const percent = getLatestValue(history.series.cpuPct);
  const facts = [
    reading?.cpuCount && formatCount(reading.cpuCount, 'core'),
    reading?.loadAverages && `load ${formatLoadAverages(reading.loadAverages)}`,
  ];
  return (
    <MetricCard
      frame={frame}
      icon={Cpu}
      subtitle={facts.filter(Boolean).join(' · ')}
      figures={[{ text: percent.toFixed(0) }]}
      unit="%"
      badge={<UsageBadge percent={percent} warningLabel="Busy" errorLabel="Very busy" />}
    />
  );
}

export function MemoryCard({ frame, history }: ResourceCardProps): ReactNode {
  const usedMb = getLatestValue(history.series.memUsedMb);
  const totalMb = history.memTotalMb ?? 0;
  const percent = totalMb > 0 ? (100 * usedMb) / totalMb : 0;
  const { amounts, unit } = formatInSharedUnit([usedMb * BYTES_PER_MB, totalMb * BYTES_PER_MB]);
  return (
    <MetricCard
      frame={frame}
      icon={MemoryStick}
      subtitle={`${formatPercent(percent)} used · ${formatMegabytes(totalMb - usedMb)} available`}
      figures={[{ text: amounts[0] }]}
      unit={`of ${amounts[1]} ${unit}`}
      badge={<UsageBadge percent={percent} warningLabel="High" errorLabel="Very high" />}
    />
  );
}

export function DiskCard({ frame, history, reading }: ResourceCardProps): ReactNode {
  const percent = getLatestValue(history.series.diskUsedPct);
  const fullest = reading?.fileSystems[0];
  const subtitle = fullest
    ? `${fullest.mountPath} · ${formatBytes(fullest.availableBytes)} free of ${formatBytes(fullest.totalBytes)}`
    : 'Fullest file system';
  return (
    <MetricCard
      frame={frame}
      icon={HardDrive}
      subtitle={subtitle}
      figures={[{ text: percent.toFixed(0) }]}
      unit="%"
      badge={<UsageBadge percent={percent} warningLabel="Filling up" errorLabel="Almost full" />}
    />
  );
}

function NetworkLegend({ interfaceNames }: { interfaceNames: string[] }): ReactNode {
  const source =
    interfaceNames.length > 1 ? formatCount(interfaceNames.length, 'link') : interfaceNames[0];
  return (
    <>
      {source ? `${source} · ` : ''}
      <AppText variant="footnote" color={TONES[NETWORK_TONES.in].text}>
        {'— In  '}
      </AppText>
      <AppText variant="footnote" color={TONES[NETWORK_TONES.out].text}>
        -- Out
      </AppText>
    </>
  );
}

export function NetworkCard({ frame, history, reading }: ResourceCardProps): ReactNode {
  const { netRxBps, netTxBps } = history.series;
  const { amounts, unit } = formatInSharedUnit([netRxBps, netTxBps].map(getLatestValue));
  return (
    <MetricCard
      frame={frame}
      icon={ArrowDownUp}
      subtitle={<NetworkLegend interfaceNames={reading?.network?.interfaceNames ?? []} />}
      figures={[
        { text: amounts[0], arrow: { icon: ArrowDown, tone: NETWORK_TONES.in, label: 'In' } },
        { text: amounts[1], arrow: { icon: ArrowUp, tone: NETWORK_TONES.out, label: 'Out' } },
      ]}
      unit={`${unit}/s`}
    />
  );
}
