import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { CoverCardSkeleton } from '../../components/orders/CoverCard';
import { QueryBanner, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardSkeleton } from '../../components/Skeleton';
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
  const { t } = useTranslation();
  const listing = useListing(bookId);
  if (listing.data) {
    return children({ ...listing.data, connectionBanner: <QueryBanner query={listing} /> });
  }
  const skeleton = (
    <>
      <CoverCardSkeleton />
      <CardSkeleton />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={listing} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon={BookX}
            title={t('orders.store.notFoundTitle')}
            message={t('errors.bookNotForSale')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
