import type { ReactElement, ReactNode } from 'react';
import { hasErrorCode, isConnectionError } from '../features/common/appError';
import type { QueryState } from '../hooks/queryState';
import { ErrorBanner, OfflineBanner } from './Banner';
import { ErrorState } from './ErrorState';
import { SkeletonGroup } from './Skeleton';

type TimedQueryState<Data> = QueryState<Data> & { updatedAt?: number };

/** Says why the data on screen may be out of date. */
export function QueryBanner({ query }: { query: TimedQueryState<unknown> }): ReactElement {
  // The end of airplane mode is noticed at once; the return of a server is not.
  const onRetry = hasErrorCode(query.error, 'unreachable') ? query.refetch : undefined;
  return isConnectionError(query.error) ? (
    <OfflineBanner updatedAt={query.updatedAt} onRetry={onRetry} />
  ) : (
    <ErrorBanner error={query.error} onRetry={query.refetch} />
  );
}

interface QueryViewProps<Data> {
  query: TimedQueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a query's skeleton, its failure with a retry, or its data under any offline banner. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return (
      <>
        <QueryBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
