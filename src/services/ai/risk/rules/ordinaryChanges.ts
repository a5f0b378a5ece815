import type { RiskRule } from '../types';

const PACKAGE_MANAGERS =
  'apt dnf zypper apk pkg opkg brew snap flatpak pip pipx npm pnpm yarn gem composer cargo';

/** These rules only explain a change. A command that matches no rule at all is also mutating. */
export const ORDINARY_CHANGE_RULES: RiskRule[] = [
  { programs: 'rm unlink', reason: 'Deletes the named file' },
  { programs: 'rmdir', reason: 'Deletes an empty folder' },
  { programs: 'mkdir', reason: 'Creates a folder' },
  {
    programs: 'touch mktemp fallocate mkfifo mkswap truncate',
    reason: 'Creates or updates a file',
  },
  { programs: 'cp install rsync scp', reason: 'Copies files, and replaces any of the same name' },
  { programs: 'mv rename', reason: 'Moves or renames files' },
  { programs: 'ln', reason: 'Creates or replaces a link' },
  { programs: 'tee sponge', reason: 'Writes to a file' },
  { programs: 'sort', withOptions: '-o --output', reason: 'Writes to a file' },
  { programs: 'sed perl yq', withOptions: '-i --in-place', reason: 'Edits the file' },
  {
    programs: 'vi vim nvim nano emacs sudoedit visudo',
    reason: 'Opens an editor that can change files',
  },
  { programs: 'chmod setfacl chattr', reason: 'Changes file permissions' },
  { programs: 'chown chgrp', reason: 'Changes who owns the files' },
  { programs: 'tar zip unzip gzip gunzip bzip2 xz zstd 7z', reason: 'Packs or unpacks files' },
  { programs: 'curl', withOptions: '-o -O --output --remote-name', reason: 'Downloads a file' },
  { programs: 'curl', reason: 'Sends a request that may change data' },
  { programs: 'wget', reason: 'Downloads a file' },

  {
    programs: 'systemctl supervisorctl pm2',
    subcommands: '*restart',
    reason: 'Restarts the service',
  },
  {
    programs: 'systemctl supervisorctl pm2',
    subcommands: 'stop|kill',
    reason: 'Stops the service',
  },
  { programs: 'systemctl supervisorctl pm2', subcommands: 'start', reason: 'Starts the service' },
  {
    programs: 'systemctl',
    subcommands: 'reload|daemon-reload',
    reason: 'Reloads service settings',
  },
  {
    programs: 'systemctl',
    subcommands: 'enable|disable|mask|unmask',
    reason: 'Changes whether the service starts at boot',
  },
  {
    programs: 'systemctl service rc-service launchctl nginx apachectl apache2ctl',
    reason: 'Changes the state of a service',
  },
  { programs: 'kill pkill killall', reason: 'Stops or signals a process' },
  { programs: 'crontab at', reason: 'Changes scheduled jobs' },
  {
    programs: 'hostnamectl hostname timedatectl localectl sysctl setenforce setsebool',
    reason: 'Changes a system setting',
  },
  { programs: 'date', withOptions: '-s --set', reason: 'Sets the clock' },
  { programs: 'dmesg', withOptions: '-c -C --clear --read-clear', reason: 'Clears the kernel log' },
  { programs: 'modprobe insmod rmmod', reason: 'Loads or unloads a kernel module' },
  { programs: 'mount umount swapon swapoff', reason: 'Attaches or detaches storage' },
  {
    programs: 'lvextend lvcreate vgextend growpart resize2fs xfs_growfs',
    reason: 'Adds or enlarges storage',
  },
  {
    programs: 'useradd adduser usermod groupadd addgroup gpasswd passwd chpasswd chage chsh',
    reason: 'Changes accounts or groups',
  },
  { programs: 'iptables nft ufw firewall-cmd fail2ban-client', reason: 'Changes firewall rules' },
  { programs: 'ip ifconfig route nmcli netplan', reason: 'Changes network settings' },
  { programs: 'sudo su ssh', reason: 'Opens a session that can change the server' },
  {
    programs: 'export unset alias set umask ulimit trap',
    reason: 'Changes the settings of this shell',
  },

  {
    programs: PACKAGE_MANAGERS,
    subcommands: 'install|reinstall|add|in|i|ci',
    reason: 'Installs packages',
  },
  {
    programs: PACKAGE_MANAGERS,
    subcommands: 'remove|uninstall|autoremove|erase|del|delete|rm',
    reason: 'Removes packages',
  },
  { programs: 'apt apk brew pkg', subcommands: 'update', reason: 'Refreshes the list of packages' },
  {
    programs: PACKAGE_MANAGERS,
    subcommands: '*upgrade|update|up|refresh',
    reason: 'Updates packages',
  },
  { programs: 'dpkg rpm pacman', reason: 'Changes installed packages' },

  { programs: 'git', subcommands: 'push', reason: 'Sends commits to the remote' },
  { programs: 'git', reason: 'Changes the repository or its files' },
  {
    programs: 'docker docker-compose',
    subcommands: 'start|stop|restart|kill|up|down|pause|unpause',
    reason: 'Starts or stops containers',
  },
  { programs: 'docker docker-compose', reason: 'Changes containers or images' },
  { programs: 'kubectl helm', reason: 'Changes the cluster' },
  { programs: 'mysql psql sqlite3 mongosh redis-cli', reason: 'May change the database' },
  { programs: 'python perl ruby node php', reason: 'Runs a script that may change the server' },
];
