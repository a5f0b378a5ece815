import { useEffect, useImperativeHandle, useRef, type CSSProperties, type ReactNode } from 'react';
import type { EditorHostProps } from '../../src/types/nativeViews';

/** Gives the page the global that react-native-webview injects. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };</script>`;
const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function IframeEditorHost({
  ref,
  html,
  backgroundColor,
  accessibilityLabel,
  onMessage,
}: EditorHostProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: message => frameRef.current?.contentWindow?.postMessage(message, '*') }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ ...FRAME_STYLE, backgroundColor }}
    />
  );
}
