// Owner: reader
export const reader = {};

export const readerErrors = {};
