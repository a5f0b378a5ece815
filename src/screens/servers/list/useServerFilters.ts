import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices';
import {
  listTags,
  matchesStatusFilter,
  searchServers,
  sortServers,
  type StatusFilter,
} from '../../../services/servers/serverList';
import type { ServerStatus } from '../../../services/servers/serverStatus';
import type { Server } from '../../../types/server';
import { useReachabilityWatch, useServerStatusGetter } from './useServerStatus';

export interface ServerEntry {
  server: Server;
  status: ServerStatus;
}

export interface ServerFilters {
  query: string;
  statusFilter: StatusFilter;
  allTags: string[];
  selectedTags: string[];
  /** The servers that pass every filter, sorted. */
  entries: ServerEntry[];
  /** Whether a running probe may still add an entry. */
  isChecking: boolean;
  countServers(statusFilter: StatusFilter): number;
  setQuery(query: string): void;
  setStatusFilter(statusFilter: StatusFilter): void;
  setSelectedTags(tags: string[]): void;
  clearFilters(): void;
}

export function useServerFilters(servers: Server[]): ServerFilters {
  const sortField = useStore(useServices().serverListSettings.store, state => state.sortField);
  const getStatus = useServerStatusGetter();
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const [chosenTags, setChosenTags] = useState<string[]>([]);

  const allTags = useMemo(() => listTags(servers), [servers]);
  // A tag that no server has any more must not hide the whole list.
  const selectedTags = useMemo(
    () => chosenTags.filter(tag => allTags.includes(tag)),
    [allTags, chosenTags],
  );
  const sortedServers = useMemo(() => sortServers(servers, sortField), [servers, sortField]);
  const matchingServers = useMemo(
    () => searchServers(sortedServers, query, selectedTags),
    [query, selectedTags, sortedServers],
  );
  // Each card watches its own server. A status filter also needs the servers that it hides.
  useReachabilityWatch(statusFilter === 'all' ? null : matchingServers);

  const matchingEntries = matchingServers.map(server => ({ server, status: getStatus(server) }));
  const filterEntries = (filter: StatusFilter): ServerEntry[] =>
    matchingEntries.filter(entry => matchesStatusFilter(entry.status, filter));

  return {
    query,
    statusFilter,
    allTags,
    selectedTags,
    entries: filterEntries(statusFilter),
    isChecking: matchingEntries.some(entry => entry.status === 'checking'),
    countServers: filter => filterEntries(filter).length,
    setQuery,
    setStatusFilter,
    setSelectedTags: setChosenTags,
    clearFilters: () => {
      setQuery('');
      setStatusFilter('all');
      setChosenTags([]);
    },
  };
}
