import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ReaderWebViewProps } from '../services/readerWebView';

// The library hands a URL outside this list to the system's browser. With every URL inside it,
// `onShouldStartLoadWithRequest` decides.
const ALL_ORIGINS = ['*'];

// The library warns whenever this prop's identity changes.
const NO_DATA_DETECTORS: ['none'] = ['none'];

// The address of a document that is loaded from a string.
const DOCUMENT_URL = 'about:blank';

export function ReaderWebView({ html, onLoad, onMessage }: ReaderWebViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  const [mountCount, setMountCount] = useState(0);
  const remountWebView = (): void => setMountCount((count) => count + 1);

  return (
    <WebView
      key={mountCount}
      ref={webView}
      source={{ html }}
      onLoad={() => onLoad((message) => webView.current?.postMessage(message))}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => request.url === DOCUMENT_URL}
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      domStorageEnabled={false}
      // The app applies the system's font scale, the safe area and the status bar's style itself.
      textZoom={100}
      automaticallyAdjustContentInsets={false}
      autoManageStatusBarEnabled={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
