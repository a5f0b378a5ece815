import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import type { SshServices } from '../../../src/services/ssh/createSshServices';
import type { SshConnectOptions } from '../../../src/types/ssh';
import { buildConnectOptions } from '../../support/sshd';
import { waitUntil } from '../../support/waitUntil';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

export async function stopAfterTest<Server extends { stop(): unknown }>(starting: Promise<Server>) {
  const server = await starting;
  cleanups.push(() => server.stop());
  return server;
}

/** Logs in with the production transport, and closes the connection after the test. */
export async function openConnection(
  server: Parameters<typeof buildConnectOptions>[0],
  overrides: Partial<SshConnectOptions> = {},
  transport = createNodeSshTransport(),
) {
  const connection = await transport.connect(buildConnectOptions(server, overrides));
  cleanups.push(() => connection.close());
  return connection;
}

export function buildPasswordOptions(password: string): Partial<SshConnectOptions> {
  return { getPrivateKey: async () => null, getPassword: async () => password };
}

export async function waitForPrompt({ prompts }: SshServices) {
  await waitUntil(() => prompts.store.getState().prompts.length > 0);
  return prompts.store.getState().prompts[0];
}
