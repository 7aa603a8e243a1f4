import Heart from 'lucide-react-native/icons/heart';
import Quote from 'lucide-react-native/icons/quote';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { SayingCard } from '../../components/sayings/SayingCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import {
  EMPTY_SAYING_FILTER,
  filterSayings,
  type SayingFilter,
} from '../../features/sayings/sayingFilter';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useSignedInAction } from '../../hooks/account/useSignedInAction';
import { useFavourites } from '../../hooks/sayings/useFavourites';
import { useSayings } from '../../hooks/sayings/useSayings';
import type { ScreenProps } from '../../navigation/routes';
import { FacetChip } from './FacetChip';

export function SayingsScreen({ route }: ScreenProps<'Sayings'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const runSignedIn = useSignedInAction();
  const sayings = useSayings();
  const favourites = useFavourites();
  const { author = null, category = null } = route.params ?? {};
  const [filter, setFilter] = useState<SayingFilter>({ ...EMPTY_SAYING_FILTER, author, category });

  const matches = useMemo(
    () => sayings.data && filterSayings(sayings.data, filter, favourites.sayingIds),
    [sayings.data, filter, favourites.sayingIds],
  );
  const isAwaitingFavourites =
    filter.isFavouritesOnly && user !== null && favourites.query.data === undefined;
  const query = isAwaitingFavourites
    ? { ...favourites.query, data: undefined }
    : { ...sayings, data: matches };

  function updateFilter(changes: Partial<SayingFilter>): void {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  }

  function renderEmptyState(): ReactElement {
    const showAll = { label: t('sayings.showAll'), onPress: () => setFilter(EMPTY_SAYING_FILTER) };
    if (sayings.data?.length === 0) {
      return (
        <EmptyState
          icon={Quote}
          title={t('sayings.emptyTitle')}
          message={t('sayings.emptyMessage')}
          action={{ label: t('common.refresh'), onPress: sayings.refetch }}
        />
      );
    }
    if (filter.isFavouritesOnly && favourites.sayingIds.size === 0) {
      return (
        <EmptyState
          icon={Heart}
          title={t('sayings.noFavouritesTitle')}
          message={t('sayings.noFavouritesMessage')}
          action={showAll}
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.noResults')}
        message={t('sayings.noMatchesMessage')}
        action={showAll}
      />
    );
  }

  const header = (
    <>
      <ScreenHeader title={t('sayings.title')} />
      <SearchField
        label={t('sayings.search')}
        value={filter.query}
        onChangeText={(text) => updateFilter({ query: text })}
      />
      <ChipRow>
        <Chip
          label={t('sayings.favourites')}
          isSelected={filter.isFavouritesOnly}
          onPress={() =>
            runSignedIn(() => updateFilter({ isFavouritesOnly: !filter.isFavouritesOnly }))
          }
        />
        {(['author', 'category'] as const).map((facet) => (
          <FacetChip
            key={facet}
            facet={facet}
            sayings={sayings.data}
            value={filter[facet]}
            onChange={(value) => updateFilter({ [facet]: value })}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen header={header} hasList>
      <List
        query={query}
        scrollResetKey={filter}
        emptyState={renderEmptyState()}
        renderItem={(saying) => (
          <SayingCard saying={saying} caption={saying.category} favourites={favourites} />
        )}
      />
    </Screen>
  );
}
