// Owner: account
export const account = {};

export const accountErrors = {};
