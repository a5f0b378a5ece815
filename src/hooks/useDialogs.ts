import type { Dialogs } from '../stores/Dialogs';
import { useUiStores } from './useUiStores';

export function useDialogs(): Dialogs {
  return useUiStores().dialogs;
}
