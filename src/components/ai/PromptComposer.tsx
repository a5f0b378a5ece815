import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { createThemedStyles, radius, spacing, textVariants, TOUCH_TARGET } from '../../theme';
import { AppTextInput, Icon, IconButton, Row, Separator } from '../ui';
import type { AppTextInputProps } from '../ui/AppTextInput';

interface Props extends Pick<AppTextInputProps, 'ref' | 'autoFocus' | 'onFocus' | 'onBlur'> {
  placeholder: string;
  isBusy: boolean;
  /** Resolves true if the text was sent. Otherwise the field keeps it. */
  onSend(text: string): Promise<boolean>;
  onStop(): void;
  icon?: LucideIcon;
  /** A row of controls above the field. */
  toolbar?: ReactNode;
}

/** A field that grows with its text, and a button that sends it or stops the reply. */
export function PromptComposer({
  placeholder,
  isBusy,
  onSend,
  onStop,
  icon,
  toolbar,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState('');
  const canSend = text.trim() !== '' && !isBusy;

  async function sendText(): Promise<void> {
    if (!canSend) {
      return;
    }
    // The reply needs the keyboard's space.
    Keyboard.dismiss();
    if (await onSend(text.trim())) {
      setText(currentText => (currentText === text ? '' : currentText));
    }
  }

  return (
    <View style={[styles.composer, !toolbar && styles.singleRow]}>
      {toolbar}
      {toolbar ? <Separator /> : null}
      <Row style={styles.inputRow}>
        {icon && <Icon icon={icon} size={18} color="primary" />}
        <AppTextInput
          aria-label="Message to AI"
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          multiline
          returnKeyType="send"
          blurOnSubmit
          enablesReturnKeyAutomatically
          onSubmitEditing={sendText}
          style={styles.input}
          {...inputProps}
        />
        <View style={styles.button}>
          {isBusy ? (
            <IconButton
              icon={Square}
              isIconFilled
              variant="secondary"
              accessibilityLabel="Stop"
              onPress={() => onStop()}
            />
          ) : (
            <IconButton
              icon={ArrowUp}
              variant={canSend ? 'primary' : 'secondary'}
              accessibilityLabel="Send"
              isDisabled={!canSend}
              onPress={sendText}
            />
          )}
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.cardBackground,
  },
  singleRow: { borderRadius: 28 },
  inputRow: { padding: 5, paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 104,
    lineHeight: textVariants.body.lineHeight,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  button: { alignSelf: 'flex-end' },
}));
