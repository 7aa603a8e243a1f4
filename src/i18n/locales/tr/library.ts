// Owner: library
export const library = {};

export const libraryErrors = {};
