/** The demo hosts' load over time. Live values and seeded history share it, so that their lines meet. */
import { clampNumber } from '../../src/utils/clampNumber';
import type { DemoHost } from './demoHosts';

const RX_BPS_PER_CPU_PERCENT = 130_000;
const TX_BPS_PER_CPU_PERCENT = 48_000;

export interface DemoUsage {
  cpuPct: number;
  memUsedPct: number;
  rxBps: number;
  txBps: number;
}

/** Returns repeatable noise between -1 and 1. Each `seed` gives another curve. */
function getNoise(time: number, seed: number): number {
  const phase = time / 1000 + seed * 97;
  return 0.4 * Math.sin(phase / 23) + 0.3 * Math.sin(phase / 6.1) + 0.3 * Math.sin(phase / 2.3);
}

export function getDemoUsage({ cpuPct, memUsedPct }: DemoHost, time: number): DemoUsage {
  return {
    cpuPct: clampNumber(cpuPct + Math.min(7, cpuPct / 2) * getNoise(time, cpuPct), 1, 99),
    memUsedPct: memUsedPct + 0.7 * getNoise(time, memUsedPct),
    rxBps: cpuPct * RX_BPS_PER_CPU_PERCENT * (1 + 0.25 * getNoise(time, 1)),
    txBps: cpuPct * TX_BPS_PER_CPU_PERCENT * (1 + 0.2 * getNoise(time, 2)),
  };
}
