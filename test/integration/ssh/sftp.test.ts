import fs from 'node:fs';
import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import type { SftpClient } from '../../../src/types/sftp';
import { addSshdServer } from '../../support/addSshdServer';
import { createTestServices } from '../../support/createTestServices';
import { runCommand } from '../../support/recordChannel';
import { startSshd } from '../../support/sshd';
import { startTcpProxy } from '../../support/tcpProxy';
import { waitUntil } from '../../support/waitUntil';
import { openConnection, stopAfterTest } from './support';

async function listNames(sftp: SftpClient, directoryPath: string) {
  const entries = await sftp.readDirectory(await sftp.openDirectory(directoryPath));
  return entries!.map(entry => entry.name).sort();
}

describe('a name that is not valid UTF-8', () => {
  /** The third file has the name that a lossy decoder would turn the Latin-1 name into. */
  async function createNames() {
    const sshd = await stopAfterTest(startSshd());
    const directoryPath = sshd.createDirectory('names');
    fs.writeFileSync(Buffer.from(`${directoryPath}/caf\xe9`, 'latin1'), 'latin1');
    sshd.writeFile('names/ok.txt', '');
    sshd.writeFile('names/caf\ufffd', 'other');
    const connection = await openConnection(sshd);
    const sftp = await connection.openSftp();
    return { connection, sftp, names: await listNames(sftp, 'names') };
  }

  test('is listed under a name of its own', async () => {
    const { names } = await createNames();

    expect(names).toEqual(['caf\udce9', 'caf\ufffd', 'ok.txt']);
  });

  test('addresses the same file in a request', async () => {
    const { sftp, names } = await createNames();

    await sftp.removeFile(`names/${names[0]}`);

    expect(await listNames(sftp, 'names')).toEqual(['caf\ufffd', 'ok.txt']);
  });

  test('addresses the same file in a command', async () => {
    const { connection, names } = await createNames();

    expect((await runCommand(connection, `cat 'names/${names[0]}'`)).stdout).toBe('latin1');
  });
});

describe('an external subsystem', () => {
  async function startWithBashrc(bashrc: string) {
    const sshd = await stopAfterTest(
      startSshd({ extraConfig: ['Subsystem sftp /usr/lib/openssh/sftp-server'] }),
    );
    sshd.writeFile('.bashrc', `${bashrc}\n`);
    return sshd;
  }

  afterEach(() => jest.useRealTimers());

  test.each(['echo Welcome', 'echo "╔═╗"', 'echo'])(
    'starts although .bashrc runs %s',
    async bashrc => {
      const sshd = await startWithBashrc(bashrc);

      const sftp = await (await openConnection(sshd)).openSftp();

      expect(await sftp.resolvePath('.')).toBe(sshd.homeDirectory);
    },
  );

  test('is reported as unavailable if the shell exits', async () => {
    const connection = await openConnection(await startWithBashrc('echo Denied; exit 1'));

    await expect(connection.openSftp()).rejects.toMatchObject({ code: 'sftpUnavailable' });
  });

  test('times out if .bashrc waits for input', async () => {
    const connection = await openConnection(await startWithBashrc('cat >/dev/null'));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    const request = connection.openSftp();
    jest.runOnlyPendingTimers();

    await expect(request).rejects.toMatchObject({ code: 'sftpUnavailable' });
  });

  test('is opened again after its process has ended', async () => {
    const sshd = await startWithBashrc(
      '[[ $BASH_EXECUTION_STRING = *sftp-server* ]] && echo $$ > sftp.pid',
    );
    const services = await createTestServices({ sshTransport: createNodeSshTransport() });
    const connection = await services.connections.connectServer(
      (await addSshdServer(services, sshd)).id,
    );
    const firstClient = await connection.getSftp();

    process.kill(Number(sshd.readFile('sftp.pid')));
    await waitUntil(async () => (await connection.getSftp()) !== firstClient);

    expect(await (await connection.getSftp()).resolvePath('.')).toBe(sshd.homeDirectory);
  });
});

test('rejects a pending request when the connection is lost', async () => {
  const sshd = await stopAfterTest(startSshd());
  const proxy = await stopAfterTest(startTcpProxy({ targetPort: sshd.port }));
  const sftp = await (await openConnection({ ...sshd, port: proxy.port })).openSftp();

  proxy.dropAfterBytes(1);

  await expect(sftp.resolvePath('.')).rejects.toMatchObject({ code: 'connectionLost' });
});
