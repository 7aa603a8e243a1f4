// Owner: library
export function MiniPlayer(): null {
  return null;
}
