import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useLayout } from '../../hooks/useLayout';
import { useUiStores } from '../../hooks/useUiStores';
import type { PortalStore } from '../../stores/portalStore';
import { createThemedStyles } from '../../theme';
import { DraggableSheet } from './DraggableSheet';
import { Overlay } from './Overlay';
import { Portal } from './Portal';
import { DockContext, SIDE_SHEET_WIDTH } from './Screen';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

function DockedSheet({ dock, children }: { dock: PortalStore; children: ReactNode }): ReactNode {
  const { shell } = useUiStores();
  const isVisible = useIsVisible();

  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    shell.setState(state => ({ dockedSheetCount: state.dockedSheetCount + 1 }));
    return () => shell.setState(state => ({ dockedSheetCount: state.dockedSheetCount - 1 }));
  }, [isVisible, shell]);

  return <Portal store={dock}>{children}</Portal>;
}

/**
 * A full-height panel, open while mounted: docked beside the screen's content in an expanded window,
 * over it in a medium one, and a bottom sheet in a compact one. `children` mount again when the
 * window crosses a breakpoint, so their state belongs in the component that renders the sheet.
 */
export function SideSheet({
  children,
  ...headerProps
}: SheetHeaderProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { breakpoint } = useLayout();
  const dock = useContext(DockContext);
  const { title, onClose } = headerProps;
  const content = (
    <>
      <SheetHeader {...headerProps} />
      {children}
    </>
  );

  if (breakpoint === 'compact') {
    return (
      <Overlay accessibilityLabel={title} onDismiss={onClose}>
        <DraggableSheet onClose={onClose}>{content}</DraggableSheet>
      </Overlay>
    );
  }
  if (breakpoint === 'expanded' && dock) {
    return (
      <DockedSheet dock={dock}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          {content}
        </View>
      </DockedSheet>
    );
  }
  return (
    <Overlay
      accessibilityLabel={title}
      onDismiss={onClose}
      entersFrom="right"
      style={styles.rightLayout}
    >
      <View
        style={[
          styles.panel,
          { paddingTop: insets.top, paddingRight: insets.right, paddingBottom: insets.bottom },
        ]}
      >
        {content}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  rightLayout: { alignItems: 'flex-end' },
  panel: {
    flex: 1,
    width: SIDE_SHEET_WIDTH,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
}));
