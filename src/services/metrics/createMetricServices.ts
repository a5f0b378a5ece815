import type { Unsubscribe } from '../../types/device';
import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RecordCollection } from '../storage/RecordCollection';
import { MetricSummaries } from './MetricSummaries';
import { SampleTable } from './SampleTable';
import { SamplingScheduler } from './SamplingScheduler';
import { getScheduleId, metricScheduleSchema, type MetricSchedule } from './schedule';

/** Pruning scans the whole table, so it waits until the launch's own queries are done. */
const FIRST_PRUNE_DELAY_MS = 10_000;
const PRUNE_INTERVAL_MS = 10 * 60_000;

export interface MetricServices {
  metricSchedules: RecordCollection<MetricSchedule>;
  metricSamples: SampleTable;
  metricSummaries: MetricSummaries;
  metricScheduler: SamplingScheduler;
}

function startPruning(samples: SampleTable): Unsubscribe {
  let timer = setTimeout(pruneSamples, FIRST_PRUNE_DELAY_MS);
  function pruneSamples(): Promise<void> {
    timer = setTimeout(pruneSamples, PRUNE_INTERVAL_MS);
    return samples.deleteExpiredSamples();
  }
  return () => clearTimeout(timer);
}

export async function createMetricServices(
  services: CoreServices & SshServices & RemoteServices,
): Promise<MetricServices> {
  const { platform, storage, servers, addCleanup } = services;
  const metricSchedules = await storage.records.openCollection(
    'metricSchedule',
    metricScheduleSchema,
  );
  const metricSamples = new SampleTable(platform);
  const metricSummaries = new MetricSummaries(metricSamples);
  const metricScheduler = new SamplingScheduler(services, metricSchedules, metricSamples);

  async function deleteServerData(serverId: string): Promise<void> {
    await metricSamples.deleteServerSamples(serverId);
    if (metricSchedules.findRecord(getScheduleId(serverId))) {
      await metricSchedules.deleteRecord(getScheduleId(serverId));
    }
  }

  addCleanup(
    metricSamples.subscribeToChanges(serverId => metricSummaries.refreshSummary(serverId)),
  );
  addCleanup(servers.subscribeToDeletions(deleteServerData));
  addCleanup(startPruning(metricSamples));
  addCleanup(metricScheduler.startScheduling());
  return { metricSchedules, metricSamples, metricSummaries, metricScheduler };
}
