import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ErrorNotice,
  ListRow,
  ScreenScrollView,
  Section,
  TextField,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { pickTextFile } from '../../../services/pickTextFile';
import { createImportPreview, type ImportPreview } from '../../../services/servers/importPreview';
import { MAX_SSH_CONFIG_BYTES } from '../../../services/servers/sshConfig';

const EXAMPLE_CONFIG = 'Host web-01\n  HostName web-01.example.com\n  User deploy';

interface Props {
  pastedText: string;
  onChangeText(text: string): void;
  onPreview(preview: ImportPreview): void;
}

export function ConfigSourceStep({ pastedText, onChangeText, onPreview }: Props): ReactNode {
  const { deviceFiles } = useServices().platform;
  const [error, setError] = useState<unknown>(null);
  const [previewPastedText] = useAsyncAction(
    async () => onPreview(createImportPreview(pastedText)),
    setError,
  );
  const [previewFile] = useAsyncAction(async () => {
    const file = await pickTextFile(deviceFiles, MAX_SSH_CONFIG_BYTES);
    if (file) {
      onPreview(createImportPreview(file.text));
    }
  }, setError);

  return (
    <ScreenScrollView>
      <Section footer="Nothing is added until you’ve checked the preview.">
        <ListRow
          aria-label="Choose a file"
          icon={FileInput}
          title="Choose a file"
          subtitle="On your computer it’s ~/.ssh/config. Send it here with AirDrop or iCloud Drive."
          onPress={previewFile}
        />
      </Section>
      {error !== null && <ErrorNotice error={error} />}
      <Section title="Or paste it" isForm>
        <TextField
          label="SSH config"
          placeholder={EXAMPLE_CONFIG}
          isCode
          multiline
          value={pastedText}
          onChangeText={text => {
            setError(null);
            onChangeText(text);
          }}
        />
        <Button
          label="Preview"
          variant="primary"
          isDisabled={pastedText.trim() === ''}
          onPress={previewPastedText}
        />
      </Section>
    </ScreenScrollView>
  );
}
