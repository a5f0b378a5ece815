import { parseServiceList } from './serviceList';

test('lists failing systemd units first', () => {
  const stdout = `cron.service   loaded active     running      Regular jobs
apt.service    loaded inactive   dead         Daily apt
worker.service loaded activating auto-restart Queue worker
● web.service  loaded failed     failed       Web server
`;

  expect(parseServiceList('systemd', stdout)).toEqual([
    { name: 'web.service', state: 'failed', description: 'Web server' },
    { name: 'worker.service', state: 'restarting', description: 'Queue worker' },
    { name: 'cron.service', state: 'running', description: 'Regular jobs' },
    { name: 'apt.service', state: 'stopped', description: 'Daily apt' },
  ]);
});

test('leaves out a unit that is not installed', () => {
  expect(
    parseServiceList('systemd', 'exim.service not-found inactive dead exim.service\n'),
  ).toEqual([]);
});

test('leaves out init scripts that are not services', () => {
  expect(parseServiceList('initScripts', '--help\nREADME\nnginx\n')).toMatchObject([
    { name: 'nginx' },
  ]);
});

test('merges the two launchd lists', () => {
  const stdout = `system = {
\tservices = {
\t\t     412      - \tcom.openssh.sshd
\t}
}
PID\tStatus\tLabel
412\t0\tcom.openssh.sshd
-\t78\thomebrew.mxcl.redis
`;

  expect(parseServiceList('launchd', stdout)).toMatchObject([
    { name: 'homebrew.mxcl.redis', state: 'failed' },
    { name: 'com.openssh.sshd', state: 'running' },
  ]);
});
