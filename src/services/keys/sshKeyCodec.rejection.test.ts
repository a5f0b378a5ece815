import nodeCrypto from 'node:crypto';
import fs from 'node:fs';
import fc from 'fast-check';
import { describeIfAvailable } from '../../../test/support/describeIfAvailable';
import {
  FAST_PUTTY_OPTIONS,
  generateWithOpenssl,
  generateWithPuttygen,
  generateWithSshKeygen,
  readFingerprint,
  runProgram,
} from '../../../test/support/keyFiles';
import type { KeyFile } from '../../../test/support/keyFiles';
import { AppError } from '../../utils/errors/AppError';
import { encodePemBlock } from './codec/keyText';
import { encodeFields } from './codec/wireFormat';
import { createSshKeyCodec, MAX_KEY_TEXT_LENGTH } from './sshKeyCodec';

const codec = createSshKeyCodec(nodeCrypto);
const passphrase = nodeCrypto.randomUUID();

function expectRejection(text: string, code: string) {
  return expect(codec.importKey(text, passphrase)).rejects.toMatchObject({ code });
}

/** An encrypted OpenSSH key whose header is valid and whose private section is arbitrary. */
function buildOpenSshKey({ algorithm = 'ssh-ed25519', roundCount = 1 }) {
  const kdfOptions = encodeFields([new Uint8Array(16), roundCount]);
  const publicBlob = encodeFields([algorithm, new Uint8Array(32)]);
  const body = encodeFields([
    'aes256-ctr',
    'bcrypt',
    kdfOptions,
    1,
    publicBlob,
    new Uint8Array(16),
  ]);
  return encodePemBlock(
    'OPENSSH PRIVATE KEY',
    Buffer.concat([Buffer.from('openssh-key-v1\0'), body]),
  );
}

test.each(['', 'correct horse battery staple'])('rejects %j as not a key', text =>
  expectRejection(text, 'keyNotRecognized'),
);

test('rejects text above the size limit', () =>
  expectRejection('A'.repeat(MAX_KEY_TEXT_LENGTH + 1), 'keyTooLarge'));

test('rejects an absurd bcrypt round count', () =>
  expectRejection(buildOpenSshKey({ roundCount: 2 ** 32 - 1 }), 'keyDerivationTooCostly'));

test.each([
  ['ssh-dss', 'DSA'],
  ['sk-ssh-ed25519@openssh.com', 'security key'],
])('names %s as unsupported before asking for the passphrase', async (algorithm, expectedText) => {
  await expect(codec.importKey(buildOpenSshKey({ algorithm }))).rejects.toMatchObject({
    code: 'keyTypeUnsupported',
    detail: expect.stringContaining(expectedText),
  });
});

test.each([
  ['DSA', () => nodeCrypto.generateKeyPairSync('dsa', { modulusLength: 1024, divisorLength: 160 })],
  ['Ed448', () => nodeCrypto.generateKeyPairSync('ed448')],
  ['X25519', () => nodeCrypto.generateKeyPairSync('x25519')],
  ['secp256k1', () => nodeCrypto.generateKeyPairSync('ec', { namedCurve: 'secp256k1' })],
  ['768-bit RSA', () => nodeCrypto.generateKeyPairSync('rsa', { modulusLength: 768 })],
])('rejects a %s PKCS#8 key as unsupported', (_name, generateKeyPair) => {
  const text = generateKeyPair().privateKey.export({ type: 'pkcs8', format: 'pem' });

  return expectRejection(text.toString(), 'keyTypeUnsupported');
});

test('rejects two keys in one text', async () => {
  const { privateKey } = await codec.generateKey('');

  await expectRejection(privateKey + buildOpenSshKey({}), 'keyAmbiguous');
});

describeIfAvailable(['ssh-keygen', 'openssl', 'puttygen'], 'generated files', () => {
  test.each(['ed25519', 'ecdsa', 'rsa -b 1024'])('recognises a public %s key', type =>
    expectRejection(generateWithSshKeygen(`-t ${type}`).publicKey, 'keyIsPublic'),
  );

  test.each(['RFC4716', 'PKCS8', 'PEM'])('recognises a public key exported as %s', format => {
    const keyFile = generateWithSshKeygen('-t rsa -b 1024');
    const text = runProgram('ssh-keygen', ['-e', '-m', format, '-f', keyFile.path]);

    return expectRejection(text.toString(), 'keyIsPublic');
  });

  test('recognises an OpenSSH certificate', () => {
    const { path } = generateWithSshKeygen('-t ed25519');
    runProgram('ssh-keygen', ['-s', path, '-I', 'admin', `${path}.pub`]);

    return expectRejection(fs.readFileSync(`${path}-cert.pub`, 'utf8'), 'keyIsCertificate');
  });

  test('rejects the ssh.com format', () =>
    expectRejection(
      generateWithPuttygen('-t rsa -b 1024 -O private-sshcom').text,
      'keyFormatUnsupported',
    ));

  test.each(['Memory', 'Passes'])('rejects an absurd Argon2-%s', header => {
    const { text } = generateWithPuttygen(`-t ed25519 ${FAST_PUTTY_OPTIONS}`, passphrase);

    return expectRejection(
      text.replace(new RegExp(`${header}: \\d+`), `${header}: 4000000`),
      'keyDerivationTooCostly',
    );
  });

  test('rejects an absurd PBKDF2 iteration count', () => {
    const { text } = generateWithOpenssl(
      '-algorithm ed25519',
      'pkcs8 -topk8 -iter 65536',
      passphrase,
    );
    const der = Buffer.from(text.replace(/-----.*-----/g, ''), 'base64');
    der.write('02037fffff', der.indexOf('0203010000', 0, 'hex'), 'hex');

    return expectRejection(encodePemBlock('ENCRYPTED PRIVATE KEY', der), 'keyDerivationTooCostly');
  });

  describe.each([
    { name: 'OpenSSH', generate: () => generateWithSshKeygen('-t ecdsa') },
    { name: 'PEM', generate: () => generateWithSshKeygen('-t rsa -b 1024 -m PEM') },
    {
      name: 'encrypted PKCS#8',
      generate: () => generateWithSshKeygen('-t ecdsa -m PKCS8', passphrase),
    },
    { name: 'PuTTY', generate: () => generateWithPuttygen('-t rsa -b 1024') },
  ])('a damaged $name key', ({ generate }) => {
    let keyFile: KeyFile;
    beforeAll(() => {
      keyFile = generate();
    });

    test.each([
      ['first', 0],
      ['third last', -3],
      ['last', -1],
    ])('is truncated without its %s line', (_name, lineIndex) => {
      const lines = keyFile.text.trimEnd().split('\n');
      lines.splice(lineIndex, 1);

      return expectRejection(lines.join('\n'), 'keyTruncated');
    });

    test('never imports as a different key when one character changes', async () => {
      const { text, publicKey } = keyFile;
      const expectedOutcomes = [readFingerprint(publicKey), 'rejected'];

      await fc.assert(
        fc.asyncProperty(fc.nat(text.length - 1), async index => {
          const outcome = await codec
            .importKey(`${text.slice(0, index)}x${text.slice(index + 1)}`, passphrase)
            .then(
              keyPair => keyPair.fingerprint,
              error => (error instanceof AppError ? 'rejected' : error),
            );

          expect(expectedOutcomes).toContain(outcome);
        }),
        { seed: 1, numRuns: 200 },
      );
    });
  });
});
