import type { PlatformServices } from '../../types/platformServices';
import { ListenerSet } from '../../utils/ListenerSet';
import type { MetricSample } from './types';

export const RETENTION_MS = 24 * 3_600_000;

const COLUMN_NAMES = [
  'serverId',
  'sampledAt',
  'intervalSec',
  'cpuPct',
  'memUsedMb',
  'memTotalMb',
  'diskUsedPct',
  'netRxBps',
  'netTxBps',
] as const;

const INSERT_SQL = `INSERT OR REPLACE INTO metricSamples (${COLUMN_NAMES.join(', ')})
  VALUES (${COLUMN_NAMES.map(() => '?').join(', ')})`;

const SELECT_SQL =
  'SELECT * FROM metricSamples WHERE serverId = ? AND sampledAt > ? AND sampledAt <= ?';

/** The stored samples. Reads skip those from the future, which a clock that was set back leaves. */
export class SampleTable {
  private readonly changeListeners = new ListenerSet<string>();
  /** The listener receives the ID of the server whose samples were added or deleted. */
  readonly subscribeToChanges = this.changeListeners.subscribe;

  constructor(private readonly platform: Pick<PlatformServices, 'database' | 'clock'>) {}

  async saveSamples(samples: MetricSample[]): Promise<void> {
    await this.platform.database.executeTransaction(
      samples.map(sample => ({
        sql: INSERT_SQL,
        parameters: COLUMN_NAMES.map(name => sample[name]),
      })),
    );
    new Set(samples.map(sample => sample.serverId)).forEach(id => this.changeListeners.emit(id));
  }

  /** Resolves the first `limit` samples after `time`, oldest first. */
  listSamplesAfter(serverId: string, time: number, limit: number): Promise<MetricSample[]> {
    return this.selectSamples(serverId, time, 'ASC', limit);
  }

  /** Resolves the last `limit` samples, newest first. */
  listLatestSamples(serverId: string, limit: number): Promise<MetricSample[]> {
    return this.selectSamples(serverId, this.getExpiryTime(), 'DESC', limit);
  }

  async deleteServerSamples(serverId: string): Promise<void> {
    const { database } = this.platform;
    await database.executeStatement('DELETE FROM metricSamples WHERE serverId = ?', [serverId]);
    this.changeListeners.emit(serverId);
  }

  async deleteExpiredSamples(): Promise<void> {
    const sql = 'DELETE FROM metricSamples WHERE sampledAt <= ?';
    await this.platform.database.executeStatement(sql, [this.getExpiryTime()]);
  }

  private getExpiryTime(): number {
    return this.platform.clock.getTime() - RETENTION_MS;
  }

  private async selectSamples(
    serverId: string,
    afterTime: number,
    order: 'ASC' | 'DESC',
    limit: number,
  ): Promise<MetricSample[]> {
    const { database, clock } = this.platform;
    const sql = `${SELECT_SQL} ORDER BY sampledAt ${order} LIMIT ${limit}`;
    const rows: unknown[] = await database.executeStatement(sql, [
      serverId,
      afterTime,
      clock.getTime(),
    ]);
    return rows as MetricSample[];
  }
}
