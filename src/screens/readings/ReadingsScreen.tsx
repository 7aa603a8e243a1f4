// Owner: readings
export function ReadingsScreen(): null {
  return null;
}
