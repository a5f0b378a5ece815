import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { listProcesses, parseProcessList } from './processList';

function buildOutput(firstLine: string, secondLine: string) {
  return `16384\nprocess-snapshot\n10.00 0.00\n${firstLine}\nprocess-snapshot\n12.00 0.00\n${secondLine}\n`;
}

test('measures usage between the snapshots, not over the life of the process', () => {
  const output = buildOutput('7 (node) 90000 500 10', '7 (node) 90080 520 10');

  expect(parseProcessList(output)).toEqual([
    { pid: 7, name: 'node', cpuPct: 50, residentBytes: 163_840 },
  ]);
});

test('keeps parentheses and spaces in a name', () => {
  expect(parseProcessList(buildOutput('', '7 ((sd) pam) 0 0 1'))[0].name).toBe('(sd) pam');
});

test('reads the output of ps on macOS', () => {
  expect(parseProcessList('  PID  %CPU    RSS COMM\n  412  12.5   2048 Google Chrome\n')).toEqual([
    { pid: 412, name: 'Google Chrome', cpuPct: 12.5, residentBytes: 2 * 1024 * 1024 },
  ]);
});

test.each(['web-01.example.com', 'build.example.com'])(
  'lists the processes of %s',
  async hostname => {
    const services = await createTestServices();
    const server = await addDemoServer(services, { hostname });

    const processes = await listProcesses(services, server.id);

    expect(processes.map(process => process.name)).toContain('sshd');
  },
);
