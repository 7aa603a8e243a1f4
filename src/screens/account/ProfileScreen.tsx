// Owner: account
export function ProfileScreen(): null {
  return null;
}
