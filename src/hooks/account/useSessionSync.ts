// Owner: account
export function useSessionSync(): void {}
