import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDialogs } from '../../hooks/useDialogs';
import { useHasOpenOverlay } from '../../hooks/useHasOpenOverlay';
import { useUiStores } from '../../hooks/useUiStores';
import { Fill } from '../ui';
import { PortalLayers } from '../ui/PortalLayers';
import { ChoiceDialog } from './ChoiceDialog';
import { MenuDialog } from './MenuDialog';
import { TextDialog } from './TextDialog';
import { ToastView } from './ToastView';

function CurrentDialog(): ReactNode {
  const dialogs = useDialogs();
  const dialog = useStore(dialogs.store, state => state.queue.at(0));
  if (!dialog) {
    return null;
  }
  const closeDialog = (): void => dialogs.closeDialog(dialog.id);
  switch (dialog.kind) {
    case 'menu':
      return <MenuDialog key={dialog.id} request={dialog.request} onClose={closeDialog} />;
    case 'text':
      return <TextDialog key={dialog.id} request={dialog.request} onClose={closeDialog} />;
    case 'choice':
      return (
        <ChoiceDialog
          key={dialog.id}
          request={dialog.request}
          onChoose={value => {
            closeDialog();
            dialog.resolveChoice(value);
          }}
        />
      );
  }
}

/** Draws sheets, dialogs and the toast over `children`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { dialogs, overlays } = useUiStores();
  const toast = useStore(dialogs.store, state => state.toast);
  const hasOpenOverlay = useHasOpenOverlay();
  return (
    <Fill>
      <Fill collapsable={false} aria-hidden={hasOpenOverlay}>
        {children}
      </Fill>
      <CurrentDialog />
      <PortalLayers store={overlays} />
      {toast && <ToastView toast={toast} onExpire={dialogs.hideToast} />}
    </Fill>
  );
}
