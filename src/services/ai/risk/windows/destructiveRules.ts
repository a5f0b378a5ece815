import { matchArgument } from '../arguments';
import { isDestructiveSql } from '../sql';
import type { Invocation, RiskRule } from '../types';

const CUTS_ACCESS = 'Can cut off your access to the server';
const ERASES_DISK = 'Erases the data on the disk';
const DELETES_BACKUPS = 'Deletes backups or snapshots';

const namesAccessService = matchArgument(/^(sshd|winrm|termservice|dhcp|netlogon)(\.exe)?$/);
const namesSystemDirectory = matchArgument(
  /^([a-z]:\\?(windows(\\system32)?|users|program files)?|\$env:(windir|systemroot))\\?\*?$/,
);

function matchCommandLine(pattern: RegExp): (invocation: Invocation) => boolean {
  return ({ args }) => pattern.test(args.join(' '));
}

/** Programs and arguments are in lower case. */
export const WINDOWS_DESTRUCTIVE_RULES: RiskRule[] = [
  {
    programs: 'remove-item',
    withOptions: '-recurse -rf -fr --recursive /s',
    unlessOptions: '-whatif',
    reason: 'Deletes the folder and all its files',
  },
  {
    programs: 'remove-item',
    unlessOptions: '-whatif',
    when: ({ isRepeated, operands }) => isRepeated || operands.some(path => /[*?]/.test(path)),
    reason: 'Deletes every matching file',
  },
  {
    programs: 'remove-item remove-itemproperty',
    when: matchArgument(/^hklm:|\\system32\\|authorized_keys$/),
    reason: 'Deletes something that the server depends on',
  },
  {
    programs: 'forfiles',
    when: matchArgument(/\b(del|erase|rd|rmdir) /),
    reason: 'Deletes every matching file',
  },
  { programs: 'clear-content', reason: 'Erases the contents of the file' },
  {
    programs: 'set-content out-file',
    unlessOptions: '-append',
    when: matchArgument(/(authorized_keys|sshd_config)$/),
    reason: 'Replaces a file that logins depend on',
  },
  { programs: 'clear-recyclebin sdelete sdelete64', reason: 'Erases data beyond recovery' },
  { programs: 'cipher', withOptions: '/w', reason: 'Erases deleted data beyond recovery' },
  {
    programs: 'robocopy',
    withOptions: '/mir /purge',
    unlessOptions: '/l',
    reason: 'Deletes files that exist only at the destination',
  },
  {
    programs: 'icacls takeown',
    withOptions: '/t /r',
    when: namesSystemDirectory,
    reason: 'Changes access to every file in a system folder',
  },

  { programs: 'format', when: matchArgument(/^[a-z]:/), reason: ERASES_DISK },
  {
    programs:
      'format-volume clear-disk initialize-disk remove-partition remove-virtualdisk remove-storagepool reset-physicaldisk',
    reason: ERASES_DISK,
  },
  {
    programs: 'diskpart resize-partition',
    reason: 'Changes the partition table, which can lose data',
  },
  { programs: 'vssadmin wbadmin', subcommands: 'delete', reason: DELETES_BACKUPS },
  {
    programs: 'bcdedit',
    withOptions: '/delete /deletevalue /set /import',
    reason: 'Can leave the server unable to start',
  },

  { programs: 'restart-computer', reason: 'Restarts the server' },
  { programs: 'stop-computer', reason: 'Shuts down the server' },
  { programs: 'shutdown', unlessOptions: '/a -a /?', reason: 'Stops or restarts the server' },
  { programs: 'sysprep systemreset restore-computer', reason: 'Resets the system' },
  {
    programs: 'stop-process taskkill',
    when: matchArgument(/^(\*|(lsass|csrss|wininit|winlogon|svchost|sshd)(\.exe)?)$/),
    reason: 'Ends a process that the system or your access depends on',
  },

  { programs: 'stop-service suspend-service', when: namesAccessService, reason: CUTS_ACCESS },
  {
    programs: 'set-service sc',
    when: invocation =>
      namesAccessService(invocation) && /\b(disabled|stopped)\b/.test(invocation.args.join(' ')),
    reason: CUTS_ACCESS,
  },
  { programs: 'sc net', subcommands: 'stop', when: namesAccessService, reason: CUTS_ACCESS },
  {
    programs:
      'disable-netadapter remove-netipaddress remove-netroute disable-psremoting remove-computer',
    reason: CUTS_ACCESS,
  },
  {
    programs: 'remove-netfirewallrule disable-netfirewallrule',
    reason: 'Removes firewall rules, which can lock you out',
  },
  {
    programs: 'set-netfirewallprofile',
    when: matchArgument(/^(block|\$?false)$/),
    reason: 'Can lock you out or expose the server',
  },
  {
    programs: 'netsh',
    when: matchCommandLine(
      /\b(reset|disabled?|state off|blockinboundalways|delete rule name=all)\b/,
    ),
    reason: 'Can lock you out or expose the server',
  },
  { programs: 'ipconfig', withOptions: '/release /release6', reason: CUTS_ACCESS },

  {
    programs:
      'remove-localuser remove-localgroup remove-aduser remove-adgroup remove-adcomputer remove-adobject remove-adorganizationalunit',
    reason: 'Deletes the account or group',
  },
  { programs: 'disable-localuser disable-adaccount', reason: 'Stops the account from logging in' },
  {
    programs: 'remove-localgroupmember remove-adgroupmember',
    when: matchArgument(/admin/),
    reason: 'Takes away administrator rights',
  },
  {
    programs: 'net',
    subcommands: 'user|localgroup|group',
    when: matchArgument(/^\/(del(ete)?|active:no)$/),
    reason: 'Deletes an account or takes away its access',
  },

  { programs: 'reg', subcommands: 'delete|restore', reason: 'Deletes settings from the registry' },
  { programs: 'sc', subcommands: 'delete', reason: 'Deletes the service' },
  { programs: 'remove-service', reason: 'Deletes the service' },
  { programs: 'clear-eventlog remove-eventlog', reason: 'Deletes the event log' },
  { programs: 'wevtutil', subcommands: 'cl|clear-log', reason: 'Deletes the event log' },
  {
    programs: 'wmic',
    when: matchArgument(/^(delete|uninstall|reboot|shutdown)$/),
    reason: 'Deletes system objects or stops the server',
  },
  { programs: 'remove-ciminstance remove-wmiobject', reason: 'Deletes system objects' },
  {
    programs:
      'uninstall-windowsfeature remove-windowsfeature remove-windowscapability uninstall-addsdomaincontroller',
    reason: 'Removes a part of Windows',
  },
  {
    programs:
      'remove-vm remove-vmsnapshot restore-vmsnapshot remove-website remove-iissite remove-dnsserverzone',
    reason: 'Deletes or resets something that the server hosts',
  },
  {
    programs: 'wsl',
    withOptions: '--unregister',
    reason: 'Deletes the distribution and its files',
  },
  {
    programs: 'invoke-sqlcmd',
    when: ({ args }) => args.some(isDestructiveSql),
    reason: 'Deletes or overwrites data in the database',
  },
  {
    programs: 'invoke-webrequest invoke-restmethod',
    when: matchCommandLine(/-method delete\b/),
    reason: 'Asks a service to delete data',
  },
  { programs: 'invoke-expression', reason: 'Runs code that you cannot review first' },
];
