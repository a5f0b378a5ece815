import type { AppServices } from '../../src/services/createAppServices';

export async function seedProvider({ aiProviders }: AppServices, baseUrl: string): Promise<void> {
  await aiProviders.records.saveRecord({
    id: 'demo-provider',
    kind: 'compatible',
    label: 'Scripted demo',
    baseUrl,
    model: 'aimock',
    apiKeyEnc: null,
    consentedOrigin: null,
  });
}
