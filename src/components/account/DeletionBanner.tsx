// Owner: account
export function DeletionBanner(): null {
  return null;
}
