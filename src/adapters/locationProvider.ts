// Owner: prayer
import type { LocationProvider } from '../services/locationProvider';

export function createLocationProvider(): LocationProvider {
  return {};
}
