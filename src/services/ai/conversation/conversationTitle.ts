import type { Conversation } from '../../../types/ai';

/** Explain and recommendations always ask the same question, so the answer's heading names them. */
export function getConversationTitle({ purpose, title, messages }: Conversation): string {
  if (purpose !== 'explain' && purpose !== 'optimize') {
    return title;
  }
  const heading = /^#+ +(.+)/.exec(messages[1]?.content ?? '')?.[1];
  return heading?.replace(/[*`]/g, '').trim() || title;
}
