import { WINDOWS_FACTS_SCRIPT } from '../../../src/services/remote/factScripts';
import type { DemoMachine } from '../DemoMachine';
import { joinLines } from './programHelpers';
import type { DemoProgram, DemoPrograms } from './types';

const SERVICE_TABLE = `Status   Name               DisplayName
------   ----               -----------
Running  LanmanServer       Server
Running  sshd               OpenSSH SSH Server
Stopped  wuauserv           Windows Update
`;

/** There is no PowerShell here. A plain cmdlet call parses as POSIX; the facts script does not. */
export function translatePowerShell(script: string, { host }: DemoMachine): string {
  return script === WINDOWS_FACTS_SCRIPT
    ? `printf '%s\\r\\n' 'name=Microsoft ${host.osName} Standard' shell=powershell.exe packageManager=winget`
    : script;
}

export function createWindowsPrograms({ host }: DemoMachine): DemoPrograms {
  const printArguments = (args: string[]): string => `${args.join(' ')}\n`;
  const listChildItems: DemoProgram = ([path = '.'], { files, resolvePath }) =>
    joinLines(files.listDirectory(resolvePath(path)).map(([name]) => name));
  return {
    dir: listChildItems,
    hostname: () => `${host.name}\n`,
    whoami: (_, { username }) => `${host.name}\\${username}\n`,
    'Get-ChildItem': listChildItems,
    'Get-Date': () => `${new Date().toUTCString()}\n`,
    'Get-Service': () => SERVICE_TABLE,
    'Write-Host': printArguments,
    'Write-Output': printArguments,
  };
}
