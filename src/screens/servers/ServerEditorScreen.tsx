import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Button, Screen, ScreenScrollView } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { EditorTitleBar } from '../../navigation/EditorTitleBar';
import type { ScreenProps } from '../../navigation/routes';
import { AppError } from '../../utils/errors/AppError';
import { ConnectionSection } from './editor/ConnectionSection';
import { ConnectionTestSection } from './editor/ConnectionTestSection';
import { SignInSection } from './editor/SignInSection';
import { TagsSection } from './editor/TagsSection';
import { TerminalSection } from './editor/TerminalSection';
import { useSaveServer } from './editor/useSaveServer';
import { useServerEditor } from './editor/useServerEditor';
import { WakeOnLanSection } from './editor/WakeOnLanSection';
import { useDeleteServer } from './useDeleteServer';

export function ServerEditorScreen({ route }: ScreenProps<'ServerEditor'>): ReactNode {
  const editor = useServerEditor(route.params);
  const { form, initialServer, isNew } = editor;
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const saveServer = useSaveServer();
  const deleteServer = useDeleteServer();

  const [handleSave, isSaving] = useAsyncAction(async () => {
    const server = await editor.buildServer();
    if (!server) {
      // The invalid field may be scrolled out of view, and a select cannot take the focus.
      throw new AppError('serverFormInvalid', 'the server form has invalid fields');
    }
    if (await saveServer(server)) {
      closeScreen();
    }
  });
  const [handleDelete] = useAsyncAction(async () => {
    if (await deleteServer(initialServer)) {
      closeScreen();
    }
  });

  return (
    <Screen
      titleBar={
        <EditorTitleBar
          title={isNew ? 'New server' : 'Edit server'}
          isSaving={isSaving}
          onSave={handleSave}
        />
      }
    >
      <ScreenScrollView>
        <ConnectionSection editor={editor} />
        <SignInSection form={form} />
        <ConnectionTestSection editor={editor} />
        <WakeOnLanSection form={form} />
        <TerminalSection form={form} />
        <TagsSection form={form} />
        {!isNew && (
          <Button
            label="Delete server"
            icon={Trash}
            variant="destructiveTinted"
            onPress={handleDelete}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
