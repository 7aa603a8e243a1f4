// Owner: prayer
export const holyDays = {};

export const holyDaysErrors = {};
