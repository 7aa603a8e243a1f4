// Owner: prayer
export function usePrayerTimesSync(): void {}
