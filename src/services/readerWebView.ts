// Owner: reader
export type ReaderWebViewProps = object;
