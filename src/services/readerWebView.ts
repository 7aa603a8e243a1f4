/** A transparent view that fills its parent, shows `html` and never navigates away from it. */
export interface ReaderWebViewProps {
  html: string;
  /** Called again, with the document reset, if the system ends the view's content process. */
  onLoad: (postMessage: (message: string) => void) => void;
  /** Receives what the document passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
}
