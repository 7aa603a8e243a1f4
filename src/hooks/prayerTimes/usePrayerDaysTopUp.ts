import { skipToken, useQuery } from '@tanstack/react-query';
import { removeOtherCitiesDays } from '../../services/prayerDayStorage';
import { topUpPrayerDays } from '../../services/topUpPrayerDays';
import { useCityStore } from '../../store/cityStore';
import { useToday } from '../useClock';
import { useServices } from '../useServices';
import { useCity } from './useCity';

export interface TopUpState {
  /** Null while a top-up is running. */
  error: Error | null;
  refetch: () => unknown;
}

/** Tops up the saved days at start, on return to the foreground, on reconnection and each day. */
export function usePrayerDaysTopUp(): TopUpState {
  const services = useServices();
  const cityId = useCity()?.id;
  const today = useToday();

  async function topUp(toppedUpCityId: string): Promise<null> {
    await topUpPrayerDays(services, toppedUpCityId, today);
    // The previous city's days stay until now, so that a change made offline can be undone.
    if (useCityStore.getState().city?.id === toppedUpCityId) {
      await removeOtherCitiesDays(services.storage, toppedUpCityId);
    }
    return null;
  }

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['prayerTimes', 'topUp', cityId, today],
    queryFn: cityId ? () => topUp(cityId) : skipToken,
  });
  return { error: isFetching ? null : error, refetch };
}
