import { useId, useLayoutEffect, type ReactNode } from 'react';
import { useIsVisible } from '../../hooks/useIsVisible';
import type { PortalStore } from '../../stores/portalStore';

interface Props {
  store: PortalStore;
  children: ReactNode;
}

/** Hands `children` to the host that renders `store`. They see the host's contexts, not the caller's. */
export function Portal({ store, children }: Props): ReactNode {
  const id = useId();
  const isVisible = useIsVisible();

  // A layout effect updates the host before the next paint, which controlled text fields need.
  useLayoutEffect(() => {
    store.getState().setEntry({ id, node: children, isVisible });
  }, [children, id, isVisible, store]);

  useLayoutEffect(() => () => store.getState().removeEntry(id), [id, store]);

  return null;
}
