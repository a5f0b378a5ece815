import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { createThemedStyles, radius, spacing } from '../../theme';
import { IconButton } from '../ui';
import { HighlightedCode } from './HighlightedCode';
import { splitIntoBlocks } from './splitIntoBlocks';

interface Props {
  code: string;
  language: string;
  canCopy?: boolean;
  isDestructive?: boolean;
}

/** Highlighted code in a box. Long lines wrap, so that no part is hidden beyond the edge. */
export function CodeBlock({ code, language, canCopy, isDestructive }: Props): ReactNode {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <View style={styles.box}>
      <View style={[styles.code, canCopy && styles.codeBesideButton]}>
        {splitIntoBlocks(code).map((block, index) => (
          <HighlightedCode
            key={index}
            code={block}
            // A later block may start inside a string, where highlighting would mislead.
            language={index === 0 ? language : 'text'}
            isDestructive={isDestructive}
            selectable
          />
        ))}
      </View>
      {canCopy && (
        <IconButton icon={Copy} accessibilityLabel="Copy code" onPress={() => copyText(code)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  code: { flex: 1, padding: spacing.md },
  codeBesideButton: { paddingRight: 0 },
}));
