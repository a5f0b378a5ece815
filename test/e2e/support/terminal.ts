import { expect } from '@playwright/test';
import type { Server } from '../../../src/types/server';
import type { Sshd } from '../../support/sshd';
import type { PreviewApp } from './PreviewApp';
import { buildSshdRecords } from './sshdRecords';

/** The text that VoiceOver reads: one element for each line in view. */
export function getTerminalOutput({ page }: PreviewApp) {
  return page
    .getByRole('log', { name: 'Terminal output', includeHidden: true })
    .filter({ visible: true });
}

/** Resolves the text in view, with wrapped lines joined. */
export async function readTerminalText(app: PreviewApp) {
  const lines = await getTerminalOutput(app).locator('> *').allTextContents();
  return lines.join('\n');
}

export function waitForTerminalText(app: PreviewApp, expected: string | RegExp) {
  return expect.poll(() => readTerminalText(app)).toMatch(expected);
}

export function waitForShellPrompt(app: PreviewApp) {
  return waitForTerminalText(app, /[$#>]$/);
}

/** Types on a hardware keyboard. `\n` presses Enter. */
export async function typeInTerminal({ page }: PreviewApp, text: string) {
  await page.getByRole('textbox', { name: 'Terminal input' }).pressSequentially(text);
}

/** Resolves a point near the start of the last line that matches `text`. */
export async function getTerminalLinePoint(app: PreviewApp, text: string | RegExp) {
  const line = getTerminalOutput(app).getByText(text, { exact: true }).last();
  const { x, y } = (await line.boundingBox())!;
  return { x: x + 30, y: y + 8 };
}

/** After a touch, a browser would also click the backdrop of a dialog that the touch has opened. */
export async function clickTerminalLine(app: PreviewApp, text: string | RegExp) {
  const { x, y } = await getTerminalLinePoint(app, text);
  await app.page.mouse.click(x, y);
}

/** Launches the app with `sshd` as its only server, and waits for the first prompt. */
export async function openSshdTerminal(
  app: PreviewApp,
  sshd: Sshd,
  overrides: Partial<Server> = {},
) {
  await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd, overrides) });
  await app.openServer('local');
  await waitForShellPrompt(app);
}

/** A compact window has the action in the server's menu. */
export async function tapTerminalAction(
  app: PreviewApp,
  name: 'Find' | 'Terminal theme' | 'Run snippet',
) {
  if (app.isCompact) {
    await app.tapButton('Server actions');
    await app.tapMenuItem(name);
  } else {
    await app.tapButton(name);
  }
}

export async function openNewTerminal(app: PreviewApp) {
  if (app.isCompact) {
    await app.tapButton(/^\d+ terminals?/);
    await app.tapMenuItem('New terminal');
  } else {
    await app.tapButton('New terminal');
  }
}
