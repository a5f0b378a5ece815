import { randomUUID } from 'node:crypto';
import type { AiProvider } from '../../src/types/ai';

/** A provider without an API key, to which the user has already agreed to send data. */
export function buildProvider(baseUrl: string, overrides: Partial<AiProvider> = {}): AiProvider {
  return {
    id: randomUUID(),
    kind: 'compatible',
    label: 'Test AI',
    baseUrl,
    model: 'test-model',
    apiKeyEnc: null,
    consentedOrigin: new URL(baseUrl).origin,
    ...overrides,
  };
}
