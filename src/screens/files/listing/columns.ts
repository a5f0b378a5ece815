import type { SortField } from '../../../services/files/fileSettings';
import { formatMode } from '../../../services/files/fileMode';
import type { FileEntry } from '../../../services/files/listing/fileEntry';
import { formatBytes, formatDateTime } from '../../../utils/format';

export const SORT_FIELD_LABELS: Record<SortField, string> = {
  name: 'Name',
  size: 'Size',
  modifiedAt: 'Modified',
  mode: 'Permissions',
  owner: 'Owner',
};

/** Sizes are right-aligned, so their column ends in a gap before the dates. */
export const SIZE_COLUMN_GAP = 36;

export interface Column {
  field: SortField;
  width: number;
  /** The column shows from this width of the tab, which leaves about 200 points for the name. */
  minTabWidth: number;
  formatValue(entry: FileEntry, currentTime: number): string;
}

const COLUMNS: Column[] = [
  {
    field: 'size',
    width: 112,
    minTabWidth: 620,
    formatValue: entry => (entry.kind === 'file' ? formatBytes(entry.size) : '–'),
  },
  {
    field: 'modifiedAt',
    width: 134,
    minTabWidth: 620,
    formatValue: (entry, currentTime) => formatDateTime(entry.modifiedAt, currentTime),
  },
  { field: 'mode', width: 124, minTabWidth: 740, formatValue: entry => formatMode(entry.mode) },
  { field: 'owner', width: 96, minTabWidth: 860, formatValue: entry => entry.owner },
];

/** Returns the columns after the name that fit. With none, the listing shows two-line rows. */
export function listColumns(tabWidth: number, fontScale: number): Column[] {
  return COLUMNS.filter(column => tabWidth >= column.minTabWidth * fontScale).map(column => ({
    ...column,
    width: column.width * fontScale,
  }));
}
