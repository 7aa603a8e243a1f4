// Owner: lead
import type * as tr from '../tr/home';

export const home: typeof tr.home = {};

export const homeErrors: typeof tr.homeErrors = {};
