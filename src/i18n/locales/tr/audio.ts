// Owner: library
export const audio = {};

export const audioErrors = {};
