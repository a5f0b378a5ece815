import Boxes from 'lucide-react-native/icons/boxes';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { SearchableList } from '../../../components/SearchableList';
import { ErrorState, LoadingState, RadioRow, Sheet } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { getOrigin } from '../../../services/ai/providers/baseUrl';
import type { ProviderForm } from '../../../services/ai/providers/providerForm';

interface Props {
  form: ProviderForm;
  providerId?: string;
  onSelect(model: string): void;
  onClose(): void;
}

function ModelList({ form, providerId, onSelect }: Props): ReactNode {
  const { aiProviders } = useServices();
  const [result, setResult] = useState<{ models: string[] } | { error: unknown } | null>(null);
  const [attemptCount, reloadModels] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const controller = new AbortController();
    setResult(null);
    aiProviders.listModels(form, providerId, controller.signal).then(
      models => setResult({ models }),
      error => controller.signal.aborted || setResult({ error }),
    );
    return () => controller.abort();
  }, [aiProviders, attemptCount, form, providerId]);

  if (!result) {
    return <LoadingState message="Asking for the list of models…" />;
  }
  if ('error' in result) {
    return <ErrorState error={result.error} onRetry={reloadModels} />;
  }
  return (
    <SearchableList
      pluralNoun="models"
      items={result.models}
      noMatchMessage="Close this list and type the model’s name instead."
      getKey={model => model}
      getSearchText={model => model}
      renderRow={model => (
        <RadioRow title={model} isChecked={model === form.model} onPress={() => onSelect(model)} />
      )}
    />
  );
}

/** Lists the models that the endpoint in `form` offers. */
export function ModelPickerSheet(props: Props): ReactNode {
  return (
    <Sheet
      title="Choose a model"
      subtitle={getOrigin(props.form.baseUrl)}
      icon={Boxes}
      hasOwnList
      onClose={props.onClose}
    >
      <ModelList {...props} />
    </Sheet>
  );
}
