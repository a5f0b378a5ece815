import type { ReactNode } from 'react';
import { Button, TitleBar } from '../components/ui';
import { useLayout } from '../hooks/useLayout';
import { useAppNavigation } from './routes';

interface Props {
  title: string;
  isSaving: boolean;
  onSave(): void;
}

/** The title bar of a form: Cancel, the title, Save. */
export function EditorTitleBar({ title, isSaving, onSave }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { isCompact } = useLayout();
  return (
    <TitleBar
      title={title}
      leading={<Button label="Cancel" variant="plain" onPress={() => navigation.goBack()} />}
      trailing={
        <Button
          label="Save"
          variant="primary"
          isCompact={isCompact}
          isLoading={isSaving}
          onPress={() => onSave()}
        />
      }
    />
  );
}
