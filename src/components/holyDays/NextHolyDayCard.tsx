// Owner: prayer
export function NextHolyDayCard(): null {
  return null;
}
