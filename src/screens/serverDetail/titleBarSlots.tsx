import { createContext, type ReactNode } from 'react';
import { Portal } from '../../components/ui/Portal';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { MenuItem } from '../../stores/Dialogs';
import { createPortalStore, type PortalStore } from '../../stores/portalStore';
import { ServerMenuButton } from './ServerMenuButton';

/** The parts of the server's title bar that the active tab fills. */
interface TitleBarSlots {
  actions: PortalStore;
  replacement: PortalStore;
}

export const TitleBarSlotsContext = createContext<TitleBarSlots | null>(null);

export function createTitleBarSlots(): TitleBarSlots {
  return { actions: createPortalStore(), replacement: createPortalStore() };
}

export function useTitleBarSlots(): TitleBarSlots {
  return useRequiredContext(TitleBarSlotsContext, 'TitleBarSlotsContext');
}

interface ActionsProps {
  serverId: string;
  /** Listed first in the server's menu. */
  menuItems?: MenuItem[];
  /** Icon buttons, shown before the menu button. */
  children?: ReactNode;
}

/** Adds a tab's own buttons and menu items to the title bar while that tab is visible. */
export function ServerTitleActions({ serverId, menuItems, children }: ActionsProps): ReactNode {
  return (
    <Portal store={useTitleBarSlots().actions}>
      {children}
      <ServerMenuButton serverId={serverId} tabItems={menuItems} />
    </Portal>
  );
}

/** Replaces the whole title bar while the tab is visible, as the editor does on a phone. */
export function ServerTitleBarReplacement({ children }: { children: ReactNode }): ReactNode {
  return <Portal store={useTitleBarSlots().replacement}>{children}</Portal>;
}
