import { useMemo } from 'react';
import { getHeldSectionNumbers, type GroupReading } from '../../features/readings/groupReading';
import { useCurrentUser } from '../account/useCurrentUser';
import { useReadings } from './useReadings';

export interface ActiveReading extends GroupReading {
  /** Empty if the user has finished their sections, or only organises the reading. */
  heldSectionNumbers: number[];
}

/** The newest page of the open readings that the user has joined. Empty for a guest. */
export function useActiveReadings(): ActiveReading[] {
  const userId = useCurrentUser()?.id;
  const { data: readings } = useReadings('active');
  return useMemo(() => {
    if (!userId || !readings) {
      return [];
    }
    return readings.map((reading) => ({
      ...reading,
      heldSectionNumbers: getHeldSectionNumbers(reading, userId),
    }));
  }, [readings, userId]);
}
