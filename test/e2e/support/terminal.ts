import { expect } from '@playwright/test';
import type { PreviewApp } from './PreviewApp';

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
