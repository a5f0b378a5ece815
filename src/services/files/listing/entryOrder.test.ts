import fc from 'fast-check';
import { buildSftpEntry } from '../../../../test/support/buildSftpEntry';
import type { SftpAttributes } from '../../../types/sftp';
import { SORT_FIELDS } from '../fileSettings';
import { filterEntries, mergeEntries, sortEntries } from './entryOrder';
import { createFileEntry, type FileEntry } from './fileEntry';

const buildEntry = (name: string, attributes?: Partial<SftpAttributes>) =>
  createFileEntry('/', buildSftpEntry(name, attributes));
const buildEntries = (...names: string[]) => names.map(name => buildEntry(name));
const listNames = (entries: readonly FileEntry[]) => entries.map(entry => entry.name);

test('names sort without case, and their numbers by value', () => {
  const entries = sortEntries(buildEntries('log.10', 'Makefile', 'log.2', 'app'), {
    sortField: 'name',
    isDescending: false,
  });

  expect(listNames(entries)).toEqual(['app', 'log.2', 'log.10', 'Makefile']);
});

test('directories stay first in a descending order', () => {
  const entries = [
    buildEntry('small', { size: 1 }),
    buildEntry('large', { size: 9 }),
    buildEntry('site', { mode: 0o040755 }),
  ];

  expect(listNames(sortEntries(entries, { sortField: 'size', isDescending: true }))).toEqual([
    'site',
    'large',
    'small',
  ]);
});

test('merging gives the same order as sorting', () => {
  const orders = fc.record({
    sortField: fc.constantFrom(...SORT_FIELDS),
    isDescending: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.uniqueArray(fc.string()), fc.nat(10), orders, (names, splitIndex, order) => {
      const entries = names.map(name => buildEntry(name, { size: name.length }));

      const merged = mergeEntries(
        sortEntries(entries.slice(0, splitIndex), order),
        entries.slice(splitIndex),
        order,
      );

      expect(merged).toEqual(sortEntries(entries, order));
    }),
    { seed: 1 },
  );
});

test('dot files are hidden', () => {
  expect(listNames(filterEntries(buildEntries('.env', 'app'), '', false))).toEqual(['app']);
});

test('a filter finds hidden files, whatever its case and outer spaces', () => {
  expect(listNames(filterEntries(buildEntries('.env', 'app'), ' ENV ', false))).toEqual(['.env']);
});
