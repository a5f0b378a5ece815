import { z } from 'zod';
import type { LlmProtocol } from './types';

const API_VERSION = '2026-10-21';
/** The API requires a limit. This one leaves room for reasoning before a long answer. */
const MAX_OUTPUT_TOKENS = 8192;
const COMPLETE_STOP_REASONS = ['end_turn', 'stop_sequence'];

const eventSchema = z.object({ type: z.string().optional() });

const contentDeltaSchema = z.object({
  delta: z.object({ type: z.string(), text: z.string().optional() }),
});

const messageDeltaSchema = z.object({
  delta: z.object({
    stop_reason: z.string().nullish(),
    stop_details: z.object({ explanation: z.string().nullish() }).nullish(),
  }),
});

/** Anthropic's Messages API. */
export const ANTHROPIC_PROTOCOL: LlmProtocol = {
  completionPath: '/messages',
  modelCursorParameter: 'after_id',

  buildHeaders: apiKey => ({ Authorization: `Bearer ${apiKey}`, 'anthropic-version': API_VERSION }),

  buildBody: (model, { systemPrompt, messages }) => ({
    model,
    stream: true,
    max_tokens: MAX_OUTPUT_TOKENS,
    system: systemPrompt,
    messages,
  }),

  parseEvent(payload) {
    const { type } = eventSchema.parse(payload);
    if (type === 'content_block_delta') {
      const { delta } = contentDeltaSchema.parse(payload);
      return delta.type === 'text_delta' ? { token: delta.text } : {};
    }
    if (type !== 'message_delta') {
      return {};
    }
    const { delta } = messageDeltaSchema.parse(payload);
    if (delta.stop_reason === 'refusal') {
      return { refusalText: delta.stop_details?.explanation ?? '' };
    }
    if (!delta.stop_reason) {
      return {};
    }
    return {
      stopReason: COMPLETE_STOP_REASONS.includes(delta.stop_reason) ? 'complete' : 'truncated',
    };
  },
};
