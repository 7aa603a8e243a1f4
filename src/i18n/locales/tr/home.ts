// Owner: lead
export const home = {};

export const homeErrors = {};
