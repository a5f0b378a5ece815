import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText, Row, StatusBadge, StatusDot } from '../../components/ui';
import type { OpenFile } from '../../services/editor/OpenFile';
import type { TextBuffer } from '../../services/editor/TextBuffer';
import { formatCount } from '../../utils/format';

interface Props {
  file: OpenFile;
  buffer: TextBuffer;
  showsChangeCount?: boolean;
}

export function SaveStatus({ file, buffer, showsChangeCount }: Props): ReactNode {
  const { loaded, isModified, isSaving, isLoading, usesSudo } = useStore(file.store);
  const changeCount = useStore(buffer.store, state => state.changedRangeCount);

  function describeStatus(): string {
    if (isSaving || isLoading) {
      return isSaving ? 'Saving…' : 'Reloading…';
    }
    if (isModified) {
      return showsChangeCount && changeCount > 0
        ? formatCount(changeCount, 'unsaved change')
        : 'Unsaved';
    }
    return loaded?.saved.readOnlyReason ? 'Read-only' : 'No changes';
  }

  return (
    <Row gap={6}>
      {usesSudo && <StatusBadge label="sudo" tone="violet" />}
      {isModified && <StatusDot tone="warning" />}
      <AppText variant="footnote" color={isModified ? 'statusWarning' : 'foregroundTertiary'}>
        {describeStatus()}
      </AppText>
    </Row>
  );
}
