// Owner: account
export {};
