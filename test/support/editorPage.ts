import type { Page } from '@playwright/test';
import { EDITOR_PAGE_HTML } from '../../src/assets/editorPage.generated';
import { EditorPageClient } from '../../src/services/editor/EditorPageClient';
import type { TextBuffer } from '../../src/services/editor/TextBuffer';
import { DARK_COLORS } from '../../src/theme/colors';
import type { DocumentOptions, SearchOptions } from '../../src/types/editorProtocol';
import { waitUntil } from './waitUntil';

const DEFAULT_OPTIONS: DocumentOptions = {
  languageId: 'plainText',
  indentUnit: '  ',
  isReadOnly: false,
  wrapsLines: false,
  accessibilityLabel: 'File contents',
};

/** Loads the editor page by itself, and connects it to a client in this process. */
export async function loadEditorPage(
  page: Page,
  interceptMessage: (handleMessage: () => void) => unknown = handleMessage => handleMessage(),
) {
  const client = new EditorPageClient();
  await page.exposeFunction('postToApp', (message: string) =>
    interceptMessage(() => client.handleMessage(message)),
  );
  await page.evaluate('window.ReactNativeWebView = { postMessage: postToApp }');
  client.attachHost({
    postMessage: message => page.evaluate(data => window.postMessage(data, '*'), message),
  });
  await page.setContent(EDITOR_PAGE_HTML);
  await waitUntil(() => client.store.getState().isReady);

  function showBuffer(
    buffer: TextBuffer,
    options: Partial<DocumentOptions> = {},
    search: SearchOptions | null = null,
  ) {
    const appearance = { isDark: true, fontSize: 13, colors: DARK_COLORS };
    client.showContent({ buffer, options: { ...DEFAULT_OPTIONS, ...options }, appearance, search });
  }
  return { client, showBuffer };
}
