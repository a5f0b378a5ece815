import { z } from 'zod';
import type { TerminalTheme } from '../../types/terminalTheme';
import type { CoreServices } from '../createCoreServices';
import { pickTextFile } from '../pickTextFile';
import type { RecordCollection } from '../storage/RecordCollection';
import { MAX_THEME_FILE_BYTES, parseTerminalTheme } from '../terminal/themeImport';
import { BUILT_IN_THEMES, DEFAULT_THEME_IDS, type AppAppearance } from './builtInThemes';
import type { CreditedTheme } from './palette';

export const themeChoiceSchema = z.object({ id: z.string(), themeId: z.string() });
type ThemeChoice = z.infer<typeof themeChoiceSchema>;

/** Each appearance has its own record, so that two devices can change one each without a conflict. */
function getChoiceId(appearance: AppAppearance): string {
  return `terminalThemeChoice.${appearance}`;
}

/** The built-in themes, the user's own, and which of them applies where. */
export class TerminalThemeLibrary {
  constructor(
    readonly customThemes: RecordCollection<TerminalTheme>,
    readonly choices: RecordCollection<ThemeChoice>,
    private readonly core: Pick<CoreServices, 'servers' | 'platform'>,
  ) {}

  findTheme(themeId: string | null | undefined): CreditedTheme | undefined {
    return [...BUILT_IN_THEMES, ...this.customThemes.listRecords()].find(
      ({ id }) => id === themeId,
    );
  }

  /** Returns the server's own theme, else the chosen one, else the default. A deleted theme is skipped. */
  resolveTheme(appearance: AppAppearance, serverId?: string): CreditedTheme {
    const server = serverId ? this.core.servers.findRecord(serverId) : undefined;
    const [theme] = [
      server?.terminalThemeId,
      this.choices.findRecord(getChoiceId(appearance))?.themeId,
      DEFAULT_THEME_IDS[appearance],
    ].flatMap(themeId => this.findTheme(themeId) ?? []);
    return theme;
  }

  chooseTheme(appearance: AppAppearance, themeId: string): Promise<void> {
    return this.choices.saveRecord({ id: getChoiceId(appearance), themeId });
  }

  /** A null `terminalThemeId` makes the server follow the app's theme. */
  async chooseServerTheme(serverId: string, terminalThemeId: string | null): Promise<void> {
    const server = this.core.servers.findRecord(serverId);
    if (server) {
      await this.core.servers.saveRecord({ ...server, terminalThemeId });
    }
  }

  /** Lets the user pick a theme file, and saves it. Resolves null if the user cancels. */
  async importTheme(): Promise<TerminalTheme | null> {
    const { deviceFiles, crypto } = this.core.platform;
    const file = await pickTextFile(deviceFiles, MAX_THEME_FILE_BYTES);
    if (!file) {
      return null;
    }
    const theme = { ...parseTerminalTheme(file.name, file.text), id: crypto.randomUUID() };
    await this.customThemes.saveRecord(theme);
    return theme;
  }
}
