/** What a screen needs to draw loading, failure and content. `useQuery`'s result fits it. */
export interface QueryState<Data> {
  /** Undefined until the first result. Saved data stays while `error` is set. */
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface ListQueryState<Item> extends QueryState<Item[]> {
  hasMore?: boolean;
  loadMore?: () => void;
}
