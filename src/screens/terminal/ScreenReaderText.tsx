import { useEffect, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  Text,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import { useIsVisible } from '../../hooks/useIsVisible';
import type { TerminalModel } from '../../services/terminal/createTerminalModel';
import type { Grid } from '../../services/terminal/display/grid';
import { findOutputRange } from '../../services/terminal/display/textRanges';
import { readLogicalLines, readRangeText } from '../../services/terminal/emulator/bufferText';

const REFRESH_INTERVAL_MS = 150;

const ACCESSIBILITY_ACTIONS = [
  { name: 'selectOutput', label: 'Select output' },
  { name: 'pageUp', label: 'Scroll up' },
  { name: 'pageDown', label: 'Scroll down' },
];

interface VisibleLine {
  text: string;
  rowIndex: number;
  rowCount: number;
}

function readVisibleLines({ emulator, viewport }: TerminalModel): VisibleLine[] {
  const { size } = emulator;
  const { buffer } = viewport;
  const { viewportY } = buffer;
  const lines = readLogicalLines(buffer, viewportY, viewportY + size.rowCount).map(line => {
    const start = { lineIndex: Math.max(line.firstLineIndex, viewportY), columnIndex: 0 };
    const end = {
      lineIndex: Math.min(line.lastLineIndex, viewportY + size.rowCount - 1),
      columnIndex: size.columnCount,
    };
    return {
      text: readRangeText(buffer, { start, end }),
      rowIndex: start.lineIndex - viewportY,
      rowCount: end.lineIndex - start.lineIndex + 1,
    };
  });
  return lines.filter(line => line.text !== '');
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

function useVisibleLines(model: TerminalModel): VisibleLine[] {
  const [lines, setLines] = useState<VisibleLine[]>([]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshLines(): void {
      timer = undefined;
      setLines(readVisibleLines(model));
    }
    function scheduleRefresh(): void {
      timer ??= setTimeout(refreshLines, REFRESH_INTERVAL_MS);
    }
    const subscriptions = [
      model.emulator.subscribeToChanges(scheduleRefresh),
      model.viewport.subscribeToChanges(scheduleRefresh),
    ];
    refreshLines();
    return () => {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [model]);

  return lines;
}

interface Props {
  model: TerminalModel;
  grid: Grid;
}

function VisibleLines({ model, grid }: Props): ReactNode {
  const lines = useVisibleLines(model);

  function performAction(
    { nativeEvent: { actionName } }: AccessibilityActionEvent,
    rowIndex: number,
  ): void {
    const { buffer } = model.viewport;
    if (actionName === 'selectOutput') {
      model.viewport.setSelection(findOutputRange(buffer, buffer.viewportY + rowIndex));
    } else {
      model.input.scrollBy(actionName === 'pageUp' ? -grid.rowCount : grid.rowCount, {
        rowIndex,
        columnIndex: 0,
      });
    }
  }

  return (
    <View role="log" aria-label="Terminal output" style={styles.layer}>
      {lines.map(({ text, rowIndex, rowCount }) => (
        <Text
          key={rowIndex}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event => performAction(event, rowIndex)}
          style={[
            styles.line,
            { top: grid.top + rowIndex * grid.cellHeight, height: rowCount * grid.cellHeight },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

/**
 * Lays invisible text over the canvas, so that VoiceOver can read the terminal line by line. Each
 * refresh is a React render, so it exists only while a screen reader is on.
 */
export function ScreenReaderText(props: Props): ReactNode {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isVisible = useIsVisible();
  return isScreenReaderEnabled && isVisible ? <VisibleLines {...props} /> : null;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { position: 'absolute', left: 0, right: 0, overflow: 'hidden', color: 'transparent' },
});
