import { SERVER_DEFAULTS, type Server } from '../../types/server';
import type { CoreServices } from '../createCoreServices';
import type { ImportCandidate } from './importPreview';
import { serializeDestination } from './serverForm';

/** Stands for the default key files, which ssh tries for a host without an `IdentityFile`. */
export const DEFAULT_IDENTITY_FILE = '';

export interface ImportChoices {
  selectedCandidates: ReadonlySet<ImportCandidate>;
  /** For hosts without a `User`, where ssh would take the local account's name. */
  defaultUsername: string;
  /** A host logs in with its first identity file that has a key. Without one, it asks for a password. */
  keyIdsByIdentityFile: ReadonlyMap<string, string | null>;
}

export function listIdentityFiles({ identityFiles }: ImportCandidate): string[] {
  return identityFiles.length > 0 ? identityFiles : [DEFAULT_IDENTITY_FILE];
}

/** Matches each identity file to the saved key that has the file's name, as an imported key does. */
export function matchKeysByName(
  candidates: ImportCandidate[],
  sshKeys: { id: string; label: string }[],
): Map<string, string | null> {
  const getBaseName = (path: string): string =>
    path.replace(/^.*[/\\]|\.(pem|ppk|key|pub)$/gi, '').toLowerCase();
  const keyIdsByName = new Map(sshKeys.map(key => [getBaseName(key.label), key.id]));
  const paths = candidates.flatMap(candidate => candidate.identityFiles);
  return new Map(paths.map(path => [path, keyIdsByName.get(getBaseName(path)) ?? null]));
}

/** Returns the saved server of each candidate that has one: the same user, address and jump host. */
export function findSavedServers(
  candidates: ImportCandidate[],
  servers: Server[],
  defaultUsername: string,
): Map<ImportCandidate, Server> {
  const serversByDestination = new Map(
    servers.map(server => [serializeDestination(server), server]),
  );
  const savedServers = new Map<ImportCandidate, Server>();
  for (const candidate of candidates) {
    const { hostname, port, username = defaultUsername, jumpCandidate } = candidate;
    const jumpServerId = jumpCandidate && savedServers.get(jumpCandidate)?.id;
    const server =
      jumpServerId !== undefined &&
      serversByDestination.get(serializeDestination({ hostname, port, username, jumpServerId }));
    if (server) {
      savedServers.set(candidate, server);
    }
  }
  return savedServers;
}

function listRoute(candidate: ImportCandidate): ImportCandidate[] {
  return candidate.jumpCandidate ? [...listRoute(candidate.jumpCandidate), candidate] : [candidate];
}

/** Selecting a candidate selects its jump hosts. Deselecting one deselects the servers behind it. */
export function toggleCandidate(
  selection: ReadonlySet<ImportCandidate>,
  candidate: ImportCandidate,
): Set<ImportCandidate> {
  return selection.has(candidate)
    ? new Set([...selection].filter(other => !listRoute(other).includes(candidate)))
    : new Set([...selection, ...listRoute(candidate)]);
}

/** Saves the selected candidates that are new, all or none, and resolves the new servers. */
export async function importServers(
  { platform, servers }: Pick<CoreServices, 'platform' | 'servers'>,
  candidates: ImportCandidate[],
  { selectedCandidates, defaultUsername, keyIdsByIdentityFile }: ImportChoices,
): Promise<Server[]> {
  const serversByCandidate = findSavedServers(candidates, servers.listRecords(), defaultUsername);
  const requiredCandidates = new Set([...selectedCandidates].flatMap(listRoute));
  const newCandidates = candidates.filter(
    candidate => requiredCandidates.has(candidate) && !serversByCandidate.has(candidate),
  );
  const importedAt = platform.clock.getTime();
  const newServers: Server[] = [];
  for (const candidate of newCandidates) {
    const { name, hostname, port, username = defaultUsername, jumpCandidate } = candidate;
    const keyId =
      listIdentityFiles(candidate)
        .map(path => keyIdsByIdentityFile.get(path))
        .find(Boolean) ?? null;
    const server: Server = {
      ...SERVER_DEFAULTS,
      id: platform.crypto.randomUUID(),
      name,
      hostname,
      port,
      username,
      authType: keyId === null ? 'password' : 'key',
      keyId,
      jumpServerId: (jumpCandidate && serversByCandidate.get(jumpCandidate)?.id) ?? null,
      // Distinct times keep the file's order on every device.
      createdAt: importedAt + newServers.length,
    };
    serversByCandidate.set(candidate, server);
    newServers.push(server);
  }
  await servers.saveRecords(newServers);
  return newServers;
}
