import { useStore } from 'zustand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import type { SortField, SortOrder } from '../../../services/files/fileSettings';
import { getNextOrder } from '../../../services/files/listing/entryOrder';

/** Returns the order, and a function that sorts by a field or reverses the current one. */
export function useSortOrder(): [SortOrder, (field: SortField) => void] {
  const { fileSettings } = useServices();
  const dialogs = useDialogs();
  const order = useStore(fileSettings.store);
  return [
    order,
    field => fileSettings.updateValues(getNextOrder(order, field)).catch(dialogs.showError),
  ];
}
