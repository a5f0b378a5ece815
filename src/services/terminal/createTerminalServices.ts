import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { TerminalThemeServices } from '../terminalThemes/createTerminalThemeServices';

export interface TerminalServices {}

export async function createTerminalServices(
  _services: CoreServices & SshServices & RemoteServices & TerminalThemeServices,
): Promise<TerminalServices> {
  return {};
}
