import { createContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useLayout } from '../../hooks/useLayout';
import { createPortalStore, findTopEntry, type PortalStore } from '../../stores/portalStore';
import { createThemedStyles, READABLE_WIDTH, spacing } from '../../theme';
import { FormScrollView, type FormScrollViewProps } from './FormScrollView';
import { PortalLayers } from './PortalLayers';
import { Fill } from './Row';

export const SIDE_SHEET_WIDTH = 420;

/** Where a SideSheet docks. */
export const DockContext = createContext<PortalStore | null>(null);

interface Props {
  titleBar: ReactNode;
  children: ReactNode;
}

/** The frame of a screen or a pane. It keeps its content inside the safe area. */
export function Screen({ titleBar, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [dock] = useState(createPortalStore);
  const hasDockedSheet = useStore(dock, state => findTopEntry(state) !== undefined);
  return (
    <DockContext value={dock}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        {titleBar}
        <View style={styles.body}>
          <Fill style={{ marginBottom: insets.bottom }}>{children}</Fill>
          <View style={hasDockedSheet && styles.dock}>
            <PortalLayers store={dock} />
          </View>
        </View>
      </View>
    </DockContext>
  );
}

/** A column of sections, centred at a readable width. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: FormScrollViewProps): ReactNode {
  const styles = useStyles();
  const { screenMargin } = useLayout();
  return (
    <FormScrollView
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        styles.column,
        { paddingHorizontal: screenMargin },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  body: { flex: 1, flexDirection: 'row' },
  dock: { width: SIDE_SHEET_WIDTH },
  column: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
}));
