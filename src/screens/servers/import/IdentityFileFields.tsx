import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { AddKeySheet } from '../../../components/keys/AddKeySheet';
import { Button, SelectField } from '../../../components/ui';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { DEFAULT_IDENTITY_FILE, listIdentityFiles } from '../../../services/servers/importServers';
import { formatCount } from '../../../utils/format';
import { listKeyOptions } from '../keyOptions';
import type { ImportChoicesState } from './useImportChoices';

/** A config with a key for each host would otherwise push the hosts far down. */
const INITIAL_FIELD_COUNT = 5;

/** One field for each key file that the selected hosts use. */
export function IdentityFileFields({ choices }: { choices: ImportChoicesState }): ReactNode {
  const sshKeys = useRecords(useServices().sshKeys);
  const [showsAll, setShowsAll] = useState(false);
  const [importedFile, setImportedFile] = useState<string | null>(null);
  const identityFiles = [...new Set(choices.newCandidates.flatMap(listIdentityFiles))];
  const shownFiles = showsAll ? identityFiles : identityFiles.slice(0, INITIAL_FIELD_COUNT);
  const hiddenCount = identityFiles.length - shownFiles.length;
  const options = [
    { value: null, label: 'No key, ask for a password' },
    ...listKeyOptions(sshKeys),
  ];
  return (
    <>
      {shownFiles.map(identityFile => (
        <SelectField
          key={identityFile}
          label={
            identityFile === DEFAULT_IDENTITY_FILE
              ? 'Key for hosts without an IdentityFile'
              : `Key for ${identityFile}`
          }
          options={options}
          extraItems={[
            { label: 'Import a key', icon: Plus, onSelect: () => setImportedFile(identityFile) },
          ]}
          value={choices.keyIdsByIdentityFile.get(identityFile) ?? null}
          onChange={keyId => choices.selectKey(identityFile, keyId)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more key file')}`}
          variant="accent"
          onPress={() => setShowsAll(true)}
        />
      )}
      {importedFile !== null && (
        <AddKeySheet
          initialSource="file"
          onAdded={sshKey => choices.selectKey(importedFile, sshKey.id)}
          onClose={() => setImportedFile(null)}
        />
      )}
    </>
  );
}
