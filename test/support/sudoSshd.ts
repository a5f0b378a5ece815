import fs from 'node:fs';
import path from 'node:path';
import { createSshAccount, type SshAccount } from './sshAccount';
import { startSshd, type SshdOptions } from './sshd';

/** For `describeIfAvailable`. */
export const SUDO_REQUIREMENTS = ['root', 'sudo', 'unshare', 'setpriv'];

const SUDOERS_RULES = {
  password: 'ALL=(ALL:ALL) ALL',
  noPassword: 'ALL=(ALL:ALL) NOPASSWD: ALL',
  denied: 'ALL=(ALL:ALL) !ALL',
};

const PAM_CONFIG = `auth required pam_unix.so nodelay
account required pam_permit.so
session required pam_permit.so
`;

export interface SudoSshdOptions extends Omit<SshdOptions, 'account' | 'commandPrefix'> {
  sudoPolicy: keyof typeof SUDOERS_RULES;
  /** Such as `Defaults passwd_tries=1`. */
  sudoersLines?: string[];
  /** Runs as root in the private mount namespace, from the home directory, before sshd starts. */
  setupScript?: string;
}

/** Returns a `setupScript` after which no script finds the machine's own `programName`. */
export function buildHideProgramScript(programName: string) {
  return `for prefix in '' /usr /usr/local /snap /opt/homebrew; do
  for program in "$prefix/bin/${programName}" "$prefix/sbin/${programName}"; do
    if [ -f "$program" ]; then mount --bind /dev/null "$program"; fi
  done
done`;
}

/** Returns the content of each private file, by its path in /etc. */
function buildEtcFiles(account: SshAccount, { sudoPolicy, sudoersLines = [] }: SudoSshdOptions) {
  const passwdLines = fs.readFileSync(account.environment.NSS_WRAPPER_PASSWD, 'utf8').split('\n');
  const accountLine = passwdLines.find(line => line.startsWith(`${account.username}:`))!;
  const [username, passwordHash, ...otherFields] = accountLine.split(':');
  const rules = [...sudoersLines, `${username} ${SUDOERS_RULES[sudoPolicy]}`];
  return {
    // `stop` finds leftover processes by their HOME, so root shares the account's.
    passwd: `root:x:0:0::${account.homeDirectory}:/bin/sh\n${username}:x:${otherFields.join(':')}\n`,
    group: fs.readFileSync(account.environment.NSS_WRAPPER_GROUP, 'utf8'),
    shadow: `root:*:::::::\n${username}:${passwordHash}:::::::\n`,
    sudoers: `Defaults !syslog, !lecture, !fqdn, !mailto\n${rules.join('\n')}\n`,
    'pam.d/sudo': PAM_CONFIG,
  };
}

/**
 * Starts an sshd whose account can use the real sudo, with the account's `password`. Its account
 * files and /run are mounted in a private namespace, so nothing on the system changes.
 */
export async function startSudoSshd(options: SudoSshdOptions) {
  const account = createSshAccount(options.loginShell);
  const mountCommands = Object.entries(buildEtcFiles(account, options)).map(([name, content]) => {
    const privatePath = path.join(account.directory, 'etc', name);
    fs.mkdirSync(path.dirname(privatePath), { recursive: true });
    fs.writeFileSync(privatePath, content, { mode: 0o444 });
    return `mount --bind etc/${name} /etc/${name}`;
  });
  const namespaceScript = [
    ...mountCommands,
    'mount -t tmpfs -o mode=755 tmpfs /run',
    // sudo looks up the host's name, and this one needs no DNS.
    'hostname localhost',
    `(cd home\n${options.setupScript ?? ''}\n)`,
    `exec setpriv --reuid ${account.uid} --regid ${account.gid} --clear-groups "$@"`,
  ].join('\n');
  const unshareCommand = ['unshare', '--mount', '--uts', '--propagation', 'private'];
  return startSshd({
    ...options,
    account,
    // A setuid program cannot load libnss-wrapper, and with the mounts nothing needs it.
    sessionEnvironment: {
      LD_PRELOAD: '',
      TMPDIR: account.directory,
      ...options.sessionEnvironment,
    },
    commandPrefix: [...unshareCommand, 'sh', '-ec', namespaceScript, 'sh'],
  });
}
