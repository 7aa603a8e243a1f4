// Owner: readings
export function ActiveReadingCards(): null {
  return null;
}
