// Owner: library
export type FileStore = object;
