import type { ReadOnlyRule } from '../types';

export const DISK_QUERIES: ReadOnlyRule[] = [
  {
    programs:
      'lsblk findmnt mountpoint pvs vgs lvs pvdisplay vgdisplay lvdisplay lvscan dumpe2fs xfs_info quota repquota showmount filefrag arc_summary',
  },
  { programs: 'blkid', forbiddenOptions: '-g -w --garbage-collect' },
  { programs: 'mount', allowedOptions: '-l -t -v', maxOperandCount: 0 },
  {
    programs: 'swapon',
    allowedOptions: '-s --show --summary --bytes --noheadings --raw',
    maxOperandCount: 0,
  },
  { programs: 'losetup', allowedOptions: '-a -l -J --all --list', maxOperandCount: 0 },
  { programs: 'exportfs', allowedOptions: '-v -s', maxOperandCount: 0 },
  {
    programs: 'fdisk gdisk',
    requiredOptions: '-l --list',
    allowedOptions: '-l -u -o --list --bytes',
  },
  {
    programs: 'sfdisk',
    requiredOptions: '-l -d -J --list --dump --json',
    allowedOptions: '-l -d -J --list --dump --json',
  },
  { programs: 'sgdisk', allowedOptions: '-p -i -v --print --info --verify' },
  { programs: 'parted', requiredOptions: '-l --list', maxOperandCount: 0 },
  {
    programs: 'parted',
    forbiddenOptions: '-f --fix',
    subcommands:
      '* print (none), * print free (none), * unit * print (none), * unit * print free (none)',
  },
  { programs: 'wipefs', allowedOptions: '-n -J --no-act --json' },
  {
    programs: 'blockdev',
    allowedOptions: '--report --getsize64 --getsz --getss --getbsz --getro --getra',
  },
  { programs: 'tune2fs', allowedOptions: '-l' },
  {
    programs: 'smartctl',
    allowedOptions:
      '-a -A -x -H -i -c -l -d -j -n --all --xall --health --info --attributes --log --device --scan --json',
  },
  { programs: 'hdparm', allowedOptions: '-i -I -t -T -C' },
  { programs: 'nvme', subcommands: 'list|list-*|smart-log|error-log|id-ctrl|id-ns' },
  {
    programs: 'mdadm',
    requiredOptions: '-D -E -Q --detail --examine --query',
    allowedOptions: '-D -E -Q -s -v --detail --examine --query --scan --brief --verbose',
  },
  { programs: 'zpool zfs', subcommands: 'list|status|iostat|get|history|diff|holds|version' },
  {
    programs: 'btrfs',
    subcommands:
      'fi|filesystem show|df|du|usage, sub|subvolume list|show, scrub|balance status, dev|device stats|usage',
    forbiddenOptions: '-z --reset',
  },
  { programs: 'cryptsetup', subcommands: 'status|luksDump|isLuks|luksUUID', allowedOptions: '-v' },
  { programs: 'dmsetup', subcommands: 'ls|info|status|table' },
  {
    programs: 'ceph',
    subcommands: 'status|health|df|versions, osd tree|df|stat|status',
    forbiddenOptions: '-o',
    maxOperandCount: 2,
  },
  { programs: 'diskutil gpart', subcommands: 'list|info|show, apfs list' },
  { programs: 'efibootmgr', allowedOptions: '-v --verbose' },
];
