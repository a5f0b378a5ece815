import { snippetSchema, type Snippet } from '../../types/snippet';
import { BatchHistory } from '../batch/BatchHistory';
import { BatchRunner } from '../batch/BatchRunner';
import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RecordCollection } from '../storage/RecordCollection';
import { SnippetLibrary } from './SnippetLibrary';

export interface SnippetServices {
  snippets: RecordCollection<Snippet>;
  snippetLibrary: SnippetLibrary;
  batchHistory: BatchHistory;
  batchRunner: BatchRunner;
}

export async function createSnippetServices(
  services: CoreServices & SshServices & RemoteServices,
): Promise<SnippetServices> {
  const { storage, platform, servers, addCleanup } = services;
  const snippets = await storage.records.openCollection('snippet', snippetSchema);
  const batchHistory = new BatchHistory(storage);
  const batchRunner = new BatchRunner(services, batchHistory);
  addCleanup(() => {
    batchHistory.dispose();
    batchRunner.stopRun();
  });
  addCleanup(servers.subscribeToDeletions(serverId => batchHistory.removeServer(serverId)));
  return {
    snippets,
    snippetLibrary: new SnippetLibrary(snippets, platform),
    batchHistory,
    batchRunner,
  };
}
