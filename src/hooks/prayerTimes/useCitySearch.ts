import { useQuery } from '@tanstack/react-query';
import type { City } from '../../features/prayerTimes/city';
import { searchCitiesContract } from '../../features/prayerTimes/prayerTimesContracts';
import { PROVINCES, searchProvinces } from '../../features/prayerTimes/provinces';
import { callFunction } from '../../services/firebase/callFunction';
import type { QueryState } from '../queryState';
import { useDebouncedValue } from '../useDebouncedValue';
import { useServices } from '../useServices';

/** All provinces for empty text. Otherwise the matching provinces, until the server answers. */
export function useCitySearch(text: string): QueryState<City[]> {
  const { firebase } = useServices();
  const query = text.trim();
  const sentQuery = useDebouncedValue(query);
  const { data, error, refetch } = useQuery({
    queryKey: ['cities', 'search', sentQuery],
    queryFn: () => callFunction(firebase, searchCitiesContract, { query: sentQuery }),
    enabled: sentQuery !== '',
    staleTime: Infinity,
  });

  if (query === '') {
    return { data: PROVINCES, error: null, refetch };
  }
  const isSettled = sentQuery === query;
  if (isSettled && data) {
    return { data, error: null, refetch };
  }
  const provinces = searchProvinces(query);
  return {
    data: provinces.length > 0 ? provinces : undefined,
    error: isSettled ? error : null,
    refetch,
  };
}
