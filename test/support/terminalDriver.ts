import { createNodeSshTransport } from '../../dev/ssh/createNodeSshTransport';
import { deliverCommand, type DeliveryRequest } from '../../src/services/terminal/deliverCommand';
import type { TerminalSession } from '../../src/services/terminal/TerminalSession';
import type { TerminalStatus } from '../../src/services/terminal/types';
import type { Server } from '../../src/types/server';
import { addSshdServer } from './addSshdServer';
import { createTestServices } from './createTestServices';
import type { Sshd } from './sshd';
import { readVisibleText } from './terminalModel';
import { waitUntil } from './waitUntil';

/** Uses `session` as a person does: by typing, and by reading the screen. */
export function createTerminalDriver(session: TerminalSession) {
  const { model } = session;

  function waitForScreen(condition: () => unknown) {
    return waitUntil(condition).catch(error => {
      throw new Error(`${error.message}\nThe screen was:\n${readVisibleText(model)}`);
    });
  }

  function waitForPrompt() {
    return waitForScreen(() => model.prompt.readEmptyPrompt() !== null);
  }

  return {
    ...model,
    session,
    readText: () => readVisibleText(model),
    typeText: (text: string) => model.input.sendData(text),
    dragBy: (lineCount: number) => model.input.scrollBy(lineCount, { columnIndex: 5, rowIndex: 5 }),
    waitForPrompt,
    waitForText: (pattern: RegExp) => waitForScreen(() => pattern.test(readVisibleText(model))),
    waitForStatus: (status: TerminalStatus) =>
      waitForScreen(() => session.store.getState().status === status),
    async enterCommand(command: string) {
      const previousText = readVisibleText(model);
      model.input.sendData(`${command}\r`);
      await waitForScreen(() => readVisibleText(model) !== previousText);
      await waitForPrompt();
    },
  };
}

/** Connects a new app to `sshd`, and resolves its first terminal at the prompt. */
export async function openSshdTerminal(sshd: Sshd, overrides: Partial<Server> = {}) {
  const services = await createTestServices({ sshTransport: createNodeSshTransport() });
  const { id: serverId } = await addSshdServer(services, sshd, overrides);
  await services.serverFacts.getFacts(await services.connections.connectServer(serverId));
  const driver = createTerminalDriver((await services.terminals.ensureTerminal(serverId))!);
  await driver.waitForPrompt();

  /** Declines the question about a busy terminal, unless `request` answers it. */
  function sendCommand(command: string, request: Partial<DeliveryRequest> = {}) {
    return deliverCommand(services.terminals, {
      serverId,
      command,
      mode: 'run',
      chooseDestination: async () => null,
      ...request,
    });
  }

  return { ...driver, services, serverId, sendCommand };
}
