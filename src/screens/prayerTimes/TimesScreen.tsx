// Owner: prayer
export function TimesScreen(): null {
  return null;
}
