import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import type { Listing } from '../../services/files/listing/DirectoryBrowser';
import { filterEntries } from '../../services/files/listing/entryOrder';
import type { FileEntry } from '../../services/files/listing/fileEntry';

export interface ListingView {
  /** Null while a narrow layout hides the filter field. */
  filterText: string | null;
  setFilterText(text: string | null): void;
  isFiltered: boolean;
  showsHiddenFiles: boolean;
  toggleHiddenFiles(): void;
  visibleEntries: readonly FileEntry[];
  /** The directory that was open before this one. */
  previousPath: string | null;
  /** Null outside selection mode. */
  selectedNames: ReadonlySet<string> | null;
  /** Only visible entries, so that no action reaches one that the filter hides. */
  selectedEntries: FileEntry[];
  toggleEntry(entry: FileEntry): void;
  toggleAllEntries(): void;
  startSelection(): void;
  endSelection(): void;
}

/** The filter and the selection of a listing. Both end when another directory opens. */
export function useListingView({ path, entries }: Listing): ListingView {
  const { fileSettings } = useServices();
  const dialogs = useDialogs();
  const showsHiddenFiles = useStore(fileSettings.store, settings => settings.showsHiddenFiles);
  const [filterText, setFilterText] = useState<string | null>(null);
  const [selectedNames, setSelectedNames] = useState<ReadonlySet<string> | null>(null);
  const [paths, setPaths] = useState({ current: path, previous: path });
  if (paths.current !== path) {
    setPaths({ current: path, previous: paths.current });
    setFilterText(null);
    setSelectedNames(null);
  }

  const appliedFilterText = useDeferredValue(filterText ?? '');
  const visibleEntries = useMemo(
    () => filterEntries(entries, appliedFilterText, showsHiddenFiles),
    [appliedFilterText, entries, showsHiddenFiles],
  );
  const selectedEntries = useMemo(
    () => (selectedNames ? visibleEntries.filter(entry => selectedNames.has(entry.name)) : []),
    [selectedNames, visibleEntries],
  );

  function toggleEntry({ name }: FileEntry): void {
    const names = new Set(selectedNames);
    if (!names.delete(name)) {
      names.add(name);
    }
    setSelectedNames(names.size > 0 ? names : null);
  }

  function toggleAllEntries(): void {
    const areAllSelected = selectedEntries.length === visibleEntries.length;
    setSelectedNames(areAllSelected ? null : new Set(visibleEntries.map(entry => entry.name)));
  }

  return {
    filterText,
    setFilterText,
    isFiltered: appliedFilterText.trim() !== '',
    showsHiddenFiles,
    toggleHiddenFiles: () =>
      fileSettings.updateValues({ showsHiddenFiles: !showsHiddenFiles }).catch(dialogs.showError),
    visibleEntries,
    previousPath: paths.previous,
    selectedNames,
    selectedEntries,
    toggleEntry,
    toggleAllEntries,
    startSelection: () => setSelectedNames(new Set(selectedNames)),
    endSelection: () => setSelectedNames(null),
  };
}
