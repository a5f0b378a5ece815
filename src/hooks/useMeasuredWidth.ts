import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** Returns a view's width, or the window's before the first layout, and the view's `onLayout`. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden tab measures 0, and must keep its layout.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }, []);
  return [width, handleLayout];
}
