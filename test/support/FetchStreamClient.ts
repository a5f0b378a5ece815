import type { HttpRequest, HttpResponseListener, HttpStreamClient } from '../../src/types/http';
import { createUtf8StreamDecoder } from '../../src/utils/bytes';
import { AppError } from '../../src/utils/errors/AppError';

/** HttpStreamClient for Node, which has no XMLHttpRequest. */
export class FetchStreamClient implements HttpStreamClient {
  async sendRequest({ url, ...options }: HttpRequest, listener: HttpResponseListener) {
    try {
      const response = await fetch(url, options);
      listener.onHeaders(response.status, Object.fromEntries(response.headers));
      const decodeChunk = createUtf8StreamDecoder();
      await response.body?.pipeTo(
        new WritableStream({ write: chunk => listener.onText(decodeChunk(chunk)) }),
      );
    } catch (cause) {
      const code = options.signal?.aborted ? 'cancelled' : 'httpRequestFailed';
      throw new AppError(code, `${options.method} ${url} failed`, { cause });
    }
  }
}
