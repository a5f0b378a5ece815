import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useIsVisible, VisibilityContext } from '../hooks/useIsVisible';
import { KeyDetailScreen } from '../screens/keys/KeyDetailScreen';
import { KeysScreen } from '../screens/keys/KeysScreen';
import { ServerDetailScreen } from '../screens/serverDetail/ServerDetailScreen';
import { ServerEditorScreen } from '../screens/servers/ServerEditorScreen';
import { ServerListScreen } from '../screens/servers/ServerListScreen';
import { SshConfigImportScreen } from '../screens/servers/SshConfigImportScreen';
import { ProviderEditorScreen } from '../screens/settings/providers/ProviderEditorScreen';
import { SettingsScreen, SettingsSectionScreen } from '../screens/settings/SettingsScreen';
import { ThemeEditorScreen } from '../screens/settings/terminalTheme/ThemeEditorScreen';
import { BatchRunScreen } from '../screens/snippets/BatchRunScreen';
import { SnippetEditorScreen } from '../screens/snippets/SnippetEditorScreen';
import { SnippetsScreen } from '../screens/snippets/SnippetsScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

function ScreenVisibility({ children }: { children: ReactNode }): ReactNode {
  const isAppVisible = useIsVisible();
  const isFocused = useIsFocused();
  return <VisibilityContext value={isAppVisible && isFocused}>{children}</VisibilityContext>;
}

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenVisibility>{children}</ScreenVisibility>;
}

/** With `getComponent` and Metro's inline requires, a screen's code loads when it first opens. */
export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Group screenOptions={{ animation: 'none' }}>
        <Stack.Screen name="Servers" getComponent={() => ServerListScreen} />
        <Stack.Screen name="Snippets" getComponent={() => SnippetsScreen} />
        <Stack.Screen name="Keys" getComponent={() => KeysScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Stack.Group>
      <Stack.Screen
        name="ServerDetail"
        getComponent={() => ServerDetailScreen}
        // Horizontal drags select text and scrub charts, so only the edge swipes back.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="ServerEditor" getComponent={() => ServerEditorScreen} />
      <Stack.Screen name="SshConfigImport" getComponent={() => SshConfigImportScreen} />
      <Stack.Screen name="SnippetEditor" getComponent={() => SnippetEditorScreen} />
      <Stack.Screen name="BatchRun" getComponent={() => BatchRunScreen} />
      <Stack.Screen name="KeyDetail" getComponent={() => KeyDetailScreen} />
      <Stack.Screen name="SettingsSection" getComponent={() => SettingsSectionScreen} />
      <Stack.Screen name="ProviderEditor" getComponent={() => ProviderEditorScreen} />
      <Stack.Screen name="ThemeEditor" getComponent={() => ThemeEditorScreen} />
    </Stack.Navigator>
  );
}
