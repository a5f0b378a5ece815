import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { IconButton } from '../../components/ui';
import { useOfferLink } from '../../components/useOfferLink';
import { useServices } from '../../hooks/useServices';
import type { TerminalModel } from '../../services/terminal/createTerminalModel';
import type { Grid, Point } from '../../services/terminal/display/grid';
import type { TerminalSession } from '../../services/terminal/TerminalSession';
import { spacing } from '../../theme';
import type { TerminalAppearance } from '../../types/terminalTheme';
import { TerminalCanvas } from './rendering/TerminalCanvas';
import { ScreenReaderText } from './ScreenReaderText';
import { SelectionMenu } from './SelectionMenu';
import type { TouchListener } from './touch/createGestureConfigs';
import { useTerminalGestures } from './touch/useTerminalGestures';
import type { TerminalFocus } from './useTerminalFocus';

function JumpToEndButton({ model }: { model: TerminalModel }): ReactNode {
  const isAtEnd = useStore(model.viewport.store, state => state.isAtEnd);
  const isInCopyMode = useStore(model.tmuxScrollback.store, state => state.isInCopyMode);
  if (isAtEnd && !isInCopyMode) {
    return null;
  }
  return (
    <View style={styles.jumpButton}>
      <IconButton
        icon={ArrowDownToLine}
        variant="secondary"
        accessibilityLabel="Jump to end"
        onPress={() => model.input.scrollToEnd()}
      />
    </View>
  );
}

interface Props {
  session: TerminalSession;
  grid: Grid;
  appearance: TerminalAppearance;
  focus: TerminalFocus;
  onExplain(text: string): void;
}

/** The drawn terminal, and everything that a touch on it does. */
export function TerminalSurface({ session, grid, appearance, focus, onExplain }: Props): ReactNode {
  const { model } = session;
  const { isFocused, setFocusRequested } = focus;
  const { haptics } = useServices().platform;
  const offerLink = useOfferLink('The server printed this address. Check it before you use it.');
  const isRunning = useStore(session.store, state => state.status === 'running');
  const hasSelection = useStore(model.viewport.store, state => state.hasSelection);
  const [isSelecting, setIsSelecting] = useState(false);
  const [blankPressPoint, setBlankPressPoint] = useState<Point | null>(null);

  const touchListener = useMemo(
    (): TouchListener => ({
      onTap: () => {
        setBlankPressPoint(null);
        setFocusRequested(true);
      },
      onUrlTap: offerLink,
      onSelectionStart: () => {
        haptics.playFeedback('selection');
        setIsSelecting(true);
      },
      onSelectionEnd: ({ x, y }) => {
        setIsSelecting(false);
        setBlankPressPoint(model.viewport.getSelection() ? null : { x, y });
      },
    }),
    [haptics, model, offerLink, setFocusRequested],
  );
  const gesture = useTerminalGestures(model, grid, touchListener);

  useEffect(() => model.input.subscribeToScrollResets(() => setBlankPressPoint(null)), [model]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <TerminalCanvas
            source={model}
            grid={grid}
            appearance={appearance}
            isFocused={isFocused && isRunning}
          />
          <ScreenReaderText model={model} grid={grid} />
        </View>
      </GestureDetector>
      <JumpToEndButton model={model} />
      {(hasSelection || blankPressPoint) && !isSelecting && (
        <SelectionMenu
          session={session}
          grid={grid}
          pressPoint={blankPressPoint}
          hasSelection={hasSelection}
          onExplain={onExplain}
          onDismiss={() => setBlankPressPoint(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
