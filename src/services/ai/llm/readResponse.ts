import type { HttpRequest, HttpStreamClient } from '../../../types/http';
import { AppError } from '../../../utils/errors/AppError';
import { isSuccessStatus } from './providerErrors';

export interface ResponseReader {
  getStallTimeoutMs(): number;
  /** Receives each chunk of a successful response. Returns true to end the request early. */
  consumeChunk?(chunk: string): boolean;
}

export interface TextResponse {
  status: number;
  body: string;
}

/** Rejects with `providerStalled` if no data arrives within the reader's timeout. */
export async function readResponse(
  http: HttpStreamClient,
  request: HttpRequest,
  reader: ResponseReader,
): Promise<TextResponse> {
  if (request.signal?.aborted) {
    throw new AppError('cancelled', 'signal was aborted before the request');
  }
  const response = { status: 0, body: '' };
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  request.signal?.addEventListener('abort', abortRequest);
  try {
    await new Promise<void>((resolve, reject) => {
      function restartStallTimer(): void {
        const timeoutMs = reader.getStallTimeoutMs();
        clearTimeout(stallTimer);
        stallTimer = setTimeout(
          () =>
            reject(new AppError('providerStalled', `provider sent no data for ${timeoutMs} ms`)),
          timeoutMs,
        );
      }
      function handleText(chunk: string): void {
        response.body += chunk;
        if (isSuccessStatus(response.status) && reader.consumeChunk?.(chunk)) {
          resolve();
        } else {
          restartStallTimer();
        }
      }
      function handleHeaders(status: number): void {
        response.status = status;
      }
      restartStallTimer();
      http
        .sendRequest(
          { ...request, signal: controller.signal },
          { onHeaders: handleHeaders, onText: handleText },
        )
        .then(resolve, reject);
    });
    return response;
  } finally {
    clearTimeout(stallTimer);
    request.signal?.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}
