import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError, type GeoError } from 'react-native-geolocation-service';
import { AppError, type ErrorCode } from '../features/common/appError';
import { MINUTE_MS } from '../features/common/dates';
import { POSITION_TIMEOUT_MS, type LocationProvider } from '../services/locationProvider';

function requestPermission(): Promise<string> {
  return Platform.OS === 'ios'
    ? Geolocation.requestAuthorization('whenInUse')
    : PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);
}

function getErrorCode({ code }: GeoError): ErrorCode {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'locationDenied';
    // Android reports disabled location this way; iOS has reported it with the permission.
    case PositionError.POSITION_UNAVAILABLE:
      return Platform.OS === 'android' ? 'locationOff' : 'locationUnavailable';
    default:
      return 'locationUnavailable';
  }
}

export function createLocationProvider(): LocationProvider {
  return {
    async getCoarsePosition() {
      const status = await requestPermission();
      if (status !== 'granted') {
        const code = status === 'disabled' ? 'locationOff' : 'locationDenied';
        throw new AppError(code, `location permission status is ${status}`);
      }
      return new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
          (error) => reject(new AppError(getErrorCode(error), `${error.code}: ${error.message}`)),
          {
            accuracy: { android: 'balanced', ios: 'kilometer' },
            timeout: POSITION_TIMEOUT_MS,
            maximumAge: 10 * MINUTE_MS,
            // On Android, tries for a position even if the user declines to improve its accuracy.
            forceRequestLocation: true,
          },
        );
      });
    },
  };
}
