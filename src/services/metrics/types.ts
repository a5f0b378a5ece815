import type { OsFamily } from '../../types/server';

export const METRIC_KINDS = ['cpu', 'mem', 'disk', 'net'] as const;
export type MetricKind = (typeof METRIC_KINDS)[number];

export const SUPPORTED_METRICS: Record<OsFamily, readonly MetricKind[]> = {
  linux: METRIC_KINDS,
  macos: ['cpu', 'mem'],
  windows: [],
};

export const BYTES_PER_MB = 1024 * 1024;

/** A value is null if it was not captured, or if its source was unavailable. */
export interface MetricSample {
  serverId: string;
  sampledAt: number;
  /** The interval in force, which tells a gap from the normal distance between samples. */
  intervalSec: number;
  cpuPct: number | null;
  memUsedMb: number | null;
  memTotalMb: number | null;
  /** Of the fullest file system. */
  diskUsedPct: number | null;
  netRxBps: number | null;
  netTxBps: number | null;
}

export interface MemoryUsage {
  usedBytes: number;
  totalBytes: number;
}

export interface FileSystemUsage {
  device: string;
  mountPath: string;
  totalBytes: number;
  availableBytes: number;
  /** As df counts it, without the blocks that are reserved for root. */
  usedPct: number;
}

export interface NetworkRates {
  interfaceNames: string[];
  rxBps: number;
  txBps: number;
}

/** All that one round trip reports. Only the values of `MetricSample` are stored. */
export interface MetricReading {
  cpuPct: number | null;
  cpuCount: number | null;
  /** Over 1, 5 and 15 minutes. */
  loadAverages: number[] | null;
  uptimeSec: number | null;
  memory: MemoryUsage | null;
  swap: MemoryUsage | null;
  /** Fullest first. */
  fileSystems: FileSystemUsage[];
  network: NetworkRates | null;
}

export interface MetricReader {
  /** Rates cover the time since the previous call, so the first call may have none. */
  readMetrics(): Promise<MetricReading>;
}
