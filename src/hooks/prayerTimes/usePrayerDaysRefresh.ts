import { skipToken, useQuery } from '@tanstack/react-query';
import { removeOtherCitiesDays } from '../../services/prayerDayStorage';
import { refreshPrayerDays } from '../../services/refreshPrayerDays';
import { useCityStore } from '../../store/cityStore';
import { useToday } from '../useClock';
import { useServices } from '../useServices';
import { useCity } from './useCity';

export interface RefreshState {
  /** Null while a refresh is running. */
  error: Error | null;
  refetch: () => unknown;
}

/** Refreshes the saved days at start, on return to the foreground, on reconnection and each day. */
export function usePrayerDaysRefresh(): RefreshState {
  const services = useServices();
  const cityId = useCity()?.id;
  const today = useToday();

  async function refreshDays(refreshedCityId: string): Promise<null> {
    await refreshPrayerDays(services, refreshedCityId, today);
    // The previous city's days stay until now, so that a change made offline can be undone.
    if (useCityStore.getState().city?.id === refreshedCityId) {
      await removeOtherCitiesDays(services.storage, refreshedCityId);
    }
    return null;
  }

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['prayerTimes', 'refresh', cityId, today],
    queryFn: cityId ? () => refreshDays(cityId) : skipToken,
  });
  return { error: isFetching ? null : error, refetch };
}
