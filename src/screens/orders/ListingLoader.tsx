import type { ReactElement } from 'react';
import { BookHeadingSkeleton } from '../../components/library/BookHeading';
import { MissingBookState } from '../../components/library/MissingBookState';
import { QueryBanner, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useListing, type Listing } from '../../hooks/orders/useCatalogue';

export interface LoadedListing extends Listing {
  /** Says that the listing may be out of date; draws nothing while it is live. */
  connectionBanner: ReactElement;
}

interface ListingLoaderProps {
  bookId: string;
  title: string;
  /** Draws the whole screen. */
  children: (listing: LoadedListing) => ReactElement;
}

/** Stands in for a screen about one book while that book is loading, unreachable or missing. */
export function ListingLoader({ bookId, title, children }: ListingLoaderProps): ReactElement {
  const listing = useListing(bookId);
  if (listing.data) {
    return children({ ...listing.data, connectionBanner: <QueryBanner query={listing} /> });
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={listing} skeleton={<BookHeadingSkeleton />}>
        {() => <MissingBookState />}
      </QueryView>
    </Screen>
  );
}
