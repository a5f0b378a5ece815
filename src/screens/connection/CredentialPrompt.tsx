import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { AlertCard, AppText, Button, Row, TextField } from '../../components/ui';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useLayout } from '../../hooks/useLayout';
import type { CredentialRequest, PromptControls } from '../../services/ssh/PromptQueue';
import { createThemedStyles, radius, spacing } from '../../theme';
import { buildCredentialForm } from './credentialForm';

const ICONS_BY_KIND = { password: KeyRound, challenge: ShieldCheck, sudoPassword: ShieldUser };
const SUDO_HINT = 'Kept in memory until you disconnect or the app locks.';
const SUDO_REJECTION = 'That password didn’t work. Try again.';

export function CredentialPrompt({
  prompt,
}: {
  prompt: CredentialRequest & PromptControls;
}): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const isVisible = useIsVisible();
  const { title, serverText, fields, submitLabel } = buildCredentialForm(prompt);
  const [answers, setAnswers] = useState(() => fields.map(() => ''));
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const isSudo = prompt.kind === 'sudoPassword';
  const isComplete = fields.every((field, index) => !field.isRequired || answers[index] !== '');

  function setAnswer(fieldIndex: number, text: string): void {
    setAnswers(current => current.map((answer, index) => (index === fieldIndex ? text : answer)));
  }

  function handleReturnKey(fieldIndex: number): void {
    if (fieldIndex < fields.length - 1) {
      inputsRef.current[fieldIndex + 1]?.focus();
    } else if (isComplete) {
      prompt.submit(answers);
    }
  }

  return (
    <AlertCard
      // A phone's keyboard leaves no room for the icon.
      icon={isCompact ? undefined : ICONS_BY_KIND[prompt.kind]}
      tone={isSudo ? 'warning' : 'primary'}
      title={title}
      message={
        <>
          {prompt.username} on <AppText variant="bodyStrong">{prompt.serverName}</AppText>
        </>
      }
      buttons={
        <Row gap={spacing.md}>
          <Button label="Cancel" onPress={prompt.cancel} style={styles.button} />
          <Button
            label={submitLabel}
            variant="primary"
            isDisabled={!isComplete}
            onPress={() => prompt.submit(answers)}
            style={styles.button}
          />
        </Row>
      }
    >
      {serverText !== '' && (
        <View style={styles.serverText}>
          <AppText selectable variant="monospaceSmall" color="foregroundSecondary">
            {serverText}
          </AppText>
        </View>
      )}
      {fields.map((field, index) => (
        <TextField
          key={index}
          ref={input => {
            inputsRef.current[index] = input;
          }}
          label={field.label}
          value={answers[index]}
          hint={isSudo ? SUDO_HINT : undefined}
          errorMessage={isSudo && prompt.wasRejected && !isComplete ? SUDO_REJECTION : null}
          // Behind the lock screen, the field must not receive what is typed there.
          editable={isVisible}
          autoFocus={isVisible && index === 0}
          secureTextEntry={field.isSecret}
          textContentType={field.contentType}
          returnKeyType={index < fields.length - 1 ? 'next' : 'go'}
          submitBehavior="submit"
          onChangeText={text => setAnswer(index, text)}
          onSubmitEditing={() => handleReturnKey(index)}
        />
      ))}
    </AlertCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  serverText: {
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  button: { flex: 1 },
}));
