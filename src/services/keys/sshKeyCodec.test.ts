import { argon2id } from '@noble/hashes/argon2.js';
import nodeCrypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { describeIfAvailable } from '../../../test/support/describeIfAvailable';
import {
  FAST_PUTTY_OPTIONS,
  generateWithOpenssl,
  generateWithPuttygen,
  generateWithSshKeygen,
  KEY_FORMATS,
  readFingerprint,
  runProgram,
} from '../../../test/support/keyFiles';
import type { KeyFile } from '../../../test/support/keyFiles';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { encodePemBlock } from './codec/keyText';
import type { NativeArgon2 } from './codec/types';
import { createSshKeyCodec } from './sshKeyCodec';

const codec = createSshKeyCodec(nodeCrypto);
const passphrase = ` pässword ${nodeCrypto.randomUUID()}`;

function derivePublicKey(privateKey: string) {
  const keyPath = path.join(createTemporaryDirectory(), 'key');
  fs.writeFileSync(keyPath, privateKey, { mode: 0o600 });
  return runProgram('ssh-keygen', ['-yf', keyPath]).toString().trim();
}

async function expectImportToMatch(keyFile: KeyFile, text = keyFile.text) {
  const { fingerprint } = await codec.importKey(text, passphrase);
  expect(fingerprint).toBe(readFingerprint(keyFile.publicKey));
}

describeIfAvailable(['ssh-keygen'], 'generateKey', () => {
  test('writes a private key that ssh-keygen reads', async () => {
    const keyPair = await codec.generateKey('iPad');

    expect(derivePublicKey(keyPair.privateKey)).toBe(keyPair.publicKey);
  });

  test('returns a different key each time', async () => {
    const first = await codec.generateKey('');
    const second = await codec.generateKey('');

    expect(first.fingerprint).not.toBe(second.fingerprint);
  });

  test('keeps the public key on one line', async () => {
    const { publicKey } = await codec.generateKey('first\r\nsecond');

    expect(publicKey).toMatch(/^ssh-ed25519 \S+ first second$/);
  });
});

test.each([
  { tagging: 'implicit', header: '3051020101', publicKeyHeader: '812100' },
  { tagging: 'explicit', header: '3053020101', publicKeyHeader: 'a123032100' },
])('imports PKCS#8 version 2 with $tagging tagging', async ({ header, publicKeyHeader }) => {
  const { privateKey, publicKey } = nodeCrypto.generateKeyPairSync('ed25519');
  const der = Buffer.concat([
    Buffer.from(header, 'hex'),
    privateKey.export({ type: 'pkcs8', format: 'der' }).subarray(header.length / 2),
    Buffer.from(publicKeyHeader, 'hex'),
    Buffer.from(publicKey.export({ format: 'jwk' }).x!, 'base64url'),
  ]);
  const version1Text = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

  const keyPair = await codec.importKey(encodePemBlock('PRIVATE KEY', Uint8Array.from(der)));

  expect(keyPair).toEqual(await codec.importKey(version1Text));
});

