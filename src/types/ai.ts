import { z } from 'zod';

export const providerKindSchema = z.enum(['openai', 'anthropic', 'compatible']);
export type ProviderKind = z.infer<typeof providerKindSchema>;

export const aiProviderSchema = z.object({
  id: z.string(),
  kind: providerKindSchema,
  label: z.string(),
  baseUrl: z.string(),
  model: z.string(),
  /** Null for a self-hosted server that needs no key. */
  apiKeyEnc: z.string().nullable(),
  /** The scheme, host and port to which the user agreed to send data. */
  consentedOrigin: z.string().nullable(),
});
export type AiProvider = z.infer<typeof aiProviderSchema>;

const userMessageSchema = z.object({
  role: z.literal('user'),
  content: z.string(),
  /** Server output that the message asks about. */
  attachment: z.string().nullable(),
  redactionCount: z.number().int(),
  isTruncated: z.boolean(),
  createdAt: z.number(),
});
export type UserMessage = z.infer<typeof userMessageSchema>;

const assistantMessageSchema = z.object({
  role: z.literal('assistant'),
  content: z.string(),
  /** Only the commands of a `complete` reply may run: a truncated path is still a valid command. */
  status: z.enum(['streaming', 'complete', 'truncated', 'cancelled', 'failed']),
  createdAt: z.number(),
});
export interface AssistantMessage extends z.infer<typeof assistantMessageSchema> {
  /** Replaces `content` in storage and in later requests. A stored message is already redacted. */
  redactedContent?: string;
}
export type AssistantMessageStatus = AssistantMessage['status'];

export type ConversationMessage = UserMessage | AssistantMessage;

const recipientSchema = z.object({ label: z.string(), model: z.string(), origin: z.string() });
export type Recipient = z.infer<typeof recipientSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  serverId: z.string().nullable(),
  purpose: z.enum(['command', 'explain', 'diagnose', 'optimize', 'snippet']),
  title: z.string(),
  systemPrompt: z.string(),
  messages: z.array(z.discriminatedUnion('role', [userMessageSchema, assistantMessageSchema])),
  /** The provider that received the last request. Null before the first one. */
  recipient: recipientSchema.nullable(),
  updatedAt: z.number(),
});
export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationPurpose = Conversation['purpose'];
