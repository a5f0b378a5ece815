import FileDiff from 'lucide-react-native/icons/file-diff';
import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { SegmentedControl, SideSheet, type Segment } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { buildUnifiedDiff } from '../../../services/editor/diff/unifiedDiff';
import type { OpenFile } from '../../../services/editor/OpenFile';
import type { EditorControls, StoredVersion } from '../useEditorControls';
import { ConflictNotice } from './ConflictNotice';
import { DiffList } from './DiffList';
import { ReviewFooter } from './ReviewFooter';
import { SyntaxNotice } from './SyntaxNotice';
import { useSaveReview } from './useSaveReview';

type Comparison = 'serverChanges' | 'localChanges' | 'overwrite';

const CONFLICT_COMPARISONS: Segment<Comparison>[] = [
  { value: 'serverChanges', label: 'Theirs' },
  { value: 'localChanges', label: 'Yours' },
  { value: 'overwrite', label: 'If you overwrite' },
];

interface Props {
  file: OpenFile;
  version?: StoredVersion;
  controls: EditorControls;
}

/** Shows what a save would change on the server, and runs it. */
export function ReviewSheet({ file, version, controls }: Props): ReactNode {
  const server = useRecord(useServices().servers, file.serverId);
  const languageId = useStore(file.store, state => state.languageId);
  const review = useSaveReview(file, version, controls.closePanel);
  const [conflictComparison, setConflictComparison] = useState<Comparison>('serverChanges');
  const { savedText, newText, serverCopy, serverStatus } = review;

  const serverText = serverCopy && serverStatus !== 'notEditable' ? serverCopy.text : savedText;
  const comparison = serverStatus === 'changed' ? conflictComparison : 'overwrite';
  const leftText = comparison === 'overwrite' ? serverText : savedText;
  const rightText = comparison === 'serverChanges' ? serverText : newText;
  const diff = useMemo(() => buildUnifiedDiff(leftText, rightText), [leftText, rightText]);

  function showLine(lineNumber: number): void {
    controls.closePanel();
    controls.page.goToLine(lineNumber);
  }

  return (
    <SideSheet
      title={version?.title ?? 'Review changes'}
      subtitle={`${file.name} on ${server?.name}`}
      icon={FileDiff}
      onClose={controls.closePanel}
    >
      <DiffList diff={diff}>
        <ConflictNotice serverStatus={serverStatus} />
        {(languageId === 'json' || languageId === 'jsonc' || languageId === 'yaml') && (
          <SyntaxNotice
            page={controls.page}
            languageId={languageId}
            fileText={newText}
            onShowLine={version ? undefined : showLine}
          />
        )}
        {serverStatus === 'changed' && (
          <SegmentedControl
            accessibilityLabel="Changes to show"
            segments={CONFLICT_COMPARISONS}
            value={conflictComparison}
            onChange={setConflictComparison}
            isStretched
          />
        )}
      </DiffList>
      <ReviewFooter review={review} serverId={file.serverId} onClose={controls.closePanel} />
    </SideSheet>
  );
}
