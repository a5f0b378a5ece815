import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import { Button, ListRow, Section, Sheet, ToggleRow } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import type { BackupContent } from '../../../services/backup/backupFile';
import {
  importBackup,
  isImported,
  type ImportEffect,
  type ImportItem,
} from '../../../services/backup/backupImport';
import { formatCount, formatDate } from '../../../utils/format';

const GROUP_NAMES_BY_TYPE: Record<string, string> = {
  server: 'Servers',
  sshKey: 'Keys',
  knownHost: 'Known hosts',
  snippet: 'Snippets',
  aiProvider: 'AI providers',
  bookmark: 'Bookmarks',
  metricSchedule: 'Metric schedules',
  terminalTheme: 'Themes',
};

const EFFECT_LABELS: Record<ImportEffect, string> = {
  added: 'new',
  updated: 'to update',
  unchanged: 'already up to date',
  deletedSinceBackup: 'deleted since',
};

function getGroupName({ record }: ImportItem): string {
  return GROUP_NAMES_BY_TYPE[record.type] ?? 'Preferences';
}

/** Returns text such as "3 new · 1 already up to date". */
function summarizeEffects(items: ImportItem[]): string {
  return Object.entries(EFFECT_LABELS)
    .map(([effect, label]) => ({
      label,
      itemCount: items.filter(item => item.effect === effect).length,
    }))
    .filter(({ itemCount }) => itemCount > 0)
    .map(({ label, itemCount }) => `${itemCount} ${label}`)
    .join(' · ');
}

export interface ImportPreview {
  content: BackupContent;
  items: ImportItem[];
}

export function ImportPreviewSheet({
  content,
  items,
  onClose,
}: ImportPreview & { onClose(): void }): ReactNode {
  const { storage } = useServices();
  const dialogs = useDialogs();
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const importCount = items.filter(item => isImported(item, restoresDeleted)).length;
  const importLabel =
    importCount === 0 ? 'Nothing to import' : `Import ${formatCount(importCount, 'item')}`;

  const [mergeBackup, isMerging] = useAsyncAction(async () => {
    await importBackup(storage, content, { restoresDeleted });
    dialogs.showToast('Backup imported');
    onClose();
  });

  return (
    <Sheet
      title="Import a backup"
      subtitle={`Made on ${formatDate(content.createdAt)}`}
      icon={ArchiveRestore}
      onClose={onClose}
      footer={
        <Button
          label={importLabel}
          variant="primary"
          isDisabled={importCount === 0}
          isLoading={isMerging}
          onPress={mergeBackup}
        />
      }
    >
      <Section footer="Nothing on this device is deleted, and newer changes are kept.">
        {items.length === 0 && <ListRow title="This backup is empty" />}
        {[...new Set(items.map(getGroupName))].map(groupName => (
          <ListRow
            key={groupName}
            title={groupName}
            subtitle={summarizeEffects(items.filter(item => getGroupName(item) === groupName))}
          />
        ))}
      </Section>
      {items.some(({ effect }) => effect === 'deletedSinceBackup') && (
        <Section>
          <ToggleRow
            title="Bring back deleted items"
            isOn={restoresDeleted}
            onChange={setRestoresDeleted}
          />
        </Section>
      )}
    </Sheet>
  );
}
