import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { FileTypeIcon } from '../../../components/FileTypeIcon';
import { AppText, Checkbox, Fill, IconButton, Row, Touchable } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatFileName } from '../../../services/files/fileNames';
import type { FileEntry } from '../../../services/files/listing/fileEntry';
import type { ServerFiles } from '../../../services/files/ServerFiles';
import { createThemedStyles, spacing, TOUCH_TARGET } from '../../../theme';
import { formatDateTime } from '../../../utils/format';
import type { EntryActions } from '../useEntryActions';
import { SIZE_COLUMN_GAP, type Column } from './columns';
import { describeContent, getIconType } from './describeEntry';
import { useLinkTarget } from './useLinkTarget';

interface Props {
  files: ServerFiles;
  entry: FileEntry;
  columns: Column[];
  actions: EntryActions;
  currentTime: number;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle(entry: FileEntry): void;
}

/** A table row, or two lines where no column fits. */
export function FileRow({
  files,
  entry,
  columns,
  actions,
  currentTime,
  isSelecting,
  isSelected,
  onToggle,
}: Props): ReactNode {
  const styles = useStyles();
  const dialogs = useDialogs();
  const target = useLinkTarget(files, entry);
  const isTable = columns.length > 0;
  const name = formatFileName(entry.name);
  const content = describeContent(entry, target);
  const date = formatDateTime(entry.modifiedAt, currentTime);
  const detailColor = target?.kind === 'missing' ? 'statusError' : 'foregroundTertiary';

  function showMenu(event: GestureResponderEvent): void {
    dialogs.showMenu({
      title: name,
      items: actions.listMenuItems(entry, (target ?? entry).kind),
      anchor: event.nativeEvent,
    });
  }

  return (
    <Row gap={0} style={[styles.row, isSelected && styles.selectedRow]}>
      {isTable || isSelecting ? (
        <Checkbox
          isChecked={isSelected}
          accessibilityLabel={`Select ${name}`}
          onPress={() => onToggle(entry)}
        />
      ) : (
        <View style={styles.inset} />
      )}
      <Touchable
        aria-label={`${name}, ${content}, ${date}`}
        onPress={() => (isSelecting ? onToggle(entry) : actions.openEntry(entry))}
        onLongPress={showMenu}
        style={[styles.content, !isTable && styles.twoLineContent]}
      >
        <FileTypeIcon type={getIconType(entry, target)} hasTile={!isTable} />
        <Fill style={styles.name}>
          <AppText
            variant={isTable ? 'body' : 'bodyStrong'}
            numberOfLines={1}
            ellipsizeMode={isTable && target ? 'tail' : 'middle'}
          >
            {name}
            {isTable && target && (
              <AppText variant="detail" color={detailColor}>
                &ensp;{content}
              </AppText>
            )}
          </AppText>
          {!isTable && (
            <AppText variant="footnote" color={detailColor} numberOfLines={1}>
              {target ? content : `${content} · ${date}`}
            </AppText>
          )}
        </Fill>
        {columns.map(({ field, width, formatValue }) => (
          <AppText
            key={field}
            variant={field === 'mode' ? 'monospace' : 'detail'}
            color="foregroundSecondary"
            numberOfLines={1}
            style={[{ width }, field === 'size' && styles.sizeCell]}
          >
            {formatValue(entry, currentTime)}
          </AppText>
        ))}
      </Touchable>
      <IconButton icon={Ellipsis} accessibilityLabel={`Actions for ${name}`} onPress={showMenu} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingLeft: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  inset: { width: spacing.sm },
  content: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  twoLineContent: { minHeight: 56, paddingVertical: spacing.xs },
  name: { marginLeft: spacing.md },
  sizeCell: { paddingRight: SIZE_COLUMN_GAP, textAlign: 'right' },
}));
