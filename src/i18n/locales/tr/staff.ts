// Owner: lead
export const staff = {};

export const staffErrors = {};
