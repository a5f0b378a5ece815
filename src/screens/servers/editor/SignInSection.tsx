import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  AppText,
  Button,
  Fill,
  FormTextField,
  Row,
  Section,
  SegmentedControl,
  type Segment,
} from '../../../components/ui';
import type { Server } from '../../../types/server';
import { FieldRow, fieldWidths } from './FieldRow';
import { KeyFields } from './KeyFields';
import type { EditorForm } from './useServerEditor';

const AUTH_SEGMENTS: Segment<Server['authType']>[] = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'SSH key' },
];

function SavedPasswordRow({
  usesKey,
  onRemove,
}: {
  usesKey: boolean;
  onRemove(): void;
}): ReactNode {
  return (
    <Row>
      <Fill>
        <AppText variant="footnote" color="foregroundTertiary">
          {usesKey
            ? 'A password is also saved for this server.'
            : 'A password is saved. Type a new one to replace it.'}
        </AppText>
      </Fill>
      <Button
        label="Remove"
        accessibilityLabel="Remove saved password"
        isCompact
        onPress={onRemove}
      />
    </Row>
  );
}

export function SignInSection({ form }: { form: EditorForm }): ReactNode {
  const { control } = form;
  const authType = useController({ control, name: 'authType' }).field;
  const keepsSavedPassword = useController({ control, name: 'keepsSavedPassword' }).field;
  const usesKey = authType.value === 'key';
  const usernameField = (
    <FormTextField
      control={control}
      name="username"
      label="Username"
      textContentType="username"
      errorMessage={null}
      style={fieldWidths.half}
    />
  );
  return (
    <Section title="Sign in" isForm>
      <SegmentedControl
        accessibilityLabel="Sign in with"
        segments={AUTH_SEGMENTS}
        value={authType.value}
        onChange={authType.onChange}
        isStretched
      />
      {usesKey ? (
        <KeyFields form={form} usernameField={usernameField} />
      ) : (
        <FieldRow form={form} names={['username']}>
          {usernameField}
          <FormTextField
            control={control}
            name="password"
            label="Password"
            placeholder={keepsSavedPassword.value ? 'Saved' : 'Ask each time'}
            textContentType="password"
            secureTextEntry
            style={fieldWidths.half}
          />
        </FieldRow>
      )}
      {keepsSavedPassword.value && (
        <SavedPasswordRow usesKey={usesKey} onRemove={() => keepsSavedPassword.onChange(false)} />
      )}
    </Section>
  );
}
