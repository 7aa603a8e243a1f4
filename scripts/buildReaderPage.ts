// Owner: reader
export {};
