import { formatBytes } from '../../utils/format';
import { BYTES_PER_MB } from './types';

export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}

export function formatMegabytes(megabytes: number): string {
  return formatBytes(megabytes * BYTES_PER_MB);
}

export function formatRate(bytesPerSec: number): string {
  return `${formatBytes(bytesPerSec)}/s`;
}

export function formatLoadAverages(loadAverages: number[]): string {
  return loadAverages.map(load => load.toFixed(2)).join(', ');
}

/** Formats sizes in the unit of the largest, for showing side by side: "0.4" and "7.8", in "GB". */
export function formatInSharedUnit(byteCounts: number[]): { amounts: string[]; unit: string } {
  const unitBytes = getUnitBytes(Math.max(...byteCounts));
  const amounts = byteCounts
    .map(byteCount => byteCount / unitBytes)
    .map(amount => String(Number(amount.toFixed(amount >= 100 ? 0 : 1))));
  return { amounts, unit: formatBytes(unitBytes).split(' ')[1] };
}

/** Returns the size of the unit that `formatBytes` uses for `byteCount`. */
export function getUnitBytes(byteCount: number): number {
  return 1024 ** Math.floor(Math.log2(Math.max(1, byteCount)) / 10);
}
