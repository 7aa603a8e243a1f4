// Owner: lead
export const sayings = {};

export const sayingsErrors = {};
