import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { TestButton } from '../../../components/TestButton';
import { ErrorNotice, Notice, Section } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { useConnectionTest } from './useConnectionTest';
import type { EditorForm, ServerEditor } from './useServerEditor';

/** Repeats the first field error, which may be scrolled out of view. */
function InvalidFormNotice({ form }: { form: EditorForm }): ReactNode {
  const [firstError] = Object.values(useFormState({ control: form.control }).errors);
  return (
    firstError && (
      <Notice tone="error" icon={CircleAlert} title="Can’t test yet" message={firstError.message} />
    )
  );
}

export function ConnectionTestSection({ editor }: { editor: ServerEditor }): ReactNode {
  const dialogs = useDialogs();
  const { state, startTest, cancelTest } = useConnectionTest(editor);
  return (
    <Section isForm>
      {state.status === 'invalid' && <InvalidFormNotice form={editor.form} />}
      {state.status === 'passed' && (
        <Notice
          tone="primary"
          icon={CircleCheck}
          title="Connection works"
          message={`Logged in as ${state.username}. A round trip takes ${state.latencyMs} ms.`}
        />
      )}
      {state.status === 'failed' && (
        <ErrorNotice error={state.error}>
          {hasErrorCode(state.error, 'localNetworkDenied') && <OpenSettingsButton />}
        </ErrorNotice>
      )}
      <TestButton
        label="Test connection"
        progressText="Connecting…"
        isRunning={state.status === 'running'}
        onStart={() => startTest().catch(dialogs.showError)}
        onStop={cancelTest}
      />
    </Section>
  );
}
