import { expect } from '@playwright/test';
import { goToPath } from './files';
import type { PreviewApp } from './PreviewApp';

export function getEditorContent({ page }: PreviewApp) {
  return page
    .frameLocator('iframe[title="File contents"]')
    .getByRole('textbox', { name: 'File contents' });
}

export async function openInEditor(app: PreviewApp, path: string, expectedText: string) {
  await goToPath(app, path);
  await expect(getEditorContent(app)).toContainText(expectedText);
}

/** Deletes `deletedLength` characters at the end of the line that has `lineText`, and types `text`. */
export async function typeAtLineEnd(
  app: PreviewApp,
  lineText: string,
  text: string,
  deletedLength = 0,
) {
  const { keyboard } = app.page;
  await getEditorContent(app).locator('.cm-line', { hasText: lineText }).first().click();
  await keyboard.press('End');
  for (let count = 0; count < deletedLength; count++) {
    await keyboard.press('Backspace');
  }
  await keyboard.type(text);
}
