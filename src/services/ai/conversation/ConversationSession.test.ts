import { randomBytes } from 'node:crypto';
import { addDemoServer } from '../../../../test/support/addDemoServer';
import { buildProvider } from '../../../../test/support/buildProvider';
import { createAiTestServices } from '../../../../test/support/createAiTestServices';
import { waitUntil } from '../../../../test/support/waitUntil';
import type { AiProvider } from '../../../types/ai';
import type { ConversationSession, MessageDraft } from './ConversationSession';
import type { RequestOptions } from './RequestPreparer';
import { MAX_REPLY_LENGTH } from './streamReply';

const SECRET = randomBytes(18).toString('hex');
const OPTIONS: RequestOptions = {
  requestProviderSetup: async () => {},
  requestConsent: async () => true,
};

async function createSession(provider?: Partial<AiProvider> | null) {
  const { services, llm, server } = await createAiTestServices(provider);
  const session = services.createConversationSession({ serverId: server.id, purpose: 'command' });
  const listSavedConversations = async () =>
    (await services.conversations.listConversations(server.id)).items;
  return { services, llm, server, session, listSavedConversations };
}

function getReply(session: ConversationSession) {
  return session.store.getState().conversation.messages.at(-1);
}

function waitUntilIdle(session: ConversationSession) {
  return waitUntil(() => !session.store.getState().isBusy);
}

async function sendAndWait(
  session: ConversationSession,
  draft: MessageDraft = { text: 'disk space' },
  options: Partial<RequestOptions> = {},
) {
  await session.sendMessage(draft, { ...OPTIONS, ...options });
  await waitUntilIdle(session);
}

async function startStalledReply() {
  const context = await createSession();
  context.llm.queueStall('rm -rf /var/');
  await context.session.sendMessage({ text: 'clean up' }, OPTIONS);
  await waitUntil(() => context.llm.requests.length > 0);
  return context;
}

describe('before a request', () => {
  test('continues after the user has set up a provider', async () => {
    const { services, session, llm } = await createSession(null);
    const provider = buildProvider('https://llm.example.com/v1');

    await sendAndWait(session, undefined, {
      requestProviderSetup: () => services.aiProviders.records.saveRecord(provider),
    });

    expect(llm.requests).toHaveLength(1);
  });

  test('reports a missing provider if the user leaves setup', async () => {
    const { session } = await createSession(null);

    await sendAndWait(session);

    expect(session.store.getState().error).toMatchObject({ code: 'providerMissing' });
  });

  test('sends nothing without consent', async () => {
    const { session, llm } = await createSession({ consentedOrigin: null });

    await sendAndWait(session, undefined, { requestConsent: async () => false });

    expect(llm.requests).toEqual([]);
  });

  test('asks for consent only once', async () => {
    const { session } = await createSession({ consentedOrigin: null });
    const requestConsent = jest.fn(OPTIONS.requestConsent);

    await sendAndWait(session, undefined, { requestConsent });
    await sendAndWait(session, undefined, { requestConsent });

    expect(requestConsent).toHaveBeenCalledTimes(1);
  });

  test('asks for consent with the exact text that it sends', async () => {
    const { session, llm } = await createSession({ consentedOrigin: null });
    const requestConsent = jest.fn(OPTIONS.requestConsent);

    await sendAndWait(session, { text: 'why?', attachment: `TOKEN=${SECRET}` }, { requestConsent });

    const { systemPrompt, messages } = requestConsent.mock.calls[0][0].prompt;
    expect(llm.getLastBody().messages).toEqual([
      { role: 'system', content: systemPrompt },
      ...messages,
    ]);
  });

  test('sends nothing if it is stopped during the consent question', async () => {
    const { session, llm } = await createSession({ consentedOrigin: null });

    await sendAndWait(session, undefined, {
      requestConsent: async () => {
        session.stopReply();
        return true;
      },
    });

    expect(llm.requests).toEqual([]);
  });
});

