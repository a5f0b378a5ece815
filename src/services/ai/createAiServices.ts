import { z } from 'zod';
import { aiProviderSchema, conversationSchema } from '../../types/ai';
import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import { ConversationArchive } from './conversation/ConversationArchive';
import { ConversationSession, type SessionSubject } from './conversation/ConversationSession';
import { RequestPreparer } from './conversation/RequestPreparer';
import { HttpLlmClient } from './llm/HttpLlmClient';
import { ProviderRegistry } from './providers/ProviderRegistry';

const defaultProviderChoiceSchema = z.object({ id: z.string(), providerId: z.string() });

export interface AiServices {
  aiProviders: ProviderRegistry;
  conversations: ConversationArchive;
  createConversationSession(subject: SessionSubject): ConversationSession;
}

export async function createAiServices(
  services: CoreServices & SshServices & RemoteServices,
): Promise<AiServices> {
  const { platform, storage, servers, addCleanup } = services;
  const llm = new HttpLlmClient(platform.http, platform.network);
  const providers = new ProviderRegistry(
    await storage.records.openCollection('aiProvider', aiProviderSchema),
    await storage.records.openCollection('defaultAiProvider', defaultProviderChoiceSchema),
    llm,
    services,
  );
  const archive = new ConversationArchive(
    storage.openLocalCollection('conversation', conversationSchema),
    servers,
  );
  const preparer = new RequestPreparer(providers, services);
  addCleanup(servers.subscribeToDeletions(serverId => archive.deleteServerConversations(serverId)));
  return {
    aiProviders: providers,
    conversations: archive,
    createConversationSession: subject =>
      new ConversationSession(subject, { llm, providers, preparer, archive, platform }),
  };
}
