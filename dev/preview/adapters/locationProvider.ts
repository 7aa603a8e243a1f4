// Owner: prayer
import type { LocationProvider } from '../../../src/services/locationProvider';

export function createBrowserLocationProvider(): LocationProvider {
  return {};
}
