// Owner: library
export function LibraryScreen(): null {
  return null;
}
