import type { AssistantMessageStatus } from '../../../types/ai';
import { AppError } from '../../../utils/errors/AppError';
import type { LlmClient, StopReason } from '../llm/types';
import type { ProviderRegistry } from '../providers/ProviderRegistry';
import { endsInsideFence } from '../reply/markdownBlocks';
import { removeReasoning } from '../reply/reasoning';
import type { PreparedRequest } from './RequestPreparer';
import { TokenBuffer } from './TokenBuffer';

/** Ends a self-hosted model that repeats itself forever. The longest snippet, 64 KB, still fits. */
export const MAX_REPLY_LENGTH = 100_000;

export interface ReplyResult {
  content: string;
  status: AssistantMessageStatus;
  /** Null unless `status` is `failed`. */
  error: unknown;
}

/** Does not trust `complete` for a reply that ends inside a code block, where a command may be cut. */
function verifyStopReason(stopReason: StopReason, content: string): StopReason {
  if (stopReason === 'complete' && content === '') {
    throw new AppError('replyEmpty', 'completion has no text outside its reasoning');
  }
  return endsInsideFence(content) ? 'truncated' : stopReason;
}

/** Passes the growing reply, without reasoning, to `onContent`. A failure is part of the result. */
export async function streamReply(
  { llm, providers }: { llm: LlmClient; providers: ProviderRegistry },
  { provider, sentRequest }: PreparedRequest,
  controller: AbortController,
  onContent: (content: string) => void,
): Promise<ReplyResult> {
  const buffer = new TokenBuffer(text => onContent(removeReasoning(text)));
  const isTooLong = (): boolean => buffer.text.length > MAX_REPLY_LENGTH;
  try {
    const stopReason = await llm.streamCompletion({
      endpoint: await providers.resolveEndpoint(provider),
      model: provider.model,
      prompt: sentRequest.prompt,
      signal: controller.signal,
      onToken: token => {
        buffer.appendToken(token);
        if (isTooLong()) {
          controller.abort();
        }
      },
    });
    const content = removeReasoning(buffer.text);
    return { content, status: verifyStopReason(stopReason, content), error: null };
  } catch (error) {
    const content = removeReasoning(buffer.text);
    if (controller.signal.aborted) {
      return { content, status: isTooLong() ? 'truncated' : 'cancelled', error: null };
    }
    return { content, status: 'failed', error };
  } finally {
    buffer.dispose();
  }
}
