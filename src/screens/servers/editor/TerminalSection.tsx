import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Section, SelectField, Toggle } from '../../../components/ui';
import { useTerminalThemes } from '../../../hooks/useTerminalThemes';
import type { EditorForm } from './useServerEditor';

export function TerminalSection({ form: { control } }: { form: EditorForm }): ReactNode {
  const themes = useTerminalThemes();
  const themeId = useController({ control, name: 'terminalThemeId' }).field;
  const keepsRunning = useController({ control, name: 'keepsTerminalsRunning' }).field;
  const isWindows = useWatch({ control, name: 'osFamily' }) === 'windows';
  const themeOptions = themes.map(theme => ({ value: theme.id, label: theme.name }));
  const footer = isWindows
    ? 'Keeping terminals running needs tmux, which Windows doesn’t have.'
    : 'Terminals then run in tmux on the server, and survive a lost connection.';
  return (
    <Section title="Terminal" footer={footer} isForm>
      <SelectField
        label="Terminal theme"
        options={[{ value: null, label: 'Same as other servers' }, ...themeOptions]}
        // The terminal falls back in the same way if the theme was deleted.
        value={themes.some(theme => theme.id === themeId.value) ? themeId.value : null}
        onChange={themeId.onChange}
      />
      <Toggle
        label="Keep terminals running"
        isOn={keepsRunning.value && !isWindows}
        isDisabled={isWindows}
        onChange={keepsRunning.onChange}
      />
    </Section>
  );
}