describeIfAvailable(['ssh-keygen', 'openssl', 'puttygen'], 'importKey', () => {
  describe.each(KEY_FORMATS)('$name', ({ generate }) => {
    let encryptedKey: KeyFile;
    beforeAll(() => {
      encryptedKey = generate(passphrase);
    });

    test('converts an unencrypted key to OpenSSH format', async () => {
      const keyFile = generate();

      const { privateKey } = await codec.importKey(keyFile.text);

      expect(readFingerprint(derivePublicKey(privateKey))).toBe(readFingerprint(keyFile.publicKey));
    });

    test('decrypts with the passphrase', () => expectImportToMatch(encryptedKey));

    test('asks for a missing passphrase', async () => {
      await expect(codec.importKey(encryptedKey.text)).rejects.toMatchObject({
        code: 'keyPassphraseRequired',
      });
    });

    test('rejects a wrong passphrase', async () => {
      await expect(codec.importKey(encryptedKey.text, 'wrong')).rejects.toMatchObject({
        code: 'keyPassphraseWrong',
      });
    });
  });

  test.each([
    'aes128-ctr',
    'aes192-ctr',
    'aes128-cbc',
    'aes192-cbc',
    'aes256-cbc',
    '3des-cbc',
    'aes128-gcm@openssh.com',
    'aes256-gcm@openssh.com',
    'chacha20-poly1305@openssh.com',
  ])('decrypts an OpenSSH key that uses %s', cipher =>
    expectImportToMatch(generateWithSshKeygen(`-t ed25519 -a 1 -Z ${cipher}`, passphrase)),
  );

  test.each(['argon2i', 'argon2d'])('decrypts a PuTTY key that uses %s', kdf =>
    expectImportToMatch(
      generateWithPuttygen(`-t ed25519 ${FAST_PUTTY_OPTIONS},kdf=${kdf},parallelism=2`, passphrase),
    ),
  );

  test.each([
    'pkcs8 -topk8 -scrypt',
    'pkcs8 -topk8 -v1 PBE-SHA1-3DES',
    'ec -des3',
    'ec -param_enc explicit',
    'ec -no_public',
  ])('reads the output of openssl %s', conversion =>
    expectImportToMatch(
      generateWithOpenssl('-algorithm ec -pkeyopt ec_paramgen_curve:P-256', conversion, passphrase),
    ),
  );

  describe.each([
    { name: 'OpenSSH', generate: () => generateWithSshKeygen('-t ed25519 -a 2', passphrase) },
    {
      name: 'PuTTY',
      generate: () => generateWithPuttygen(`-t ed25519 ${FAST_PUTTY_OPTIONS}`, passphrase),
    },
  ])('an encrypted $name key', ({ generate }) => {
    test('keeps its comment', async () => {
      const keyFile = generate();

      const { publicKey } = await codec.importKey(keyFile.text, passphrase);

      expect(publicKey).toBe(keyFile.publicKey);
    });

    test('reports progress up to 1', async () => {
      const fractions: number[] = [];

      await codec.importKey(generate().text, passphrase, fraction => fractions.push(fraction));

      expect(fractions[0]).toBeLessThan(0.5);
      expect(fractions.at(-1)).toBe(1);
    });

    test('stops when its signal aborts', async () => {
      const controller = new AbortController();

      const result = codec.importKey(
        generate().text,
        passphrase,
        () => controller.abort(),
        controller.signal,
      );

      await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    });
  });

  test('derives a PuTTY key with the injected Argon2', async () => {
    const keyFile = generateWithPuttygen(`-t ed25519 ${FAST_PUTTY_OPTIONS}`, passphrase);
    const nativeArgon2 = jest.fn<void, Parameters<NativeArgon2>>(
      (_variant, parameters, callback) => {
        const {
          message,
          nonce,
          memory: m,
          passes: t,
          parallelism: p,
          tagLength: dkLen,
        } = parameters;
        callback(null, argon2id(message, nonce, { m, t, p, dkLen }));
      },
    );

    const keyPair = await createSshKeyCodec(nodeCrypto, nativeArgon2).importKey(
      keyFile.text,
      passphrase,
    );

    expect(nativeArgon2.mock.calls[0][0]).toBe('argon2id');
    expect(keyPair.publicKey).toBe(keyFile.publicKey);
  });

  test('lets timers run between bcrypt rounds', async () => {
    const { text } = generateWithSshKeygen('-t ed25519 -a 1', passphrase);
    const events: string[] = [];

    await codec.importKey(text, passphrase, () => {
      events.push('progress');
      setTimeout(() => events.push('timer'), 0);
    });

    expect(events).toEqual(['progress', 'timer', 'progress']);
  });

  describe.each([
    { name: 'OpenSSH', generate: () => generateWithSshKeygen('-t ed25519') },
    { name: 'encrypted PEM', generate: () => generateWithSshKeygen('-t ecdsa -m PEM', passphrase) },
    {
      name: 'encrypted PuTTY',
      generate: () =>
        generateWithPuttygen(`-t ecdsa ${FAST_PUTTY_OPTIONS}`, passphrase, 'CORP\\nina – é'),
    },
  ])('a reformatted $name key', ({ generate }) => {
    let keyFile: KeyFile;
    beforeAll(() => {
      keyFile = generate();
    });

    test.each<[string, (text: string) => string]>([
      ['CRLF', text => text.replaceAll('\n', '\r\n')],
      ['CR', text => text.replaceAll('\n', '\r')],
      ['no final newline', text => text.trimEnd()],
      ['a byte order mark', text => `\ufeff${text}`],
      ['UTF-16 read as UTF-8', text => Buffer.from(`\ufeff${text}`, 'utf16le').toString()],
      ['indentation', text => text.replace(/^/gm, '\t  ')],
      ['blank lines', text => text.replaceAll('\n', ' \n\n')],
      ['spaces for newlines', text => text.replaceAll('\n', ' ')],
      ['no newlines', text => text.replaceAll('\n', '')],
      ['no-break spaces', text => text.replaceAll(' ', '\u00a0')],
      ['literal backslash-n', text => text.replaceAll('\n', '\\n')],
      [
        'JSON escapes',
        text => JSON.stringify({ key: text.replaceAll('\n', '\r\n') }).replaceAll('/', '\\/'),
      ],
      ['typographic quotes', text => `“${text.trim()}”`],
      ['mail quoting', text => text.replace(/^/gm, '> ')],
      ['a code fence', text => `\`\`\`pem\n${text}\`\`\``],
      ['typographic dashes', text => text.replaceAll('--', '—').replaceAll('-', '–')],
      ['surrounding prose', text => `Hi team: here it is\n\n${text}\nRegards - IT`],
      ['its public key', text => `${keyFile.publicKey}\n${text}`],
    ])('imports with %s', (_name, reformat) =>
      expectImportToMatch(keyFile, reformat(keyFile.text)),
    );
  });
});
