import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { findProgram } from './requirements';
import { createSshAccount } from './sshAccount';
import { findFreePort, startSshDaemon } from './sshDaemon';

/** Starts Dropbear on a free loopback port, with one unprivileged account and its own home. */
export async function startDropbear() {
  const account = createSshAccount();
  // Dropbear clears the environment of a session, and sftp-server must find the account.
  const assignments = Object.entries(account.environment).map(
    ([name, value]) => `${name}='${value}'`,
  );
  account.writeFile('.bashrc', `export ${assignments.join(' ')}\n`);
  const hostKeyPath = path.join(account.directory, 'host_key');
  execFileSync(findProgram('dropbearkey')!, ['-t', 'ed25519', '-f', hostKeyPath], {
    stdio: 'ignore',
  });
  fs.chownSync(hostKeyPath, account.uid, account.gid);
  const hostname = '127.0.0.1';
  const port = await findFreePort();
  const pidPath = path.join(account.directory, 'dropbear.pid');
  const daemon = await startSshDaemon(account, {
    command: [
      findProgram('dropbear')!,
      '-FE',
      '-p',
      `${hostname}:${port}`,
      '-r',
      hostKeyPath,
      '-P',
      pidPath,
    ],
    readyText: 'Not backgrounding',
  });
  return { ...account, ...daemon, hostname, port };
}
