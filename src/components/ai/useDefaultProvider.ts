import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { AiProvider } from '../../types/ai';

export function useDefaultProvider(): AiProvider | undefined {
  const { aiProviders } = useServices();
  // A change to either collection can change the result.
  useRecords(aiProviders.records);
  useRecords(aiProviders.defaultChoices);
  return aiProviders.findDefaultProvider();
}
