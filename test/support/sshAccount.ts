import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { findProgram } from './requirements';
import { createTemporaryDirectory } from './temporaryDirectory';

const USERNAME = 'tester';
/** The user and group ID of the account when tests run as root. No system account has it. */
const UNPRIVILEGED_ID = 54321;

/** The prompt of an interactive bash in the home directory. */
export const SHELL_PROMPT = `${USERNAME}@sshd:~$ `;

export type KeyType = 'ed25519' | 'ecdsa' | 'rsa';

export function generateKeyFile(keyPath: string, type: KeyType = 'ed25519') {
  execFileSync('ssh-keygen', ['-q', '-t', type, '-N', '', '-C', 'test', '-f', keyPath]);
  const publicKey = fs.readFileSync(`${keyPath}.pub`, 'utf8').trim();
  return {
    privateKey: fs.readFileSync(keyPath, 'utf8'),
    publicKey,
    keyType: publicKey.split(' ')[0],
    fingerprint: execFileSync('ssh-keygen', ['-lf', keyPath], { encoding: 'utf8' }).split(' ')[1],
  };
}

/**
 * Creates an account that exists only in a temporary directory. A process sees it when it runs with
 * `environment`, which makes libnss-wrapper read private passwd and group files.
 */
export function createSshAccount(loginShell = 'bash') {
  const { uid, gid } =
    os.userInfo().uid === 0 ? { uid: UNPRIVILEGED_ID, gid: UNPRIVILEGED_ID } : os.userInfo();
  const directory = createTemporaryDirectory();
  const homeDirectory = path.join(directory, 'home');
  const privateKeyPath = path.join(directory, 'user_key');
  const { privateKey, publicKey, fingerprint } = generateKeyFile(privateKeyPath);
  const password = randomBytes(12).toString('hex');
  const passwordHash = execFileSync('openssl', ['passwd', '-6', '-stdin'], {
    input: password,
    encoding: 'utf8',
  }).trim();
  const environment = {
    LD_PRELOAD: 'libnss_wrapper.so',
    NSS_WRAPPER_PASSWD: path.join(directory, 'passwd'),
    NSS_WRAPPER_GROUP: path.join(directory, 'group'),
    TMUX_TMPDIR: directory,
    LANG: 'C.UTF-8',
  };
  const passwdFields = [
    USERNAME,
    passwordHash,
    uid,
    gid,
    '',
    homeDirectory,
    findProgram(loginShell),
  ];
  fs.writeFileSync(
    environment.NSS_WRAPPER_PASSWD,
    `root:*:0:0::/root:/bin/sh\n${passwdFields.join(':')}\n`,
  );
  fs.writeFileSync(environment.NSS_WRAPPER_GROUP, `root:x:0:\n${USERNAME}:x:${gid}:\n`);
  fs.chownSync(directory, uid, gid);

  /** Creates a directory and its parents, owned by the account. Returns its absolute path. */
  function createDirectory(homeRelativePath: string): string {
    const directoryPath = path.resolve(homeDirectory, homeRelativePath);
    if (!fs.existsSync(directoryPath)) {
      createDirectory(path.dirname(directoryPath));
      fs.mkdirSync(directoryPath, 0o755);
      fs.chownSync(directoryPath, uid, gid);
    }
    return directoryPath;
  }

  /** Writes a file that the account owns. Returns its absolute path. */
  function writeFile(homeRelativePath: string, content: string | Uint8Array, mode = 0o644): string {
    const filePath = path.resolve(homeDirectory, homeRelativePath);
    createDirectory(path.dirname(filePath));
    fs.writeFileSync(filePath, content);
    fs.chownSync(filePath, uid, gid);
    fs.chmodSync(filePath, mode);
    return filePath;
  }

  writeFile('.ssh/authorized_keys', `${publicKey}\n`, 0o600);
  fs.chmodSync(path.join(homeDirectory, '.ssh'), 0o700);
  writeFile('.bash_profile', `PS1='${USERNAME}@sshd:\\w$ '\nunset HISTFILE\n`);
  writeFile('.hushlogin', '');

  return {
    username: USERNAME,
    password,
    privateKey,
    privateKeyPath,
    publicKey,
    keyFingerprint: fingerprint,
    uid,
    gid,
    /** Holds the home directory and the server's own files. */
    directory,
    homeDirectory,
    environment,
    createDirectory,
    writeFile,
    readFile: (homeRelativePath: string) =>
      fs.readFileSync(path.resolve(homeDirectory, homeRelativePath), 'utf8'),
    hasFile: (homeRelativePath: string) =>
      fs.existsSync(path.resolve(homeDirectory, homeRelativePath)),
  };
}

export type SshAccount = ReturnType<typeof createSshAccount>;
