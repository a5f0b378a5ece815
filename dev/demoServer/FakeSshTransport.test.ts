import { buildLoginShellCommand } from '../../src/services/remote/shellQuoting';
import { recordChannel } from '../../test/support/recordChannel';
import { connectDemoRunner } from '../../test/support/scriptRunner';
import { buildConnectOptions } from '../../test/support/sshd';
import { waitUntil } from '../../test/support/waitUntil';
import { DEMO_VERIFICATION_CODE } from './demoHosts';
import { FakeSshTransport } from './FakeSshTransport';

function connect(hostname: string, answers: string[] = []) {
  const target = { hostname, port: 22, username: 'deploy', privateKey: 'any key' };
  const options = buildConnectOptions(target, { answerChallenge: async () => answers });
  return new FakeSshTransport().connect(options);
}

describe('login', () => {
  test.each([
    ['192.0.2.40', 'hostUnreachable'],
    ['refused.example.com', 'connectionRefused'],
    ['denied.example.com', 'loginKeyRejected'],
    ['two-factor.example.com', 'loginAnswerRejected'],
    ['server.invalid', 'hostNotFound'],
  ])('%s fails with %s', async (hostname, code) => {
    await expect(connect(hostname)).rejects.toMatchObject({ code });
  });

  test('accepts the verification code', async () => {
    const connection = await connect('two-factor.example.com', [DEMO_VERIFICATION_CODE]);

    expect(await connection.measureLatency()).toBe(24);
  });
});

describe('scripts', () => {
  test('keep every byte value in stdin and stdout', async () => {
    const { runScript } = await connectDemoRunner();
    const stdin = Uint8Array.from({ length: 256 }, (_, index) => index);

    const { stdoutBytes } = await runScript('cat >copy; sudo cat copy', { stdin });

    expect(stdoutBytes).toEqual(stdin);
  });

  test('stream output until they are cancelled', async () => {
    const { runScript } = await connectDemoRunner();
    const controller = new AbortController();

    const run = runScript('tail -f /var/log/nginx/access.log', {
      signal: controller.signal,
      onStdout: () => controller.abort(),
    });

    await expect(run).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('continue under set -e after a failed condition', async () => {
    const { runScript } = await connectDemoRunner();

    const result = await runScript('set -e; false && echo no; echo yes; false; echo no');

    expect(result).toMatchObject({ stdout: 'yes\n', exitCode: 1 });
  });

  test("cannot read root's files without sudo", async () => {
    const { runScript } = await connectDemoRunner();

    const { stderr } = await runScript('cat /etc/sudoers');

    expect(stderr).toBe('cat: /etc/sudoers: Permission denied\n');
  });

  test('are logged without their wrapper', async () => {
    const { runScript, transport } = await connectDemoRunner();

    await runScript("echo 'a b'", { sudo: 'wholeScript' });

    expect(transport.executedCommands).toMatchObject([
      { username: 'root', source: 'exec', commandLine: "echo 'a b'" },
    ]);
  });

  test.each(['sftp-only.example.com', '192.0.2.52'])('find no sh on %s', async hostname => {
    const { runScript } = await connectDemoRunner(hostname);

    await expect(runScript('true')).rejects.toMatchObject({ code: 'shellUnavailable' });
  });
});

describe('the incident on web-01', () => {
  test('release builds are the largest files in /var', async () => {
    const { runScript } = await connectDemoRunner();

    const { stdout } = await runScript(
      'sudo find /var -xdev -type f -exec du -h {} + | sort -rh | head -n 5',
    );

    expect(stdout).toMatch(/^(\d\.\dG\t\/var\/tmp\/release-builds\/.+\n){5}$/);
  });

  test('removing the release builds frees /var', async () => {
    const { runScript } = await connectDemoRunner();

    const { stdout } = await runScript('df /var; sudo rm -r /var/tmp/release-builds; df /var');

    expect(stdout.match(/\d+%/g)).toEqual(['93%', '42%']);
  });

  test('orders-api starts only when it owns its log file', async () => {
    const { runScript } = await connectDemoRunner();
    const restart = 'sudo systemctl restart orders-api; systemctl is-active orders-api';

    const { stdout } = await runScript(
      `${restart}; sudo chown orders:orders /var/log/orders/api.log; ${restart}`,
    );

    expect(stdout).toBe('failed\nactive\n');
  });
});

describe('terminal', () => {
  async function openTerminal(command?: string) {
    const recording = recordChannel();
    const size = { columnCount: 80, rowCount: 24 };
    const connection = await connect('web-01.example.com');
    const channel = await connection.openShell({ size, command }, recording.listener);
    return { ...recording, channel };
  }

  test.each([
    ['repeats a line from the history', 'echo $((6*7))\r\x1b[A\r', 2],
    ['discards a line at Ctrl+C', 'echo $((6*7))\x03', 0],
    ['does not run a paste before Enter', '\x1b[200~echo $((6*7))\r\x1b[201~\x15', 0],
    ['runs a paste at Enter', '\x1b[200~echo $((6*7))\recho $((7*6))\x1b[201~\r', 2],
    ['continues a line after a backslash', 'echo \\\r$((6*7))\r', 1],
  ])('%s', async (_, input, expectedRunCount) => {
    const { channel, exit, getStdout } = await openTerminal();

    channel.write(`${input}\x04`);

    await exit;
    expect(getStdout().match(/42\r\n/g) ?? []).toHaveLength(expectedRunCount);
  });

  test('continues from a startup script into the login shell', async () => {
    const command = buildLoginShellCommand('cd /etc/nginx; exec "${SHELL:-/bin/sh}" -l');
    const { getStdout } = await openTerminal(command);

    await waitUntil(() => getStdout().endsWith('$ '));

    expect(getStdout()).toContain('/etc/nginx');
  });
});
