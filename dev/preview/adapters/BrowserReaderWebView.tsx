import { useEffect, useRef, type ReactElement, type SyntheticEvent } from 'react';
import type { ReaderWebViewProps } from '../../../src/services/readerWebView';

/** An iframe with the same bridge as react-native-webview's. */
export function BrowserReaderWebView({
  html,
  onLoad,
  onMessage,
}: ReaderWebViewProps): ReactElement {
  const onMessageRef = useRef(onMessage);
  useEffect(() => {
    onMessageRef.current = onMessage;
  });

  function connectBridge(event: SyntheticEvent<HTMLIFrameElement>): void {
    const frameWindow = event.currentTarget.contentWindow;
    if (frameWindow) {
      // The native bridge is asynchronous in both directions.
      const channel = new MessageChannel();
      channel.port1.onmessage = ({ data }: MessageEvent<string>) => onMessageRef.current(data);
      Object.assign(frameWindow, { ReactNativeWebView: channel.port2 });
      onLoad((message) => frameWindow.postMessage(message, '*'));
    }
  }

  return (
    <iframe
      title="reader"
      srcDoc={html}
      onLoad={connectBridge}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'normal' }}
    />
  );
}
