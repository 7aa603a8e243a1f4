// Owner: readings
export const readings = {};

export const readingsErrors = {};
