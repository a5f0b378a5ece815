import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayHost } from '../components/dialogs/OverlayHost';
import { useUiStores } from '../hooks/useUiStores';
import { ConnectionPromptHost } from '../screens/connection/ConnectionPromptHost';
import { useTheme } from '../theme';
import { AdaptiveNavigation } from './AdaptiveNavigation';
import { getAppLocation } from './appLocation';
import { RootNavigator } from './RootNavigator';

/** The navigation, the screens beside it, and the overlays above both. */
export function AppShell(): ReactNode {
  const { colors, isDark } = useTheme();
  const { shell } = useUiStores();
  const insets = useSafeAreaInsets();
  const [navigationState, setNavigationState] = useState<NavigationState>();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.screenBackground },
    }),
    [colors, isDark],
  );

  function handleStateChange(state: NavigationState | undefined): void {
    setNavigationState(state);
    shell.setState({ isDrawerOpen: false });
  }

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={handleStateChange}
    >
      <OverlayHost>
        <View style={[styles.shell, { paddingRight: insets.right }]}>
          <AdaptiveNavigation location={getAppLocation(navigationState)} />
          <View style={styles.screens}>
            <RootNavigator />
          </View>
        </View>
        <ConnectionPromptHost />
      </OverlayHost>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  // A screen that slides out must not draw over the pane.
  screens: { flex: 1, overflow: 'hidden' },
});
