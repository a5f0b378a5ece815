import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EDITOR_PAGE_HTML } from '../../assets/editorPage.generated';
import { useHasOpenOverlay } from '../../hooks/useHasOpenOverlay';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useServices } from '../../hooks/useServices';
import type { EditorPageClient } from '../../services/editor/EditorPageClient';
import type { TextBuffer } from '../../services/editor/TextBuffer';
import { useTheme, type ColorName } from '../../theme';
import type { DocumentOptions, SearchOptions } from '../../types/editorProtocol';
import { Fill, Spinner } from '../ui';

interface Props extends Omit<DocumentOptions, 'wrapsLines'> {
  page: EditorPageClient;
  /** Null keeps the page loaded while the caller covers it. */
  buffer: TextBuffer | null;
  search?: SearchOptions | null;
  background?: ColorName;
}

/** Hosts the editor page, and keeps it in step with its props, the theme and the editor settings. */
export function EditorSurface({
  page,
  buffer,
  languageId,
  indentUnit,
  isReadOnly,
  accessibilityLabel,
  search = null,
  background = 'screenBackground',
}: Props): ReactNode {
  const { platform, editorSettings } = useServices();
  const { fontSize, wrapsLines } = useStore(editorSettings.store);
  const isReady = useStore(page.store, state => state.isReady);
  const { colors, isDark } = useTheme();
  const isVisible = useIsVisible();
  const hasOpenOverlay = useHasOpenOverlay();
  const canHaveFocus = buffer !== null && isVisible && !hasOpenOverlay;
  const backgroundColor = colors[background];

  useEffect(() => {
    if (!buffer) {
      return undefined;
    }
    return page.showContent({
      buffer,
      options: { languageId, indentUnit, isReadOnly, wrapsLines, accessibilityLabel },
      appearance: { isDark, fontSize, colors: { ...colors, screenBackground: backgroundColor } },
      search,
    });
  }, [
    page,
    buffer,
    languageId,
    indentUnit,
    isReadOnly,
    wrapsLines,
    accessibilityLabel,
    isDark,
    fontSize,
    colors,
    backgroundColor,
    search,
  ]);

  // React Native's Keyboard.dismiss does not reach a web view.
  useEffect(() => {
    if (!canHaveFocus) {
      page.runCommand('blur');
    }
  }, [canHaveFocus, page]);

  return (
    <Fill>
      <platform.EditorHost
        ref={page.attachHost}
        html={EDITOR_PAGE_HTML}
        backgroundColor={backgroundColor}
        accessibilityLabel={accessibilityLabel}
        onMessage={page.handleMessage}
        onTerminate={page.handleUnload}
      />
      {!isReady && (
        <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor }]}>
          <Spinner />
        </View>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
