import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, radius, spacing } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

interface Props extends SheetHeaderProps {
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no scroll view, for children that bring their own list. */
  hasOwnList?: boolean;
  /** Ignores taps on the backdrop, so that a stray tap cannot lose typed text. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** A modal task: at the bottom of a compact window, and centred in a wider one. Open while mounted. */
export function Sheet({
  footer,
  hasOwnList,
  hasUnsavedInput,
  children,
  ...headerProps
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const shapeStyle = isCompact
    ? [styles.bottomSheet, { paddingBottom: insets.bottom }]
    : styles.centeredSheet;
  return (
    <Overlay
      accessibilityLabel={headerProps.title}
      onDismiss={hasUnsavedInput ? undefined : headerProps.onClose}
      entersFrom="bottom"
      style={[
        isCompact ? styles.bottomLayout : styles.centeredLayout,
        { paddingTop: insets.top + spacing.md },
      ]}
    >
      <View style={[styles.sheet, shapeStyle, hasOwnList && styles.fullHeight]}>
        <SheetHeader {...headerProps} />
        {hasOwnList ? (
          children
        ) : (
          <FormScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            {children}
          </FormScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  bottomLayout: { justifyContent: 'flex-end' },
  centeredLayout: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  bottomSheet: {
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  centeredSheet: { width: 540, borderRadius: radius.pill },
  fullHeight: { height: 680 },
  content: { gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
}));
