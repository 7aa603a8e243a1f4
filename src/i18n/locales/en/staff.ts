// Owner: lead
import type * as tr from '../tr/staff';

export const staff: typeof tr.staff = {};

export const staffErrors: typeof tr.staffErrors = {};
