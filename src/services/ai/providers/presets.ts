import type { ProviderKind } from '../../../types/ai';

export interface ProviderPreset {
  name: string;
  kind: ProviderKind;
  /** Empty where only the user knows the address. */
  baseUrl: string;
  exampleBaseUrl: string;
  hint: string;
}

export const PROVIDER_PRESETS = {
  openai: {
    name: 'OpenAI',
    kind: 'openai',
    baseUrl: 'https://api.openai.com/v1',
    exampleBaseUrl: 'https://api.openai.com/v1',
    hint: 'Create an API key at platform.openai.com.',
  },
  anthropic: {
    name: 'Anthropic',
    kind: 'anthropic',
    baseUrl: 'https://api.anthropic.com/v1',
    exampleBaseUrl: 'https://api.anthropic.com/v1',
    hint: 'Create an API key at platform.claude.com.',
  },
  ollama: {
    name: 'Ollama',
    kind: 'compatible',
    baseUrl: '',
    exampleBaseUrl: 'http://my-server.local:11434',
    hint: 'Start Ollama with OLLAMA_HOST=0.0.0.0, so that this device can reach it. Long output needs a context of 8,000 tokens or more.',
  },
  lmStudio: {
    name: 'LM Studio',
    kind: 'compatible',
    baseUrl: '',
    exampleBaseUrl: 'http://my-mac.local:1234',
    hint: 'Start LM Studio’s server, and turn on “Serve on Local Network”.',
  },
  vllm: {
    name: 'vLLM',
    kind: 'compatible',
    baseUrl: '',
    exampleBaseUrl: 'http://my-server.local:8000',
    hint: 'You need an API key only if vLLM was started with --api-key.',
  },
  llamaCpp: {
    name: 'llama.cpp',
    kind: 'compatible',
    baseUrl: '',
    exampleBaseUrl: 'http://my-server.local:8080',
    hint: 'Start llama-server with --host 0.0.0.0, so that this device can reach it.',
  },
  compatible: {
    name: 'Other',
    kind: 'compatible',
    baseUrl: '',
    exampleBaseUrl: 'https://llm.example.com/v1',
    hint: 'Any server or gateway with an OpenAI-compatible API.',
  },
} satisfies Record<string, ProviderPreset>;
