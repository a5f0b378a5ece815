import { buildServer } from '../../../test/support/buildServer';
import { findJumpServer, listDependentServers, listJumpCandidates } from './jumpHosts';

const outer = buildServer({ id: 'outer', name: 'Gate', hostname: 'gate.example.com' });
const inner = buildServer({ id: 'inner', jumpServerId: 'outer' });
const target = buildServer({ id: 'target', jumpServerId: 'inner' });
const unrelated = buildServer();
const SERVERS = [target, inner, outer, unrelated];

test('lists the servers behind a jump host over several hops', () => {
  expect(listDependentServers('outer', SERVERS)).toEqual([target, inner]);
});

test('terminates on a loop that two devices have synced', () => {
  expect(listDependentServers('outer', [{ ...outer, jumpServerId: 'inner' }, inner])).toEqual([
    inner,
  ]);
});

test('offers no jump host that would form a loop', () => {
  expect(listJumpCandidates('inner', SERVERS)).toEqual([outer, unrelated]);
});

test.each(['gate', 'deploy@gate.example.com:22', 'first,gate'])(
  'finds the jump host of %j',
  proxyJump => {
    expect(findJumpServer(proxyJump, SERVERS)).toBe(outer);
  },
);

test('finds no jump host for another account', () => {
  expect(findJumpServer('root@gate.example.com', SERVERS)).toBeUndefined();
});
