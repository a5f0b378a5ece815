import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, Text, type NativeScrollEvent } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText } from '../ui';
import { splitIntoBlocks } from './splitIntoBlocks';

const SEVERITY_WORD = /\b(error|fatal|failed|failure|denied|emerg|crit|warn|warning)\b/i;
/** More nested Text nodes would delay each update of a streaming output. */
const MAX_COLORED_PART_COUNT = 400;
/** Within this distance from the end, in points, the view keeps following new output. */
const FOLLOW_THRESHOLD = 40;

interface Props {
  output: string;
  placeholder: string;
  isStreaming: boolean;
}

const OutputBlock = memo(function OutputBlockView({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const parts = text.split(SEVERITY_WORD);
  // The pattern's group puts each matched word at an odd index.
  const renderPart = (part: string, index: number): ReactNode =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={/^warn/i.test(part) ? styles.warning : styles.error}>
        {part}
      </Text>
    );
  return (
    <AppText variant="monospace" selectable>
      {parts.length > MAX_COLORED_PART_COUNT ? text : parts.map(renderPart)}
    </AppText>
  );
});

export function ResultOutput({ output, placeholder, isStreaming }: Props): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const isFollowing = useRef(isStreaming);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    isFollowing.current =
      contentSize.height - layoutMeasurement.height - contentOffset.y < FOLLOW_THRESHOLD;
  }

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={event => handleScroll(event.nativeEvent)}
      onContentSizeChange={() =>
        isFollowing.current && scrollView.current?.scrollToEnd({ animated: false })
      }
      style={styles.box}
      contentContainerStyle={styles.content}
    >
      {output ? (
        splitIntoBlocks(output).map((text, index) => <OutputBlock key={index} text={text} />)
      ) : (
        <AppText variant="monospace" color="foregroundTertiary">
          {placeholder}
        </AppText>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  content: { padding: spacing.md },
  warning: { color: colors.statusWarning },
  error: { color: colors.statusError },
}));
