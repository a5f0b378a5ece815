import { classifyCommand } from '../../ai/commandRisk';
import type { DiagnosisScope, ServiceManager } from '../types';
import { listProbes } from './listProbes';

const SERVICE_MANAGERS: ServiceManager[] = ['systemd', 'initScripts', 'launchd'];

function listCommands(scope: DiagnosisScope, serviceManager: ServiceManager = 'systemd') {
  return (['docker', 'podman'] as const)
    .flatMap(runtimeName =>
      listProbes(scope, { serviceManager, runtimeName, isJournalRestricted: false }),
    )
    .map(probe => probe.command);
}

function listAllCommands(name: string) {
  const scopes: DiagnosisScope[] = [
    { kind: 'system' },
    { kind: 'service', name },
    { kind: 'container', name, runtimeName: 'docker' },
    { kind: 'container', name, runtimeName: 'podman' },
  ];
  return [
    ...new Set(
      scopes.flatMap(scope => SERVICE_MANAGERS.flatMap(manager => listCommands(scope, manager))),
    ),
  ];
}

test.each(listAllCommands('nginx'))('%s is read-only', command => {
  expect(classifyCommand(command, { dialect: 'posix' })).toMatchObject({ level: 'readOnly' });
});

test.each(['a; touch b', 'a$(touch b)', "a'; touch b; '", 'a > b'])(
  'the name %j stays one argument',
  name => {
    const levels = listAllCommands(name).map(command => classifyCommand(command).level);

    expect(new Set(levels)).toEqual(new Set(['readOnly']));
  },
);

test('a container name cannot become an option', () => {
  const commands = listCommands({ kind: 'container', name: '--follow', runtimeName: 'docker' });

  expect(commands).toContain('docker logs -t --tail 150 -- --follow 2>&1');
});

test.each(['--full-restart', '../../sbin/program', 'a/b'])('rejects the service name %j', name => {
  expect(() => listCommands({ kind: 'service', name }, 'initScripts')).toThrow(RangeError);
});

test('keeps the escapes in a systemd unit name', () => {
  const commands = listCommands({ kind: 'service', name: 'fsck@by\\x2duuid.service' });

  expect(commands).toContain("journalctl --unit='fsck@by\\x2duuid.service' -n 150");
});

test('has no container probes on a server without a runtime', () => {
  const probes = listProbes(
    { kind: 'system' },
    { serviceManager: 'systemd', runtimeName: null, isJournalRestricted: false },
  );

  expect(probes.map(probe => probe.title)).not.toContain('Containers');
});
