// Owner: library
export {};
