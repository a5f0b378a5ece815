import type { HttpRequest, HttpResponseListener, HttpStreamClient } from '../../types/http';
import { AppError } from '../../utils/errors/AppError';

/** Parses the result of `getAllResponseHeaders`, whose names are already lowercase. */
function parseHeaders(headerBlock: string): Record<string, string> {
  const headers: Record<string, string> = {};
  for (const line of headerBlock.split('\r\n')) {
    const separatorIndex = line.indexOf(':');
    if (separatorIndex > 0) {
      headers[line.slice(0, separatorIndex)] = line.slice(separatorIndex + 1).trim();
    }
  }
  return headers;
}

/** Returns a function that passes `listener` whatever `xhr` has received since the last call. */
function createResponseForwarder(xhr: XMLHttpRequest, listener: HttpResponseListener): () => void {
  let hasForwardedHeaders = false;
  let forwardedLength = 0;
  return () => {
    if (!hasForwardedHeaders) {
      hasForwardedHeaders = true;
      listener.onHeaders(xhr.status, parseHeaders(xhr.getAllResponseHeaders() ?? ''));
    }
    const chunk = xhr.responseText.slice(forwardedLength);
    if (chunk) {
      forwardedLength += chunk.length;
      listener.onText(chunk);
    }
  };
}

/** Streams a response through XMLHttpRequest, because React Native's `fetch` buffers it whole. */
export class XhrStreamClient implements HttpStreamClient {
  /** An error that `listener` throws aborts the request and becomes its rejection. */
  sendRequest(request: HttpRequest, listener: HttpResponseListener): Promise<void> {
    const { method, url, headers, body, signal } = request;
    return new Promise((resolve, reject) => {
      const xhr = new XMLHttpRequest();
      const forwardResponse = createResponseForwarder(xhr, listener);

      function abortRequest(error: unknown): void {
        signal?.removeEventListener('abort', handleCancel);
        reject(error);
        xhr.abort();
      }

      function handleCancel(): void {
        abortRequest(new AppError('cancelled', `${method} request was aborted`));
      }

      // The message omits `url`, whose query may hold an API key.
      function handleFailure(): void {
        abortRequest(new AppError('httpRequestFailed', `${method} request failed`));
      }

      function handleData(): void {
        try {
          forwardResponse();
        } catch (error) {
          abortRequest(error);
        }
      }

      if (signal?.aborted) {
        handleCancel();
        return;
      }
      signal?.addEventListener('abort', handleCancel);
      // React Native streams only if this handler is set before `send`. It skips DONE, because
      // after a failure React Native puts the error description in `responseText`.
      xhr.onreadystatechange = () => {
        if (xhr.readyState === xhr.HEADERS_RECEIVED || xhr.readyState === xhr.LOADING) {
          handleData();
        }
      };
      xhr.onload = () => {
        handleData();
        signal?.removeEventListener('abort', handleCancel);
        resolve();
      };
      xhr.onerror = handleFailure;
      xhr.ontimeout = handleFailure;
      try {
        xhr.open(method, url);
        // React Native stores and sends cookies by default.
        xhr.withCredentials = false;
        Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
        xhr.send(body);
      } catch {
        handleFailure();
      }
    });
  }
}
