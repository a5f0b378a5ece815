import { encodeBase64, encodeUtf8 } from '../../utils/bytes';
import { formatMarker } from './MarkerParser';
import { quotePowerShellArgument } from './shellQuoting';

/**
 * Runs the base64 line on stdin. It has no `$` or `%`, so cmd and PowerShell as the login shell
 * pass it on unchanged. `-EncodedCommand` would hit cmd's limit of 8,191 characters, and would turn
 * stderr into XML.
 */
export const POWERSHELL_COMMAND =
  'powershell -NoProfile -NonInteractive -InputFormat None -Command ' +
  '"& ([ScriptBlock]::Create([Text.Encoding]::UTF8.GetString(' +
  '[Convert]::FromBase64String([Console]::In.ReadLine()))))"';

/**
 * Returns the stdin of `POWERSHELL_COMMAND`. The start marker holds the process ID. As in sh, the
 * last command decides the exit code. Without `Out-Default`, `exit` would drop a pending table.
 */
export function buildPowerShellInput(token: string, script: string): string {
  const wrapper = `$jobScript = ${quotePowerShellArgument(script)}
$ProgressPreference = 'SilentlyContinue'
try { [Console]::OutputEncoding = New-Object Text.UTF8Encoding $false } catch {}
$startMarker = "${formatMarker(token, 'start', '$PID')}"
[Console]::Out.Write($startMarker)
[Console]::Error.Write($startMarker)
try { [void][ScriptBlock]::Create($jobScript) } catch {
  [Console]::Error.WriteLine($_.Exception.InnerException.Message)
  exit 1
}
$statusStatement = [Environment]::NewLine * 2 + '$global:hasJobFailed = -not $?'
& ([ScriptBlock]::Create($jobScript + $statusStatement)) | Out-Default
if (-not $global:hasJobFailed) { exit 0 } elseif ($LASTEXITCODE) { exit $LASTEXITCODE } else { exit 1 }
`;
  return `${encodeBase64(encodeUtf8(wrapper))}\n`;
}

/** Ends a process and its children. Closing a channel leaves them running. */
export function buildTaskKillCommand(processId: number): string {
  return `taskkill /T /F /PID ${processId}`;
}
