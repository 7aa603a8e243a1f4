import type { ReactElement } from 'react';
import { useUpcomingHolyDays } from '../../hooks/holyDays/useUpcomingHolyDays';
import { HolyDayCard } from './HolyDayCard';

export function NextHolyDayCard(): ReactElement | null {
  const holyDay = useUpcomingHolyDays().data?.[0];
  return holyDay ? <HolyDayCard holyDay={holyDay} variant="compact" /> : null;
}
