// Owner: library
export type AudioPlayer = object;
