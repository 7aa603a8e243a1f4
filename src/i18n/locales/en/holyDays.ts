// Owner: prayer
import type * as tr from '../tr/holyDays';

export const holyDays: typeof tr.holyDays = {};

export const holyDaysErrors: typeof tr.holyDaysErrors = {};
