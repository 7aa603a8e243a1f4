// Owner: reader
export function ContinueReadingCard(): null {
  return null;
}
