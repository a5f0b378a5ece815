import { z } from 'zod';
import type { Server } from '../../types/server';
import { formatEndpoint } from '../ssh/hostIdentity';
import type { ServerStatus } from './serverStatus';

export const serverListSettingsSchema = z.object({
  sortField: z.enum(['createdAt', 'name', 'hostname']).catch('createdAt'),
});
export type ServerListSettings = z.infer<typeof serverListSettingsSchema>;
export type SortField = ServerListSettings['sortField'];

export type StatusFilter = 'all' | 'online' | 'offline';

/** Longer than any number in a name, such as a timestamp. */
const SORT_KEY_DIGIT_COUNT = 16;

/** Pads numbers, so that web-2 sorts before web-10. */
function createSortKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, digits => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

export function sortByText<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  return items
    .map(item => ({ item, key: createSortKey(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function sortServers(servers: Server[], sortField: SortField): Server[] {
  return sortField === 'createdAt'
    ? [...servers].sort((first, second) => first.createdAt - second.createdAt)
    : sortByText(servers, server => server[sortField]);
}

/** Returns the servers that have all of `tags`, and each word of `query` in a name, address or tag. */
export function searchServers(servers: Server[], query: string, tags: string[]): Server[] {
  const words = query.toLowerCase().match(/\S+/g) ?? [];
  return servers.filter(server => {
    const address = `${server.username}@${formatEndpoint(server)}`;
    const searchedText = [server.name, address, ...server.tags].join(' ').toLowerCase();
    return (
      tags.every(tag => server.tags.includes(tag)) &&
      words.every(word => searchedText.includes(word))
    );
  });
}

/** A server whose state is unknown is neither online nor offline. */
export function matchesStatusFilter(status: ServerStatus, filter: StatusFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'online':
      return status === 'online' || status === 'reconnecting';
    case 'offline':
      return status === 'offline' || status === 'waking';
  }
}

export function listTags(items: { tags: string[] }[]): string[] {
  return sortByText([...new Set(items.flatMap(item => item.tags))], tag => tag);
}
