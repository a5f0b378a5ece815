import { useMemo, useState } from 'react';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { usernameSchema } from '../../../services/servers/fieldSchemas';
import type { ImportCandidate } from '../../../services/servers/importPreview';
import {
  findSavedServers,
  matchKeysByName,
  type ImportChoices,
} from '../../../services/servers/importServers';
import type { Server } from '../../../types/server';

export interface ImportChoicesState extends ImportChoices {
  savedServers: Map<ImportCandidate, Server>;
  /** The selected candidates that are not saved yet. */
  newCandidates: ImportCandidate[];
  /** Whether a selected host has no `User`. */
  needsUsername: boolean;
  usernameText: string;
  usernameErrorMessage: string | undefined;
  setUsernameText(text: string): void;
  setSelectedCandidates(candidates: ReadonlySet<ImportCandidate>): void;
  selectKey(identityFile: string, keyId: string | null): void;
}

export function useImportChoices(candidates: ImportCandidate[]): ImportChoicesState {
  const services = useServices();
  const servers = useRecords(services.servers);
  const [usernameText, setUsernameText] = useState('');
  // Without its ProxyCommand, a host's address may lead to another machine.
  const [selectedCandidates, setSelectedCandidates] = useState<ReadonlySet<ImportCandidate>>(
    () => new Set(candidates.filter(candidate => !candidate.needsProxyCommand)),
  );
  const [keyIdsByIdentityFile, setKeyIdsByIdentityFile] = useState(() =>
    matchKeysByName(candidates, services.sshKeys.listRecords()),
  );

  const { data: defaultUsername = '', error: usernameError } =
    usernameSchema.safeParse(usernameText);
  const savedServers = useMemo(
    () => findSavedServers(candidates, servers, defaultUsername),
    [candidates, defaultUsername, servers],
  );
  const needsUsername = [...selectedCandidates].some(candidate => candidate.username === undefined);

  return {
    selectedCandidates,
    defaultUsername,
    keyIdsByIdentityFile,
    savedServers,
    newCandidates: candidates.filter(
      candidate => selectedCandidates.has(candidate) && !savedServers.has(candidate),
    ),
    needsUsername,
    usernameText,
    usernameErrorMessage: needsUsername ? usernameError?.issues[0].message : undefined,
    setUsernameText,
    setSelectedCandidates,
    selectKey: (identityFile, keyId) =>
      setKeyIdsByIdentityFile(keyIds => new Map(keyIds).set(identityFile, keyId)),
  };
}
