import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import type { AiProvider } from '../../../types/ai';

/** Returns a function that deletes a provider after the user has confirmed it. */
export function useDeleteProvider(onDeleted?: () => void): (provider: AiProvider) => Promise<void> {
  const { aiProviders } = useServices();
  const dialogs = useDialogs();
  const [deleteProvider] = useAsyncAction(async (provider: AiProvider) => {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete ${provider.label}?`,
      message: 'Its address and API key are removed from Rackside. Past conversations are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await aiProviders.records.deleteRecord(provider.id);
      onDeleted?.();
    }
  });
  return deleteProvider;
}
