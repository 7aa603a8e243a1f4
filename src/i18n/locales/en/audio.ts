// Owner: library
import type * as tr from '../tr/audio';

export const audio: typeof tr.audio = {};

export const audioErrors: typeof tr.audioErrors = {};
