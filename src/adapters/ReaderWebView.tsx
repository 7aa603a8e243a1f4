// Owner: reader
export function ReaderWebView(): null {
  return null;
}
