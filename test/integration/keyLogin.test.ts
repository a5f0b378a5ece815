import { randomUUID } from 'node:crypto';
import { createNodeSshTransport } from '../../dev/ssh/createNodeSshTransport';
import { addSshdServer } from '../support/addSshdServer';
import { createTestServices } from '../support/createTestServices';
import { describeIfAvailable } from '../support/describeIfAvailable';
import { KEY_FORMATS, readFingerprint } from '../support/keyFiles';
import { startSshd, type Sshd } from '../support/sshd';
import { waitUntil } from '../support/waitUntil';

describeIfAvailable(['sshd', 'openssl', 'puttygen'], 'login with an imported key', () => {
  let sshd: Sshd;
  beforeAll(async () => {
    // Without ssh-rsa, an RSA key logs in only with a SHA-2 signature.
    sshd = await startSshd({ extraConfig: ['PubkeyAcceptedAlgorithms -ssh-rsa'] });
  });
  afterAll(() => sshd.stop());

  describe.each(KEY_FORMATS)('$name', ({ generate }) => {
    test.each([
      ['without', ''],
      ['with', randomUUID()],
    ])('logs in %s a passphrase', async (_preposition, passphrase) => {
      const services = await createTestServices({ sshTransport: createNodeSshTransport() });
      const server = await addSshdServer(services, sshd);
      const { text, publicKey } = generate(passphrase);
      const expectedFingerprint = readFingerprint(publicKey);
      sshd.writeFile('.ssh/authorized_keys', publicKey, 0o600);

      const sshKey = await services.keys.importKey({ text, passphrase });
      await services.connections.testConnection({ ...server, keyId: sshKey.id });

      await waitUntil(() => sshd.getLog().includes(expectedFingerprint));
      expect(sshKey.fingerprint).toBe(expectedFingerprint);
    });
  });
});
