import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ServerTab = 'terminal' | 'metrics' | 'files' | 'containers' | 'ai';

export type SettingsSectionId =
  | 'terminalTheme'
  | 'appearance'
  | 'providers'
  | 'appLock'
  | 'knownHosts'
  | 'sync'
  | 'backup'
  | 'crashReports'
  | 'about';

export type RouteParams = {
  Servers: undefined;
  ServerEditor: { serverId?: string; isDuplicate?: boolean };
  SshConfigImport: undefined;
  ServerDetail: { serverId: string; tab?: ServerTab };
  Snippets: undefined;
  SnippetEditor: { snippetId?: string; startsWithAi?: boolean };
  BatchRun: { runId: string };
  Keys: undefined;
  KeyDetail: { keyId: string };
  Settings: { sectionId?: SettingsSectionId } | undefined;
  SettingsSection: { sectionId: SettingsSectionId };
  ProviderEditor: { providerId?: string };
  ThemeEditor: { themeId: string; isDuplicate?: boolean };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** The methods that exist both in a screen and in a sheet, which renders outside the stack. */
type AppNavigation = Pick<
  NavigationProp<RouteParams>,
  'navigate' | 'goBack' | 'dispatch' | 'reset'
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<NavigationProp<RouteParams>>();
}
