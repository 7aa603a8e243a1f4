// Owner: prayer
export type LocationProvider = object;
