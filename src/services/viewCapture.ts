// Owner: prayer
export type ViewCapture = object;
