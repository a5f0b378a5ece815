import { getOptionValues, hasOption, matchArgument } from '../arguments';
import {
  getBaseName,
  isDiskDevice,
  isProtectedFile,
  isSystemDirectory,
  isUnsafeToAppend,
} from '../paths';
import type { Invocation, RiskRule } from '../types';

const MULTIPLE_FILES = /[*?[`]|\$[(@]|\.\.\d+\}/;
const DELETING_CODE =
  /\b(rmtree|remove_tree|rm_rf?|rmSync|rmdirSync|unlinkSync|unlink|removedirs|os\.remove)\b/;
const SSH_DIRECTORY = /(^|\/)\.ssh$/;
const DATABASE_DIRECTORY = /^\/var\/lib\/(mysql|postgresql|pgsql|mongo(db)?|redis|etcd)$/;
const IRREPLACEABLE_FILE = /(^|\/)(backups?\/|\.env$)|\.(sql|dump|key|pem)(\.(gz|xz|bz2|zst))?$/;
const LOGIN_FILE =
  /^\/etc\/(passwd|shadow|sudoers|pam\.d\/.+|ssh\/sshd_config(\.d\/.+)?)$|authorized_keys$/;
const STARTUP_FILE = /^\/etc\/(fstab|crypttab|network\/interfaces|netplan\/.+\.yaml)$/;

function targetsMultipleFiles({ operands, isRepeated, hasDynamicArgument }: Invocation): boolean {
  return (
    (isRepeated && hasDynamicArgument) || operands.some(operand => MULTIPLE_FILES.test(operand))
  );
}

function targetsProtectedFile({ paths }: Invocation): boolean {
  return paths.some(isProtectedFile);
}

function replacesProtectedFile({ paths }: Invocation): boolean {
  if (paths.length < 2) {
    return false;
  }
  const destination = paths[paths.length - 1];
  // A copy of a database file is usually a backup.
  const isDataCopy =
    /\.(sqlite3?|db|qcow2|vmdk)$/.test(paths[0]) && !/^\/(var\/lib|dev)\//.test(destination);
  const isDirectory = isSystemDirectory(destination) || SSH_DIRECTORY.test(destination);
  return (
    !isDataCopy &&
    isProtectedFile(isDirectory ? `${destination}/${getBaseName(paths[0])}` : destination)
  );
}

function isSystemPath(path: string): boolean {
  return isSystemDirectory(path) || isProtectedFile(path) || SSH_DIRECTORY.test(path);
}

function movesSystemPath({ paths }: Invocation): boolean {
  return paths.slice(0, -1).some(path => isSystemPath(path) || DATABASE_DIRECTORY.test(path));
}

/** Detects `cp -r /backup/etc/* /etc`, which restores a copy over a whole system directory. */
function restoresSystemDirectory({ paths: [source, destination] }: Invocation): boolean {
  return (
    destination !== undefined &&
    isSystemDirectory(destination) &&
    source.endsWith(`${destination}/*`)
  );
}

/** sshd and sudo refuse files that everyone can write, and nobody can use files without permissions. */
function breaksSystemPermissions({ args, paths }: Invocation): boolean {
  const hasExtremeMode = args.some(argument =>
    /^(0{1,4}|0?[67][67][67]|[ao]\+r?wx?|a?-r?w?x|a?-r|a=)$/.test(argument),
  );
  return hasExtremeMode && paths.some(isSystemPath);
}

/** A size in gigabytes usually creates a disk image or a swap file. */
function shrinksFile(invocation: Invocation): boolean {
  const [size = ''] = getOptionValues(invocation, '-s --size');
  return (
    !/^([+>%]|[1-9]\d*[GT])/i.test(size) ||
    invocation.paths.some(path => /log/.test(path) || isProtectedFile(path))
  );
}

/** With `-n`, sed writes only the lines that a `p` command prints. */
function printsNothing(invocation: Invocation): boolean {
  const scripts = getOptionValues(invocation, '-e --expression');
  const script = scripts.join(';') || invocation.operands[0];
  return hasOption(invocation, '-n --quiet') && !/p[gI]? ?([;}]|$)/.test(script);
}

export const FILE_RULES: RiskRule[] = [
  {
    programs: 'rm',
    withOptions: '-r -R --recursive',
    reason: 'Deletes the folder and all its files',
  },
  { programs: 'rimraf', reason: 'Deletes the folder and all its files' },
  { programs: 'rm unlink', when: targetsMultipleFiles, reason: 'Deletes every matching file' },
  {
    programs: 'rm unlink',
    when: targetsProtectedFile,
    reason: 'Deletes a file that the server depends on',
  },
  {
    programs: 'rm unlink',
    when: ({ paths }) =>
      paths.some(path => IRREPLACEABLE_FILE.test(path) && !path.startsWith('/tmp/')),
    reason: 'Deletes a backup or a key that may have no other copy',
  },
  { programs: 'find', withOptions: '-delete', reason: 'Deletes every file that it finds' },
  { programs: 'shred srm wipe', reason: 'Erases data beyond recovery' },
  { programs: 'tmpwatch tmpreaper', unlessOptions: '-t --test', reason: 'Deletes old files' },
  {
    programs: 'systemd-tmpfiles',
    withOptions: '--purge --remove',
    reason: 'Deletes files and folders',
  },
  { programs: 'fdupes jdupes', withOptions: '-d --delete', reason: 'Deletes duplicate files' },
  { programs: 'truncate', when: shrinksFile, reason: 'Erases the contents of the file' },
  {
    programs: 'cp',
    when: ({ paths }) => /^\/dev\/(null|zero|u?random)$/.test(paths[0]),
    reason: 'Erases the contents of the file',
  },
  {
    programs: 'mv',
    when: ({ paths }) => paths.includes('/dev/null'),
    reason: 'Discards the files',
  },
  {
    programs: 'tee',
    when: ({ paths }) => paths.some(isDiskDevice),
    reason: 'Overwrites the data on a disk',
  },
  {
    programs: 'tee',
    when: ({ paths }) => paths.includes('/proc/sysrq-trigger'),
    reason: 'Can stop or restart the server at once',
  },
  {
    programs: 'tee',
    when: ({ paths }) => paths.some(isUnsafeToAppend),
    reason: 'Changes a file that logins or devices depend on',
  },
  {
    programs: 'tee sponge',
    unlessOptions: '-a --append',
    when: targetsProtectedFile,
    reason: 'Replaces a file that the server depends on',
  },
  {
    programs: 'tee',
    unlessOptions: '-a --append',
    when: ({ stdinText, operands }) => stdinText === '' && operands.length > 0,
    reason: 'Erases the contents of the file',
  },
  {
    programs: 'cp mv install ln rsync scp',
    unlessOptions: '--no-clobber --dry-run',
    when: replacesProtectedFile,
    reason: 'Replaces a file that the server depends on',
  },
  {
    programs: 'curl wget sort',
    when: invocation =>
      getOptionValues(invocation, '-o -O --output --output-document').some(
        path => /^\/(etc|dev|boot)\/|authorized_keys/.test(path) && isProtectedFile(path),
      ),
    reason: 'Replaces a file that the server depends on',
  },
  {
    programs: 'cp',
    when: restoresSystemDirectory,
    reason: 'Replaces the files in a system folder',
  },
  { programs: 'mv', when: movesSystemPath, reason: 'Moves files that the server depends on' },
  {
    programs: 'rsync',
    withOptions:
      '--delete --delete-before --delete-during --delete-delay --delete-after --delete-excluded',
    unlessOptions: '-n --dry-run',
    reason: 'Deletes files that exist only at the destination',
  },
  {
    programs: 'rsync tar',
    withOptions: '--remove-source-files --remove-files',
    unlessOptions: '--dry-run',
    reason: 'Deletes the original files',
  },
  {
    programs: 'tar',
    when: invocation =>
      (hasOption(invocation, '-x --extract') || /^[a-z]{0,4}x/.test(invocation.args[0])) &&
      getOptionValues(invocation, '-C --directory').includes('/'),
    reason: 'Unpacks over the files of the system',
  },
  {
    programs: 'chmod chown chgrp setfacl chattr',
    withOptions: '-R --recursive',
    when: ({ paths }) => paths.some(isSystemDirectory),
    reason: 'Changes access to every file in a system folder',
  },
  {
    programs: 'chmod',
    when: breaksSystemPermissions,
    reason: 'Sets permissions that can break logins or the system',
  },
  {
    programs: 'chown',
    when: ({ operands, paths }) =>
      !/^(root|0)\b/.test(operands[0]) &&
      paths.some(path => /^\/(etc(\/(passwd|shadow|sudoers))?|usr\/bin\/sudo)?$/.test(path)),
    reason: 'Gives a system file to another account',
  },
  {
    programs: 'journalctl',
    withOptions: '--vacuum-size --vacuum-time --vacuum-files',
    reason: 'Deletes older logs for good',
  },
  { programs: 'log', subcommands: 'erase', reason: 'Deletes the system logs' },
  { programs: 'crontab', withOptions: '-r', reason: 'Deletes all scheduled jobs of the account' },
  {
    programs: 'crontab',
    unlessOptions: '-l -e',
    when: ({ stdinText, operands }) =>
      stdinText !== undefined || operands.some(path => path !== '-'),
    reason: 'Replaces all scheduled jobs of the account',
  },
  { programs: 'postsuper', withOptions: '-d', reason: 'Deletes queued mail' },
  { programs: 'exim exim4', withOptions: '-Mrm', reason: 'Deletes queued mail' },
  { programs: 'doveadm', subcommands: 'expunge, mailbox delete', reason: 'Deletes mail' },
  {
    programs: 'python perl ruby node php',
    when: invocation =>
      [...getOptionValues(invocation, '-c -e -E -r --eval'), invocation.stdinText ?? ''].some(
        code => DELETING_CODE.test(code),
      ),
    reason: 'Runs code that deletes files',
  },
  {
    programs: 'sed',
    withOptions: '-i --in-place',
    when: matchArgument(/^(1,\$)?d$/),
    reason: 'Erases the contents of the file',
  },
  {
    programs: 'sed',
    withOptions: '-i --in-place',
    when: printsNothing,
    reason: 'Erases the contents of the file',
  },
  {
    programs: 'sed perl',
    withOptions: '-i --in-place',
    when: ({ paths }) => paths.some(path => LOGIN_FILE.test(path)),
    reason: 'Edits a file that logins depend on',
  },
  {
    programs: 'sed perl yq',
    withOptions: '-i --in-place',
    when: ({ paths }) => paths.some(path => STARTUP_FILE.test(path)),
    reason: 'Edits a file that the server needs to start and connect',
  },
  // Its input answers the question whether to overwrite an existing key.
  {
    programs: 'ssh-keygen',
    withOptions: '-t -N',
    when: ({ stdinText, hasUnknownInput }) => hasUnknownInput || /^y/m.test(stdinText ?? ''),
    reason: 'Can replace an existing private key',
  },
];
