import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eraser from 'lucide-react-native/icons/eraser';
import FileKey from 'lucide-react-native/icons/file-key';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button, ListRow, Section, TextField } from '../ui';
import { MAX_FIELD_LENGTH, type AddKeyForm } from './useAddKeyForm';

const SUPPORTED_FORMATS = 'OpenSSH, PEM, PKCS#8 or PuTTY';

/** The part of AddKeySheet that depends on where the key comes from. */
export function KeySourceInput({ form }: { form: AddKeyForm }): ReactNode {
  const { pastedText, pickedFile, isSubmitting, updateForm } = form;
  switch (form.source) {
    case 'generate':
      return (
        <Section>
          <ListRow
            icon={ShieldCheck}
            title="Ed25519"
            subtitle="Created on this device. Copy its public key to a server, or let Rackside install it."
          />
        </Section>
      );
    case 'file':
      return (
        <Section>
          <ListRow
            icon={pickedFile ? FileKey : FolderOpen}
            tone="info"
            title={pickedFile?.name ?? 'Choose a key file'}
            subtitle={pickedFile ? 'Choose another file' : SUPPORTED_FORMATS}
            isDisabled={isSubmitting}
            onPress={form.pickFile}
          />
        </Section>
      );
    case 'paste':
      // Collapses so that the passphrase field fits above a phone's keyboard.
      if (form.passphrase !== null) {
        return (
          <Section>
            <ListRow
              icon={FileKey}
              tone="info"
              title="Pasted key"
              subtitle="Show or replace it"
              isDisabled={isSubmitting}
              onPress={() => updateForm({ passphrase: null })}
            />
          </Section>
        );
      }
      return (
        <Section isForm>
          <TextField
            label="Private key"
            placeholder={SUPPORTED_FORMATS}
            isCode
            multiline
            autoComplete="off"
            maxLength={MAX_FIELD_LENGTH}
            readOnly={isSubmitting}
            value={pastedText}
            onChangeText={text => updateForm({ pastedText: text })}
          />
          {pastedText === '' ? (
            <Button
              label="Paste from clipboard"
              icon={ClipboardPaste}
              isCompact
              onPress={form.pasteFromClipboard}
            />
          ) : (
            <Button
              label="Clear"
              icon={Eraser}
              isCompact
              isDisabled={isSubmitting}
              onPress={() => updateForm({ pastedText: '' })}
            />
          )}
        </Section>
      );
  }
}
