// Owner: library
import type * as tr from '../tr/library';

export const library: typeof tr.library = {};

export const libraryErrors: typeof tr.libraryErrors = {};
