import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Overlay } from '../components/ui/Overlay';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { useUiStores } from '../hooks/useUiStores';
import type { AppLocation } from './appLocation';
import { NavigationPane } from './NavigationPane';
import { NavigationRail } from './NavigationRail';

/** The pane where it fits, else the rail, and in a compact window only the drawer. */
export function AdaptiveNavigation({ location }: { location: AppLocation }): ReactNode {
  const { appearanceSettings } = useServices();
  const { shell, dialogs } = useUiStores();
  const { breakpoint, isCompact } = useLayout();
  const { isDrawerOpen, dockedSheetCount } = useStore(shell);
  const isPaneCollapsed = useStore(appearanceSettings.store, settings => settings.isPaneCollapsed);
  const canShowPane = breakpoint === 'expanded' && dockedSheetCount === 0;

  function setPaneCollapsed(isCollapsed: boolean): void {
    appearanceSettings.updateValues({ isPaneCollapsed: isCollapsed }).catch(dialogs.showError);
  }

  const openDrawer = (): void => shell.setState({ isDrawerOpen: true });
  const closeDrawer = (): void => shell.setState({ isDrawerOpen: false });

  if (canShowPane && !isPaneCollapsed) {
    return <NavigationPane location={location} onCollapse={() => setPaneCollapsed(true)} />;
  }
  return (
    <>
      {!isCompact && (
        <NavigationRail
          location={location}
          onExpand={canShowPane ? () => setPaneCollapsed(false) : openDrawer}
        />
      )}
      {isDrawerOpen && (
        <Overlay accessibilityLabel="Menu" onDismiss={closeDrawer} entersFrom="left">
          <NavigationPane location={location} onCollapse={closeDrawer} />
        </Overlay>
      )}
    </>
  );
}
