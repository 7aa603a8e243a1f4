// Owner: reader
import type * as tr from '../tr/reader';

export const reader: typeof tr.reader = {};

export const readerErrors: typeof tr.readerErrors = {};
