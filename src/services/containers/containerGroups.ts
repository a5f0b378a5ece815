import { formatPort } from './containerOutput';
import type { ContainerInfo } from './types';

export interface ContainerGroup {
  /** Null for the containers outside any Compose project. */
  composeProject: string | null;
  containers: ContainerInfo[];
}

/** A shorter query, such as "db", would match unrelated IDs. */
const MIN_ID_QUERY_LENGTH = 4;

function buildSearchText(container: ContainerInfo): string {
  const { name, image, state, health, composeProject, ports } = container;
  return [name, image, state, health, composeProject, ...ports.map(formatPort)]
    .join(' ')
    .toLowerCase();
}

/** Keeps the containers that match every word of `query`. */
export function searchContainers(containers: ContainerInfo[], query: string): ContainerInfo[] {
  const words = query.toLowerCase().match(/\S+/g);
  if (!words) {
    return containers;
  }
  return containers.filter(container => {
    const searchText = buildSearchText(container);
    const isIdPrefix = (word: string): boolean =>
      word.length >= MIN_ID_QUERY_LENGTH && container.id.startsWith(word);
    return words.every(word => searchText.includes(word) || isIdPrefix(word));
  });
}

/** Ignores case, and puts `worker-2` before `worker-10`. */
function sortByName<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  const buildKey = (name: string): string =>
    name.toLowerCase().replace(/\d+/g, digits => digits.padStart(10, '0'));
  return items
    .map(item => ({ item, key: buildKey(getName(item)) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}

/**
 * Sorts by project and name, with standalone containers last. The state has no effect on the order,
 * so that an action never moves another container's buttons under the user's finger.
 */
export function groupContainers(containers: ContainerInfo[]): ContainerGroup[] {
  const groupsByProject = new Map<string | null, ContainerGroup>();
  for (const container of sortByName(containers, ({ name }) => name)) {
    const { composeProject } = container;
    const group = groupsByProject.get(composeProject) ?? { composeProject, containers: [] };
    group.containers.push(container);
    groupsByProject.set(composeProject, group);
  }
  return sortByName([...groupsByProject.values()], group => group.composeProject ?? '\uffff');
}

export function countRunning(containers: ContainerInfo[]): number {
  return containers.filter(({ state }) => state === 'running').length;
}
