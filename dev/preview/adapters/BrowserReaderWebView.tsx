// Owner: reader
export function BrowserReaderWebView(): null {
  return null;
}
