import { useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, Text, type NativeScrollEvent } from 'react-native';
import { AppText } from '../ui';
import { createThemedStyles, radius, spacing } from '../../theme';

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

export function ResultOutput({ output, placeholder, isStreaming }: Props): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const isFollowing = useRef(isStreaming);
  const spans = useMemo(() => {
    // The pattern's group puts each matched word at an odd index.
    const parts = output.split(SEVERITY_WORD);
    return parts.length > MAX_COLORED_PART_COUNT
      ? output
      : parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} style={/^warn/i.test(part) ? styles.warning : styles.error}>
              {part}
            </Text>
          ),
        );
  }, [output, styles]);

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
      <AppText variant="monospace" color={output ? 'foreground' : 'foregroundTertiary'} selectable>
        {output ? spans : placeholder}
      </AppText>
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
