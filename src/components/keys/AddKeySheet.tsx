import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import type { SshKey } from '../../types/sshKey';
import { hasErrorCode } from '../../utils/errors/AppError';
import { describeError } from '../../utils/errors/describeError';
import {
  AppText,
  Button,
  ErrorNotice,
  Row,
  Section,
  SegmentedControl,
  Sheet,
  TextField,
  UsageBar,
  type Segment,
} from '../ui';
import { KeySourceInput } from './KeySourceInput';
import { useAddKeyForm, type KeySource } from './useAddKeyForm';

const SOURCE_SEGMENTS: Segment<KeySource>[] = [
  { value: 'generate', label: 'Generate' },
  { value: 'paste', label: 'Paste' },
  { value: 'file', label: 'From file' },
];

interface Props {
  initialSource?: KeySource;
  /** Called with the saved key, just before `onClose`. */
  onAdded(sshKey: SshKey): void;
  onClose(): void;
}

function DecryptionProgress({ fraction }: { fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.progress}>
      <Row style={styles.progressLabels}>
        <AppText variant="detailStrong">Unlocking the key…</AppText>
        <AppText variant="detail" color="foregroundSecondary">
          {percent}%
        </AppText>
      </Row>
      <UsageBar percent={percent} tone="primary" accessibilityLabel="Unlocking the key" />
    </View>
  );
}

export function AddKeySheet({ initialSource = 'generate', onAdded, onClose }: Props): ReactNode {
  const { keys } = useServices();
  const dialogs = useDialogs();
  const form = useAddKeyForm(initialSource, sshKey => {
    onAdded(sshKey);
    onClose();
  });
  const { error, isSubmitting, updateForm } = form;
  const isGenerating = form.source === 'generate';
  const isPassphraseError = hasErrorCode(error, 'keyPassphraseRequired', 'keyPassphraseWrong');
  const hasUnsavedInput = form.label !== '' || form.pastedText !== '' || form.pickedFile !== null;

  async function requestClose(): Promise<void> {
    form.cancelImport();
    const canClose =
      !hasUnsavedInput ||
      (await dialogs.confirmAction({
        title: 'Discard this key?',
        message: 'It hasn’t been added yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  const footer = (
    <>
      {error !== null && !isPassphraseError && <ErrorNotice error={error} />}
      {form.progress !== null && <DecryptionProgress fraction={form.progress} />}
      {form.progress !== null ? (
        <Button label="Stop" onPress={form.cancelImport} />
      ) : (
        <Button
          label={isGenerating ? 'Generate key' : 'Import key'}
          variant="primary"
          isDisabled={!form.canSubmit}
          isLoading={isSubmitting}
          onPress={form.submitForm}
        />
      )}
    </>
  );

  return (
    <Sheet
      title="Add key"
      subtitle="Private keys are stored encrypted."
      icon={KeyRound}
      hasUnsavedInput={hasUnsavedInput}
      footer={footer}
      onClose={requestClose}
    >
      <SegmentedControl
        accessibilityLabel="Key source"
        segments={SOURCE_SEGMENTS}
        value={form.source}
        onChange={form.selectSource}
        isStretched
      />
      <KeySourceInput form={form} />
      <Section isForm>
        {form.passphrase !== null && (
          <TextField
            label="Passphrase"
            hint="Needed once, to unlock the key. It isn’t saved."
            errorMessage={isPassphraseError ? describeError(error).message : null}
            secureTextEntry
            autoFocus
            returnKeyType="go"
            readOnly={isSubmitting}
            value={form.passphrase}
            onChangeText={passphrase => updateForm({ passphrase })}
            onSubmitEditing={form.submitForm}
          />
        )}
        <TextField
          label="Key name"
          placeholder={isGenerating ? keys.suggestLabel() : 'Optional'}
          errorMessage={form.labelErrorMessage}
          returnKeyType="done"
          readOnly={isSubmitting}
          value={form.label}
          onChangeText={label => updateForm({ label })}
        />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.sm },
  progressLabels: { justifyContent: 'space-between' },
});
