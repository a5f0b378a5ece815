import { parsePosixFacts, POSIX_FACTS_SCRIPT } from '../../../src/services/remote/factScripts';
import { quoteShellArgument } from '../../../src/services/remote/shellQuoting';
import { decodePath } from '../../../src/utils/pathEncoding';
import { connectRunner, createUniqueSleep } from '../../support/scriptRunner';
import { startSshd, type Sshd } from '../../support/sshd';
import { startTcpProxy } from '../../support/tcpProxy';
import { waitUntil } from '../../support/waitUntil';

let sshd: Sshd;

beforeAll(async () => {
  sshd = await startSshd();
});

afterAll(() => sshd.stop());

describe('environment', () => {
  test('sets the C locale', async () => {
    const { runScript } = await connectRunner(sshd);

    expect((await runScript('echo "$LC_ALL"')).stdout).toBe('C\n');
  });

  test("keeps the account's locale on request", async () => {
    const { runScript } = await connectRunner(sshd);

    const { stdout } = await runScript('printf é | wc -m', { keepsLocale: true });

    expect(stdout).toBe('1\n');
  });

  test('adds the sbin directories to PATH', async () => {
    const { runScript } = await connectRunner(sshd);

    expect((await runScript('echo "$PATH"')).stdout).toContain(':/usr/sbin:');
  });

  test('reports the facts of the account', async () => {
    const { runScript } = await connectRunner(sshd);

    const facts = parsePosixFacts((await runScript(POSIX_FACTS_SCRIPT)).stdout);

    expect(facts).toMatchObject({
      osName: expect.stringMatching(/^\w/),
      shell: 'bash',
      isRoot: false,
    });
  });
});

describe('input', () => {
  test('does not feed a script its own remaining lines', async () => {
    const { runScript } = await connectRunner(sshd);

    expect((await runScript('cat\necho second')).stdout).toBe('second\n');
  });

  test("runs a script that is longer than the system's limit for an argument", async () => {
    const { runScript } = await connectRunner(sshd);
    const argument = quoteShellArgument("'".repeat(65_536));

    expect((await runScript(`printf %s ${argument} | wc -c`)).stdout).toBe('65536\n');
  });

  test('finishes when the script ignores a large stdin', async () => {
    const { runScript } = await connectRunner(sshd);

    const result = await runScript('echo done', { stdin: 'x'.repeat(500_000) });

    expect(result).toMatchObject({ stdout: 'done\n', stderr: '', exitCode: 0 });
  });

  test('runs nothing if the connection drops before all of stdin has arrived', async () => {
    const proxy = await startTcpProxy({ targetPort: sshd.port });
    const { runScript } = await connectRunner({ ...sshd, port: proxy.port });
    proxy.dropAfterBytes(500_000);

    const run = runScript('cat >partial', { stdin: 'x'.repeat(1_000_000) }).finally(proxy.stop);

    await expect(run).rejects.toMatchObject({ code: 'connectionLost' });
    const nextLogin = await connectRunner(sshd);
    expect((await nextLogin.runScript('test -e partial')).exitCode).toBe(1);
  });

  test('keeps the bytes of a path that is not UTF-8', async () => {
    const { runScript } = await connectRunner(sshd);
    const nameBytes = Uint8Array.of(0x63, 0x61, 0x66, 0xe9);

    const result = await runScript(`printf %s ${quoteShellArgument(decodePath(nameBytes))}`);

    expect([...result.stdoutBytes]).toEqual([...nameBytes]);
  });

  test("keeps the script's text out of the process list", async () => {
    const { runScript } = await connectRunner(sshd);

    const { stdout } = await runScript(`: ${sshd.password}; ps -ww -o args -p $$,$PPID`);

    expect(stdout).toContain('sh -c');
    expect(stdout).not.toContain(sshd.password);
  });

  test("reports a syntax error as the script's result", async () => {
    const { runScript } = await connectRunner(sshd);

    const result = await runScript("echo 'unterminated");

    expect(result).toMatchObject({ exitCode: 2, stderr: expect.stringMatching(/syntax|EOF/i) });
  });
});

