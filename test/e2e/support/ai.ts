import type { AiProvider } from '../../../src/types/ai';
import { buildProvider } from '../../support/buildProvider';
import type { PreviewApp } from './PreviewApp';
import { getTerminalLinePoint, waitForShellPrompt } from './terminal';

/** Seed records for a default provider at `serverUrl`, such as an aimock's, that needs no consent. */
export function buildProviderRecords(serverUrl: string, overrides: Partial<AiProvider> = {}) {
  const provider = buildProvider(`${serverUrl}/v1`, overrides);
  return [
    { type: 'aiProvider', value: provider },
    { type: 'defaultAiProvider', value: { id: 'defaultAiProvider', providerId: provider.id } },
  ];
}

/** The demo provider asks for this before its first request. */
export function agreeToSend(app: PreviewApp) {
  return app.tapButton('Agree and send');
}

export async function sendAiMessage(app: PreviewApp, text: string) {
  await app.fillField('Message to AI', text);
  await app.tapButton('Send');
}

export async function openAskAi(app: PreviewApp, serverName: string) {
  await app.openServer(serverName);
  await waitForShellPrompt(app);
  await app.tapButton('Ask AI');
}

export function getAskAiPanel({ page }: PreviewApp) {
  return page.getByRole('region', { name: 'Ask AI' });
}

/** Selects the output around the terminal line that matches `lineText`, and taps Explain. */
export async function explainTerminalOutput(app: PreviewApp, lineText: string | RegExp) {
  await app.longPress(await getTerminalLinePoint(app, lineText));
  await app.tapMenuItem('Explain');
}
