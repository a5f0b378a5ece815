import { useState, type ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { TextRequest } from '../../stores/Dialogs';
import { describeError } from '../../utils/errors/describeError';
import { AlertCard, Button, TextField } from '../ui';

interface Props {
  request: TextRequest;
  onClose(): void;
}

export function TextDialog({ request, onClose }: Props): ReactNode {
  const [text, setText] = useState(request.initialText ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [submitText, isSubmitting] = useAsyncAction(
    async () => {
      const validationMessage = request.validateText?.(text) ?? null;
      setErrorMessage(validationMessage);
      if (validationMessage === null) {
        await request.onSubmit(text);
        onClose();
      }
    },
    error => {
      const { title, message } = describeError(error);
      setErrorMessage(`${title}. ${message}`);
    },
  );

  return (
    <AlertCard
      title={request.title}
      buttons={
        <>
          <Button
            label={request.confirmLabel}
            variant="primary"
            isLoading={isSubmitting}
            onPress={submitText}
          />
          <Button label="Cancel" onPress={onClose} />
        </>
      }
    >
      <TextField
        label={request.label}
        placeholder={request.placeholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        errorMessage={errorMessage}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </AlertCard>
  );
}
