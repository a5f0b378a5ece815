import fs from 'node:fs';
import { AppError } from '../../../src/utils/errors/AppError';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { findProgram } from '../../support/requirements';
import { connectRunner, createUniqueSleep } from '../../support/scriptRunner';
import type { Sshd } from '../../support/sshd';
import { startSudoSshd, SUDO_REQUIREMENTS, type SudoSshdOptions } from '../../support/sudoSshd';
import { waitUntil } from '../../support/waitUntil';

/** Starts one sshd for the enclosing suite. Returns a function that logs in to it. */
function setUpServer(options: SudoSshdOptions) {
  let sshd: Sshd;
  beforeAll(async () => {
    sshd = await startSudoSshd(options);
  });
  afterAll(() => sshd.stop());
  return async () => {
    const client = await connectRunner(sshd);
    client.requestPassword.mockResolvedValue(sshd.password);
    return { ...client, sshd };
  };
}

/** Prints the IDs of the processes in the test server's own mount namespace. */
const LIST_SERVER_PROCESSES = 'pgrep --ns $$ --nslist mnt';

const MODES = [
  { sudo: 'wholeScript', prefix: '' },
  { sudo: 'onDemand', prefix: 'sudo ' },
] as const;

describeIfAvailable(SUDO_REQUIREMENTS, 'sudo', () => {
  describe.each(['password', 'noPassword'] as const)('with the policy %s', sudoPolicy => {
    const logIn = setUpServer({ sudoPolicy });

    describe.each(MODES)('$sudo', ({ sudo, prefix }) => {
      test('runs as root', async () => {
        const { runScript } = await logIn();

        const result = await runScript(`${prefix}id -u`, { sudo });

        expect(result).toMatchObject({ stdout: '0\n', stderr: '', exitCode: 0 });
      });

      test('asks for the password only if sudo does, and once a connection', async () => {
        const { runScript, requestPassword } = await logIn();

        await Promise.all([1, 2, 3].map(() => runScript(`${prefix}true`, { sudo })));

        expect(requestPassword).toHaveBeenCalledTimes(sudoPolicy === 'password' ? 1 : 0);
      });

      test("keeps the password out of the command's stdin", async () => {
        const { runScript } = await logIn();

        const { stdout } = await runScript(`${prefix}cat`, { sudo, stdin: 'file content' });

        expect(stdout).toBe('file content');
      });

      test("ends root's processes on cancel", async () => {
        const { runScript } = await logIn();
        const sleep = createUniqueSleep();
        const controller = new AbortController();
        const script = `${prefix}sh -c '${sleep.command} & trap "" TERM; ${sleep.command}; :'`;
        const run = runScript(script, { sudo, signal: controller.signal });
        await waitUntil(() => sleep.countProcesses() === 2);

        controller.abort();

        await expect(run).rejects.toMatchObject({ code: 'cancelled' });
        await waitUntil(() => sleep.countProcesses() === 0);
      });
    });
  });

  describe('that asks every time', () => {
    const logIn = setUpServer({
      sudoPolicy: 'password',
      sudoersLines: ['Defaults timestamp_timeout=0'],
    });

    describe.each(MODES)('$sudo', ({ sudo, prefix }) => {
      test('asks again after a wrong password, and says that it was rejected', async () => {
        const { runScript, requestPassword } = await logIn();
        requestPassword.mockResolvedValueOnce('wrong');

        const { stdout } = await runScript(`${prefix}id -u`, { sudo });

        expect(stdout).toBe('0\n');
        expect(requestPassword.mock.calls.map(call => call[1])).toEqual([false, true]);
      });

      test('rejects when sudo allows no more attempts', async () => {
        const { runScript, requestPassword } = await logIn();
        requestPassword.mockResolvedValue('wrong');

        const run = runScript(`${prefix}true`, { sudo });

        await expect(run).rejects.toMatchObject({ code: 'sudoRejected' });
        expect(requestPassword).toHaveBeenCalledTimes(3);
      });

      test('leaves no process and runs nothing more when the prompt is cancelled', async () => {
        const { runScript, requestPassword, sshd } = await logIn();
        requestPassword.mockRejectedValueOnce(new AppError('cancelled', 'the user cancelled'));

        const run = runScript(`${prefix}true; touch continued`, { sudo });

        await expect(run).rejects.toMatchObject({ code: 'cancelled' });
        const countScript = `${LIST_SERVER_PROCESSES} -c 'sudo|askpass'`;
        // The one remaining sudo is the one that runs `countScript`.
        await waitUntil(
          async () => (await runScript(countScript, { sudo: 'wholeScript' })).stdout === '1\n',
        );
        expect(sshd.hasFile('continued')).toBe(false);
      });

      test('keeps the password out of arguments and environments', async () => {
        const { runScript, sshd } = await logIn();

        const { stdout } = await runScript(`${prefix}sh -c 'ps eww $(${LIST_SERVER_PROCESSES})'`, {
          sudo,
        });

        expect(stdout.includes('SUDO_USER=')).toBe(true);
        expect(stdout.includes(sshd.password)).toBe(false);
      });
    });

    test('never passes the second line of a password to the root shell', async () => {
      const { runScript, requestPassword, sshd } = await logIn();
      requestPassword.mockResolvedValueOnce(`${sshd.password}\ntouch second-line`);

      await runScript('true', { sudo: 'wholeScript' });

      expect(sshd.hasFile('second-line')).toBe(false);
    });

    test.each([
      ['in a nested shell', `bash -c 'sudo id -u'`],
      ['by its full path', `${findProgram('sudo')} id -u`],
      ['with stderr discarded', 'sudo id -u 2>/dev/null'],
      ['twice in a pipeline', 'sudo id -u | sudo cat'],
      ['twice in a row', 'sudo true && sudo -u root id -u'],
    ])('answers a sudo that is called %s', async (_, script) => {
      const { runScript } = await logIn();

      const result = await runScript(script, { sudo: 'onDemand' });

      expect(result).toMatchObject({ stdout: '0\n', stderr: '', exitCode: 0 });
    });

    test('lets a script give sudo its own password', async () => {
      const { runScript, requestPassword, sshd } = await logIn();
      const stdin = `${sshd.password}\n`;

      const { stdout } = await runScript("sudo -p '' -S id -u", { sudo: 'onDemand', stdin });

      expect(stdout).toBe('0\n');
      expect(requestPassword).not.toHaveBeenCalled();
    });

    test('does not ask if the script never calls sudo', async () => {
      const { runScript, requestPassword } = await logIn();

      await runScript('false && sudo true', { sudo: 'onDemand' });

      expect(requestPassword).not.toHaveBeenCalled();
    });

    test('removes the askpass helper when the script ends', async () => {
      const { runScript } = await logIn();

      const { stdout } = await runScript('printf %s "$SUDO_ASKPASS"', { sudo: 'onDemand' });

      expect(stdout).toMatch(/askpass$/);
      expect(fs.existsSync(stdout)).toBe(false);
    });

    test('removes the askpass helper when the connection closes', async () => {
      const { runScript, closeConnection } = await logIn();
      let helperPath = '';
      const script = 'sudo true; printf %s "$SUDO_ASKPASS"; sleep 600';
      const run = runScript(script, { sudo: 'onDemand', onStdout: text => (helperPath += text) });
      await waitUntil(() => fs.existsSync(helperPath));

      closeConnection();

      await expect(run).rejects.toMatchObject({ code: 'connectionLost' });
      await waitUntil(() => !fs.existsSync(helperPath));
    });
  });

  describe('that allows one attempt', () => {
    const logIn = setUpServer({
      sudoPolicy: 'password',
      sudoersLines: ['Defaults passwd_tries=1'],
    });

    test.each(MODES)('$sudo does not retry a rejected password', async ({ sudo, prefix }) => {
      const { runScript, requestPassword } = await logIn();
      requestPassword.mockResolvedValueOnce('wrong');
      const rejectedRun = runScript(`${prefix}true`, { sudo });
      await expect(rejectedRun).rejects.toMatchObject({ code: 'sudoRejected' });

      const { stdout } = await runScript(`${prefix}id -u`, { sudo });

      expect(stdout).toBe('0\n');
    });
  });

  describe("that asks for another account's password", () => {
    const logIn = setUpServer({
      sudoPolicy: 'password',
      sudoersLines: ['Defaults!/usr/bin/id rootpw'],
    });

    test('stops the script instead of sending the same password again', async () => {
      const { runScript } = await logIn();

      const run = runScript('sudo /usr/bin/id', { sudo: 'onDemand' });

      await expect(run).rejects.toMatchObject({ code: 'sudoRejected' });
    });

    test('removes the askpass helper while it waits for a reply', async () => {
      const { runScript, sshd } = await logIn();

      await expect(runScript('sudo /usr/bin/id', { sudo: 'onDemand' })).rejects.toThrow();

      await waitUntil(() => !fs.readdirSync(sshd.directory).join().includes('rackside.'));
    });
  });

  describe('that the account may not use', () => {
    const logIn = setUpServer({ sudoPolicy: 'denied' });

    test("rejects with sudo's explanation", async () => {
      const { runScript } = await logIn();

      await expect(runScript('true', { sudo: 'wholeScript' })).rejects.toMatchObject({
        code: 'sudoUnavailable',
        detail: 'Sorry, user tester is not allowed to execute a shell as root on localhost.',
      });
    });
  });

  describe.each([
    ['full', 'mount -t tmpfs -o size=4k tmpfs tmp; head -c 4096 /dev/zero >tmp/filler'],
    ['noexec', 'mount -t tmpfs -o noexec tmpfs tmp'],
  ])('with a %s temporary directory', (_, mountScript) => {
    const logIn = setUpServer({
      sudoPolicy: 'password',
      setupScript: `mkdir tmp; ${mountScript}; echo 'export TMPDIR=~/tmp' >.bashrc`,
    });

    test('still answers sudo', async () => {
      const { runScript } = await logIn();

      const result = await runScript('sudo id -u', { sudo: 'onDemand' });

      expect(result).toMatchObject({ stdout: '0\n', stderr: '' });
    });
  });
});
