import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  buildLoginShellCommand,
  quoteShellArgument,
} from '../../../src/services/remote/shellQuoting';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { startDropbear } from '../../support/dropbear';
import { runCommand } from '../../support/recordChannel';
import { findProgram } from '../../support/requirements';
import { connectRunner, createUniqueSleep } from '../../support/scriptRunner';
import { createSshAccount } from '../../support/sshAccount';
import { startSshd } from '../../support/sshd';
import { waitUntil } from '../../support/waitUntil';

const SPECIAL_TEXT = 'a \'b\' "c" $HOME `id` \\\\ \\n !! %s\n\t* é─🚀';
const ALL_BYTES = Uint8Array.from({ length: 40_000 }, (_, index) => index % 256);

/** Starts an sshd whose PATH has only these programs, each a link to the named installed one. */
function startSshdWithPrograms(targetsByName: Record<string, string>) {
  const account = createSshAccount('sh');
  const programDirectory = account.createDirectory('bin');
  for (const [name, target] of Object.entries(targetsByName)) {
    fs.symlinkSync(findProgram(target)!, path.join(programDirectory, name));
  }
  return startSshd({ account, sessionEnvironment: { PATH: programDirectory } });
}

function startBusyBoxSshd() {
  const account = createSshAccount('sh');
  const programDirectory = account.createDirectory('bin');
  execFileSync(findProgram('busybox')!, ['--install', '-s', programDirectory]);
  return startSshd({ account, sessionEnvironment: { PATH: programDirectory } });
}

const SERVERS = [
  { title: 'bash', program: 'bash', startServer: () => startSshd() },
  { title: 'fish', program: 'fish', startServer: () => startSshd({ loginShell: 'fish' }) },
  { title: 'tcsh', program: 'tcsh', startServer: () => startSshd({ loginShell: 'tcsh' }) },
  { title: 'BusyBox', program: 'busybox', startServer: startBusyBoxSshd },
  { title: 'Dropbear', program: 'dropbear', startServer: () => startDropbear() },
  {
    title: 'bash as sh, without setsid',
    program: 'pgrep',
    startServer: () =>
      startSshdWithPrograms({ sh: 'bash', cat: 'cat', sleep: 'sleep', pgrep: 'pgrep' }),
  },
];

for (const { title, program, startServer } of SERVERS) {
  describeIfAvailable([program], `scripts with ${title}`, () => {
    let server: Awaited<ReturnType<typeof startServer>>;

    beforeAll(async () => {
      server = await startServer();
      const noise = "sh -c 'printf Welcome; printf Warning >&2'\n";
      for (const rcPath of ['.bashrc', '.tcshrc', '.config/fish/config.fish']) {
        server.writeFile(rcPath, noise);
      }
    });

    afterAll(() => server.stop());

    test('returns both streams and the exit code, without what rc files print', async () => {
      const { runScript } = await connectRunner(server);

      const result = await runScript('printf out; printf err >&2; exit 3');

      expect(result).toMatchObject({ stdout: 'out', stderr: 'err', exitCode: 3 });
    });

    test('passes a quoted argument unchanged', async () => {
      const { runScript } = await connectRunner(server);

      const { stdout } = await runScript(`printf %s ${quoteShellArgument(SPECIAL_TEXT)}`);

      expect(stdout).toBe(SPECIAL_TEXT);
    });

    test('keeps every byte value in stdin and stdout', async () => {
      const { runScript } = await connectRunner(server);

      const { stdoutBytes } = await runScript('cat', { stdin: ALL_BYTES });

      expect(Buffer.compare(stdoutBytes, ALL_BYTES)).toBe(0);
    });

    test('ends foreground and background processes on cancel', async () => {
      const { runScript } = await connectRunner(server);
      const sleep = createUniqueSleep();
      const controller = new AbortController();
      const sleepCommand = `${findProgram('env')} PATH=/usr/bin:/bin ${sleep.command}`;
      const run = runScript(`${sleepCommand} & ${sleepCommand}`, { signal: controller.signal });
      await waitUntil(() => sleep.countProcesses() === 2);

      controller.abort();

      await expect(run).rejects.toMatchObject({ code: 'cancelled' });
      await waitUntil(() => sleep.countProcesses() === 0);
      expect((await runScript('echo connected')).stdout).toBe('connected\n');
    });

    test('keeps variables between the scripts of a session', async () => {
      const { runner, connection } = await connectRunner(server);
      const session = await runner.openScriptSession(connection);

      const results = await Promise.all([
        session.runScript('count=41'),
        session.runScript('echo $((count + 1))'),
      ]);

      expect(results.map(result => result.stdout)).toEqual(['', '42\n']);
    });

    test('passes a script through the login shell unchanged', async () => {
      const { connection } = await connectRunner(server);
      const command = buildLoginShellCommand(`printf %s ${quoteShellArgument(SPECIAL_TEXT)}`);

      const { stdout } = await runCommand(connection, command);

      expect(stdout.replace(/^Welcome/, '')).toBe(SPECIAL_TEXT);
    });
  });
}
