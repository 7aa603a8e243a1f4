import { createAuthPersistence } from '../../src/adapters/asyncStorage';
import { createNativeAdapters } from '../../src/adapters/nativeAdapters';
import { registerApp } from '../../src/app/registerApp';
import { createDevAdapters } from '../createDevAdapters';

registerApp(createDevAdapters(createNativeAdapters(), createAuthPersistence()));
