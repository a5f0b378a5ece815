import { buildServer } from '../../../test/support/buildServer';
import type { Server } from '../../types/server';
import { matchesStatusFilter, searchServers, sortServers } from './serverList';

const SERVERS = [
  buildServer({ name: 'web-10', hostname: '192.0.2.9', tags: ['eu', 'live'], createdAt: 2 }),
  buildServer({ name: 'Web-2', hostname: '192.0.2.100', tags: ['eu'], createdAt: 1 }),
  buildServer({ name: 'db', hostname: '192.0.2.21', username: 'postgres', createdAt: 3 }),
];

const listNames = (servers: Server[]) => servers.map(server => server.name);

test.each([
  ['createdAt', ['Web-2', 'web-10', 'db']],
  ['name', ['db', 'Web-2', 'web-10']],
  ['hostname', ['web-10', 'db', 'Web-2']],
] as const)('sorts by %s', (sortField, expectedNames) => {
  expect(listNames(sortServers(SERVERS, sortField))).toEqual(expectedNames);
});

test.each([
  [' WEB ', ['web-10', 'Web-2']],
  ['2.21', ['db']],
  ['postgres@', ['db']],
  ['live web', ['web-10']],
  ['.*', []],
])('searches for %j', (query, expectedNames) => {
  expect(listNames(searchServers(SERVERS, query, []))).toEqual(expectedNames);
});

test('requires every selected tag', () => {
  expect(listNames(searchServers(SERVERS, '', ['eu', 'live']))).toEqual(['web-10']);
});

test.each(['online', 'offline'] as const)('does not count an unknown server as %s', filter => {
  expect(matchesStatusFilter('unknown', filter)).toBe(false);
});
