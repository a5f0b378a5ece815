import { matchArgument } from '../arguments';
import type { RiskRule } from '../types';

const REMOVES_ESSENTIAL = 'Removes software that the system or your access depends on';
const PURGES = 'Removes packages together with their settings and data';

const namesEssentialPackage = matchArgument(
  /^(openssh(-server)?|ssh|dropbear|sudo|systemd(-sysv)?|libc6|glibc|musl|bash|busybox|coreutils|util-linux|apt|dpkg|dnf|yum|rpm|pacman|python3?|openssl|network-manager|NetworkManager|netplan\.io|ifupdown|iproute2?|base|alpine-base|linux|kernel(-core)?|linux-(image|generic).*|grub.*|libpam.*)$|\*/,
);

export const PACKAGE_RULES: RiskRule[] = [
  {
    programs: 'apt dnf zypper apk pkg opkg',
    subcommands: 'remove|purge|autoremove|erase|rm|del|delete',
    unlessOptions: '-s --simulate --dry-run',
    when: namesEssentialPackage,
    reason: REMOVES_ESSENTIAL,
  },
  {
    programs: 'dpkg rpm pacman',
    withOptions: '-r -e -R --remove --erase',
    unlessOptions: '-q -Q',
    when: namesEssentialPackage,
    reason: REMOVES_ESSENTIAL,
  },
  {
    programs: 'apt dpkg',
    withOptions: '--allow-remove-essential --force-remove-essential --force-all',
    reason: REMOVES_ESSENTIAL,
  },
  {
    programs: 'apt',
    subcommands: 'purge',
    unlessOptions: '-s --simulate --dry-run',
    reason: PURGES,
  },
  {
    programs: 'apt snap',
    subcommands: 'remove, autoremove *',
    withOptions: '--purge',
    unlessOptions: '-s --simulate --dry-run',
    reason: PURGES,
  },
  { programs: 'dpkg', withOptions: '-P --purge', reason: PURGES },
  { programs: 'brew flatpak', withOptions: '--zap --delete-data', reason: PURGES },
  {
    programs: 'rpm',
    withOptions: '-e --erase',
    when: matchArgument(/^--nodeps$/),
    reason: 'Removes a package that others still need',
  },
  {
    programs: 'pacman',
    when: matchArgument(/^-R[a-z]{0,4}(dd|c)/),
    reason: 'Removes a package that others still need',
  },
  {
    programs: 'pkg',
    subcommands: 'delete|remove',
    withOptions: '-a --all',
    reason: 'Removes every package',
  },
  {
    programs: 'do-release-upgrade',
    unlessOptions: '-c --check-dist-upgrade-only',
    reason: 'Replaces the system with a new release, and restarts the server',
  },
  {
    programs: 'deno bun',
    subcommands: 'run http*',
    reason: 'Runs downloaded code that you cannot review first',
  },
];
