import './configureZod';
import { appMessageSchema } from '../src/types/editorProtocol';
import type { AppMessage, PageMessage } from '../src/types/editorProtocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToApp(listener: (message: AppMessage) => void): void {
  window.addEventListener('message', event =>
    listener(appMessageSchema.parse(JSON.parse(event.data))),
  );
}
