import {
  useMutation,
  useMutationState,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import { getUserKey } from '../../services/deviceStorage';
import {
  setFavourite,
  subscribeToFavouriteIds,
  type FavouriteChange,
} from '../../services/firebase/favourites';
import { useCurrentUser } from '../account/useCurrentUser';
import { useSignedInAction } from '../account/useSignedInAction';
import type { QueryState } from '../queryState';
import { useErrorToast } from '../useErrorToast';
import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

const MUTATION_KEY = ['favourites'];
const favouriteIdsSchema = z.array(z.string());

function getFavouritesQueryKey(userId: string | undefined): QueryKey {
  return ['favourites', userId];
}

function applyChange(sayingIds: string[], { sayingId, isFavourite }: FavouriteChange): string[] {
  const otherIds = sayingIds.filter((id) => id !== sayingId);
  return isFavourite ? [...otherIds, sayingId] : otherIds;
}

export interface Favourites {
  query: QueryState<string[]>;
  sayingIds: ReadonlySet<string>;
  /** A guest signs in first. */
  toggleFavourite: (sayingId: string) => void;
}

export function useFavourites(): Favourites {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const runSignedIn = useSignedInAction();
  const user = useCurrentUser();

  const query = useLiveQuery<string[]>({
    queryKey: getFavouritesQueryKey(user?.id),
    subscribe: user && ((observer) => subscribeToFavouriteIds(firebase, user.id, observer)),
    savedEntry: user
      ? { key: getUserKey(user.id, 'favourites'), version: 1, schema: favouriteIdsSchema }
      : undefined,
  });

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (change: FavouriteChange) => setFavourite(firebase, change),
    // Keeps the order of two quick taps.
    scope: { id: 'favourites' },
    onSuccess: (_result, change) =>
      queryClient.setQueryData<string[]>(getFavouritesQueryKey(change.userId), (sayingIds = []) =>
        applyChange(sayingIds, change),
      ),
    onError: showError,
  });

  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as FavouriteChange,
  });
  const sayingIds = useMemo(
    () => new Set(pendingChanges.reduce(applyChange, query.data ?? [])),
    [query.data, pendingChanges],
  );

  function toggleFavourite(sayingId: string): void {
    const isFavourite = !sayingIds.has(sayingId);
    runSignedIn(({ id: userId }) => mutation.mutate({ userId, sayingId, isFavourite }));
  }

  return { query, sayingIds, toggleFavourite };
}
