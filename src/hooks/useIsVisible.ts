import { createContext, useContext } from 'react';

export const VisibilityContext = createContext(true);

/** False while the component is mounted but hidden by another screen, another tab or the lock. */
export function useIsVisible(): boolean {
  return useContext(VisibilityContext);
}
