import type { Conversation, ConversationMessage } from '../../../types/ai';
import { ListenerSet } from '../../../utils/ListenerSet';
import type { CoreServices } from '../../createCoreServices';
import type { LocalCollection, LocalRecordList } from '../../storage/LocalCollection';

function prepareStoredMessage(message: ConversationMessage): ConversationMessage {
  if (message.role === 'user') {
    return message;
  }
  return {
    role: 'assistant',
    createdAt: message.createdAt,
    content: message.redactedContent ?? message.content,
    // If the app is terminated before the next save, this is how the reply ended.
    status: message.status === 'streaming' ? 'cancelled' : message.status,
  };
}

/** Each server's past conversations, redacted, encrypted and kept on the device. */
export class ConversationArchive {
  private readonly changeListeners = new ListenerSet();
  readonly subscribeToChanges = this.changeListeners.subscribe;

  constructor(
    private readonly records: LocalCollection<Conversation>,
    private readonly servers: CoreServices['servers'],
  ) {}

  listConversations(serverId: string): Promise<LocalRecordList<Conversation>> {
    return this.records.listRecords(serverId);
  }

  /** Skips a conversation without a server, since no screen could list or delete it. */
  async saveConversation(conversation: Conversation): Promise<void> {
    const { serverId, messages } = conversation;
    if (serverId !== null && this.servers.findRecord(serverId)) {
      await this.records.saveRecord(
        { ...conversation, messages: messages.map(prepareStoredMessage) },
        serverId,
      );
      this.changeListeners.emit();
    }
  }

  async deleteConversation(id: string): Promise<void> {
    await this.records.deleteRecord(id);
    this.changeListeners.emit();
  }

  async deleteServerConversations(serverId: string): Promise<void> {
    await this.records.deleteGroup(serverId);
    this.changeListeners.emit();
  }
}
