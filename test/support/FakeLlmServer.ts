import type { HttpRequest, HttpResponseListener, HttpStreamClient } from '../../src/types/http';
import { AppError } from '../../src/utils/errors/AppError';

interface ScriptedResponse {
  status?: number;
  chunks: string[];
  /** `stall` keeps the connection open until the client aborts. `drop` fails it. */
  ending?: 'close' | 'stall' | 'drop';
}

const TOKEN_PATTERN = /[\s\S]{1,4}/gu;

function encodeEvent(content: string, finishReason: string | null = null) {
  return `data: ${JSON.stringify({ choices: [{ delta: { content }, finish_reason: finishReason }] })}\n\n`;
}

function encodeTokens(text: string) {
  return (text.match(TOKEN_PATTERN) ?? []).map(token => encodeEvent(token));
}

/** An OpenAI-compatible server without a socket. Each request takes the next queued response. */
export class FakeLlmServer implements HttpStreamClient {
  readonly requests: HttpRequest[] = [];
  private readonly responses: ScriptedResponse[] = [];
  private lastListener: HttpResponseListener | undefined;

  queueResponse(response: ScriptedResponse) {
    this.responses.push(response);
  }

  queueReply(text: string, finishReason: 'stop' | 'length' = 'stop') {
    this.queueResponse({
      chunks: [...encodeTokens(text), encodeEvent('', finishReason), 'data: [DONE]\n\n'],
    });
  }

  queueStall(textBeforeStall = '') {
    this.queueResponse({ chunks: encodeTokens(textBeforeStall), ending: 'stall' });
  }

  queueUnauthorized(message = 'Invalid API key') {
    this.queueResponse({ status: 401, chunks: [JSON.stringify({ error: { message } })] });
  }

  /** Sends more text on a stalled response. */
  resumeReply(text: string, finishReason: 'stop' | null = null) {
    this.lastListener?.onText(encodeEvent(text, finishReason));
  }

  getLastBody() {
    return JSON.parse(this.requests.at(-1)!.body!);
  }

  async sendRequest(request: HttpRequest, listener: HttpResponseListener) {
    const response = this.responses.shift();
    this.requests.push(request);
    this.lastListener = listener;
    if (!response) {
      throw new AppError('httpRequestFailed', 'no response is queued');
    }
    listener.onHeaders(response.status ?? 200, {});
    response.chunks.forEach(chunk => request.signal?.aborted || listener.onText(chunk));
    if (response.ending === 'drop') {
      throw new AppError('httpRequestFailed', 'connection was dropped');
    }
    if (response.ending === 'stall' && !request.signal?.aborted) {
      await new Promise(resolve => request.signal?.addEventListener('abort', resolve));
    }
    if (request.signal?.aborted) {
      throw new AppError('cancelled', 'request was aborted');
    }
  }
}
