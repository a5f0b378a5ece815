import { createContext } from 'react';
import type { UiStores } from '../stores/createUiStores';
import { useRequiredContext } from './useRequiredContext';

export const UiStoresContext = createContext<UiStores | null>(null);

export function useUiStores(): UiStores {
  return useRequiredContext(UiStoresContext, 'UiStoresContext');
}
