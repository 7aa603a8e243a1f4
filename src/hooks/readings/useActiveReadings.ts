import { useMemo } from 'react';
import { toActiveReading, type ActiveReading } from '../../features/readings/groupReading';
import { useCurrentUser } from '../account/useCurrentUser';
import { useReadings } from './useReadings';

/** The newest page of the open readings that the user has joined. Empty for a guest. */
export function useActiveReadings(): ActiveReading[] {
  const userId = useCurrentUser()?.id;
  const { data: readings } = useReadings('active');
  return useMemo(
    () => (userId && readings ? readings.map((reading) => toActiveReading(reading, userId)) : []),
    [readings, userId],
  );
}
