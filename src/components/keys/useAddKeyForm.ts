import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { validateKeyLabel } from '../../services/keys/keyLabel';
import { MAX_KEY_TEXT_LENGTH } from '../../services/keys/sshKeyCodec';
import type { PickedText } from '../../services/pickTextFile';
import type { SshKey } from '../../types/sshKey';
import { hasErrorCode } from '../../utils/errors/AppError';

/** Keeps a huge paste out of the text field, yet long enough for the codec to refuse it. */
export const MAX_FIELD_LENGTH = MAX_KEY_TEXT_LENGTH + 1;

export type KeySource = 'generate' | 'paste' | 'file';

interface FormState {
  source: KeySource;
  label: string;
  pastedText: string;
  pickedFile: PickedText | null;
  /** Null until the key turns out to be encrypted. */
  passphrase: string | null;
  labelErrorMessage: string | null;
  error: unknown;
}

export interface AddKeyForm extends FormState {
  canSubmit: boolean;
  isSubmitting: boolean;
  /** The finished fraction of the key derivation, or null while none runs. */
  progress: number | null;
  /** Also clears the errors. */
  updateForm(changes: Partial<FormState>): void;
  selectSource(source: KeySource): void;
  pasteFromClipboard(): Promise<void>;
  pickFile(): Promise<void>;
  submitForm(): Promise<void>;
  cancelImport(): void;
}

const NO_ERRORS = { labelErrorMessage: null, error: null };
const EMPTY_FIELDS = { label: '', pastedText: '', pickedFile: null, passphrase: null };

/** The state of AddKeySheet. Unmounting cancels a running import. */
export function useAddKeyForm(
  initialSource: KeySource,
  onAdded: (sshKey: SshKey) => void,
): AddKeyForm {
  const { keys, sshKeys, platform } = useServices();
  const [state, setState] = useState<FormState>({
    source: initialSource,
    ...EMPTY_FIELDS,
    ...NO_ERRORS,
  });
  const [progress, setProgress] = useState<number | null>(null);
  const importController = useRef<AbortController | null>(null);
  const { source, label, pastedText, pickedFile, passphrase } = state;

  useEffect(() => () => importController.current?.abort(), []);

  function updateForm(changes: Partial<FormState>): void {
    setState(current => ({ ...current, ...NO_ERRORS, ...changes }));
  }

  function cancelImport(): void {
    importController.current?.abort();
  }

  function selectSource(nextSource: KeySource): void {
    cancelImport();
    updateForm({ source: nextSource, passphrase: null });
  }

  function handleError(error: unknown): void {
    if (hasErrorCode(error, 'keyPassphraseRequired') && passphrase === null) {
      updateForm({ passphrase: '' });
    } else if (!hasErrorCode(error, 'cancelled')) {
      updateForm({ error });
    }
  }

  async function inspectKeyText(text: string): Promise<void> {
    if (await keys.checkPassphraseRequired(text)) {
      updateForm({ passphrase: '' });
    }
  }

  const [pasteFromClipboard] = useAsyncAction(async () => {
    const text = (await platform.clipboard.getText()).slice(0, MAX_FIELD_LENGTH);
    updateForm({ pastedText: text });
    await inspectKeyText(text);
  }, handleError);

  const [pickFile] = useAsyncAction(async () => {
    const file = await keys.pickKeyFile();
    if (file) {
      updateForm({ pickedFile: file, passphrase: null });
      await inspectKeyText(file.text);
    }
  }, handleError);

  function importKey(): Promise<SshKey> {
    const file = source === 'file' ? pickedFile : null;
    importController.current = new AbortController();
    return keys
      .importKey({
        text: file?.text ?? pastedText,
        fileName: file?.name,
        label,
        passphrase: passphrase ?? undefined,
        onProgress: setProgress,
        signal: importController.current.signal,
      })
      .finally(() => setProgress(null));
  }

  const [submitForm, isSubmitting] = useAsyncAction(async () => {
    Keyboard.dismiss();
    const labelErrorMessage = label.trim() ? validateKeyLabel(label, sshKeys.listRecords()) : null;
    updateForm({ labelErrorMessage });
    if (labelErrorMessage === null) {
      onAdded(source === 'generate' ? await keys.generateKey(label) : await importKey());
    }
  }, handleError);

  const hasKeyText = source === 'file' ? pickedFile !== null : pastedText.trim() !== '';
  const canSubmit = source === 'generate' || hasKeyText;
  return {
    ...state,
    canSubmit,
    isSubmitting,
    progress,
    updateForm,
    selectSource,
    pasteFromClipboard,
    pickFile,
    submitForm,
    cancelImport,
  };
}
