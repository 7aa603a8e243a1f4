import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isServerOutage } from '../../features/common/appError';
import { getCitySyncAction } from '../../features/prayerTimes/citySync';
import { getCityContract } from '../../features/prayerTimes/prayerTimesContracts';
import { callFunction } from '../../services/firebase/callFunction';
import type { FirebaseClient } from '../../services/firebase/client';
import { saveProfileCity } from '../../services/firebase/profileCity';
import { setSyncedCity, useCityStore } from '../../store/cityStore';
import { useSessionStore } from '../../store/sessionStore';
import { useCurrentUser } from '../account/useCurrentUser';
import { useNotificationPermissionPrompt } from '../notifications/useNotificationPermissionPrompt';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** Reads the stores when it runs, so that a retry never acts on an earlier choice. */
async function syncProfileCity(firebase: FirebaseClient, onDownload: () => void): Promise<void> {
  const { user } = useSessionStore.getState();
  const { city, syncedUserId } = useCityStore.getState();
  if (!user) {
    return;
  }
  const action = getCitySyncAction({ cityId: city?.id ?? null, syncedUserId }, user);
  if (action === 'markSynced' && city) {
    setSyncedCity(city, user.id);
  } else if (action === 'upload' && city) {
    await saveProfileCity(firebase, user.id, city.id);
  } else if (action === 'download' && user.cityId) {
    const profileCity = await callFunction(firebase, getCityContract, { cityId: user.cityId });
    // A city chosen during the call wins.
    if (useCityStore.getState().city === city) {
      setSyncedCity(profileCity, user.id);
      onDownload();
    }
  }
}

/** Keeps the device's city and the profile's in step. */
export function useProfileCitySync(): void {
  const { firebase } = useServices();
  const user = useCurrentUser();
  const cityState = useCityStore();
  const isOnline = useIsOnline();
  const promptForNotifications = useNotificationPermissionPrompt();
  const { mutate: sync } = useMutation({
    mutationFn: () => syncProfileCity(firebase, promptForNotifications),
    // Runs one at a time, so that two quick choices reach the profile in order.
    scope: { id: 'profileCity' },
    retry: (_failureCount, error) => isServerOutage(error),
  });
  useEffect(() => {
    if (isOnline) {
      sync();
    }
  }, [sync, isOnline, cityState, user?.id, user?.cityId]);
}
