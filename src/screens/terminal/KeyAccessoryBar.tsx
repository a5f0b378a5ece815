import Braces from 'lucide-react-native/icons/braces';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button, IconButton, KeyButton, Row } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useServices } from '../../hooks/useServices';
import {
  KEY_REPEAT_DELAY_MS,
  type StickyModifier,
  type TerminalKeyboard,
} from '../../services/terminal/input/TerminalKeyboard';
import { createThemedStyles, spacing } from '../../theme';
import {
  ARROW_KEYS,
  COMMON_SYMBOL_KEYS,
  LEADING_KEYS,
  OVERFLOW_KEYS,
  type AccessoryKey,
} from './accessoryKeys';
import type { PanelName } from './TerminalPanel';

/** From this width, the twelve main keys fit beside buttons with labels. */
const LABELED_BUTTONS_MIN_WIDTH = 900;

const MODIFIER_VARIANTS = { off: 'secondary', once: 'tinted', locked: 'primary' } as const;

interface ModifierKeyProps {
  label: string;
  modifier: StickyModifier;
  keyboard: TerminalKeyboard;
  onShowKeyboard(): void;
}

function ModifierKey({ label, modifier, keyboard, onShowKeyboard }: ModifierKeyProps): ReactNode {
  const { haptics } = useServices().platform;
  const state = useStore(keyboard.store, modifiers => modifiers[modifier]);
  return (
    <KeyButton
      label={label}
      aria-label={state === 'locked' ? `${label}, locked` : label}
      aria-selected={state !== 'off'}
      accessibilityHint="Applies to the next key. Press twice to lock."
      variant={MODIFIER_VARIANTS[state]}
      onPress={() => {
        haptics.playFeedback('keyPress');
        keyboard.cycleModifier(modifier);
        onShowKeyboard();
      }}
    />
  );
}

interface Props {
  keyboard: TerminalKeyboard;
  onShowKeyboard(): void;
  onPaste(): void;
  onTogglePanel(panelName: PanelName): void;
}

/** The keys that the software keyboard lacks. They scroll, and the buttons after them stay pinned. */
export function KeyAccessoryBar({
  keyboard,
  onShowKeyboard,
  onPaste,
  onTogglePanel,
}: Props): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices().platform;
  const { isCompact } = useLayout();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [width, handleLayout] = useMeasuredWidth();
  const altKey = (
    <ModifierKey label="Alt" modifier="alt" keyboard={keyboard} onShowKeyboard={onShowKeyboard} />
  );

  function renderKey({ label, icon, key, isRepeating }: AccessoryKey): ReactNode {
    function pressKey(): void {
      haptics.playFeedback('keyPress');
      keyboard.pressKey(key);
    }
    function holdKey(): void {
      haptics.playFeedback('keyPress');
      keyboard.holdKey(key);
    }
    return (
      <KeyButton
        key={label}
        label={label}
        icon={icon}
        delayLongPress={KEY_REPEAT_DELAY_MS}
        onPress={pressKey}
        onLongPress={isRepeating ? holdKey : undefined}
        onPressOut={() => keyboard.stopRepeat()}
      />
    );
  }

  // The bar's background continues under the home indicator.
  const insetStyle = {
    marginBottom: -bottomInset,
    paddingBottom: Math.max(bottomInset, spacing.sm),
  };
  return (
    <Row
      role="toolbar"
      gap={isCompact ? spacing.xs : spacing.sm}
      onLayout={handleLayout}
      style={[styles.bar, isCompact && styles.compactBar, insetStyle]}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={isCompact ? styles.compactKeys : styles.keys}
      >
        {LEADING_KEYS.map(renderKey)}
        <ModifierKey
          label="Ctrl"
          modifier="control"
          keyboard={keyboard}
          onShowKeyboard={onShowKeyboard}
        />
        {!isCompact && altKey}
        {ARROW_KEYS.map(renderKey)}
        {isCompact && altKey}
        {COMMON_SYMBOL_KEYS.map(renderKey)}
        <KeyButton label="Paste clipboard" icon={ClipboardPaste} onPress={onPaste} />
        {OVERFLOW_KEYS.map(renderKey)}
      </ScrollView>
      {width >= LABELED_BUTTONS_MIN_WIDTH ? (
        <>
          <Button label="Run snippet" icon={Braces} onPress={() => onTogglePanel('snippets')} />
          <Button
            label="Ask AI"
            icon={Sparkles}
            variant="tinted"
            onPress={() => onTogglePanel('askAi')}
          />
        </>
      ) : (
        <>
          {!isCompact && (
            <IconButton
              accessibilityLabel="Run snippet"
              icon={Braces}
              variant="secondary"
              onPress={() => onTogglePanel('snippets')}
            />
          )}
          <IconButton
            accessibilityLabel="Ask AI"
            icon={Sparkles}
            variant="tinted"
            onPress={() => onTogglePanel('askAi')}
          />
        </>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  compactBar: { paddingHorizontal: spacing.xs },
  keys: { gap: spacing.sm },
  compactKeys: { gap: spacing.xs },
}));
