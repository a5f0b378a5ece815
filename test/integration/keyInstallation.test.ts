import fs from 'node:fs';
import path from 'node:path';
import { createNodeSshTransport } from '../../dev/ssh/createNodeSshTransport';
import { addSshdServer } from '../support/addSshdServer';
import { createTestServices } from '../support/createTestServices';
import { describeIfAvailable } from '../support/describeIfAvailable';
import { startSshd, type Sshd, type SshdOptions } from '../support/sshd';

const KEYS_PATH = '.ssh/authorized_keys';

let sshd: Sshd;
afterEach(() => sshd.stop());

/** A server with password login, and a new key that it does not know. */
async function prepareInstallation(options: SshdOptions = {}, keyLabel = 'iPad') {
  sshd = await startSshd(options);
  const services = await createTestServices({ sshTransport: createNodeSshTransport() });
  const server = await addSshdServer(services, sshd, { authType: 'password' });
  const sshKey = await services.keys.generateKey(keyLabel);
  const installKey = () => services.keyInstaller.installKey(sshKey, server);
  return { services, server, sshKey, installKey };
}

function getMode(homeRelativePath: string) {
  return fs.statSync(path.join(sshd.homeDirectory, homeRelativePath)).mode & 0o777;
}

function removeSshDirectory() {
  fs.rmSync(path.join(sshd.homeDirectory, '.ssh'), { recursive: true });
}

test('creates the directory with mode 700 and the file with mode 600', async () => {
  const { installKey } = await prepareInstallation();
  removeSshDirectory();

  await installKey();

  expect([getMode('.ssh'), getMode(KEYS_PATH)]).toEqual([0o700, 0o600]);
});

test('corrects the mode of a file that others can write', async () => {
  const { installKey } = await prepareInstallation();
  sshd.writeFile(KEYS_PATH, '', 0o666);

  await installKey();

  expect(getMode(KEYS_PATH)).toBe(0o600);
});

test('starts a new line in a file with no final newline', async () => {
  const { installKey, sshKey } = await prepareInstallation();
  sshd.writeFile(KEYS_PATH, sshd.publicKey);

  await installKey();

  expect(sshd.readFile(KEYS_PATH)).toBe(`${sshd.publicKey}\n${sshKey.publicKey}\n`);
});

test('adds the key only once', async () => {
  const { installKey, sshKey } = await prepareInstallation();

  const results = [await installKey(), await installKey()];

  expect(results).toEqual([{ wasAlreadyInstalled: false }, { wasAlreadyInstalled: true }]);
  expect(sshd.readFile(KEYS_PATH)).toBe(`${sshd.publicKey}\n${sshKey.publicKey}\n`);
});

test('adds no unrestricted entry beside a restricted one', async () => {
  const { installKey, sshKey } = await prepareInstallation();
  const restrictedEntry = `restrict ${sshKey.publicKey} renamed\n`;
  sshd.writeFile(KEYS_PATH, restrictedEntry);

  await installKey();

  expect(sshd.readFile(KEYS_PATH)).toBe(restrictedEntry);
});

test('ignores an entry that is commented out', async () => {
  const { installKey, sshKey } = await prepareInstallation();
  sshd.writeFile(KEYS_PATH, `  # ${sshKey.publicKey}\n`);

  expect(await installKey()).toEqual({ wasAlreadyInstalled: false });
});

test('writes shell syntax in the comment as text', async () => {
  const label = "Ada's $(echo a) `echo b` %s \\n!";
  const { installKey } = await prepareInstallation({}, label);

  await installKey();

  expect(sshd.readFile(KEYS_PATH)).toContain(` ${label}\n`);
});

test('reports why the file cannot be written', async () => {
  const { installKey } = await prepareInstallation();
  removeSshDirectory();
  sshd.writeFile('.ssh', '');

  await expect(installKey()).rejects.toMatchObject({
    code: 'keyInstallFailed',
    detail: expect.stringContaining('File exists'),
  });
});

test.each(['PubkeyAuthentication no', 'AuthorizedKeysFile other_keys'])(
  'fails verification with %s',
  async configLine => {
    const { installKey } = await prepareInstallation({ extraConfig: [configLine] });

    await expect(installKey()).rejects.toMatchObject({ code: 'keyInstalledButRefused' });
  },
);

test('leaves the saved server unchanged', async () => {
  const { installKey, services, server } = await prepareInstallation();

  await installKey();

  expect(services.servers.findRecord(server.id)).toEqual(server);
});

test('switching replaces the saved password with the key', async () => {
  const { services, server, sshKey } = await prepareInstallation();

  await services.keyInstaller.switchServerToKey(server.id, sshKey.id);

  expect(services.servers.findRecord(server.id)).toEqual({
    ...server,
    authType: 'key',
    keyId: sshKey.id,
    secretEnc: null,
  });
});

describeIfAvailable(['fish', 'tcsh'], 'other login shells', () => {
  test.each(['fish', 'tcsh'])('installs under %s', async loginShell => {
    const { installKey, sshKey } = await prepareInstallation({ loginShell });

    await installKey();

    expect(sshd.readFile(KEYS_PATH)).toContain(sshKey.publicKey);
  });
});
