// Owner: lead
import type * as tr from '../tr/sayings';

export const sayings: typeof tr.sayings = {};

export const sayingsErrors: typeof tr.sayingsErrors = {};
