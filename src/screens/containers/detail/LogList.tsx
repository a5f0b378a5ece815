import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { Button, Fill } from '../../../components/ui';
import type { LogLine } from '../../../services/containers/logs/logLine';
import { spacing } from '../../../theme';
import { LogRow } from './LogRow';

/** Within about one line of the end, the list still counts as being at the end. */
const END_THRESHOLD_PT = 24;
/** About one screen of lines. */
const RENDER_BATCH_SIZE = 30;
/** In list heights. A fast log replaces every rendered row at each update, so this stays small. */
const RENDER_WINDOW_SIZES = { atEnd: 2, scrolledUp: 9 };

interface Props {
  /** Oldest first. */
  lines: LogLine[];
  query: string;
  /** Shown below the newest line. */
  status: ReactElement;
}

/**
 * The list is inverted, so at offset 0 it shows new lines without scrolling. Once the user scrolls
 * up, it keeps the lines of that moment, so that none moves or is evicted while it is being read.
 */
export function LogList({ lines, query, status }: Props): ReactNode {
  const list = useRef<FlatList<LogLine>>(null);
  const [frozenLines, setFrozenLines] = useState<LogLine[] | null>(null);
  const shownLines = frozenLines ?? lines;
  const newestFirstLines = useMemo(() => [...shownLines].reverse(), [shownLines]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setFrozenLines(nativeEvent.contentOffset.y > END_THRESHOLD_PT ? shownLines : null);
  }

  function scrollToEnd(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setFrozenLines(null);
  }

  return (
    <Fill>
      <FlatList
        ref={list}
        aria-label="Log lines"
        inverted
        data={newestFirstLines}
        keyExtractor={line => String(line.id)}
        renderItem={({ item, index }) => (
          <LogRow
            line={item}
            previousTimestamp={newestFirstLines[index + 1]?.timestamp ?? null}
            query={query}
          />
        )}
        ListHeaderComponent={status}
        initialNumToRender={RENDER_BATCH_SIZE}
        maxToRenderPerBatch={RENDER_BATCH_SIZE}
        windowSize={frozenLines ? RENDER_WINDOW_SIZES.scrolledUp : RENDER_WINDOW_SIZES.atEnd}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {frozenLines && (
        <Button
          label={frozenLines.at(-1) === lines.at(-1) ? 'Latest lines' : 'New lines'}
          icon={ArrowDown}
          variant={frozenLines.at(-1) === lines.at(-1) ? 'secondary' : 'primary'}
          isCompact
          onPress={scrollToEnd}
          style={styles.endButton}
        />
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  // The end of an inverted list is its top, where a short log belongs.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: spacing.sm },
  endButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
