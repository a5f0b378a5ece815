import { expect, test, type Page } from '@playwright/test';
import { LANGUAGE_IDS } from '../../src/services/editor/languages';
import { TextBuffer } from '../../src/services/editor/TextBuffer';
import type { DocumentOptions } from '../../src/types/editorProtocol';
import { loadEditorPage } from '../support/editorPage';

async function openText(page: Page, text: string, options: Partial<DocumentOptions> = {}) {
  const editor = await loadEditorPage(page);
  const buffer = new TextBuffer(text);
  editor.showBuffer(buffer, options);
  const content = page.getByRole('textbox', { name: 'File contents' });
  await content.focus();
  return { ...editor, buffer, content };
}

test('inserts exactly the typed characters', async ({ page }) => {
  const { buffer, content } = await openText(page, '', { languageId: 'shell' });

  await page.keyboard.type(`grep --count 'a' "b" (`);

  await expect.poll(() => buffer.getText()).toBe(`grep --count 'a' "b" (`);
  await expect(content).toHaveAttribute('spellcheck', 'false');
});

test('converts the line ends of pasted text, and keeps a lone CR in the edited line', async ({
  page,
}) => {
  const { buffer, content } = await openText(page, 'c\rd');

  await content.evaluate(element => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'a\r\nb');
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await page.keyboard.type('!');

  await expect.poll(() => buffer.getText()).toBe('a\nb!c\rd');
});

test('highlights every language', async ({ page }) => {
  const { showBuffer } = await loadEditorPage(page);
  for (const languageId of LANGUAGE_IDS.filter(id => id !== 'plainText')) {
    showBuffer(new TextBuffer(`# ${languageId}.\na = "text" 12\n+ <b>{{ 1 }}</b>`), { languageId });

    await expect(page.getByRole('textbox')).toContainText(`# ${languageId}.`);
    await expect(page.locator('[class*="token-"]').first(), languageId).toBeVisible();
  }
});

test('highlights a JSON key apart from a string value', async ({ page }) => {
  await openText(page, '{"key": "value"}', { languageId: 'json' });

  await expect(page.locator('.token-property')).toHaveText('"key"');
});

test('keeps the undo history of each document', async ({ page }) => {
  const { buffer, client, showBuffer } = await openText(page, 'first');
  await page.keyboard.type('x');
  await expect.poll(() => buffer.getText()).toBe('xfirst');
  showBuffer(new TextBuffer('second'));
  showBuffer(buffer);

  client.runCommand('undo');

  await expect.poll(() => buffer.store.getState().isModified).toBe(false);
});

test('marks changed and added lines', async ({ page }) => {
  const { client } = await openText(page, 'one\ntwo\nthree\nfour\nfive\n');

  client.insertText('changed ');
  client.goToLine(5);
  client.insertText('added\n');

  await expect(page.locator('.change-modified')).toHaveCount(1);
  await expect(page.locator('.change-added')).toHaveCount(1);
});

test('a read-only document ignores typing, the key bar and Replace all', async ({ page }) => {
  const { buffer, client, showBuffer } = await openText(page, 'text', { isReadOnly: true });

  await page.keyboard.type('x');
  showBuffer(
    buffer,
    { isReadOnly: true },
    { query: 't', replacement: 'y', matchesCase: false, isRegExp: false },
  );
  client.insertText('{');
  client.runCommand('indent');
  client.runCommand('replaceAll');

  await expect.poll(() => client.store.getState().searchResult?.matchCount).toBe(2);
  expect(buffer.getText()).toBe('text');
});

test('has no network access', async ({ page }) => {
  await loadEditorPage(page);

  const blockedDirective = await page.evaluate(
    url =>
      new Promise(resolve => {
        document.addEventListener('securitypolicyviolation', event =>
          resolve(event.effectiveDirective),
        );
        fetch(url).catch(() => {});
      }),
    process.env.RACKSIDE_PREVIEW_URL!,
  );

  expect(blockedDirective).toBe('connect-src');
});
