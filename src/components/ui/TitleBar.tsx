import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Separator } from './Separator';

export const TITLE_BAR_HEIGHT = 60;

interface Props {
  /** A string is drawn as the screen's heading. */
  title: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A second row, above the separator. */
  children?: ReactNode;
}

export function TitleBar({ title, leading, trailing, children }: Props): ReactNode {
  const { isCompact } = useLayout();
  // A spacer widens the narrower side, which centres the title. It shrinks for a long title.
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View>
      <View style={[styles.bar, isCompact && styles.compactBar]}>
        <View
          style={styles.buttons}
          onLayout={event => setLeadingWidth(event.nativeEvent.layout.width)}
        >
          {leading}
        </View>
        <View style={styles.middle}>
          <View style={[styles.spacer, { width: Math.max(0, trailingWidth - leadingWidth) }]} />
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <AppText role="heading" variant="title" numberOfLines={1}>
                {title}
              </AppText>
            ) : (
              title
            )}
          </View>
          <View style={[styles.spacer, { width: Math.max(0, leadingWidth - trailingWidth) }]} />
        </View>
        <View
          style={styles.buttons}
          onLayout={event => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
      {children}
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TITLE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  compactBar: { minHeight: 48, paddingHorizontal: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  middle: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  spacer: { flexShrink: 1 },
  title: { maxWidth: '100%' },
});
