// Owner: account
import type * as tr from '../tr/account';

export const account: typeof tr.account = {};

export const accountErrors: typeof tr.accountErrors = {};
