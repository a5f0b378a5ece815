import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListRow, Section, Sheet, Stepper, ToggleRow } from '../../components/ui';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import {
  MAX_EDITOR_FONT_SIZE,
  MIN_EDITOR_FONT_SIZE,
  type EditorSettings,
} from '../../services/editor/editorSettings';

export function DisplaySheet({ onClose }: { onClose(): void }): ReactNode {
  const { editorSettings } = useServices();
  const dialogs = useDialogs();
  const { fontSize, wrapsLines } = useStore(editorSettings.store);

  function updateSettings(changes: Partial<EditorSettings>): void {
    editorSettings.updateValues(changes).catch(dialogs.showError);
  }

  return (
    <Sheet
      title="Text size and wrapping"
      subtitle="For every file and snippet"
      icon={Type}
      onClose={onClose}
    >
      <Section>
        <ListRow
          title="Text size"
          accessory={
            <Stepper
              valueName="text size"
              valueText={`${fontSize} pt`}
              canDecrease={fontSize > MIN_EDITOR_FONT_SIZE}
              canIncrease={fontSize < MAX_EDITOR_FONT_SIZE}
              onStep={direction => updateSettings({ fontSize: fontSize + direction })}
            />
          }
        />
        <ToggleRow
          title="Wrap long lines"
          isOn={wrapsLines}
          onChange={isOn => updateSettings({ wrapsLines: isOn })}
        />
      </Section>
    </Sheet>
  );
}
