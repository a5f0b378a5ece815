import { XhrStreamClient } from '../../src/services/http/XhrStreamClient';
import type { HttpRequest, HttpResponseListener } from '../../src/types/http';
import { FakeClipboard, FakeSystemActions } from '../standIns/fakeDevice';
import { downloadFile } from './downloadFile';

/** Uses the system clipboard. An automated browser shares that between tests, so it uses `text`. */
export class BrowserClipboard extends FakeClipboard {
  getText(): Promise<string> {
    return navigator.webdriver ? super.getText() : navigator.clipboard.readText();
  }

  setText(text: string): void {
    super.setText(text);
    if (!navigator.webdriver) {
      void navigator.clipboard.writeText(text);
    }
  }
}

/** Opens links in a new tab, except in an automated browser, and downloads shared text. */
export class BrowserSystemActions extends FakeSystemActions {
  openUrl(url: string): Promise<void> {
    if (!navigator.webdriver) {
      window.open(url, '_blank', 'noopener');
    }
    return super.openUrl(url);
  }

  shareText(text: string): Promise<void> {
    downloadFile('shared.txt', text);
    return super.shareText(text);
  }
}

/** Anthropic answers a cross-origin request only if it carries this opt-in header. */
export class BrowserHttpClient extends XhrStreamClient {
  sendRequest(request: HttpRequest, listener: HttpResponseListener): Promise<void> {
    const headers = { ...request.headers };
    if ('anthropic-version' in headers) {
      headers['anthropic-dangerous-direct-browser-access'] = 'true';
    }
    return super.sendRequest({ ...request, headers }, listener);
  }
}

const LONG_TOUCH_MS = 500;

/** Unlike iOS, a browser ends a long touch with a click, which would close the menu that it opened. */
export function suppressClickAfterLongTouch(): void {
  let touchStartTime = 0;
  window.addEventListener('touchstart', event => (touchStartTime = event.timeStamp));
  window.addEventListener('touchend', event => {
    if (event.cancelable && event.timeStamp - touchStartTime >= LONG_TOUCH_MS) {
      event.preventDefault();
    }
  });
}
