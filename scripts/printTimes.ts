// Owner: prayer
export {};
