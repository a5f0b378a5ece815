import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import MessageSquareCode from 'lucide-react-native/icons/message-square-code';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { EditorPageClient } from '../../services/editor/EditorPageClient';
import { createThemedStyles, spacing } from '../../theme';
import type { EditorCommandName } from '../../types/editorProtocol';
import { KeyButton, Row } from '../ui';

/** Characters that the iOS keyboard keeps on its second and third page, most needed first. */
const SYMBOLS = [...'{};/$-=:"\'#_|[]()<>&*\\~`'];

interface Props {
  page: EditorPageClient;
  /** Pins Undo and Redo to the end of the bar. */
  hasHistoryKeys?: boolean;
}

export function EditorKeyBar({ page, hasHistoryKeys = true }: Props): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices().platform;

  function runCommand(name: EditorCommandName): void {
    haptics.playFeedback('keyPress');
    page.runCommand(name);
  }

  function insertSymbol(symbol: string): void {
    haptics.playFeedback('keyPress');
    page.insertText(symbol);
  }

  return (
    <Row role="toolbar" aria-label="Editor keys" gap={spacing.xs} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.keys}
      >
        <KeyButton label="Tab" onPress={() => runCommand('indent')} />
        {SYMBOLS.map(symbol => (
          <KeyButton key={symbol} label={symbol} onPress={() => insertSymbol(symbol)} />
        ))}
        <KeyButton label="Move left" icon={ArrowLeft} onPress={() => runCommand('moveLeft')} />
        <KeyButton label="Move right" icon={ArrowRight} onPress={() => runCommand('moveRight')} />
        <KeyButton
          label="Outdent"
          icon={ListIndentDecrease}
          onPress={() => runCommand('outdent')}
        />
        <KeyButton
          label="Comment or uncomment"
          icon={MessageSquareCode}
          onPress={() => runCommand('toggleComment')}
        />
        <KeyButton label="Hide keyboard" icon={KeyboardOff} onPress={() => runCommand('blur')} />
      </ScrollView>
      {hasHistoryKeys && (
        <>
          <KeyButton label="Undo" icon={Undo2} onPress={() => runCommand('undo')} />
          <KeyButton label="Redo" icon={Redo2} onPress={() => runCommand('redo')} />
        </>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { padding: spacing.xs, backgroundColor: colors.navigationBackground },
  keys: { gap: spacing.xs },
}));
