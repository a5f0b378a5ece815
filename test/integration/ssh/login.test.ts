import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import { runCommand } from '../../support/recordChannel';
import { generateKeyFile } from '../../support/sshAccount';
import { startSshd, type Sshd } from '../../support/sshd';
import { findFreePort } from '../../support/sshDaemon';
import { waitUntil } from '../../support/waitUntil';
import { buildPasswordOptions, openConnection, stopAfterTest } from './support';

let sshd: Sshd;
beforeAll(async () => {
  sshd = await startSshd();
});
afterAll(() => sshd.stop());

describe('credentials', () => {
  test('logs in with a password', async () => {
    const connection = await openConnection(sshd, buildPasswordOptions(sshd.password));

    expect((await runCommand(connection, 'whoami')).stdout).toBe(`${sshd.username}\n`);
  });

  test('logs in with an RSA key where only rsa-sha2 is accepted', async () => {
    const server = await stopAfterTest(
      startSshd({ extraConfig: ['PubkeyAcceptedAlgorithms rsa-sha2-256,rsa-sha2-512'] }),
    );
    const { privateKey, publicKey } = generateKeyFile(path.join(server.directory, 'rsa'), 'rsa');
    server.writeFile('.ssh/authorized_keys', publicKey);

    await expect(openConnection({ ...server, privateKey })).resolves.toBeDefined();
  });

  test('reports a wrong password after sending it once', async () => {
    const getPassword = jest.fn(async () => 'wrong');

    const login = openConnection(sshd, { getPrivateKey: async () => null, getPassword });

    await expect(login).rejects.toMatchObject({ code: 'loginPasswordRejected' });
    expect(getPassword).toHaveBeenCalledTimes(1);
  });

  test('reports a wrong password if the server disconnects at MaxAuthTries', async () => {
    const server = await stopAfterTest(startSshd({ extraConfig: ['MaxAuthTries 1'] }));

    await expect(openConnection(server, buildPasswordOptions('wrong'))).rejects.toMatchObject({
      code: 'loginPasswordRejected',
    });
  });

  test('reports a key that is not authorized', async () => {
    const { privateKey } = generateKeyFile(path.join(sshd.directory, 'other_key'));

    await expect(openConnection({ ...sshd, privateKey })).rejects.toMatchObject({
      code: 'loginKeyRejected',
    });
  });

  test('reports that the server accepts only keys', async () => {
    const server = await stopAfterTest(startSshd({ extraConfig: ['PasswordAuthentication no'] }));

    await expect(
      openConnection(server, buildPasswordOptions(server.password)),
    ).rejects.toMatchObject({
      code: 'loginMethodUnavailable',
      detail: 'It asks for a key.',
    });
  });

  test('sends a password after a key where both are required', async () => {
    const server = await stopAfterTest(
      startSshd({ extraConfig: ['AuthenticationMethods publickey,password'] }),
    );

    await expect(
      openConnection(server, { getPassword: async () => server.password }),
    ).resolves.toBeDefined();
  });
});

describe('host keys', () => {
  afterEach(() => jest.useRealTimers());

  test('presents the fingerprint that ssh-keygen prints', async () => {
    const verifyHostKey = jest.fn(async () => {});

    await openConnection(sshd, { verifyHostKey });

    expect(verifyHostKey).toHaveBeenCalledWith({
      keyType: 'ssh-ed25519',
      fingerprint: sshd.hostKey.fingerprint,
    });
  });

  test('requests no credential when an asynchronous verifier rejects', async () => {
    const rejection = new Error('untrusted');
    const getPrivateKey = jest.fn(async () => sshd.privateKey);
    const verifyHostKey = async () => {
      // A login that ignored the pending verdict would finish before this second one does.
      await openConnection(sshd);
      throw rejection;
    };

    await expect(openConnection(sshd, { verifyHostKey, getPrivateKey })).rejects.toBe(rejection);
    expect(getPrivateKey).not.toHaveBeenCalled();
  });

  test('runs no timeout while the verifier waits', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const verifyHostKey = async () => jest.advanceTimersByTime(600_000);

    await expect(openConnection(sshd, { verifyHostKey })).resolves.toBeDefined();
  });

  test('does not ask again during a rekey', async () => {
    const server = await stopAfterTest(startSshd({ extraConfig: ['RekeyLimit 64K'] }));
    const verifyHostKey = jest.fn(async () => {});
    const connection = await openConnection(server, { verifyHostKey });

    const { stdout } = await runCommand(connection, 'head -c 1000000 /dev/zero');

    expect(stdout.length).toBe(1_000_000);
    expect(verifyHostKey).toHaveBeenCalledTimes(1);
  });
});

