import type { FileSystemUsage } from '../types';

const PSEUDO_DEVICES = 'tmpfs|devtmpfs|udev|overlay|shm|none|cgroup|fuse-overlayfs';
/** Arch Linux names the devices of /dev and /run after them. /etc/pve is Proxmox's database. */
const PSEUDO_MOUNT_PATHS = 'dev|run|etc/pve';
const PSEUDO_MOUNT_PARENTS = [
  'dev|proc|sys|snap',
  'var/lib/(snapd/snap|kubelet/pods|docker/(zfs|devicemapper)|containers/storage/zfs)',
  '.*[.]zfs/snapshot',
].join('|');

/**
 * Matches the df line of a file system that is not a disk. It never matches `/`, which is an
 * overlay inside a container. It is valid in JavaScript and in `grep -E`.
 */
export const PSEUDO_FILE_SYSTEM_PATTERN = [
  `^(${PSEUDO_DEVICES}) .*% +/.`,
  `% +/(${PSEUDO_MOUNT_PATHS})$`,
  `% +/(${PSEUDO_MOUNT_PARENTS})/`,
].join('|');
const PSEUDO_FILE_SYSTEM_LINE = new RegExp(PSEUDO_FILE_SYSTEM_PATTERN);

/** Device, total, used, available, capacity and mount path. Both names can contain spaces. */
const DF_LINE = /^(.*?\S) +(\d+) +(\d+) +(-?\d+) +\d+% +(\/.*)$/;
const NETWORK_DEVICE = /^\/\/|:\//;
/** composefs is the root of Fedora CoreOS and other bootc systems. */
const IMAGE_DEVICE = /^(\/dev\/(loop|sr)\d|composefs$)/;

interface Mount {
  device: string;
  mountPath: string;
  totalBytes: number;
  usedBytes: number;
  availableBytes: number;
}

/**
 * A read-only image, such as a squashfs or a CD, uses all of its blocks. A full writable file system
 * on a loop device still has reserved ones. /rom is OpenWrt's.
 */
function isReadOnlyImage({ device, mountPath, totalBytes, usedBytes }: Mount): boolean {
  return (mountPath === '/rom' || IMAGE_DEVICE.test(device)) && usedBytes === totalBytes;
}

function isNetworkMount({ device, mountPath }: Mount): boolean {
  return NETWORK_DEVICE.test(device) && mountPath !== '/';
}

/** Returns null unless `line` describes a local disk. */
function parseMount(line: string): Mount | null {
  const match = DF_LINE.exec(line);
  if (!match || PSEUDO_FILE_SYSTEM_LINE.test(line)) {
    return null;
  }
  const [totalBytes, usedBytes, availableBytes] = match
    .slice(2, 5)
    .map(blockCount => Math.max(0, Number(blockCount)) * 1024);
  const mount = { device: match[1], mountPath: match[5], totalBytes, usedBytes, availableBytes };
  const hasBlocks = usedBytes + availableBytes > 0;
  return hasBlocks && !isReadOnlyImage(mount) && !isNetworkMount(mount) ? mount : null;
}

/** Combines the mounts that have the same key, in the order in which df lists them. */
function mergeMounts(
  mounts: Mount[],
  getKey: (mount: Mount) => string,
  mergePair: (earlier: Mount, later: Mount) => Mount,
): Mount[] {
  const mountsByKey = new Map<string, Mount>();
  for (const mount of mounts) {
    const earlier = mountsByKey.get(getKey(mount));
    mountsByKey.set(getKey(mount), earlier ? mergePair(earlier, mount) : mount);
  }
  return [...mountsByKey.values()];
}

/** A later mount hides an earlier one at the same path, as the root device hides `rootfs`. */
function removeHiddenMounts(mounts: Mount[]): Mount[] {
  return [...new Map(mounts.map(mount => [mount.mountPath, mount])).values()];
}

function selectShorterPath(earlier: Mount, later: Mount): Mount {
  return later.mountPath.length < earlier.mountPath.length ? later : earlier;
}

/** ZFS datasets are named `pool/path`. Those without a quota report the free space of their pool. */
function getSharedSpaceKey({ device, availableBytes }: Mount): string {
  return device.startsWith('/') ? device : `${device.split('/')[0]} ${availableBytes}`;
}

/** Each dataset counts only its own data, so alone it understates how full the pool is. */
function sumDatasets(earlier: Mount, later: Mount): Mount {
  return {
    ...selectShorterPath(earlier, later),
    totalBytes: earlier.totalBytes + later.usedBytes,
    usedBytes: earlier.usedBytes + later.usedBytes,
  };
}

/** Parses `df -Pk`. Returns each local device or pool once, at its shortest mount path, fullest first. */
export function parseFileSystems(text: string): FileSystemUsage[] {
  const mounts = removeHiddenMounts(text.split(/\r?\n/).flatMap(line => parseMount(line) ?? []));
  const devices = mergeMounts(mounts, mount => mount.device, selectShorterPath);
  return mergeMounts(devices, getSharedSpaceKey, sumDatasets)
    .map(({ usedBytes, ...fields }) => ({
      ...fields,
      usedPct: (100 * usedBytes) / (usedBytes + fields.availableBytes),
    }))
    .sort((first, second) => second.usedPct - first.usedPct);
}