describe('the request', () => {
  test('describes the server', async () => {
    const { services, llm } = await createSession();
    const { id: serverId } = await addDemoServer(services);
    await services.connections.connectServer(serverId);

    await sendAndWait(services.createConversationSession({ serverId, purpose: 'command' }));

    expect(llm.getLastBody().messages[0].content).toMatch(
      /Ubuntu 24\.04.*Shell: bash.*Package manager: apt.*not root/s,
    );
  });

  test('asks for PowerShell on Windows', async () => {
    const { services, server, session, llm } = await createSession();
    await services.servers.saveRecord({ ...server, osFamily: 'windows' });

    await sendAndWait(session);

    expect(llm.getLastBody().messages[0].content).toContain('Write PowerShell');
  });

  test('holds no secret from the question, the output, the instructions or an earlier reply', async () => {
    const { session, llm } = await createSession();
    const text = `API_TOKEN=${SECRET}`;
    llm.queueReply(text);

    await sendAndWait(session, { text, attachment: text }, { instructions: text });
    await sendAndWait(session);

    expect(llm.requests[1].body).not.toContain(SECRET);
  });

  test('carries the earlier messages in a follow-up', async () => {
    const { session, llm } = await createSession();
    llm.queueReply('df -h');

    await sendAndWait(session);
    await sendAndWait(session, { text: 'only /var' });

    expect(llm.getLastBody().messages.slice(1)).toMatchObject([
      { content: 'disk space' },
      { content: 'df -h' },
      { content: 'only /var' },
    ]);
  });

  test('merges a question that got no reply into the next one', async () => {
    const { session, llm } = await createSession();
    llm.queueUnauthorized();

    await sendAndWait(session);
    await sendAndWait(session, { text: 'only /var' });

    expect(llm.getLastBody().messages.slice(1)).toEqual([
      { role: 'user', content: 'disk space\n\nonly /var' },
    ]);
  });

  test('omits the middle of a long conversation', async () => {
    const { session, llm } = await createSession();

    for (const questionNumber of [1, 2, 3, 4, 5, 6]) {
      llm.queueReply('Noted.');
      await sendAndWait(session, { text: `Q${questionNumber}`, attachment: 'line\n'.repeat(2000) });
    }

    expect(llm.requests[5].body?.match(/Q\d/g)).toEqual(['Q1', 'Q4', 'Q5', 'Q6']);
  });

  test('is not sent while another reply streams', async () => {
    const { session } = await startStalledReply();

    expect(await session.sendMessage({ text: 'second' }, OPTIONS)).toBe(false);
    session.stopReply();
  });
});

describe('the reply', () => {
  test('has no reasoning', async () => {
    const { session, llm } = await createSession();
    llm.queueReply('<think>Not `du`.</think>df -h');

    await sendAndWait(session);

    expect(getReply(session)).toMatchObject({ content: 'df -h', status: 'complete' });
  });

  test('fails if it has only reasoning', async () => {
    const { session, llm } = await createSession();
    llm.queueReply('<think>Hmm.</think>');

    await sendAndWait(session);

    expect(session.store.getState().error).toMatchObject({ code: 'replyEmpty' });
  });

  test('is truncated if it ends inside a code fence', async () => {
    const { session, llm } = await createSession();
    llm.queueReply('```bash\nrm -rf /var/');

    await sendAndWait(session);

    expect(getReply(session)).toMatchObject({ status: 'truncated' });
  });

  test('keeps its text when stopped', async () => {
    const { session } = await startStalledReply();

    session.stopReply();
    await waitUntilIdle(session);

    expect(getReply(session)).toMatchObject({ content: 'rm -rf /var/', status: 'cancelled' });
  });

  test('is cut off if the model never stops', async () => {
    const { session, llm } = await startStalledReply();

    llm.resumeReply('again\n'.repeat(MAX_REPLY_LENGTH / 5));
    await waitUntilIdle(session);

    expect(getReply(session)).toMatchObject({ status: 'truncated' });
  });

  test('is replaced by a retry', async () => {
    const { session, llm } = await createSession();
    llm.queueUnauthorized();
    llm.queueReply('df -h');
    await sendAndWait(session);

    await session.retryRequest(OPTIONS);
    await waitUntilIdle(session);

    expect(session.store.getState().conversation.messages).toMatchObject([
      { content: 'disk space' },
      { content: 'df -h' },
    ]);
  });

  test('does not reach the next conversation after a reset', async () => {
    const { session, listSavedConversations } = await startStalledReply();

    session.resetConversation();
    await waitUntil(async () => (await listSavedConversations())[0].messages[1].content !== '');

    expect(session.store.getState().conversation.messages).toEqual([]);
  });
});

describe('the history', () => {
  test('holds no secret', async () => {
    const { session, llm, listSavedConversations } = await createSession();
    const text = `API_TOKEN=${SECRET}`;
    llm.queueReply(text);

    await sendAndWait(session, { text, attachment: text });

    const [savedConversation] = await listSavedConversations();
    expect(savedConversation.title).toBe('API_TOKEN=[REDACTED]');
    expect(JSON.stringify(savedConversation)).not.toContain(SECRET);
  });

  test('records a reply that is still streaming as cancelled', async () => {
    const { session, listSavedConversations } = await startStalledReply();

    expect((await listSavedConversations())[0].messages[1]).toMatchObject({ status: 'cancelled' });
    session.stopReply();
  });

  test('continues a conversation with its original instructions', async () => {
    const { services, server, session, llm, listSavedConversations } = await createSession();
    await sendAndWait(session, undefined, { instructions: 'Reply as findings.' });
    const [savedConversation] = await listSavedConversations();

    await sendAndWait(
      services.createConversationSession({
        serverId: server.id,
        purpose: 'command',
        savedConversation,
      }),
    );

    expect(llm.getLastBody().messages[0].content).toMatch(/^Reply as findings\./);
  });

  test('is deleted with its server', async () => {
    const { services, server, session, listSavedConversations } = await createSession();
    await sendAndWait(session);

    await services.servers.deleteRecord(server.id);

    expect(await listSavedConversations()).toEqual([]);
  });
});