describe('algorithms', () => {
  test.each([
    'Ciphers chacha20-poly1305@openssh.com',
    'Ciphers aes256-ctr',
    'KexAlgorithms ecdh-sha2-nistp384',
    'KexAlgorithms diffie-hellman-group14-sha256',
  ])('works with only %s', async configLine => {
    const server = await stopAfterTest(startSshd({ extraConfig: [configLine] }));

    expect((await runCommand(await openConnection(server), 'echo ok')).stdout).toBe('ok\n');
  });

  test('names the kind of algorithm that has no match', async () => {
    const server = await stopAfterTest(startSshd({ extraConfig: ['Ciphers 3des-cbc'] }));

    await expect(openConnection(server)).rejects.toMatchObject({
      code: 'noCommonAlgorithm',
      detail: 'No cipher matches.',
    });
  });
});

describe('sockets', () => {
  test('connects over IPv6', async () => {
    const server = await stopAfterTest(startSshd({ hostname: '::1' }));

    const { stdout } = await runCommand(await openConnection(server), 'echo $SSH_CLIENT');

    expect(stdout).toMatch(/^::1 /);
  });

  test('reports a refused connection', async () => {
    await expect(openConnection({ ...sshd, port: await findFreePort() })).rejects.toMatchObject({
      code: 'connectionRefused',
    });
  });

  test.each([
    ['ENOTFOUND', 'hostNotFound'],
    ['ETIMEDOUT', 'connectionTimedOut'],
    ['EHOSTUNREACH', 'hostUnreachable'],
    [undefined, 'connectionFailed'],
  ])('reports socket error %s as %s', async (socketCode, code) => {
    const socketError = Object.assign(new Error('socket failed'), { code: socketCode });
    const transport = createNodeSshTransport({ openSocket: () => Promise.reject(socketError) });

    await expect(openConnection(sshd, {}, transport)).rejects.toMatchObject({ code });
  });

  test('times out when the socket never connects', async () => {
    const transport = createNodeSshTransport({
      openSocket: () => new Promise(() => {}),
      connectTimeoutMs: 1,
    });

    await expect(openConnection(sshd, {}, transport)).rejects.toMatchObject({
      code: 'connectionTimedOut',
    });
  });

  test('reports a port that does not speak SSH', async () => {
    const httpServer = net.createServer(socket =>
      socket.resume().end('HTTP/1.1 400 Bad Request\r\n\r\n'),
    );
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = httpServer.address() as net.AddressInfo;

    const login = openConnection({ ...sshd, port }).finally(() => httpServer.close());

    await expect(login).rejects.toMatchObject({ code: 'handshakeFailed' });
  });

  test('closes the socket when the signal aborts at a prompt', async () => {
    const server = await stopAfterTest(startSshd());
    const abortController = new AbortController();
    const verifyHostKey = () => new Promise<void>(() => abortController.abort());

    const login = openConnection(server, { signal: abortController.signal, verifyHostKey });

    await expect(login).rejects.toMatchObject({ code: 'cancelled' });
    await waitUntil(() => /Connection (closed|reset)/.test(server.getLog()));
  });

  test('finds a listening port reachable', async () => {
    expect(await createNodeSshTransport().checkReachability(sshd)).toBe(true);
  });

  test('finds a closed port unreachable', async () => {
    expect(
      await createNodeSshTransport().checkReachability({ ...sshd, port: await findFreePort() }),
    ).toBe(false);
  });
});
