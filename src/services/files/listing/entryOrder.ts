import type { SortField, SortOrder } from '../fileSettings';
import type { FileEntry } from './fileEntry';

type EntryComparator = (first: FileEntry, second: FileEntry) => number;

/** `localeCompare` is a native call per comparison on Hermes, too slow for a large directory. */
function compareNames(first: FileEntry, second: FileEntry): number {
  if (first.sortKey === second.sortKey) {
    return first.name < second.name ? -1 : 1;
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** The size of a directory or a link is not shown, so it does not affect the order either. */
export function getContentSize(entry: FileEntry): number {
  return entry.kind === 'file' ? entry.size : 0;
}

const FIELD_COMPARATORS: Record<SortField, EntryComparator> = {
  name: compareNames,
  size: (first, second) => getContentSize(first) - getContentSize(second),
  modifiedAt: (first, second) => first.modifiedAt - second.modifiedAt,
  mode: (first, second) => first.mode - second.mode,
  owner: (first, second) => Number(first.owner > second.owner) - Number(first.owner < second.owner),
};

/** Directories come first in either direction, and the name breaks ties. */
function createComparator({ sortField, isDescending }: SortOrder): EntryComparator {
  const compareField = FIELD_COMPARATORS[sortField];
  const direction = isDescending ? -1 : 1;
  return (first, second) => {
    const isFirstDirectory = first.kind === 'directory';
    if (isFirstDirectory !== (second.kind === 'directory')) {
      return isFirstDirectory ? -1 : 1;
    }
    return direction * compareField(first, second) || compareNames(first, second);
  };
}

export function sortEntries(entries: readonly FileEntry[], order: SortOrder): FileEntry[] {
  return entries.slice().sort(createComparator(order));
}

/** Adds `newEntries` to `sortedEntries` without sorting those again. */
export function mergeEntries(
  sortedEntries: readonly FileEntry[],
  newEntries: readonly FileEntry[],
  order: SortOrder,
): FileEntry[] {
  const compareEntries = createComparator(order);
  const mergedEntries: FileEntry[] = [];
  let index = 0;
  for (const newEntry of sortEntries(newEntries, order)) {
    while (index < sortedEntries.length && compareEntries(sortedEntries[index], newEntry) < 0) {
      mergedEntries.push(sortedEntries[index++]);
    }
    mergedEntries.push(newEntry);
  }
  return mergedEntries.concat(sortedEntries.slice(index));
}

/** Returns the order after a tap on `sortField`. Sizes and dates start with the largest and newest. */
export function getNextOrder(order: SortOrder, sortField: SortField): SortOrder {
  const startsDescending = sortField === 'size' || sortField === 'modifiedAt';
  return {
    sortField,
    isDescending: order.sortField === sortField ? !order.isDescending : startsDescending,
  };
}

/** A filter also searches the hidden files. */
export function filterEntries(
  entries: readonly FileEntry[],
  filterText: string,
  showsHiddenFiles: boolean,
): readonly FileEntry[] {
  const query = filterText.trim().toLowerCase();
  if (query !== '') {
    return entries.filter(entry => entry.lowerCaseName.includes(query));
  }
  return showsHiddenFiles ? entries : entries.filter(entry => entry.name[0] !== '.');
}
