import fs from 'node:fs';
import path from 'node:path';
import type { SshConnectOptions } from '../../src/types/ssh';
import { findProgram } from './requirements';
import { createSshAccount, generateKeyFile, type KeyType, type SshAccount } from './sshAccount';
import { findFreePort, startSshDaemon } from './sshDaemon';

export { SHELL_PROMPT } from './sshAccount';

export interface SshdOptions {
  /** A program name or path. The default is bash. */
  loginShell?: string;
  /** `sshd_config` lines, which take precedence over the defaults. `Match` is not supported. */
  extraConfig?: string[];
  hostKeyTypes?: KeyType[];
  hostname?: '127.0.0.1' | '::1';
  /** Variables for each session, such as a `PATH` with stand-in programs. */
  sessionEnvironment?: Record<string, string>;
  daemonEnvironment?: Record<string, string>;
  /** An account whose files the caller has prepared. It replaces `loginShell`. */
  account?: SshAccount;
  /** Runs with the test's own privileges, and must run the remaining arguments as the account. */
  commandPrefix?: string[];
}

/** OpenSSH 9.8 and later block an address after failed logins, which tests cause on purpose. */
function listPenaltyConfig(sshdPath: string): string[] {
  const hasPenalties = fs.readFileSync(sshdPath).includes('persourcepenalties');
  return hasPenalties ? ['PerSourcePenalties no'] : [];
}

/** Starts OpenSSH on a free loopback port, with one unprivileged account and its own home. */
export async function startSshd(options: SshdOptions = {}) {
  const { hostname = '127.0.0.1', hostKeyTypes = ['ed25519'], commandPrefix = [] } = options;
  const sshdPath = findProgram('sshd');
  if (!sshdPath) {
    throw new Error('sshd is not installed (the README lists the test programs)');
  }
  const account = options.account ?? createSshAccount(options.loginShell);
  const getHostKeyPath = (type: KeyType) => path.join(account.directory, `host_${type}`);
  const hostKeys = hostKeyTypes.map(type => {
    const { keyType, fingerprint } = generateKeyFile(getHostKeyPath(type), type);
    fs.chownSync(getHostKeyPath(type), account.uid, account.gid);
    return { keyType, fingerprint };
  });
  const variables = Object.entries({ ...account.environment, ...options.sessionEnvironment });
  const port = await findFreePort(hostname);
  const configLines = [
    ...(options.extraConfig ?? []),
    `Port ${port}`,
    `ListenAddress ${hostname}`,
    ...hostKeyTypes.map(type => `HostKey ${getHostKeyPath(type)}`),
    `SetEnv ${variables.map(([name, value]) => `"${name}=${value}"`).join(' ')}`,
    'PidFile none',
    'UsePAM no',
    'StrictModes no',
    'KbdInteractiveAuthentication no',
    'MaxStartups 100',
    'LogLevel VERBOSE',
    ...listPenaltyConfig(sshdPath),
  ];
  if (!configLines.some(line => line.startsWith('Subsystem'))) {
    configLines.push('Subsystem sftp internal-sftp');
  }
  const configPath = account.writeFile('../sshd_config', `${configLines.join('\n')}\n`);
  const daemon = await startSshDaemon(account, {
    command: [...commandPrefix, sshdPath, '-D', '-e', '-f', configPath],
    readyText: 'Server listening',
    environment: options.daemonEnvironment,
    keepsPrivileges: commandPrefix.length > 0,
  });
  return {
    ...account,
    ...daemon,
    hostname,
    port,
    hostKeys,
    hostKey: hostKeys[0],
    countLogins: () => daemon.getLog().match(/^Accepted \S+ for /gm)?.length ?? 0,
  };
}

export type Sshd = Awaited<ReturnType<typeof startSshd>>;

/** Options for `SshTransport.connect` that trust any host key and log in with the account's key. */
export function buildConnectOptions(
  server: Pick<Sshd, 'port' | 'username' | 'privateKey'> & { hostname: string },
  overrides: Partial<SshConnectOptions> = {},
): SshConnectOptions {
  return {
    hostname: server.hostname,
    port: server.port,
    username: server.username,
    verifyHostKey: async () => {},
    getPrivateKey: async () => server.privateKey,
    getPassword: async () => null,
    answerChallenge: async () => [],
    onConnectionLost: () => {},
    ...overrides,
  };
}
