import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, FormTextField, Screen, ScreenScrollView, Section } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { EditorTitleBar } from '../../../navigation/EditorTitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { PROVIDER_PRESETS, type ProviderPreset } from '../../../services/ai/providers/presets';
import {
  applyPreset,
  createProviderForm,
  createProviderFormSchema,
  normalizeProviderForm,
  type ProviderForm,
} from '../../../services/ai/providers/providerForm';
import { ModelPickerSheet } from './ModelPickerSheet';
import { PresetPicker } from './PresetPicker';
import { ProviderTestSection } from './ProviderTestSection';
import { useDeleteProvider } from './useDeleteProvider';

export function ProviderEditorScreen({ route }: ScreenProps<'ProviderEditor'>): ReactNode {
  const { providerId } = route.params;
  const { aiProviders } = useServices();
  const [savedProvider] = useState(() =>
    providerId ? aiProviders.records.findRecord(providerId) : undefined,
  );
  const [preset, setPreset] = useState<ProviderPreset>(
    PROVIDER_PRESETS[savedProvider?.kind ?? 'openai'],
  );
  const [modelListForm, setModelListForm] = useState<ProviderForm | null>(null);
  const [schema] = useState(() => createProviderFormSchema(savedProvider));
  const form = useForm<ProviderForm>({
    defaultValues: createProviderForm(savedProvider),
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const { control } = form;
  const keepsSavedKey = useWatch({ control, name: 'keepsSavedKey' });
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const deleteProvider = useDeleteProvider(closeScreen);

  const [saveProvider, isSaving] = useAsyncAction(
    form.handleSubmit(async values => {
      await aiProviders.saveProvider(values, providerId);
      closeScreen();
    }),
  );

  function selectPreset(nextPreset: ProviderPreset): void {
    form.reset(applyPreset(form.getValues(), preset, nextPreset), { keepDefaultValues: true });
    setPreset(nextPreset);
  }

  async function openModelList(): Promise<void> {
    if (await form.trigger(['baseUrl', 'apiKey'], { shouldFocus: true })) {
      setModelListForm(normalizeProviderForm(form.getValues()));
    }
  }

  function selectModel(model: string): void {
    form.setValue('model', model, { shouldDirty: true, shouldValidate: true });
    setModelListForm(null);
  }

  const emptyKeyPlaceholder = preset.kind === 'compatible' ? 'Optional' : 'Paste your key';
  const removeKeyButton = (
    <Button
      label="Remove"
      accessibilityLabel="Remove saved key"
      variant="plain"
      isCompact
      onPress={() => {
        form.setValue('keepsSavedKey', false, { shouldDirty: true });
        form.clearErrors('apiKey');
      }}
    />
  );

  return (
    <Screen
      titleBar={
        <EditorTitleBar
          title={savedProvider ? 'Edit provider' : 'New provider'}
          isSaving={isSaving}
          onSave={saveProvider}
        />
      }
    >
      <ScreenScrollView>
        {!savedProvider && <PresetPicker selectedPreset={preset} onSelect={selectPreset} />}
        <Section title="Connection" isForm>
          <FormTextField control={control} name="label" label="Name" />
          <FormTextField
            control={control}
            name="baseUrl"
            label="Base URL"
            placeholder={preset.exampleBaseUrl}
            keyboardType="url"
            isCode
          />
          <FormTextField
            control={control}
            name="apiKey"
            label="API key"
            placeholder={keepsSavedKey ? 'Saved' : emptyKeyPlaceholder}
            hint="Stored encrypted, and sent only to this address."
            secureTextEntry
            isCode
            accessory={keepsSavedKey && preset.kind === 'compatible' && removeKeyButton}
          />
          <FormTextField
            control={control}
            name="model"
            label="Model"
            placeholder="Type or choose"
            isCode
            accessory={
              <Button
                label="Choose"
                accessibilityLabel="Choose a model"
                variant="accent"
                isCompact
                onPress={openModelList}
              />
            }
          />
        </Section>
        <ProviderTestSection form={form} providerId={providerId} />
        {savedProvider && (
          <Button
            label="Delete provider"
            variant="destructiveTinted"
            icon={Trash}
            onPress={() => deleteProvider(savedProvider)}
          />
        )}
      </ScreenScrollView>
      {modelListForm && (
        <ModelPickerSheet
          form={modelListForm}
          providerId={providerId}
          onSelect={selectModel}
          onClose={() => setModelListForm(null)}
        />
      )}
    </Screen>
  );
}
