import type { Persistence } from 'firebase/auth';
import type { Adapters, DeviceAdapters } from '../src/services/services';
import { createFakeMediaStore } from './fakes/fakeMediaStore';
import { createFakePushService } from './fakes/fakePushService';
import { EMULATOR_SETTINGS, HOST, PORTS } from './settings';

/** Completes a device's adapters with the emulators and the fakes. */
export function createDevAdapters(
  deviceAdapters: DeviceAdapters,
  authPersistence: Persistence,
): Adapters {
  return {
    ...deviceAdapters,
    firebaseSettings: { ...EMULATOR_SETTINGS, authPersistence },
    mediaStore: createFakeMediaStore(deviceAdapters.fileStore),
    pushService: createFakePushService(),
    websiteUrl: `http://${HOST}:${PORTS.preview}`,
  };
}
