// Owner: prayer
export function NextPrayerCard(): null {
  return null;
}
