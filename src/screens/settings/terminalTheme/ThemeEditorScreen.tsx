import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button, EmptyState, Screen, Section, TextField, TitleBar } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { EditorTitleBar } from '../../../navigation/EditorTitleBar';
import { BackButton } from '../../../navigation/NavigationButtons';
import type { ScreenProps } from '../../../navigation/routes';
import {
  MAIN_COLOR_KEYS,
  setThemeColor,
  type ColorKey,
} from '../../../services/terminalThemes/themeColors';
import { MAX_THEME_NAME_LENGTH, type TerminalTheme } from '../../../types/terminalTheme';
import { ColorSheet } from './ColorSheet';
import { ColorSwatches } from './ColorSwatches';
import { ContrastNotice } from './ContrastNotice';
import { PreviewScrollView } from './PreviewScrollView';
import { ThemePreview } from './ThemePreview';

const COLOR_GROUPS = [
  { title: 'Main colours', colorKeys: MAIN_COLOR_KEYS },
  { title: 'Normal colours', colorKeys: [0, 1, 2, 3, 4, 5, 6, 7] },
  { title: 'Bright colours', colorKeys: [8, 9, 10, 11, 12, 13, 14, 15] },
];

function ThemeForm({
  initialTheme,
  isNew,
}: {
  initialTheme: TerminalTheme;
  isNew: boolean;
}): ReactNode {
  const { customThemes } = useServices().terminalThemes;
  const dialogs = useDialogs();
  const [theme, setTheme] = useState(initialTheme);
  const [editedKey, setEditedKey] = useState<ColorKey | null>(null);
  const closeScreen = useUnsavedChangesGuard(theme !== initialTheme);
  const name = theme.name.trim();
  const isNameValid = name.length > 0 && name.length <= MAX_THEME_NAME_LENGTH;

  const [saveTheme, isSaving] = useAsyncAction(async () => {
    if (isNameValid) {
      await customThemes.saveRecord({ ...theme, name });
      closeScreen();
    }
  });

  const [deleteTheme] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete ${initialTheme.name}?`,
      message: 'Terminals that use it go back to the default theme, on all your devices.',
      icon: Trash,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await customThemes.deleteRecord(theme.id);
      closeScreen();
    }
  });

  return (
    <Screen
      titleBar={
        <EditorTitleBar
          title={isNew ? 'New theme' : 'Edit theme'}
          isSaving={isSaving}
          onSave={saveTheme}
        />
      }
    >
      <PreviewScrollView preview={<ThemePreview theme={theme} showsSelection />}>
        <ContrastNotice theme={theme} />
        <Section isForm>
          <TextField
            label="Name"
            value={theme.name}
            onChangeText={text => setTheme({ ...theme, name: text })}
            errorMessage={
              isNameValid ? null : `Name must be 1 to ${MAX_THEME_NAME_LENGTH} characters.`
            }
            autoCapitalize="words"
          />
        </Section>
        {COLOR_GROUPS.map(group => (
          <ColorSwatches key={group.title} {...group} theme={theme} onSelect={setEditedKey} />
        ))}
        {!isNew && (
          <Button
            label="Delete theme"
            icon={Trash}
            variant="destructiveTinted"
            onPress={deleteTheme}
          />
        )}
      </PreviewScrollView>
      {editedKey !== null && (
        <ColorSheet
          theme={theme}
          colorKey={editedKey}
          onChange={color => setTheme(setThemeColor(theme, editedKey, color))}
          onClose={() => setEditedKey(null)}
        />
      )}
    </Screen>
  );
}

export function ThemeEditorScreen({ route }: ScreenProps<'ThemeEditor'>): ReactNode {
  const { terminalThemes, platform } = useServices();
  const { themeId, isDuplicate = false } = route.params;
  const [initialTheme] = useState(() => {
    const theme = terminalThemes.findTheme(themeId);
    return theme && isDuplicate
      ? { ...theme, id: platform.crypto.randomUUID(), name: `${theme.name} copy` }
      : theme;
  });

  if (!initialTheme) {
    return (
      <Screen titleBar={<TitleBar title="Edit theme" leading={<BackButton />} />}>
        <EmptyState
          icon={Palette}
          tone="neutral"
          title="This theme was deleted"
          message="It was removed on another of your devices."
        />
      </Screen>
    );
  }
  return <ThemeForm initialTheme={initialTheme} isNew={isDuplicate} />;
}
