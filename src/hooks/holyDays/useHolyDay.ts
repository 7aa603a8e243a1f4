import type { HolyDay } from '../../features/holyDays/holyDay';
import { subscribeToHolyDay } from '../../services/firebase/holyDays';
import { useLiveQuery, type LiveQueryState } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useUpcomingHolyDays } from './useUpcomingHolyDays';

/** Null if the day is unknown or retired. An upcoming day comes from the saved list. */
export function useHolyDay(holyDayId: string): LiveQueryState<HolyDay | null> {
  const { firebase } = useServices();
  const upcomingDays = useUpcomingHolyDays();
  const upcomingDay = upcomingDays.data?.find((holyDay) => holyDay.id === holyDayId);
  // An old notification or link can name a day that has passed.
  const otherDay = useLiveQuery<HolyDay | null>({
    queryKey: ['holyDays', 'detail', holyDayId],
    subscribe: upcomingDay ? null : (observer) => subscribeToHolyDay(firebase, holyDayId, observer),
  });
  if (upcomingDay) {
    return { ...upcomingDays, data: upcomingDay };
  }
  return otherDay.data?.active === false ? { ...otherDay, data: null } : otherDay;
}
