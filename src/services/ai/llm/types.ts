import type { ProviderKind } from '../../../types/ai';

export interface LlmEndpoint {
  kind: ProviderKind;
  baseUrl: string;
  /** Empty for a server that needs no key. */
  apiKey: string;
}

export interface LlmMessage {
  role: 'user' | 'assistant';
  content: string;
}

export interface LlmPrompt {
  systemPrompt: string;
  messages: LlmMessage[];
}

export interface CompletionRequest {
  endpoint: LlmEndpoint;
  model: string;
  prompt: LlmPrompt;
  signal?: AbortSignal;
  onToken(token: string): void;
}

export type StopReason = 'complete' | 'truncated';

export interface LlmClient {
  /** Rejects with an AppError on a refusal, and on a stream that ends without a stop reason. */
  streamCompletion(request: CompletionRequest): Promise<StopReason>;
  listModels(endpoint: LlmEndpoint, signal?: AbortSignal): Promise<string[]>;
}

/** The content of one server-sent event. */
export interface StreamUpdate {
  token?: string;
  /** Defined, though possibly empty, if the model refused. */
  refusalText?: string;
  stopReason?: StopReason;
}

/** What differs between the providers' HTTP APIs. */
export interface LlmProtocol {
  completionPath: string;
  /** The query parameter that requests the next page of the model list. */
  modelCursorParameter: string;
  buildHeaders(apiKey: string): Record<string, string>;
  buildBody(model: string, prompt: LlmPrompt): object;
  parseEvent(payload: unknown): StreamUpdate;
}
