import { DEMO_USERNAME } from '../demoHosts';
import type { DemoMachine } from '../DemoMachine';

const MIB = 1024 * 1024;

/** The start of a gzip stream. Repeated, it makes a file that looks binary. */
export const BINARY_CONTENT = Uint8Array.of(0x1f, 0x8b, 0x08, 0, 0, 0, 0, 0, 0, 0x03, 0xed, 0xbd);

const NOTES = `# Release checklist

1. Pull \`main\` in **/srv/orders**
2. Run \`./deploy.sh\`
3. Watch the log: \`journalctl -u orders-api -n 20\`

> Old builds in /var/tmp/release-builds are safe to delete.
`;

const DEPLOY_SCRIPT = `#!/usr/bin/env bash
set -euo pipefail

# Deploys the newest commit of the Orders API.
git -C /srv/orders pull --ff-only
sudo systemctl restart orders-api
echo "Deployed to $(hostname)"
`;

const BACKUP_SCRIPT = `# Copies the shared documents to the backup drive.
$source = 'C:\\Shares\\Finance'
Get-ChildItem $source -Recurse | Copy-Item -Destination 'D:\\Backups' -Force
`.replaceAll('\n', '\r\n');

function addLinuxFiles(machine: DemoMachine): void {
  const { name: hostName, osName } = machine.host;
  const [name, version] = osName.split(' ');
  const release = `NAME="${name}"\nVERSION_ID="${version}"\nPRETTY_NAME="${osName}"\n`;
  machine.addFile('/etc/os-release', `${release}ID=${name.toLowerCase()}\n`);
  machine.addFile('/etc/hostname', `${hostName}\n`);
  machine.addFile('/etc/crontab', '17 * * * * root cd / && run-parts --report /etc/cron.hourly\n');
  machine.addFile('/etc/ssh/sshd_config', 'PermitRootLogin no\nSubsystem sftp internal-sftp\n');

  ['local', 'mail', 'opt', 'spool'].forEach(child => machine.addDirectory(`/var/${child}`));
  machine.addDirectory('/run/lock');
  machine.addSymlink('/var/run', '/run');
  machine.addSymlink('/var/lock', '/run/lock');
  machine.addFile('/var/cache/apt/pkgcache.bin', BINARY_CONTENT, { virtualSize: 58 * MIB });
  machine.addFile('/var/lib/docker/volumes/metadata.db', BINARY_CONTENT, {
    virtualSize: 3890 * MIB,
    mode: 0o600,
  });
  const logLine = `${new Date().toISOString()} ${hostName} CRON[801]: (root) CMD (run-parts /etc/cron.hourly)\n`;
  machine.addFile('/var/log/syslog', logLine, {
    virtualSize: logLine.length * 4_000_000,
    group: 'adm',
    mode: 0o640,
    ageHours: 0.2,
  });
}

function addWindowsFiles(machine: DemoMachine, homeDirectory: string): void {
  const owned = { owner: DEMO_USERNAME };
  machine.addFile(`${homeDirectory}/Documents/backup.ps1`, BACKUP_SCRIPT, owned);
  machine.addFile('/C:/Shares/Finance/budget.csv', 'Team,Budget\r\nPlatform,42000\r\n', owned);
  machine.addFile('/C:/Windows/System32/drivers/etc/hosts', '127.0.0.1 localhost\r\n');
  machine.addDirectory('/D:/Backups', owned);
}

export function addSystemFiles(machine: DemoMachine): void {
  const { name, osFamily } = machine.host;
  const home = machine.getHomeDirectory(DEMO_USERNAME);
  const owner = DEMO_USERNAME;
  machine.addDirectory(home.slice(0, home.lastIndexOf('/')));
  machine.addAccount(owner);
  if (osFamily === 'windows') {
    addWindowsFiles(machine, home);
    return;
  }
  machine.addDirectory('/root', { mode: 0o700 });
  machine.addDirectory('/tmp', { mode: 0o1777 });
  machine.addDirectory('/var/tmp', { mode: 0o1777 });
  machine.addSymlink('/bin', 'usr/bin');
  machine.addFile('/dev/null', '', { mode: 0o666 });
  machine.addFile('/etc/hosts', `127.0.0.1 localhost\n127.0.1.1 ${name}\n192.0.2.21 db-primary\n`);
  machine.addFile('/etc/sudoers', 'root ALL=(ALL:ALL) ALL\n%sudo ALL=(ALL) ALL\n', { mode: 0o440 });
  machine.addFile('/root/.profile', 'umask 027\n');

  machine.addDirectory(`${home}/.ssh`, { owner, mode: 0o700 });
  machine.addFile(`${home}/.ssh/authorized_keys`, '', { owner, mode: 0o600 });
  machine.addFile(`${home}/.profile`, "export EDITOR=vim\nalias ll='ls -al'\n", { owner });
  machine.addFile(`${home}/deploy.sh`, DEPLOY_SCRIPT, { owner, mode: 0o750, ageHours: 52 });
  machine.addFile(`${home}/notes.md`, NOTES, { owner, ageHours: 3 });
  machine.addFile(`${home}/backups/config.tar.gz`, BINARY_CONTENT, {
    owner,
    virtualSize: 12 * MIB,
    ageHours: 11,
  });
  if (osFamily === 'linux') {
    machine.addSymlink(`${home}/orders`, '/srv/orders', { owner });
    addLinuxFiles(machine);
  }
}
