import { getOptionValues, matchArgument, rejectArgument } from '../arguments';
import { isSystemDirectory } from '../paths';
import type { RiskRule } from '../types';

const ERASES_DISK = 'Erases the data on the disk';
const FORMATS_DEVICE = 'Formats the device and erases its data';
const CHANGES_PARTITIONS = 'Changes the partition table, which can lose data';
const DELETES_VOLUME = 'Deletes the volume and its data';
const SHRINKS_VOLUME = 'Can shrink the volume, which loses data';

export const DISK_RULES: RiskRule[] = [
  {
    programs: 'mkfs mke2fs mkdosfs mkntfs mkexfatfs newfs',
    reason: FORMATS_DEVICE,
  },
  { programs: 'mkswap', when: rejectArgument(/\/swap(file\d?|\.img)$/), reason: FORMATS_DEVICE },
  {
    programs: 'dd dcfldd dc3dd',
    when: matchArgument(/^of=(?!\/dev\/(null|stdout)$|\/tmp\/[\w.-]+$)/),
    reason: 'Overwrites the target with raw data',
  },
  {
    programs: 'ddrescue blkdiscard nwipe scrub sg_format sg_sanitize flash_erase',
    reason: ERASES_DISK,
  },
  {
    programs: 'wipefs',
    withOptions: '-a -o --all --offset',
    unlessOptions: '-n --no-act',
    reason: 'Makes the data on the device unreadable',
  },
  { programs: 'badblocks', withOptions: '-w', reason: ERASES_DISK },
  {
    programs: 'hdparm',
    withOptions:
      '--security-erase --security-erase-enhanced --security-set-pass --write-sector --trim-sector-ranges --make-bad-sector --dco-restore',
    reason: ERASES_DISK,
  },
  {
    programs: 'nvme',
    subcommands: 'format|sanitize|delete-ns|write|write-zeroes',
    reason: ERASES_DISK,
  },
  {
    programs: 'fio',
    unlessOptions: '--readonly',
    when: matchArgument(/^--filename=\/dev\//),
    reason: 'Can overwrite the data on the disk',
  },

  {
    programs: 'fdisk gdisk cfdisk cgdisk',
    unlessOptions: '-l -x -s --list',
    reason: CHANGES_PARTITIONS,
  },
  {
    programs: 'sfdisk',
    unlessOptions: '-l -d -J -s -F -V -n --list --dump --json --list-free --verify --no-act',
    reason: CHANGES_PARTITIONS,
  },
  {
    programs: 'sgdisk',
    withOptions:
      '-Z -z -o -d -n -R -l -g --zap --zap-all --clear --delete --new --replicate --load-backup',
    reason: CHANGES_PARTITIONS,
  },
  {
    programs: 'parted',
    when: matchArgument(/^(mklabel|mktable|mkpart|rm|resizepart|resize)\b/),
    reason: CHANGES_PARTITIONS,
  },
  { programs: 'gpart', subcommands: 'destroy|delete|create|resize', reason: CHANGES_PARTITIONS },
  {
    programs: 'diskutil',
    when: matchArgument(/^(erase|secureErase|zeroDisk|randomDisk|partitionDisk|reformat|delete)/i),
    reason: ERASES_DISK,
  },
  { programs: 'asr', withOptions: '--erase', reason: ERASES_DISK },

  {
    programs: 'cryptsetup',
    subcommands:
      'luksFormat|erase|luksErase|luksKillSlot|luksRemoveKey|luksHeaderRestore|reencrypt',
    reason: 'Can make the encrypted data unreadable for good',
  },
  { programs: 'lvremove vgremove pvremove', reason: DELETES_VOLUME },
  {
    programs: 'lvm',
    subcommands: 'lvremove|vgremove|pvremove|lvreduce|pvcreate',
    reason: DELETES_VOLUME,
  },
  { programs: 'pvcreate', reason: ERASES_DISK },
  { programs: 'lvreduce vgreduce', reason: SHRINKS_VOLUME },
  { programs: 'qemu-img', withOptions: '--shrink', reason: SHRINKS_VOLUME },
  {
    programs: 'lvresize',
    when: ({ args }) => !args.some(argument => argument.includes('+')),
    reason: SHRINKS_VOLUME,
  },
  {
    programs: 'resize2fs',
    when: ({ operands, args }) => operands.length > 1 || args.includes('-M'),
    reason: SHRINKS_VOLUME,
  },
  {
    programs: 'lvconvert',
    withOptions: '--merge',
    reason: 'Discards everything written since the snapshot',
  },
  {
    programs: 'mdadm',
    withOptions: '-C -S -f -r --create --stop --fail --remove --zero-superblock',
    reason: 'Can break the RAID array and lose its data',
  },
  {
    programs: 'zpool',
    subcommands: 'destroy|labelclear|create',
    reason: 'Erases the data on the disks of the pool',
  },
  {
    programs: 'zpool',
    subcommands: 'remove|detach|offline|export|split',
    reason: 'Takes storage out of service',
  },
  {
    programs: 'zfs',
    subcommands: 'destroy',
    unlessOptions: '-n',
    reason: 'Deletes the dataset or snapshot',
  },
  {
    programs: 'zfs snapper',
    subcommands: 'rollback|undochange',
    reason: 'Discards everything written since the snapshot',
  },
  {
    programs: 'zfs',
    subcommands: 'receive|recv',
    withOptions: '-F',
    reason: 'Overwrites the dataset',
  },
  { programs: 'btrfs', subcommands: 'sub* del*, dev* del*|remove', reason: DELETES_VOLUME },
  {
    programs: 'btrfs',
    subcommands: 'check',
    withOptions: '--repair --init-extent-tree',
    reason: 'Repairs the file system, which can lose files',
  },
  {
    programs: 'xfs_repair',
    withOptions: '-L',
    reason: 'Discards the file system log, which can lose files',
  },
  {
    programs: 'fsck e2fsck',
    withOptions: '-y',
    reason: 'Repairs the file system, which can lose files',
  },
  {
    programs: 'ceph',
    subcommands: 'osd pool delete|rm, osd purge|destroy|rm, fs rm, fs volume rm',
    reason: DELETES_VOLUME,
  },
  {
    programs: 'rbd gluster ceph-volume',
    subcommands: 'rm|remove, snap purge|rollback, volume delete, lvm zap',
    reason: DELETES_VOLUME,
  },

  { programs: 'umount', withOptions: '-a --all', reason: 'Unmounts every file system' },
  {
    programs: 'umount',
    when: ({ paths }) => paths.some(isSystemDirectory),
    reason: 'Unmounts a file system that the server depends on',
  },
  {
    programs: 'mount',
    when: invocation =>
      invocation.paths.includes('/') &&
      getOptionValues(invocation, '-o').some(value => /\bro\b/.test(value)),
    reason: 'Makes the whole system read-only',
  },
  {
    programs: 'efibootmgr',
    withOptions: '-B --delete-bootnum',
    reason: 'Can leave the server unable to start',
  },
  {
    programs: 'grub-install grub2-install flashrom',
    reason: 'Can leave the server unable to start',
  },
];
