import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { AppError } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import type { SettingsGroup } from '../storage/SettingsGroup';
import {
  parsePosixFacts,
  parseWindowsFacts,
  POSIX_FACTS_SCRIPT,
  serverFactsSchema,
  WINDOWS_FACTS_SCRIPT,
} from './factScripts';
import type { ServerFacts } from './factScripts';
import type { ScriptRunner } from './ScriptRunner';
import type { ScriptConnection } from './types';

/** An AI request waits for the facts, and goes on without them after this long. */
const FACTS_TIMEOUT_MS = 10_000;
const MAX_FACTS_OUTPUT_BYTES = 4096;

const factsStateSchema = z.object({
  factsByServerId: z.record(z.string(), serverFactsSchema.optional()).catch({}),
});
export type ServerFactsState = z.infer<typeof factsStateSchema>;

/** Collects what each server runs, once for each login. */
export class ServerFactsCache {
  /** The last known facts, kept on the device. */
  readonly store: StoreApi<ServerFactsState>;
  private readonly storedFacts: SettingsGroup<ServerFactsState>;
  private readonly factsByConnection = new WeakMap<ScriptConnection, Promise<ServerFacts>>();

  constructor(
    private readonly services: Pick<CoreServices, 'servers' | 'storage'>,
    private readonly remote: ScriptRunner,
  ) {
    this.storedFacts = services.storage.openSettings('serverFacts', factsStateSchema);
    this.store = this.storedFacts.store;
  }

  /** Rejects like `ScriptRunner.runScript`. A failure is not cached. */
  getFacts(connection: ScriptConnection): Promise<ServerFacts> {
    let facts = this.factsByConnection.get(connection);
    if (!facts) {
      facts = this.collectFacts(connection);
      this.factsByConnection.set(connection, facts);
      facts.catch(() => this.factsByConnection.delete(connection));
    }
    return facts;
  }

  saveFacts(serverId: string, facts: ServerFacts | undefined): Promise<void> {
    const factsByServerId = { ...this.store.getState().factsByServerId, [serverId]: facts };
    return this.storedFacts.updateValues({ factsByServerId });
  }

  removeFacts(serverId: string): Promise<void> {
    return this.saveFacts(serverId, undefined);
  }

  private async collectFacts(connection: ScriptConnection): Promise<ServerFacts> {
    const { serverId } = connection;
    const server = this.services.servers.findRecord(serverId);
    if (!server) {
      throw new AppError('serverMissing', `no server has the ID ${serverId}`);
    }
    const options = { timeoutMs: FACTS_TIMEOUT_MS, maxOutputBytes: MAX_FACTS_OUTPUT_BYTES };
    const isWindows = server.osFamily === 'windows';
    const { stdout } = await (isWindows
      ? this.remote.runPowerShell(connection, WINDOWS_FACTS_SCRIPT, options)
      : this.remote.runScript(connection, POSIX_FACTS_SCRIPT, options));
    const facts = isWindows ? parseWindowsFacts(stdout) : parsePosixFacts(stdout);
    await this.saveFacts(serverId, facts);
    return facts;
  }
}
