import { terminalThemeSchema } from '../../types/terminalTheme';
import type { CoreServices } from '../createCoreServices';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { terminalSettingsSchema, type TerminalSettings } from './terminalSettings';
import { TerminalThemeLibrary, themeChoiceSchema } from './TerminalThemeLibrary';

export interface TerminalThemeServices {
  terminalThemes: TerminalThemeLibrary;
  terminalSettings: SettingsGroup<TerminalSettings>;
}

export async function createTerminalThemeServices(
  core: CoreServices,
): Promise<TerminalThemeServices> {
  const { records, openSettings } = core.storage;
  return {
    terminalThemes: new TerminalThemeLibrary(
      await records.openCollection('terminalTheme', terminalThemeSchema),
      await records.openCollection('terminalThemeChoice', themeChoiceSchema),
      core,
    ),
    terminalSettings: openSettings('terminal', terminalSettingsSchema),
  };
}
