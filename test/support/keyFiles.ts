import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from './temporaryDirectory';

export interface KeyFile {
  path: string;
  text: string;
  /** The `authorized_keys` line, as the generating program prints it. */
  publicKey: string;
}

export function runProgram(program: string, args: string[], input?: string) {
  return execFileSync(program, args, { input, stdio: 'pipe' });
}

export function readFingerprint(publicKey: string) {
  return runProgram('ssh-keygen', ['-lf', '-'], publicKey).toString().split(' ')[1];
}

function createKeyPath() {
  return path.join(createTemporaryDirectory(), 'key');
}

function readKeyFile(keyPath: string, publicKey: Buffer | string): KeyFile {
  return {
    path: keyPath,
    text: fs.readFileSync(keyPath, 'utf8'),
    publicKey: publicKey.toString().trim(),
  };
}

export function generateWithSshKeygen(options: string, passphrase = '', comment = 'admin@laptop') {
  const keyPath = createKeyPath();
  runProgram('ssh-keygen', [...options.split(' '), '-N', passphrase, '-C', comment, '-f', keyPath]);
  return readKeyFile(keyPath, fs.readFileSync(`${keyPath}.pub`));
}

export function generateWithPuttygen(options: string, passphrase = '', comment = 'admin@laptop') {
  const keyPath = createKeyPath();
  const passphrasePath = `${keyPath}.passphrase`;
  fs.writeFileSync(passphrasePath, passphrase);
  runProgram('puttygen', [
    ...options.split(' '),
    '-q',
    '-C',
    comment,
    '--new-passphrase',
    passphrasePath,
    '-o',
    keyPath,
  ]);
  return readKeyFile(keyPath, runProgram('puttygen', ['-L', keyPath]));
}

/** `conversion` is an openssl command, such as `pkcs8 -topk8`, that writes the final format. */
export function generateWithOpenssl(options: string, conversion = 'pkey', passphrase = '') {
  const keyPath = createKeyPath();
  const plainPath = `${keyPath}.plain`;
  runProgram('openssl', ['genpkey', ...options.split(' '), '-out', plainPath]);
  runProgram('openssl', [
    ...conversion.split(' '),
    '-in',
    plainPath,
    '-passout',
    `pass:${passphrase}`,
    '-out',
    keyPath,
  ]);
  const publicKey = options.includes('ed25519')
    ? readEd25519PublicKey(plainPath)
    : runProgram('ssh-keygen', ['-yf', plainPath]);
  return readKeyFile(keyPath, publicKey);
}

/** ssh-keygen reads an Ed25519 PKCS#8 key only from OpenSSH 9.6. */
function readEd25519PublicKey(keyPath: string) {
  const der = runProgram('openssl', ['pkey', '-in', keyPath, '-pubout', '-outform', 'DER']);
  const blob = Buffer.concat([Buffer.from('\0\0\0\x0bssh-ed25519\0\0\0\x20'), der.subarray(-32)]);
  return `ssh-ed25519 ${blob.toString('base64')}`;
}

const SSH_KEY_TYPES = ['ed25519', 'rsa -b 2048', 'ecdsa -b 256', 'ecdsa -b 384', 'ecdsa -b 521'];
const OPENSSL_ALGORITHMS = ['ed25519', 'rsa', 'ec -pkeyopt ec_paramgen_curve:P-384'];
/** The cheapest key derivation, to keep the suites quick. */
export const FAST_PUTTY_OPTIONS = '--ppk-param version=3,memory=256,passes=2';

/** Every supported key type in every supported format. */
export const KEY_FORMATS = [
  ...SSH_KEY_TYPES.flatMap(type => [
    {
      name: `OpenSSH ${type}`,
      generate: (passphrase = '') => generateWithSshKeygen(`-t ${type} -a 2`, passphrase),
    },
    {
      name: `PuTTY v2 ${type}`,
      generate: (passphrase = '') =>
        generateWithPuttygen(`-t ${type} --ppk-param version=2`, passphrase),
    },
    {
      name: `PuTTY v3 ${type}`,
      generate: (passphrase = '') =>
        generateWithPuttygen(`-t ${type} ${FAST_PUTTY_OPTIONS}`, passphrase),
    },
  ]),
  ...['rsa -b 3072', 'ecdsa -b 256', 'ecdsa -b 521'].map(type => ({
    name: `PEM ${type}`,
    generate: (passphrase = '') => generateWithSshKeygen(`-t ${type} -m PEM`, passphrase),
  })),
  ...OPENSSL_ALGORITHMS.map(algorithm => ({
    name: `PKCS#8 ${algorithm}`,
    generate: (passphrase = '') =>
      generateWithOpenssl(
        `-algorithm ${algorithm}`,
        passphrase ? 'pkcs8 -topk8' : 'pkey',
        passphrase,
      ),
  })),
];
