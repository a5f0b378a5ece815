import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenScrollView, Section, SideSheet, ToggleRow } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRecord } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useResolvedTheme } from '../../../hooks/useTerminalThemes';
import { spacing, useTheme } from '../../../theme';
import { ThemeGallery } from './ThemeGallery';

interface Props {
  serverId: string;
  onClose(): void;
}

/** The gallery beside an open terminal. It sets the app's theme, or this server's own. */
export function TerminalThemeSheet({ serverId, onClose }: Props): ReactNode {
  const { terminalThemes, servers } = useServices();
  const dialogs = useDialogs();
  const server = useRecord(servers, serverId);
  const appearance = useTheme().isDark ? 'dark' : 'light';
  const theme = useResolvedTheme(appearance, serverId);
  const hasOwnTheme = server?.terminalThemeId === theme.id;

  function chooseTheme(themeId: string): Promise<void> {
    return hasOwnTheme
      ? terminalThemes.chooseServerTheme(serverId, themeId)
      : terminalThemes.chooseTheme(appearance, themeId);
  }

  return (
    <SideSheet
      title="Terminal theme"
      subtitle={`${theme.name} · ${hasOwnTheme ? server.name : `all servers, in ${appearance} mode`}`}
      icon={Palette}
      onClose={onClose}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Section>
          <ToggleRow
            title="Only for this server"
            subtitle="Make production look different."
            isOn={hasOwnTheme}
            onChange={isOn =>
              terminalThemes
                .chooseServerTheme(serverId, isOn ? theme.id : null)
                .catch(dialogs.showError)
            }
          />
        </Section>
        <ThemeGallery selectedThemeId={theme.id} chooseTheme={chooseTheme} />
      </ScreenScrollView>
    </SideSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
