// Owner: orders
export function StoreList(): null {
  return null;
}
