import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AddKeySheet } from '../../../components/keys/AddKeySheet';
import { PublicKeyView } from '../../../components/keys/PublicKeyView';
import { AppText, Button, Row, SelectField } from '../../../components/ui';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import type { SshKey } from '../../../types/sshKey';
import { listKeyOptions } from '../keyOptions';
import { FieldRow, fieldWidths } from './FieldRow';
import type { EditorForm } from './useServerEditor';

interface Props {
  form: EditorForm;
  /** Shares a row with the key. */
  usernameField: ReactNode;
}

/** Chooses, adds and shows a key without leaving the editor. */
export function KeyFields({ form, usernameField }: Props): ReactNode {
  const sshKeys = useRecords(useServices().sshKeys);
  const { field, fieldState } = useController({ control: form.control, name: 'keyId' });
  const [isAddingKey, setIsAddingKey] = useState(false);
  const [showsPublicKey, setShowsPublicKey] = useState(false);
  const selectedKey = sshKeys.find(sshKey => sshKey.id === field.value);

  function selectAddedKey(sshKey: SshKey): void {
    field.onChange(sshKey.id);
    setShowsPublicKey(true);
  }

  return (
    <>
      <FieldRow form={form} names={['username']}>
        {usernameField}
        <SelectField
          label="Key"
          options={listKeyOptions(sshKeys)}
          extraItems={[{ label: 'Add a key', icon: Plus, onSelect: () => setIsAddingKey(true) }]}
          value={field.value}
          errorMessage={fieldState.error?.message}
          onChange={field.onChange}
          style={fieldWidths.half}
        />
      </FieldRow>
      <Row style={styles.buttons}>
        <Button
          label="Add a key"
          icon={Plus}
          variant={selectedKey ? 'secondary' : 'tinted'}
          isCompact
          onPress={() => setIsAddingKey(true)}
        />
        {selectedKey && (
          <Button
            label="Public key"
            accessibilityLabel={showsPublicKey ? 'Hide public key' : 'Show public key'}
            icon={showsPublicKey ? ChevronUp : ChevronDown}
            isCompact
            onPress={() => setShowsPublicKey(!showsPublicKey)}
          />
        )}
      </Row>
      {selectedKey && showsPublicKey && (
        <>
          <AppText variant="footnote" color="foregroundTertiary">
            The server accepts this key once the line below is in ~/.ssh/authorized_keys.
          </AppText>
          <PublicKeyView sshKey={selectedKey} />
        </>
      )}
      {isAddingKey && (
        <AddKeySheet onAdded={selectAddedKey} onClose={() => setIsAddingKey(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
});
