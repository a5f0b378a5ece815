import { z } from 'zod';
import type { LlmProtocol, StopReason } from './types';

/** OpenAI sends `stop`. Compatible servers and gateways pass on their model's own term. */
const COMPLETE_FINISH_REASONS = ['stop', 'eos', 'eos_token', 'end_turn', 'stop_sequence'];

const chunkSchema = z.object({
  choices: z
    .array(
      z.object({
        delta: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
});

function convertFinishReason(finishReason: string): StopReason {
  return COMPLETE_FINISH_REASONS.includes(finishReason.toLowerCase()) ? 'complete' : 'truncated';
}

/** Chat Completions, as OpenAI and compatible servers implement it. */
export const OPENAI_PROTOCOL: LlmProtocol = {
  completionPath: '/chat/completions',
  modelCursorParameter: 'after',

  buildHeaders: (apiKey): Record<string, string> =>
    apiKey ? { Authorization: `Bearer ${apiKey}` } : {},

  // Reasoning models reject `temperature` and `max_tokens`, and Gemini rejects unknown fields.
  buildBody: (model, { systemPrompt, messages }) => ({
    model,
    stream: true,
    messages: [{ role: 'system', content: systemPrompt }, ...messages],
  }),

  parseEvent(payload) {
    const choice = chunkSchema.parse(payload).choices?.[0];
    if (choice?.finish_reason === 'content_filter') {
      return { refusalText: '' };
    }
    return {
      token: choice?.delta?.content ?? undefined,
      refusalText: choice?.delta?.refusal || undefined,
      stopReason: choice?.finish_reason ? convertFinishReason(choice.finish_reason) : undefined,
    };
  },
};
