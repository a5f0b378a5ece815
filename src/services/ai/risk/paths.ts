import { FINDINGS } from './findings';
import type { FileWrite, Finding } from './types';

interface ProtectedPath {
  patterns: RegExp[];
  overwriteReason: string;
  isAppendDestructive?: boolean;
}

const DISK_DEVICE =
  /^\/dev\/((sd|hd|vd|xvd|dasd)[a-z$*?[{]|(nvme|mmcblk|md|dm-|loop|nbd|rbd|r?disk|a?da|nvd|zd|mtd|mtdblock)[\d$*]|(mapper|disk|md|zvol|[\w-]{0,32}vg[\w-]{0,32})\/|(k?mem|port)$|\$)/;

const PROTECTED_PATHS: ProtectedPath[] = [
  {
    patterns: [DISK_DEVICE],
    overwriteReason: 'Overwrites the data on a disk',
    isAppendDestructive: true,
  },
  {
    patterns: [/^\/proc\/sysrq-trigger$/, /^\/sys\/power\/state$/],
    overwriteReason: 'Can stop or restart the server at once',
    isAppendDestructive: true,
  },
  {
    patterns: [/^\/sys\/.*\/(delete|remove|unbind)$/],
    overwriteReason: 'Detaches a device that may be in use',
    isAppendDestructive: true,
  },
  {
    patterns: [/^\/etc\/(ssh\/sshd_config(\.d\/.+)?|sudoers|pam\.d\/.*)$/],
    overwriteReason: 'Changes login settings, which can lock you out',
    isAppendDestructive: true,
  },
  {
    patterns: [
      /^\/etc\/(passwd|g?shadow|group|master\.passwd|nsswitch\.conf)$/,
      /^\/etc\/ssh\/ssh_host_/,
      /(^|\/)authorized_keys2?$/,
    ],
    overwriteReason: 'Replaces a file that logins depend on',
  },
  {
    patterns: [/^\/etc\/(nologin|hosts\.deny|ld\.so\.preload)$/],
    overwriteReason: 'Can block logins to the server',
    isAppendDestructive: true,
  },
  { patterns: [/(^|\/)\.ssh\/id_[\w-]+$/], overwriteReason: 'Replaces a private key' },
  {
    patterns: [
      /^\/etc\/(fstab|crypttab|inittab|hosts|resolv\.conf|default\/grub|network\/interfaces|netplan\/.*(\.yaml|\*))$/,
      /^\/(boot|s?bin|usr\/s?bin)\/./,
      /^(\/usr)?\/lib(32|64)?\/.*\.so(\.\d+){0,3}$/,
      /^\/sys\/firmware\//,
    ],
    overwriteReason: 'Replaces a file that the system depends on',
  },
  {
    patterns: [
      /^\/var\/lib\/(mysql|postgresql|pgsql|mongo(db)?|redis|etcd|elasticsearch|docker\/volumes)\/(?!.*\.(pid|sock|lock)$)/,
      /^\/var\/lib\/dpkg\/status$/,
      /\.(sqlite3?|db|qcow2|vmdk)$/,
    ],
    overwriteReason: 'Replaces a file that holds live data',
  },
];

const SYSTEM_DIRECTORIES = [
  /^(\/|~[\w-]*)$/,
  /^\/(bin|boot|dev|etc|home|lib|lib32|lib64|opt|proc|root|run|sbin|srv|sys|usr|var|System|Library|Users)$/,
  /^\/(usr\/(s?bin|lib|lib64|libexec|share)|var\/(lib|log)|etc\/(ssh|pam\.d|sudoers\.d|systemd|netplan|network))$/,
  /^\/var\/lib\/(docker|dpkg|rpm)$/,
];

const BACKUP_COPY = /\.(bak|backup|old|orig|save)\b[^/]{0,40}$/;
const DISCARDING_TARGET = /^(\/dev\/(null|zero|stdout|stderr|tty|fd\/[12])$|>\()/;

/** Resolves `.`, `..`, repeated slashes and `$HOME`, without access to the file system. */
export function normalizePath(path: string, workingDirectory?: string): string {
  const expandedPath = path.replace(/^\$(HOME\b|\{HOME\})/, '~').replace(/^\/private\//, '/');
  const isRelative = !/^[/~$>]/.test(expandedPath);
  const fullPath =
    isRelative && workingDirectory ? `${workingDirectory}/${expandedPath}` : expandedPath;
  const segments: string[] = [];
  for (const segment of fullPath.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return (fullPath.startsWith('/') ? '/' : '') + segments.join('/');
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function isDiskDevice(path: string): boolean {
  return DISK_DEVICE.test(path);
}

/** Returns true for a directory that the system depends on, or a wildcard for its contents. */
export function isSystemDirectory(path: string): boolean {
  const directory = path === '/*' ? '/' : path.replace(/\/\*$/, '');
  return SYSTEM_DIRECTORIES.some(pattern => pattern.test(directory));
}

function findProtectedPath(path: string): ProtectedPath | undefined {
  if (BACKUP_COPY.test(path)) {
    return undefined;
  }
  return PROTECTED_PATHS.find(({ patterns }) => patterns.some(pattern => pattern.test(path)));
}

export function isProtectedFile(path: string): boolean {
  return findProtectedPath(path) !== undefined;
}

export function isUnsafeToAppend(path: string): boolean {
  return findProtectedPath(path)?.isAppendDestructive === true;
}

/** Returns no finding if `path`, which must be normalized, discards what is written to it. */
export function classifyFileWrite(
  { path, isAppend }: FileWrite,
  isContentEmpty: boolean,
): Finding[] {
  if (DISCARDING_TARGET.test(path)) {
    return [];
  }
  const protectedPath = findProtectedPath(path);
  if (protectedPath && (!isAppend || protectedPath.isAppendDestructive)) {
    return [{ level: 'destructive', reason: protectedPath.overwriteReason }];
  }
  if (isAppend) {
    return [FINDINGS.fileAppend];
  }
  return [isContentEmpty ? FINDINGS.fileTruncation : FINDINGS.fileWrite];
}
