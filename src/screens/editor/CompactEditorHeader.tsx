import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getFileIcon } from '../../components/FileTypeIcon';
import { AppText, Button, Icon, IconButton, Row, TitleBar, Touchable } from '../../components/ui';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { findTextBuffer, hasUnsavedWork } from '../../services/editor/OpenFile';
import { formatDisplayPath } from '../../services/files/fileNames';
import { getParentPath } from '../../services/files/remotePath';
import { createThemedStyles, spacing, TOUCH_TARGET } from '../../theme';
import { ServerTitleBarReplacement } from '../serverDetail/titleBarSlots';
import { EditorMenuButton } from './EditorMenuButton';
import type { EditorHeaderProps } from './EditorTabs';
import { SaveStatus } from './SaveStatus';

function FileSwitcher({ files, file }: Omit<EditorHeaderProps, 'controls'>): ReactNode {
  const styles = useStyles();
  const { editor } = useServices();
  const dialogs = useDialogs();

  function showOpenFiles(): void {
    dialogs.showMenu({
      title: 'Open files',
      items: files.map(candidate => {
        const directory = formatDisplayPath(getParentPath(candidate.path));
        return {
          label: candidate.name,
          detail: hasUnsavedWork(candidate.store.getState()) ? `Unsaved · ${directory}` : directory,
          icon: getFileIcon(candidate.name),
          isChecked: candidate === file,
          onSelect: () => editor.showFile(candidate),
        };
      }),
    });
  }

  return (
    <Touchable
      aria-label={`${file.name}, switch file`}
      onPress={showOpenFiles}
      style={styles.switcher}
    >
      <AppText variant="title" numberOfLines={1} style={styles.name}>
        {file.name}
      </AppText>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

/** The editor's header on a phone, where it replaces the server's title bar and tabs. */
export function CompactEditorHeader({ files, file, controls }: EditorHeaderProps): ReactNode {
  const styles = useStyles();
  const { editor, servers } = useServices();
  const server = useRecord(servers, file.serverId);
  const state = useStore(file.store);
  const buffer = findTextBuffer(state);
  return (
    <>
      <ServerTitleBarReplacement>
        <TitleBar
          title={files.length > 1 ? <FileSwitcher files={files} file={file} /> : file.name}
          leading={
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel="Back to files"
              onPress={() => editor.hideEditor(file.serverId)}
            />
          }
          trailing={
            <>
              {buffer && (
                <IconButton icon={Search} accessibilityLabel="Find" onPress={controls.openSearch} />
              )}
              {state.loaded?.saved.readOnlyReason === null && (
                <Button
                  label="Save"
                  variant="primary"
                  isCompact
                  isDisabled={!state.isModified}
                  onPress={controls.reviewChanges}
                />
              )}
            </>
          }
        />
      </ServerTitleBarReplacement>
      {!(buffer && controls.search) && (
        <Row style={styles.locationBar}>
          <AppText
            variant="monospaceSmall"
            color="foregroundTertiary"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.location}
          >
            {server?.name}:{formatDisplayPath(getParentPath(file.path))}
          </AppText>
          {buffer && <SaveStatus file={file} buffer={buffer} showsChangeCount />}
          <EditorMenuButton file={file} controls={controls} />
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  switcher: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  locationBar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  location: { flex: 1 },
}));
