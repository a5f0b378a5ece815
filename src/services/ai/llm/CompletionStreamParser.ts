import { createParser } from 'eventsource-parser';
import { AppError } from '../../../utils/errors/AppError';
import { parseJson } from '../parseJson';
import { createResponseError, hasErrorField } from './providerErrors';
import type { LlmProtocol, StopReason, StreamUpdate } from './types';

const END_MARKER = '[DONE]';
const STREAM_STATUS = 200;

/** Turns the server-sent events of one completion into tokens and a stop reason. */
export class CompletionStreamParser {
  hasEvents = false;
  private stopReason: StopReason | undefined;
  private refusalText: string | undefined;
  private error: AppError | undefined;
  private readonly eventParser = createParser({ onEvent: event => this.handleEvent(event.data) });

  constructor(
    private readonly protocol: LlmProtocol,
    private readonly apiKey: string,
    private readonly onToken: (token: string) => void,
  ) {}

  get isFinished(): boolean {
    return this.stopReason !== undefined || this.error !== undefined;
  }

  feedChunk(chunk: string): void {
    this.eventParser.feed(chunk);
  }

  /** Throws unless the model ended its reply itself or reached its token limit. */
  endStream(): StopReason {
    // Releases a last event that lacks its blank line.
    this.eventParser.feed('\n\n');
    if (this.refusalText !== undefined) {
      throw new AppError('providerRefused', 'model refused the request', {
        detail: this.refusalText || 'Try describing it differently.',
      });
    }
    if (this.stopReason === undefined) {
      throw this.error ?? new AppError('replyInterrupted', 'stream ended without a stop reason');
    }
    return this.stopReason;
  }

  private handleEvent(data: string): void {
    this.hasEvents = true;
    if (this.isFinished || data.trim() === '' || data.trim() === END_MARKER) {
      return;
    }
    const { token, refusalText, stopReason } = this.parseEventData(data);
    if (token) {
      this.onToken(token);
    }
    if (refusalText !== undefined) {
      this.refusalText = (this.refusalText ?? '') + refusalText;
    }
    this.stopReason = stopReason;
  }

  private parseEventData(data: string): StreamUpdate {
    const payload = parseJson(data);
    if (hasErrorField(payload)) {
      this.error = createResponseError(STREAM_STATUS, data, this.apiKey);
      return {};
    }
    try {
      return this.protocol.parseEvent(payload);
    } catch (cause) {
      // Skipping the event could drop a token from the middle of a command.
      this.error = new AppError('replyInterrupted', 'stream has a malformed event', { cause });
      return {};
    }
  }
}
