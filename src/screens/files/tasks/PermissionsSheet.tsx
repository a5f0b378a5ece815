import Link from 'lucide-react-native/icons/link';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ErrorNotice,
  LoadingState,
  Notice,
  Sheet,
  TextField,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatOctalMode, getFileKind, parseOctalMode } from '../../../services/files/fileMode';
import { formatDisplayPath } from '../../../services/files/fileNames';
import type { FileEntry } from '../../../services/files/listing/fileEntry';
import {
  applyModeChange,
  changePermissions,
  createExactModeChange,
  findPermissionTargets,
  setModeBit,
  type ModeChange,
  type PermissionTarget,
} from '../../../services/files/operations/permissions';
import { formatCount } from '../../../utils/format';
import { describeEntries } from '../listing/describeEntry';
import type { FileTaskProps } from './fileTask';
import { PermissionGrid } from './PermissionGrid';
import { useTaskData } from './useTaskData';

const NO_CHANGE: ModeChange = { addedBits: 0, removedBits: 0 };

function LinkNotice({
  entries,
  targets,
}: {
  entries: FileEntry[];
  targets: PermissionTarget[];
}): ReactNode {
  const linkCount = entries.filter(entry => entry.kind === 'symlink').length;
  if (linkCount === 0) {
    return null;
  }
  return entries.length === 1 ? (
    <Notice
      tone="warning"
      icon={Link}
      title="This is a link"
      message={`The change applies to ${formatDisplayPath(targets[0].path)}.`}
    />
  ) : (
    <Notice
      tone="info"
      icon={Link}
      title={`${formatCount(linkCount, 'link')} left out`}
      message="What a link points to doesn’t change."
    />
  );
}

export function PermissionsSheet({ files, entries, onFinish, onClose }: FileTaskProps): ReactNode {
  const dialogs = useDialogs();
  const { data: targets, error: loadError } = useTaskData(async () =>
    findPermissionTargets(await files.getSftp(), entries),
  );
  const [change, setChange] = useState(NO_CHANGE);
  /** Null while the field follows the checkboxes. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);

  const modes = [...new Set(targets?.map(target => applyModeChange(target.mode, change)))];
  const octalTexts = [...new Set(modes.map(formatOctalMode))];
  const isTextValid = typedText === null || parseOctalMode(typedText) !== null;
  const namedEntry = entries.length === 1 && entries[0].kind !== 'symlink' ? entries[0] : null;
  const error = loadError ?? saveError;

  const [savePermissions, isSaving] = useAsyncAction(async () => {
    setWasSubmitted(true);
    if (targets && isTextValid) {
      await files.changeFiles(sftp => changePermissions(sftp, targets, change));
      dialogs.showToast('Permissions changed');
      onFinish();
    }
  }, setSaveError);

  function changeBit(bit: number, isSet: boolean): void {
    setTypedText(null);
    setChange(setModeBit(change, bit, isSet));
  }

  function changeOctalText(text: string): void {
    const mode = parseOctalMode(text);
    setTypedText(text);
    setChange(mode === null ? change : createExactModeChange(mode));
  }

  return (
    <Sheet
      title="Permissions"
      subtitle={describeEntries(entries)}
      icon={LockKeyhole}
      hasUnsavedInput={change !== NO_CHANGE}
      onClose={onClose}
      footer={
        <Button
          label="Apply"
          variant="primary"
          isDisabled={change === NO_CHANGE && isTextValid}
          isLoading={isSaving}
          onPress={savePermissions}
        />
      }
    >
      {error ? (
        <ErrorNotice error={error} />
      ) : (
        !targets && <LoadingState message="Reading permissions…" />
      )}
      {targets && (
        <>
          <LinkNotice entries={entries} targets={targets} />
          <PermissionGrid
            modes={modes}
            owner={namedEntry?.owner}
            group={namedEntry?.group}
            onChange={changeBit}
          />
          <TextField
            label="Octal"
            placeholder={octalTexts.length > 1 ? 'Mixed' : undefined}
            hint={
              modes.some(mode => getFileKind(mode) === 'directory')
                ? 'What’s inside a folder doesn’t change.'
                : undefined
            }
            isCode
            keyboardType="number-pad"
            maxLength={4}
            value={typedText ?? (octalTexts.length === 1 ? octalTexts[0] : '')}
            onChangeText={changeOctalText}
            errorMessage={
              wasSubmitted && !isTextValid
                ? 'Enter three or four digits from 0 to 7, like 644.'
                : null
            }
          />
        </>
      )}
    </Sheet>
  );
}
