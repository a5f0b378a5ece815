import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { EditorHostProps } from '../types/nativeViews';

/** The URL of a page that is loaded from an HTML string. */
const PAGE_URL = 'about:blank';
/** The library opens any other origin in Safari, without asking `onShouldStartLoadWithRequest`. */
const ALL_ORIGINS = ['*'];

export function EditorHost({
  ref,
  html,
  backgroundColor,
  accessibilityLabel,
  onMessage,
  onTerminate,
}: EditorHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [terminationCount, setTerminationCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({ postMessage: message => webViewRef.current?.postMessage(message) }),
    [],
  );

  function handleTermination(): void {
    onTerminate();
    setTerminationCount(count => count + 1);
  }

  return (
    <WebView
      // `reload` would load an empty about:blank, so a terminated page gets a new view.
      key={terminationCount}
      ref={webViewRef}
      source={{ html }}
      style={{ backgroundColor }}
      containerStyle={{ backgroundColor }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={handleTermination}
      incognito
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      // The editor scrolls inside the page.
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
    />
  );
}
