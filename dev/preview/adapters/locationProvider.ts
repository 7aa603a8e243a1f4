import { AppError } from '../../../src/features/common/appError';
import { POSITION_TIMEOUT_MS, type LocationProvider } from '../../../src/services/locationProvider';

function toAppError(error: GeolocationPositionError): AppError {
  const code = error.code === error.PERMISSION_DENIED ? 'locationDenied' : 'locationUnavailable';
  return new AppError(code, error.message);
}

export function createBrowserLocationProvider(): LocationProvider {
  return {
    getCoarsePosition: () =>
      new Promise((resolve, reject) => {
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve(coords),
          (error) => reject(toAppError(error)),
          { timeout: POSITION_TIMEOUT_MS },
        );
      }),
  };
}
