import type { ReadOnlyRule } from '../types';

export const PACKAGE_QUERIES: ReadOnlyRule[] = [
  { programs: 'dpkg-query' },
  {
    programs: 'apt apt-cache apt-mark',
    subcommands: 'list|search|show*|policy|depends|rdepends|madison|changelog|why|stats',
  },
  {
    programs: 'apt',
    subcommands: 'install|*upgrade|remove|purge|autoremove',
    requiredOptions: '-s --simulate --dry-run',
    allowedOptions: '-s -y -q --simulate --dry-run --purge',
  },
  {
    programs: 'dpkg',
    allowedOptions:
      '-l -L -s -S -p -C -V -c -I --list --listfiles --status --search --audit --verify --get-selections --print-architecture',
  },
  {
    programs: 'rpm',
    firstArgument: /^(-q|-V|--query$|--verify$)/,
    forbiddenOptions: '-E -D --pipe --eval --define --setperms --setugids --restore',
  },
  {
    programs: 'dnf',
    subcommands:
      'list|info|search|provides|whatprovides|repolist|repoquery|check-update|updateinfo|deplist, history (none)|list|info, module|group list|info',
  },
  {
    programs: 'zypper',
    subcommands: 'search|se|info|if|repos|lr|list-updates|lu|list-patches|lp|ps',
  },
  {
    programs: 'pacman',
    firstArgument: /^-(Q[a-z]*|S[si])$/,
    forbiddenOptions: '-y -c -w --refresh --clean --sysupgrade',
  },
  { programs: 'apk pkg opkg', subcommands: 'info|list|list-installed|search|version|policy|stats' },
  {
    programs: 'brew',
    subcommands:
      'list|ls|info|search|outdated|deps|leaves|config|doctor, services (none)|list|info',
  },
  { programs: 'snap flatpak', subcommands: 'list|info|find|search|services|changes|logs|version' },
  {
    programs: 'pip pipx gem',
    subcommands: 'list|show|freeze|check',
    forbiddenOptions: '--log --python',
  },
  {
    programs: 'npm pnpm',
    subcommands: 'ls|list|view|outdated|why|root, audit (none), config get|list',
    forbiddenOptions: '--fix',
  },
  {
    programs: 'update-alternatives softwareupdate',
    allowedOptions: '-l --list --display --query --get-selections --history',
  },
  { programs: 'node npm php ruby perl docker git', when: ({ args }) => args.join(' ') === '-v' },
  { programs: 'python pip psql mysql', when: ({ args }) => args.join(' ') === '-V' },
  { programs: 'php', when: ({ args }) => /^(-m|-i|--ini)$/.test(args.join(' ')) },
  { programs: 'java go', when: ({ args }) => /^-?version$/.test(args.join(' ')) },
];
