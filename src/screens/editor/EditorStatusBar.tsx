import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Button, Fill, Row, Touchable } from '../../components/ui';
import { useDialogs } from '../../hooks/useDialogs';
import { useLayout } from '../../hooks/useLayout';
import { getLanguageLabel, LANGUAGE_IDS } from '../../services/editor/languages';
import type { OpenFile } from '../../services/editor/OpenFile';
import type { FileContent } from '../../services/editor/remoteFile/fileContent';
import { detectTextFormat, type LineEnd } from '../../services/editor/text/lineEnds';
import type { TextBuffer } from '../../services/editor/TextBuffer';
import { formatDisplayPath } from '../../services/files/fileNames';
import { createThemedStyles, spacing, TOUCH_TARGET } from '../../theme';
import { SaveStatus } from './SaveStatus';
import type { EditorControls } from './useEditorControls';

const LINE_END_LABELS: Record<LineEnd, string> = { '\n': 'LF', '\r\n': 'CRLF', '\r': 'CR' };
const INDENT_UNITS = ['\t', ' '.repeat(2), ' '.repeat(4), ' '.repeat(8)];

function describeIndentUnit(indentUnit: string): string {
  return indentUnit === '\t' ? 'Tabs' : `Spaces: ${indentUnit.length}`;
}

function describeFormat({ text, readOnlyReason }: FileContent): string {
  if (readOnlyReason === 'utf16' || readOnlyReason === 'notUtf8') {
    return readOnlyReason === 'utf16' ? 'UTF-16' : 'Not UTF-8';
  }
  const { hasByteOrderMark, lineEnd, hasMixedLineEnds } = detectTextFormat(text);
  return `${hasByteOrderMark ? 'UTF-8 BOM' : 'UTF-8'} · ${hasMixedLineEnds ? 'Mixed' : LINE_END_LABELS[lineEnd]}`;
}

interface Props {
  file: OpenFile;
  buffer: TextBuffer;
  controls: EditorControls;
}

/** Shows the cursor's position, or Explain while text is selected. */
function SelectionStatus({ buffer, controls }: Omit<Props, 'file'>): ReactNode {
  const { doc, selection } = useStore(buffer.store);
  if (selection.anchor !== selection.head) {
    return (
      <Button
        label="Explain"
        icon={Sparkles}
        variant="tinted"
        isCompact
        onPress={() =>
          controls.openPanel({ kind: 'explain', selectedText: buffer.getSelectedText() })
        }
      />
    );
  }
  const line = doc.lineAt(selection.head);
  return (
    <AppText variant="footnote" color="foregroundTertiary">
      {`Ln ${line.number}, Col ${selection.head - line.from + 1}`}
    </AppText>
  );
}

export function EditorStatusBar({ file, buffer, controls }: Props): ReactNode {
  const styles = useStyles();
  const dialogs = useDialogs();
  const { isCompact } = useLayout();
  const { loaded, languageId, indentUnit } = useStore(file.store);
  const formatLabel = useMemo(() => loaded && describeFormat(loaded.saved), [loaded]);

  function showLanguages(event: GestureResponderEvent): void {
    const items = LANGUAGE_IDS.map(id => ({
      label: getLanguageLabel(id),
      isChecked: id === languageId,
      onSelect: () => file.updateOptions({ languageId: id }),
    }));
    dialogs.showMenu({ title: 'Language', items, anchor: event.nativeEvent });
  }

  function showIndentUnits(event: GestureResponderEvent): void {
    const items = INDENT_UNITS.map(unit => ({
      label: describeIndentUnit(unit),
      isChecked: unit === indentUnit,
      onSelect: () => file.updateOptions({ indentUnit: unit }),
    }));
    dialogs.showMenu({ title: 'Indent new lines with', items, anchor: event.nativeEvent });
  }

  return (
    <Row gap={isCompact ? spacing.md : spacing.lg} style={styles.bar}>
      {!isCompact && (
        <Row gap={spacing.lg} style={styles.location}>
          <AppText
            variant="monospaceSmall"
            color="foregroundSecondary"
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.shrinking}
          >
            {formatDisplayPath(file.path)}
          </AppText>
          <SaveStatus file={file} buffer={buffer} />
        </Row>
      )}
      <Row>
        <SelectionStatus buffer={buffer} controls={controls} />
      </Row>
      {isCompact && <Fill />}
      {loaded?.saved.readOnlyReason === null && (
        <Touchable
          aria-label={`Indentation, ${describeIndentUnit(indentUnit)}`}
          onPress={showIndentUnits}
          style={styles.option}
        >
          <AppText variant="footnote" color="foregroundTertiary">
            {describeIndentUnit(indentUnit)}
          </AppText>
        </Touchable>
      )}
      <AppText
        variant="footnote"
        color="foregroundTertiary"
        numberOfLines={1}
        style={styles.shrinking}
      >
        {formatLabel}
      </AppText>
      <Touchable
        aria-label={`Language, ${getLanguageLabel(languageId)}`}
        onPress={showLanguages}
        style={[styles.option, styles.shrinking]}
      >
        <AppText variant="footnoteStrong" color="foregroundSecondary" numberOfLines={1} isCentered>
          {getLanguageLabel(languageId)}
        </AppText>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  location: { flex: 1 },
  shrinking: { flexShrink: 1 },
  option: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
