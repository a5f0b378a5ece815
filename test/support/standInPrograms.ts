import fs from 'node:fs';
import path from 'node:path';
import type { Sshd } from './sshd';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/standInPrograms');

/** Puts stand-ins for docker, systemctl and journalctl first in the PATH of a bash account. */
export function installStandInPrograms(sshd: Sshd) {
  for (const name of fs.readdirSync(FIXTURE_DIRECTORY)) {
    sshd.writeFile(`bin/${name}`, fs.readFileSync(path.join(FIXTURE_DIRECTORY, name)), 0o755);
  }
  // bash reads the first file for a command from sshd, and the second for a terminal.
  sshd.writeFile('.bashrc', 'PATH=$HOME/bin:$PATH\n');
  sshd.writeFile('.bash_profile', `${sshd.readFile('.bash_profile')}. ~/.bashrc\n`);
}
