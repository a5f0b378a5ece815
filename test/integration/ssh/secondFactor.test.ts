import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import type { Server } from '../../../src/types/server';
import { addSshdServer } from '../../support/addSshdServer';
import { createTestServices } from '../../support/createTestServices';
import { startSecondFactorSshd, type FirstFactor } from '../../support/secondFactorSshd';
import { stopAfterTest, waitForPrompt } from './support';

async function startLogin(firstFactor: FirstFactor, overrides: Partial<Server> = {}) {
  const sshd = await stopAfterTest(startSecondFactorSshd(firstFactor));
  const authType = firstFactor === 'key' ? 'key' : 'password';
  const services = await createTestServices({ sshTransport: createNodeSshTransport() });
  const server = await addSshdServer(services, sshd, { authType, ...overrides });
  return { sshd, services, login: services.connections.connectServer(server.id) };
}

test.each(['key', 'password'] as const)(
  'asks only for the code after a saved %s',
  async authType => {
    const { sshd, services, login } = await startLogin(authType);

    const prompt = await waitForPrompt(services);
    prompt.submit([sshd.generateCode()]);

    expect(prompt).toMatchObject({
      challenge: { prompts: [{ text: expect.stringContaining('One-time password') }] },
    });
    await expect(login).resolves.toBeDefined();
  },
);

test('asks for the password and then the code if no password is saved', async () => {
  const { sshd, services, login } = await startLogin('password', { secretEnc: null });

  (await waitForPrompt(services)).submit([sshd.password]);
  (await waitForPrompt(services)).submit([sshd.generateCode()]);

  await expect(login).resolves.toBeDefined();
});

test('answers an empty round between the password and the code without asking', async () => {
  const { sshd, services, login } = await startLogin('passwordConversation');

  (await waitForPrompt(services)).submit([sshd.generateCode()]);

  await expect(login).resolves.toBeDefined();
});

test('accepts a code that was pasted with spaces', async () => {
  const { sshd, services, login } = await startLogin('key');
  const code = sshd.generateCode();

  (await waitForPrompt(services)).submit([`${code.slice(0, 3)} ${code.slice(3)} `]);

  await expect(login).resolves.toBeDefined();
});

test('reports a wrong code', async () => {
  const { services, login } = await startLogin('key');

  (await waitForPrompt(services)).submit(['wrong']);

  await expect(login).rejects.toMatchObject({ code: 'loginAnswerRejected' });
});

test('withdraws the prompt when the server ends the login', async () => {
  const { sshd, services, login } = await startLogin('key');
  await waitForPrompt(services);

  const [error] = await Promise.all([login.catch(reason => reason), sshd.stop()]);

  expect(error).toMatchObject({ code: 'loginInterrupted' });
  expect(services.prompts.store.getState().prompts).toEqual([]);
});
