import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { CLASSIC_THEMES, RACKSIDE_THEMES } from '../../../services/terminalThemes/builtInThemes';
import { spacing } from '../../../theme';
import { TextAndCursorSection } from './TextAndCursorSection';
import { ThemeActions } from './ThemeActions';
import { ThemeGrid } from './ThemeGrid';

interface Props {
  selectedThemeId: string;
  chooseTheme(themeId: string): Promise<void>;
}

/** Every theme as a tile, and the text settings. Renders into a column with gaps. */
export function ThemeGallery({ selectedThemeId, chooseTheme }: Props): ReactNode {
  const { terminalThemes, platform } = useServices();
  const dialogs = useDialogs();
  const customThemes = useRecords(terminalThemes.customThemes);

  function selectTheme(themeId: string): void {
    platform.haptics.playFeedback('selection');
    chooseTheme(themeId).catch(dialogs.showError);
  }

  const gridProps = { selectedThemeId, onSelect: selectTheme };
  return (
    <>
      <ThemeActions themeId={selectedThemeId} onImported={selectTheme} />
      {customThemes.length > 0 && (
        <ThemeGrid title="Your themes" themes={customThemes} {...gridProps} />
      )}
      <ThemeGrid title="Themes" themes={RACKSIDE_THEMES} {...gridProps} />
      <ThemeGrid title="Classics" themes={CLASSIC_THEMES} {...gridProps} />
      <TextAndCursorSection />
      <AppText variant="footnote" color="foregroundTertiary" style={styles.footnote}>
        Import takes iTerm2, Windows Terminal and Ghostty theme files.{'\n\n'}
        {CLASSIC_THEMES.map(({ name, credit }) => `${name} by ${credit}`).join(' · ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg },
});
