import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const RestartContext = createContext<(() => void) | null>(null);

/** Returns a function that disposes every service and starts the app again from storage. */
export function useRestartApp(): () => void {
  return useRequiredContext(RestartContext, 'RestartContext');
}
