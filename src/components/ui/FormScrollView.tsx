import { useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

/** Leaves space for the field's error or hint. */
const FIELD_MARGIN = 40;

export type FormScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onScroll'>;

/** Keeps its focused field in view when the keyboard shrinks it, and lets a first tap reach a button. */
export function FormScrollView(scrollProps: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  function revealFocusedField(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height;
    const scrollElement = scrollRef.current?.getNativeScrollRef();
    // react-native-web lacks `currentlyFocusedInput`.
    const field = TextInput.State.currentlyFocusedInput?.();
    if (!scrollElement || !field) {
      return;
    }
    // The callback does not run for a field outside this scroll view.
    field.measureLayout(scrollElement, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_MARGIN - visibleHeight);
      if (scrollOffset.current < minOffset) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      {...scrollProps}
    />
  );
}
