import type { CoreServices } from '../createCoreServices';

export interface TerminalThemeServices {}

export async function createTerminalThemeServices(
  _services: CoreServices,
): Promise<TerminalThemeServices> {
  return {};
}
