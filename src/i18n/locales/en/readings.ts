// Owner: readings
import type * as tr from '../tr/readings';

export const readings: typeof tr.readings = {};

export const readingsErrors: typeof tr.readingsErrors = {};
