import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { TestButton } from '../../../components/TestButton';
import { ErrorNotice, Notice, Section } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import type { ProviderForm } from '../../../services/ai/providers/providerForm';
import { formatDuration } from '../../../utils/format';

type TestState =
  | { status: 'idle' | 'running' }
  | { status: 'passed'; model: string; durationMs: number }
  | { status: 'failed'; error: unknown };

interface Props {
  form: UseFormReturn<ProviderForm>;
  providerId?: string;
}

/** Tests the values in the form, saved or not. */
export function ProviderTestSection({ form, providerId }: Props): ReactNode {
  const { aiProviders } = useServices();
  const [test, setTest] = useState<TestState>({ status: 'idle' });
  const activeTest = useRef<AbortController | null>(null);

  // A result applies only to the values that were tested.
  useEffect(() => {
    const subscription = form.watch(cancelTest);
    return () => {
      subscription.unsubscribe();
      activeTest.current?.abort();
    };
  }, [form]);

  function cancelTest(): void {
    activeTest.current?.abort();
    setTest({ status: 'idle' });
  }

  async function runTest(values: ProviderForm): Promise<void> {
    const controller = new AbortController();
    activeTest.current = controller;
    setTest({ status: 'running' });
    const result = await aiProviders.testProvider(values, providerId, controller.signal).then(
      (durationMs): TestState => ({ status: 'passed', model: values.model, durationMs }),
      (error): TestState => ({ status: 'failed', error }),
    );
    if (!controller.signal.aborted) {
      setTest(result);
    }
  }

  return (
    <Section isForm footer="The test sends one fixed sentence, and nothing about your servers.">
      {test.status === 'passed' && (
        <Notice
          tone="primary"
          icon={CircleCheck}
          title="Provider works"
          message={`${test.model} answered in ${formatDuration(test.durationMs)}.`}
        />
      )}
      {test.status === 'failed' && <ErrorNotice error={test.error} />}
      <TestButton
        label="Test provider"
        progressText="Waiting for the model…"
        isRunning={test.status === 'running'}
        onStart={form.handleSubmit(runTest)}
        onStop={cancelTest}
      />
    </Section>
  );
}
