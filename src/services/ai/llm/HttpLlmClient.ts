import { z } from 'zod';
import type { NetworkMonitor } from '../../../types/device';
import type { HttpRequest, HttpStreamClient } from '../../../types/http';
import { AppError, hasErrorCode } from '../../../utils/errors/AppError';
import { parseJson } from '../parseJson';
import { addMissingVersion, buildEndpointUrl, parseBaseUrl } from '../providers/baseUrl';
import { ANTHROPIC_PROTOCOL } from './anthropicProtocol';
import { CompletionStreamParser } from './CompletionStreamParser';
import { OPENAI_PROTOCOL } from './openAiProtocol';
import { createResponseError, isSuccessStatus } from './providerErrors';
import { readResponse, type ResponseReader, type TextResponse } from './readResponse';
import type { CompletionRequest, LlmClient, LlmEndpoint, LlmProtocol, StopReason } from './types';

/** A self-hosted server loads its model first, and a reasoning model may send nothing meanwhile. */
export const FIRST_TOKEN_TIMEOUT_MS = 120_000;
/** The longest pause once data flows. */
export const STALL_TIMEOUT_MS = 30_000;
/** Ends a model list whose cursor never advances. */
const MAX_MODEL_PAGE_COUNT = 20;

const modelPageSchema = z.object({
  // Ollama sends null while it has no model.
  data: z.array(z.object({ id: z.string() })).nullable(),
  has_more: z.boolean().nullish(),
  last_id: z.string().nullish(),
});

function getProtocol({ kind }: LlmEndpoint): LlmProtocol {
  return kind === 'anthropic' ? ANTHROPIC_PROTOCOL : OPENAI_PROTOCOL;
}

/** A path such as `/api` may be complete, or lack its `/v1`. Only the server's answer tells which. */
async function retryWithVersion<Result>(
  endpoint: LlmEndpoint,
  sendRequest: (endpoint: LlmEndpoint) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest(endpoint);
  } catch (error) {
    const baseUrl = addMissingVersion(endpoint.baseUrl);
    if (baseUrl === null || !hasErrorCode(error, 'providerNotFound', 'providerReplyInvalid')) {
      throw error;
    }
    return sendRequest({ ...endpoint, baseUrl });
  }
}

export class HttpLlmClient implements LlmClient {
  constructor(
    private readonly http: HttpStreamClient,
    private readonly network: NetworkMonitor,
  ) {}

  streamCompletion(request: CompletionRequest): Promise<StopReason> {
    return retryWithVersion(request.endpoint, endpoint =>
      this.requestCompletion({ ...request, endpoint }),
    );
  }

  listModels(endpoint: LlmEndpoint, signal?: AbortSignal): Promise<string[]> {
    return retryWithVersion(endpoint, candidate => this.requestModelPages(candidate, signal));
  }

  private async requestCompletion({
    endpoint,
    model,
    prompt,
    signal,
    onToken,
  }: CompletionRequest): Promise<StopReason> {
    const protocol = getProtocol(endpoint);
    let hasTokens = false;
    const parser = new CompletionStreamParser(protocol, endpoint.apiKey, token => {
      hasTokens = true;
      onToken(token);
    });
    const request: HttpRequest = {
      method: 'POST',
      url: buildEndpointUrl(endpoint.baseUrl, protocol.completionPath),
      headers: { 'Content-Type': 'application/json', ...protocol.buildHeaders(endpoint.apiKey) },
      body: JSON.stringify(protocol.buildBody(model, prompt)),
      signal,
    };
    try {
      const { status, body } = await this.sendRequest(request, {
        getStallTimeoutMs: () => (hasTokens ? STALL_TIMEOUT_MS : FIRST_TOKEN_TIMEOUT_MS),
        consumeChunk: chunk => {
          parser.feedChunk(chunk);
          return parser.isFinished;
        },
      });
      if (!parser.hasEvents) {
        throw createResponseError(status, body, endpoint.apiKey);
      }
    } catch (error) {
      // `endStream` reports a connection that failed after the stream began.
      if (!(parser.hasEvents && hasErrorCode(error, 'httpRequestFailed'))) {
        throw error;
      }
    }
    return parser.endStream();
  }

  private async requestModelPages(endpoint: LlmEndpoint, signal?: AbortSignal): Promise<string[]> {
    const protocol = getProtocol(endpoint);
    const headers = protocol.buildHeaders(endpoint.apiKey);
    const modelIds = new Set<string>();
    let cursorQuery = '';
    for (let pageIndex = 0; pageIndex < MAX_MODEL_PAGE_COUNT; pageIndex += 1) {
      const url = buildEndpointUrl(endpoint.baseUrl, '/models', cursorQuery);
      const { status, body } = await this.sendRequest(
        { method: 'GET', url, headers, signal },
        { getStallTimeoutMs: () => STALL_TIMEOUT_MS },
      );
      const page = modelPageSchema.safeParse(parseJson(body)).data;
      if (!page || !isSuccessStatus(status)) {
        throw createResponseError(status, body, endpoint.apiKey);
      }
      page.data?.forEach(({ id }) => modelIds.add(id));
      if (!page.has_more || !page.last_id) {
        break;
      }
      cursorQuery = `${protocol.modelCursorParameter}=${encodeURIComponent(page.last_id)}`;
    }
    return [...modelIds].sort();
  }

  private async sendRequest(request: HttpRequest, reader: ResponseReader): Promise<TextResponse> {
    if (!this.network.getState().isConnected) {
      throw new AppError('noNetwork', 'device has no network connection');
    }
    try {
      return await readResponse(this.http, request, reader);
    } catch (error) {
      if (
        hasErrorCode(error, 'httpRequestFailed') &&
        (await this.isLocalNetworkDenied(request.url))
      ) {
        throw new AppError(
          'localNetworkDenied',
          'iOS denied access to the provider on the local network',
        );
      }
      throw error;
    }
  }

  private async isLocalNetworkDenied(url: string): Promise<boolean> {
    const address = parseBaseUrl(url);
    return address?.isLocal
      ? this.network.checkLocalNetworkDenied(address.hostname, address.port)
      : false;
  }
}
