import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Card,
  Fill,
  FormScrollView,
  FormTextField,
  Row,
  Screen,
  SelectField,
} from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { EditorTitleBar } from '../../navigation/EditorTitleBar';
import type { ScreenProps } from '../../navigation/routes';
import { resolveInterpreter } from '../../services/snippets/interpreter';
import { SNIPPET_LANGUAGES } from '../../services/snippets/languages';
import {
  getFormValues,
  snippetFormSchema,
  suggestTitle,
} from '../../services/snippets/snippetForm';
import { spacing } from '../../theme';
import { snippetLanguageSchema } from '../../types/snippet';
import { GenerateSheet } from './editor/GenerateSheet';
import { ScriptField } from './editor/ScriptField';

const LANGUAGE_OPTIONS = snippetLanguageSchema.options.map(value => ({
  value,
  label: SNIPPET_LANGUAGES[value].label,
}));

export function SnippetEditorScreen({ route }: ScreenProps<'SnippetEditor'>): ReactNode {
  const { snippetId, startsWithAi = false } = route.params;
  const { snippets, snippetLibrary } = useServices();
  const { isCompact, screenMargin } = useLayout();
  const [isGenerating, setIsGenerating] = useState(startsWithAi);
  const [replacementCount, setReplacementCount] = useState(0);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(snippetFormSchema),
    defaultValues: getFormValues(snippetId ? snippets.findRecord(snippetId) : undefined),
  });
  const { field: body, fieldState: bodyState } = useController({ control, name: 'body' });
  const { field: language } = useController({ control, name: 'language' });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);
  const [saveSnippet, isSaving] = useAsyncAction(
    handleSubmit(async content => {
      await snippetLibrary.saveSnippet(content, snippetId);
      closeScreen();
    }),
  );

  function replaceBody(script: string, request: string): void {
    body.onChange(script);
    if (getValues('title').trim() === '') {
      setValue('title', suggestTitle(request), { shouldDirty: true, shouldValidate: true });
    }
    setReplacementCount(replacementCount + 1);
    setIsGenerating(false);
  }

  return (
    <Screen
      titleBar={
        <EditorTitleBar
          title={snippetId ? 'Edit snippet' : 'New snippet'}
          isSaving={isSaving}
          onSave={saveSnippet}
        />
      }
    >
      <Fill style={[styles.form, { paddingHorizontal: screenMargin }]}>
        <Card style={styles.details}>
          <FormScrollView alwaysBounceVertical={false}>
            <Row gap={spacing.md} style={styles.fields}>
              <FormTextField
                control={control}
                name="title"
                label="Title"
                placeholder="Check disk space"
                autoCapitalize="sentences"
                returnKeyType="done"
                style={isCompact ? styles.fullField : styles.wideField}
              />
              <SelectField
                label="Language"
                options={LANGUAGE_OPTIONS}
                value={language.value}
                onChange={language.onChange}
                style={styles.languageField}
              />
              <FormTextField
                control={control}
                name="tags"
                label="Tags"
                placeholder="disk, health"
                returnKeyType="done"
                style={styles.growingField}
              />
            </Row>
          </FormScrollView>
        </Card>
        <ScriptField
          key={replacementCount}
          body={body.value}
          language={language.value}
          errorMessage={bodyState.error?.message}
          onChangeText={body.onChange}
          onGenerate={() => setIsGenerating(true)}
        />
      </Fill>
      {isGenerating && (
        <GenerateSheet
          body={body.value}
          language={resolveInterpreter(body.value, language.value).language ?? language.value}
          onAccept={replaceBody}
          onClose={() => setIsGenerating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  // Above a keyboard this card shrinks first, down to one field, and the script only after that.
  details: { flexShrink: 100, minHeight: 84 },
  fields: {
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  fullField: { width: '100%' },
  wideField: { flexGrow: 2, width: 160 },
  growingField: { flexGrow: 1, width: 100 },
  languageField: { width: 134 },
});
