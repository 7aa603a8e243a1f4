import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { City } from '../../features/prayerTimes/city';
import { findNearestCityContract } from '../../features/prayerTimes/prayerTimesContracts';
import { callFunction } from '../../services/firebase/callFunction';
import { useServices } from '../useServices';

/** Two decimals are about a kilometre, which is enough to tell cities apart. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}

/** Finds the city nearest to the device. The position is sent once and stored nowhere. */
export function useNearestCity(): UseMutationResult<City, Error, void> {
  const { firebase, locationProvider } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { latitude, longitude } = await locationProvider.getCoarsePosition();
      return callFunction(firebase, findNearestCityContract, {
        latitude: roundCoordinate(latitude),
        longitude: roundCoordinate(longitude),
      });
    },
  });
}
