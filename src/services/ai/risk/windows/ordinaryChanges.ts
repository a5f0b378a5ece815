import type { RiskRule } from '../types';

export const WINDOWS_CHANGE_RULES: RiskRule[] = [
  { programs: 'remove-item', reason: 'Deletes the named file' },
  { programs: 'new-item', reason: 'Creates a file or folder' },
  {
    programs: 'copy-item xcopy robocopy',
    reason: 'Copies files, and replaces any of the same name',
  },
  { programs: 'move-item rename-item ren', reason: 'Moves or renames files' },
  {
    programs: 'set-content add-content out-file export-csv tee-object',
    reason: 'Writes to a file',
  },
  { programs: 'compress-archive expand-archive', reason: 'Packs or unpacks files' },
  {
    programs: 'start-service stop-service restart-service set-service iisreset',
    reason: 'Changes the state of a service',
  },
  { programs: 'stop-process taskkill', reason: 'Stops a process' },
  { programs: 'set-itemproperty new-itemproperty reg', reason: 'Changes a system setting' },
  { programs: 'new-netfirewallrule set-netfirewallrule netsh', reason: 'Changes network settings' },
  {
    programs: 'new-localuser set-localuser add-localgroupmember',
    reason: 'Changes accounts or groups',
  },
  {
    programs: 'install-windowsfeature install-module install-package winget choco msiexec',
    reason: 'Changes installed software',
  },
];
