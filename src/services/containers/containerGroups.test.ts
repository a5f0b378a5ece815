import { groupContainers, searchContainers } from './containerGroups';
import { parseContainerList } from './containerOutput';

const SHOP_LABELS = 'com.docker.compose.project=shop';
const CONTAINERS = parseContainerList(
  JSON.stringify([
    { ID: 'db01aa', Names: 'adminer', Image: 'adminer', State: 'exited' },
    { ID: '02', Names: 'worker-10', Image: 'node', State: 'running', Labels: SHOP_LABELS },
    { ID: '03', Names: 'worker-2', Image: 'node', State: 'paused', Labels: SHOP_LABELS },
    { ID: '04', Names: 'DB', Image: 'postgres', State: 'running', Ports: ':5433->5432/tcp' },
  ]),
);

test('groups by project, in natural order, with standalone containers last', () => {
  expect(groupContainers(CONTAINERS)).toMatchObject([
    { composeProject: 'shop', containers: [{ name: 'worker-2' }, { name: 'worker-10' }] },
    { composeProject: null, containers: [{ name: 'adminer' }, { name: 'DB' }] },
  ]);
});

test.each([
  [' db ', 'DB'],
  ['POSTGRES', 'DB'],
  ['5433', 'DB'],
  ['shop paused', 'worker-2'],
  ['db01', 'adminer'],
])('the search "%s" finds only %s', (query, name) => {
  expect(searchContainers(CONTAINERS, query)).toMatchObject([{ name }]);
});
