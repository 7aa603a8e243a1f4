import { skipToken, useQuery } from '@tanstack/react-query';
import { getMonth } from '../../features/prayerTimes/months';
import type { PrayerDay } from '../../features/prayerTimes/prayerDay';
import { getPrayerMonthContract } from '../../features/prayerTimes/prayerTimesContracts';
import { callFunction } from '../../services/firebase/callFunction';
import type { QueryState } from '../queryState';
import { useServices } from '../useServices';
import { useCity } from './useCity';
import { usePrayerDays } from './usePrayerDays';

/** A `YYYY-MM` month of the chosen city: from the device if it is saved, else from the server. */
export function usePrayerMonth(month: string): QueryState<PrayerDay[]> {
  const { firebase } = useServices();
  const cityId = useCity()?.id;
  const savedDays = usePrayerDays().filter((day) => getMonth(day.date) === month);
  const isSaved = savedDays.length > 0;
  const query = useQuery({
    queryKey: ['prayerTimes', 'month', cityId, month],
    queryFn: cityId
      ? () => callFunction(firebase, getPrayerMonthContract, { cityId, month })
      : skipToken,
    enabled: !isSaved,
    staleTime: Infinity,
  });
  return isSaved ? { data: savedDays, error: null, refetch: query.refetch } : query;
}
