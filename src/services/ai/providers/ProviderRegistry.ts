import type { AiProvider } from '../../../types/ai';
import type { CoreServices } from '../../createCoreServices';
import type { RecordCollection } from '../../storage/RecordCollection';
import type { LlmClient, LlmEndpoint, LlmPrompt } from '../llm/types';
import { getOrigin } from './baseUrl';
import { canReuseApiKey, type ProviderForm } from './providerForm';

/** Fixed, so that every device edits the same record and the newest choice wins. */
const DEFAULT_CHOICE_ID = 'defaultAiProvider';

/** Holds none of the user's data, so a test needs no consent. */
const TEST_PROMPT: LlmPrompt = {
  systemPrompt: 'This is a connection test.',
  messages: [{ role: 'user', content: 'Reply with the word OK.' }],
};

export interface DefaultProviderChoice {
  id: string;
  providerId: string;
}

/** The user's AI providers, their API keys, and the consent to send data to each. */
export class ProviderRegistry {
  constructor(
    readonly records: RecordCollection<AiProvider>,
    readonly defaultChoices: RecordCollection<DefaultProviderChoice>,
    private readonly llm: LlmClient,
    private readonly services: Pick<CoreServices, 'platform' | 'storage'>,
  ) {}

  /** Falls back to the oldest provider if the chosen one was deleted. */
  findDefaultProvider(): AiProvider | undefined {
    const choice = this.defaultChoices.findRecord(DEFAULT_CHOICE_ID);
    return (choice && this.records.findRecord(choice.providerId)) ?? this.records.listRecords()[0];
  }

  setDefaultProvider(providerId: string): Promise<void> {
    return this.defaultChoices.saveRecord({ id: DEFAULT_CHOICE_ID, providerId });
  }

  /** Adds a provider, or replaces the one with `providerId`. The first one becomes the default. */
  async saveProvider(form: ProviderForm, providerId?: string): Promise<AiProvider> {
    const id = providerId ?? this.services.platform.crypto.randomUUID();
    const isFirstProvider = this.records.listRecords().length === 0;
    const { apiKey } = await this.resolveFormEndpoint(form, providerId);
    const provider: AiProvider = {
      id,
      kind: form.kind,
      label: form.label,
      baseUrl: form.baseUrl,
      model: form.model,
      apiKeyEnc: apiKey ? await this.services.storage.secrets.encryptSecret(apiKey) : null,
      consentedOrigin: this.records.findRecord(id)?.consentedOrigin ?? null,
    };
    await this.records.saveRecord(provider);
    if (isFirstProvider) {
      await this.setDefaultProvider(id);
    }
    return provider;
  }

  hasConsent(provider: AiProvider): boolean {
    return provider.consentedOrigin === getOrigin(provider.baseUrl);
  }

  /** Records consent for the origin that the user saw, even if sync has since changed the record. */
  async recordConsent(provider: AiProvider): Promise<void> {
    const storedProvider = this.records.findRecord(provider.id);
    if (storedProvider) {
      await this.records.saveRecord({
        ...storedProvider,
        consentedOrigin: getOrigin(provider.baseUrl),
      });
    }
  }

  async resolveEndpoint({ kind, baseUrl, apiKeyEnc }: AiProvider): Promise<LlmEndpoint> {
    const apiKey = apiKeyEnc ? await this.services.storage.secrets.decryptSecret(apiKeyEnc) : '';
    return { kind, baseUrl, apiKey };
  }

  async listModels(
    form: ProviderForm,
    providerId?: string,
    signal?: AbortSignal,
  ): Promise<string[]> {
    return this.llm.listModels(await this.resolveFormEndpoint(form, providerId), signal);
  }

  /** Requests a short completion, and resolves its duration in milliseconds. */
  async testProvider(
    form: ProviderForm,
    providerId?: string,
    signal?: AbortSignal,
  ): Promise<number> {
    const { clock } = this.services.platform;
    const endpoint = await this.resolveFormEndpoint(form, providerId);
    const startTime = clock.getMonotonicTime();
    await this.llm.streamCompletion({
      endpoint,
      model: form.model,
      prompt: TEST_PROMPT,
      signal,
      onToken: () => {},
    });
    return clock.getMonotonicTime() - startTime;
  }

  private async resolveFormEndpoint(form: ProviderForm, providerId?: string): Promise<LlmEndpoint> {
    const { kind, baseUrl, apiKey, keepsSavedKey } = form;
    const savedProvider = providerId ? this.records.findRecord(providerId) : undefined;
    if (savedProvider && apiKey === '' && keepsSavedKey && canReuseApiKey(savedProvider, baseUrl)) {
      return this.resolveEndpoint({ ...savedProvider, kind, baseUrl });
    }
    return { kind, baseUrl, apiKey };
  }
}
