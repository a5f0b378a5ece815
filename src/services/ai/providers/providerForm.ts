import { z } from 'zod';
import { providerKindSchema, type AiProvider, type ProviderKind } from '../../../types/ai';
import { formatBaseUrl, getOrigin, parseBaseUrl } from './baseUrl';
import { PROVIDER_PRESETS, type ProviderPreset } from './presets';

const MAX_LABEL_LENGTH = 60;
/** What an HTTP header can carry. */
const API_KEY_PATTERN = /^[\x21-\x7e]*$/;

export interface ProviderForm {
  kind: ProviderKind;
  label: string;
  baseUrl: string;
  model: string;
  /** A newly typed key. The saved one is never put in the form. */
  apiKey: string;
  /** Whether an empty `apiKey` stands for the saved key. */
  keepsSavedKey: boolean;
}

/** A saved key is sent only to the origin for which the user entered it. */
export function canReuseApiKey(provider: AiProvider | undefined, baseUrl: string): boolean {
  return provider !== undefined && getOrigin(provider.baseUrl) === getOrigin(baseUrl);
}

function findBaseUrlProblem(text: string): string | null {
  const baseUrl = parseBaseUrl(text);
  if (!baseUrl) {
    return text.includes('@')
      ? 'Leave the user name and password out of the address, and use the API key field.'
      : 'Enter an address such as https://llm.example.com or http://192.168.1.20:11434.';
  }
  return baseUrl.isBlockedByIos
    ? 'iOS blocks plain HTTP to this host. Use https://, or the server’s private IP address, .local name or short name.'
    : null;
}

function findApiKeyProblem(form: ProviderForm, savedProvider?: AiProvider): string | null {
  if (form.apiKey !== '') {
    return API_KEY_PATTERN.test(form.apiKey)
      ? null
      : 'An API key has no spaces or special characters. Paste it again.';
  }
  if (form.keepsSavedKey) {
    return canReuseApiKey(savedProvider, form.baseUrl)
      ? null
      : 'The address has changed, so enter the API key again.';
  }
  return form.kind === 'compatible' ? null : 'Enter your API key.';
}

function findLabelProblem(label: string): string | null {
  if (label === '') {
    return 'Enter a name.';
  }
  return label.length > MAX_LABEL_LENGTH ? `Use at most ${MAX_LABEL_LENGTH} characters.` : null;
}

export function createProviderForm(provider?: AiProvider): ProviderForm {
  const { kind, name, baseUrl } = PROVIDER_PRESETS.openai;
  return {
    kind: provider?.kind ?? kind,
    label: provider?.label ?? name,
    baseUrl: provider?.baseUrl ?? baseUrl,
    model: provider?.model ?? '',
    apiKey: '',
    keepsSavedKey: Boolean(provider?.apiKeyEnc),
  };
}

/** Keeps what the user typed, unless `nextPreset` would send the key to another address. */
export function applyPreset(
  form: ProviderForm,
  previousPreset: ProviderPreset,
  nextPreset: ProviderPreset,
): ProviderForm {
  const label = form.label === previousPreset.name ? nextPreset.name : form.label;
  if (nextPreset.kind === form.kind) {
    return { ...form, label };
  }
  return {
    ...form,
    label,
    kind: nextPreset.kind,
    baseUrl: nextPreset.baseUrl,
    model: '',
    apiKey: '',
  };
}

/** Removes what a paste adds, and completes the base URL. */
export function normalizeProviderForm(form: ProviderForm): ProviderForm {
  const baseUrl = parseBaseUrl(form.baseUrl);
  return {
    ...form,
    label: form.label.trim(),
    baseUrl: baseUrl ? formatBaseUrl(baseUrl, form.kind) : form.baseUrl,
    model: form.model.trim(),
    apiKey: form.apiKey.trim().replace(/^Bearer\s+/i, ''),
  };
}

export function createProviderFormSchema(
  savedProvider?: AiProvider,
): z.ZodType<ProviderForm, ProviderForm> {
  return z
    .object({
      kind: providerKindSchema,
      label: z.string(),
      baseUrl: z.string(),
      model: z.string(),
      apiKey: z.string(),
      keepsSavedKey: z.boolean(),
    })
    .overwrite(normalizeProviderForm)
    .superRefine((form, context) => {
      const problems = {
        label: findLabelProblem(form.label),
        baseUrl: findBaseUrlProblem(form.baseUrl),
        apiKey: findApiKeyProblem(form, savedProvider),
        model: form.model === '' ? 'Choose a model, or type its name.' : null,
      };
      for (const [fieldName, message] of Object.entries(problems)) {
        if (message) {
          context.addIssue({ code: 'custom', path: [fieldName], message });
        }
      }
    });
}
