// Owner: reader
export function useProgressSync(): void {}
