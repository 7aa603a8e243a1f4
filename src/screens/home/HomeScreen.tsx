// Owner: lead
export function HomeScreen(): null {
  return null;
}
