import { execFileSync } from 'node:child_process';
import {
  buildRunArguments,
  EMPTY_NEW_CONTAINER,
  newContainerSchema,
  type NewContainer,
} from './newContainer';

function buildInput(overrides: Partial<NewContainer>) {
  return { ...EMPTY_NEW_CONTAINER, image: 'nginx', ...overrides };
}

function buildPort(host: string, container = '80') {
  return { host, container, protocol: 'tcp' as const };
}

/** Returns the arguments that a real shell makes of the command. */
function splitArguments(overrides: Partial<NewContainer>) {
  const script = `printf '%s\\0' ${buildRunArguments(buildInput(overrides))}`;
  return execFileSync('sh', ['-c', script], { encoding: 'utf8' }).split('\0').slice(0, -1);
}

function listInvalidFields(overrides: Partial<NewContainer>) {
  const issues = newContainerSchema.safeParse(buildInput(overrides)).error?.issues ?? [];
  return issues.map(issue => issue.path.join('.'));
}

test('builds an option for each field', () => {
  const args = splitArguments({
    image: ' nginx:1.27 ',
    name: 'web',
    ports: [buildPort('[::1]:8080')],
    variables: [{ name: 'TZ', value: 'UTC' }],
    restartPolicy: 'always',
  });

  expect(args.join(' ')).toBe(
    'run --detach --name web --publish [::1]:8080:80/tcp --env TZ=UTC --restart always -- nginx:1.27',
  );
});

test('leaves out blank rows', () => {
  const args = splitArguments({ ports: [buildPort('', '')], variables: [{ name: '', value: '' }] });

  expect(args).toEqual(['run', '--detach', '--', 'nginx']);
});

test.each(["it's", '$(echo a)', '`echo a`', 'a; echo b', ' --privileged', 'a\nb', '*', '~', ''])(
  'keeps the value %j as text',
  value => {
    const args = splitArguments({ variables: [{ name: 'A', value }] });

    expect(args).toEqual(['run', '--detach', '--env', `A=${value}`, '--', 'nginx']);
  },
);

test.each([
  'ghcr.io/owner/app:v1.2_RC',
  'localhost:5000/team/app',
  `nginx:1.27@sha256:${'a'.repeat(64)}`,
])('accepts the image %s', image => {
  expect(listInvalidFields({ image })).toEqual([]);
});

test.each<[string, Partial<NewContainer>]>([
  ['image', { image: '--privileged' }],
  ['image', { image: 'nginx sh' }],
  ['image', { image: 'Nginx' }],
  ['image', { image: 'docker-archive:/tmp/image.tar' }],
  ['name', { name: '-it' }],
  ['name', { name: 'a;b' }],
  ['ports.0.host', { ports: [buildPort('65536')] }],
  ['ports.0.host', { ports: [buildPort('300.0.0.1:80')] }],
  ['ports.0.container', { ports: [buildPort('80', '0')] }],
  ['ports.1.host', { ports: [buildPort('80'), buildPort('80')] }],
  ['variables.0.name', { variables: [{ name: 'AWS*', value: '' }] }],
  ['variables.0.value', { variables: [{ name: 'A', value: 'a\0' }] }],
])('rejects %s in %j', (fieldPath, overrides) => {
  expect(listInvalidFields(overrides)).toEqual([fieldPath]);
});
