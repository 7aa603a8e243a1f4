import settings from './rahle.config.json';
import { createAuthPersistence } from './src/adapters/asyncStorage';
import { createMediaStore } from './src/adapters/mediaStore';
import { createNativeAdapters } from './src/adapters/nativeAdapters';
import { registerApp } from './src/app/registerApp';
import { parseAppConfig } from './src/features/common/appConfig';

const config = parseAppConfig(settings);
const nativeAdapters = createNativeAdapters();

registerApp({
  ...nativeAdapters,
  firebaseSettings: { options: config.firebase, authPersistence: createAuthPersistence() },
  mediaStore: createMediaStore(config.mediaBaseUrl, nativeAdapters.fileStore),
  pushService: null,
  websiteUrl: config.websiteUrl,
});