describe('output', () => {
  test('keeps only the start of output above maxOutputBytes', async () => {
    const { runScript } = await connectRunner(sshd);

    const result = await runScript('seq 100000', { maxOutputBytes: 6 });

    expect(result).toMatchObject({ stdout: '1\n2\n3\n', isTruncated: true, exitCode: 0 });
  });

  test('streams all output, past maxOutputBytes too', async () => {
    const { runScript } = await connectRunner(sshd);
    let characterCount = 0;

    await runScript('yes | head -c 5000000', {
      maxOutputBytes: 0,
      onStdout: text => (characterCount += text.length),
    });

    expect(characterCount).toBe(5_000_000);
  });
});

describe('processes', () => {
  test('ends the script at the timeout', async () => {
    const { runScript } = await connectRunner(sshd);
    const sleep = createUniqueSleep();

    const run = runScript(sleep.command, { timeoutMs: 500 });

    await expect(run).rejects.toMatchObject({ code: 'commandTimedOut' });
    await waitUntil(() => sleep.countProcesses() === 0);
  });

  test.each([
    ['ignores TERM', (command: string) => `trap '' TERM; ${command}`],
    ['is in another process group', (command: string) => `timeout 600 ${command}`],
    ['has lost its parent', (command: string) => `(${command} &); sleep 600`],
  ])('ends a process that %s when the connection closes', async (_, buildScript) => {
    const { runScript, closeConnection } = await connectRunner(sshd);
    const sleep = createUniqueSleep();
    const run = runScript(buildScript(sleep.command), { timeoutMs: null });
    await waitUntil(() => sleep.countProcesses() === 1);

    closeConnection();

    await expect(run).rejects.toMatchObject({ code: 'connectionLost' });
    await waitUntil(() => sleep.countProcesses() === 0);
  });

  test('lets an uninterruptible script finish after the connection closes', async () => {
    const { runScript, closeConnection } = await connectRunner(sshd);
    const script = 'touch started; until [ -e proceed ]; do sleep 0.1; done; sleep 0.5; cat >saved';
    const run = runScript(script, { isUninterruptible: true, stdin: 'content' });
    await waitUntil(() => sshd.hasFile('started'));

    closeConnection();

    await expect(run).rejects.toMatchObject({ code: 'connectionLost' });
    sshd.writeFile('proceed', '');
    await waitUntil(() => sshd.hasFile('saved') && sshd.readFile('saved') === 'content');
  });

  test('leaves the background process of a finished script running', async () => {
    const { runScript } = await connectRunner(sshd);
    const sleep = createUniqueSleep();

    const { exitCode } = await runScript(`${sleep.command} &`);
    await runScript('sleep 0.3');

    expect(exitCode).toBe(0);
    await waitUntil(() => sleep.countProcesses() === 1);
  });

  test('reports an interruption when the wrapper is killed', async () => {
    const { runScript } = await connectRunner(sshd);

    await expect(runScript('kill -KILL $PPID')).rejects.toMatchObject({
      code: 'commandInterrupted',
    });
  });
});

describe('session', () => {
  async function openSession() {
    const { runner, connection } = await connectRunner(sshd);
    return runner.openScriptSession(connection);
  }

  test('continues after a syntax error', async () => {
    const session = await openSession();

    await session.runScript('if then');

    expect((await session.runScript('echo next')).stdout).toBe('next\n');
  });

  test("adds a background job's output to the next result", async () => {
    const session = await openSession();
    await session.runScript('mkfifo gate; cat gate &');

    const { stdout } = await session.runScript('echo late >gate; wait');

    expect(stdout).toBe('late\n');
  });

  test('closes at a timeout', async () => {
    const session = await openSession();

    const run = session.runScript('sleep 600', { timeoutMs: 50 });

    await expect(run).rejects.toMatchObject({ code: 'commandTimedOut' });
    expect(session.isClosed).toBe(true);
  });
});

describe('an SFTP-only account', () => {
  let sftpOnlySshd: Sshd;

  beforeAll(async () => {
    sftpOnlySshd = await startSshd({ extraConfig: ['ForceCommand internal-sftp'] });
  });

  afterAll(() => sftpOnlySshd.stop());

  test("rejects a script with the server's explanation", async () => {
    const { runScript } = await connectRunner(sftpOnlySshd);

    await expect(runScript('true')).rejects.toMatchObject({
      code: 'shellUnavailable',
      detail: expect.stringContaining('sftp connections only'),
    });
  });

  test('rejects a session', async () => {
    const { runner, connection } = await connectRunner(sftpOnlySshd);

    await expect(runner.openScriptSession(connection)).rejects.toMatchObject({
      code: 'shellUnavailable',
    });
  });
});
