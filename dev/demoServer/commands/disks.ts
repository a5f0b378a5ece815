import { posix } from 'node:path';
import type { DemoMachine } from '../DemoMachine';
import { getNodeSize, getTreeSize } from '../FileNode';
import type { FileNode } from '../FileNode';
import {
  formatHumanSize,
  getOptionValue,
  hasFlag,
  joinLines,
  listOperands,
} from './programHelpers';
import type { DemoOutput, DemoProcess, DemoPrograms } from './types';

const GIB = 1024 ** 3;
const BLOCK_BYTES = 4096;
const BYTES_PER_INODE = 16 * 1024;
const INODES_USED_RATIO = 0.07;

interface Volume {
  device: string;
  mountPath: string;
  totalBytes: number;
  usedBytes: number;
}

/** Returns a function that reads the volume. It starts at `usedPct`, and follows its files. */
function mountVolume(
  { files }: DemoMachine,
  volume: Omit<Volume, 'usedBytes'>,
  usedPct: number,
): () => Volume {
  const measureFiles = (): number =>
    volume.mountPath === '/'
      ? getTreeSize(files.getNode('/')) - getTreeSize(files.getNode('/var'))
      : getTreeSize(files.getNode(volume.mountPath));
  // df rounds its percentage up.
  const otherBytes = (volume.totalBytes * (usedPct - 0.05)) / 100 - measureFiles();
  return () => ({ ...volume, usedBytes: otherBytes + measureFiles() });
}

function formatSize(byteCount: number, args: string[]): string {
  const unitBytes = hasFlag(args, 'm') ? 1024 * 1024 : 1024;
  return hasFlag(args, 'h') ? formatHumanSize(byteCount) : String(Math.ceil(byteCount / unitBytes));
}

function listColumnTitles(args: string[]): string[] {
  if (hasFlag(args, 'i')) {
    return ['Inodes', 'IUsed', 'IFree', 'IUse%'];
  }
  if (hasFlag(args, 'h')) {
    return ['Size', 'Used', 'Avail', 'Use%'];
  }
  return hasFlag(args, 'P')
    ? ['1024-blocks', 'Used', 'Available', 'Capacity']
    : ['1K-blocks', 'Used', 'Available', 'Use%'];
}

function listUsageCells({ totalBytes, usedBytes }: Volume, args: string[]): string[] {
  const countsInodes = hasFlag(args, 'i');
  const total = countsInodes ? totalBytes / BYTES_PER_INODE : totalBytes;
  const used = countsInodes ? Math.floor(total * INODES_USED_RATIO) : usedBytes;
  const amounts = [total, used, total - used].map(amount =>
    countsInodes && !hasFlag(args, 'h') ? String(amount) : formatSize(amount, args),
  );
  return [...amounts, `${Math.ceil((100 * used) / total)}%`];
}

function reportFreeSpace(volumes: Volume[], args: string[], process: DemoProcess): string {
  const paths = listOperands(args, ['-x', '-t']).map(process.resolvePath);
  const selectedVolumes = paths.flatMap(
    path => volumes.findLast(({ mountPath }) => path.startsWith(mountPath)) ?? [],
  );
  const cellWidth = hasFlag(args, 'h') ? 5 : 11;
  const formatRow = (device: string, cells: string[], mountPath: string): string =>
    [device.padEnd(14), ...cells.map(cell => cell.padStart(cellWidth)), mountPath].join(' ');
  return joinLines([
    formatRow('Filesystem', listColumnTitles(args), 'Mounted on'),
    ...(paths.length > 0 ? selectedVolumes : volumes).map(volume =>
      formatRow(volume.device, listUsageCells(volume, args), volume.mountPath),
    ),
  ]);
}

/** just-bash's own `du` lacks `-x` and `-d`. */
function reportDiskUsage(args: string[], { files, resolvePath }: DemoProcess): DemoOutput {
  const depthOption = getOptionValue(args, '-d', '--max-depth') ?? Infinity;
  const maxDepth = hasFlag(args, 's') ? 0 : Number(depthOption);
  const lines: string[] = [];
  const errorLines: string[] = [];

  function measureNode(path: string, node: FileNode, depth: number): number {
    let byteCount = Math.ceil(getNodeSize(node) / BLOCK_BYTES) * BLOCK_BYTES;
    if (node.type === 'directory' && !files.hasAccess(node, 'read')) {
      errorLines.push(`du: cannot read directory '${path}': Permission denied`);
    } else {
      for (const [name, child] of node.children) {
        byteCount += measureNode(posix.join(path, name), child, depth + 1);
      }
    }
    if (depth === 0 || (depth <= maxDepth && (node.type === 'directory' || hasFlag(args, 'a')))) {
      lines.push(`${formatSize(byteCount, args)}\t${path}`);
    }
    return byteCount;
  }

  const paths = listOperands(args, ['-d', '--max-depth']);
  for (const path of paths.length > 0 ? paths : ['.']) {
    measureNode(path, files.getLinkNode(resolvePath(path)), 0);
  }
  const exitCode = errorLines.length > 0 ? 1 : 0;
  return { stdout: joinLines(lines), stderr: joinLines(errorLines), exitCode };
}

export function createDiskPrograms(machine: DemoMachine): DemoPrograms {
  const { osFamily, diskUsedPct } = machine.host;
  const macVolume = { device: '/dev/disk3s1s1', mountPath: '/', totalBytes: 460 * GIB };
  const rootVolume = { device: '/dev/vda1', mountPath: '/', totalBytes: 40 * GIB };
  const varVolume = { device: '/dev/vdb1', mountPath: '/var', totalBytes: 80 * GIB };
  const volumeReaders =
    osFamily === 'macos'
      ? [mountVolume(machine, macVolume, diskUsedPct)]
      : [mountVolume(machine, rootVolume, 36), mountVolume(machine, varVolume, diskUsedPct)];
  const listVolumes = (): Volume[] => volumeReaders.map(readVolume => readVolume());
  return {
    df: (args, process) => reportFreeSpace(listVolumes(), args, process),
    du: reportDiskUsage,
  };
}
