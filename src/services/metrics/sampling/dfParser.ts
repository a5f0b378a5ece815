import type { FileSystemUsage } from '../types';

const PSEUDO_DEVICES = 'tmpfs|devtmpfs|udev|overlay|shm|none|cgroup|fuse-overlayfs';
const PSEUDO_MOUNT_PARENTS = 'dev|proc|sys|snap|var/lib/(snapd/snap|kubelet/pods|docker/zfs)';

/**
 * Matches the df line of a file system that is not a disk. It never matches `/`, which is an
 * overlay inside a container. It is valid in JavaScript and in `grep -E`.
 */
export const PSEUDO_FILE_SYSTEM_PATTERN = `^(${PSEUDO_DEVICES}) .*% +/.|% +/(${PSEUDO_MOUNT_PARENTS})/`;
const PSEUDO_FILE_SYSTEM_LINE = new RegExp(PSEUDO_FILE_SYSTEM_PATTERN);

/** Device, total, used, available, capacity and mount path. Both names can contain spaces. */
const DF_LINE = /^(.*?\S) +(\d+) +(\d+) +(-?\d+) +\d+% +(\/.*)$/;
const NETWORK_DEVICE = /^\/\/|:\//;
const IMAGE_DEVICE = /^\/dev\/(loop|sr)\d/;

/** A read-only image, such as a squashfs or a CD, is always 100% full. /rom is OpenWrt's. */
function isReadOnlyImage({ device, mountPath, availableBytes }: FileSystemUsage): boolean {
  const isImage = mountPath === '/rom' || (IMAGE_DEVICE.test(device) && mountPath !== '/');
  return isImage && availableBytes === 0;
}

function isNetworkMount({ device, mountPath }: FileSystemUsage): boolean {
  return NETWORK_DEVICE.test(device) && mountPath !== '/';
}

function parseLine(line: string): FileSystemUsage | null {
  const match = DF_LINE.exec(line);
  if (!match || PSEUDO_FILE_SYSTEM_LINE.test(line)) {
    return null;
  }
  const [totalBytes, usedBytes, availableBytes] = match
    .slice(2, 5)
    .map(blockCount => Math.max(0, Number(blockCount)) * 1024);
  if (usedBytes + availableBytes === 0) {
    return null;
  }
  const usedPct = (100 * usedBytes) / (usedBytes + availableBytes);
  return { device: match[1], mountPath: match[5], totalBytes, availableBytes, usedPct };
}

/** Parses `df -Pk`. Returns each local device once, at its shortest mount path, fullest first. */
export function parseFileSystems(text: string): FileSystemUsage[] {
  const usagesByDevice = new Map<string, FileSystemUsage>();
  for (const usage of text.split('\n').map(parseLine)) {
    if (!usage || isReadOnlyImage(usage) || isNetworkMount(usage)) {
      continue;
    }
    const listedUsage = usagesByDevice.get(usage.device);
    if (!listedUsage || usage.mountPath.length < listedUsage.mountPath.length) {
      usagesByDevice.set(usage.device, usage);
    }
  }
  return [...usagesByDevice.values()].sort((first, second) => second.usedPct - first.usedPct);
}
