import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { DeviceStorage } from '../services/deviceStorage';
import { createFirebaseClient } from '../services/firebase/client';
import type { Adapters, Services } from '../services/services';

export function createServices(adapters: Adapters): Services {
  const firebase = createFirebaseClient(adapters.firebaseSettings, () => onlineManager.isOnline());

  // Left alone, Firestore waits up to a minute before it reconnects.
  onlineManager.subscribe(
    (isOnline) => void (isOnline ? enableNetwork : disableNetwork)(firebase.firestore),
  );
  onlineManager.setEventListener((setOnline) => adapters.network.subscribe(setOnline));

  return { ...adapters, firebase, storage: new DeviceStorage(adapters.keyValueStorage) };
}
