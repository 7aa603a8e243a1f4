import { useMemo } from 'react';
import type { HolyDay } from '../../features/holyDays/holyDay';
import { subscribeToHolyDays } from '../../services/firebase/holyDays';
import { HOLY_DAYS_ENTRY } from '../../services/holyDayStorage';
import { useToday } from '../useClock';
import { useLiveQuery, type LiveQueryState } from '../useLiveQuery';
import { useServices } from '../useServices';

/** Today's and later holy days, in order of date. They are saved on the device. */
export function useUpcomingHolyDays(): LiveQueryState<HolyDay[]> {
  const { firebase } = useServices();
  const today = useToday();
  const { data, ...state } = useLiveQuery({
    queryKey: ['holyDays', 'upcoming'],
    subscriptionKey: today,
    subscribe: (observer) => subscribeToHolyDays(firebase, today, observer),
    savedEntry: HOLY_DAYS_ENTRY,
  });
  // A list that was saved on an earlier date can begin with past days.
  const upcomingDays = useMemo(
    () => data?.filter((holyDay) => holyDay.gregorianDate >= today),
    [data, today],
  );
  return { ...state, data: upcomingDays };
}
