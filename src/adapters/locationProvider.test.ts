import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { createLocationProvider } from './locationProvider';

jest.mock('react-native-geolocation-service/js/Geolocation', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const getPosition = () => createLocationProvider().getCoarsePosition();

function answerPermission(platform, status) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);
  Geolocation.requestAuthorization.mockResolvedValue(status);
}

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation((onPosition) =>
    onPosition({ coords: { latitude: 41.01, longitude: 28.98, accuracy: 2000 } }),
  );
});

it('returns only the coordinates', async () => {
  answerPermission('ios', 'granted');

  expect(await getPosition()).toEqual({ latitude: 41.01, longitude: 28.98 });
});

it('asks Android for coarse location', async () => {
  answerPermission('android', 'granted');

  await getPosition();

  expect(PermissionsAndroid.request).toHaveBeenCalledWith(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
});

it.each([
  ['ios', 'denied', 'locationDenied'],
  ['ios', 'restricted', 'locationDenied'],
  ['ios', 'disabled', 'locationOff'],
  ['android', 'denied', 'locationDenied'],
  ['android', 'never_ask_again', 'locationDenied'],
])('reports the %s permission status %s as %s', async (platform, status, code) => {
  answerPermission(platform, status);

  await expect(getPosition()).rejects.toMatchObject({ code });
});

it.each([
  ['android', 1, 'locationDenied'],
  ['android', 2, 'locationOff'],
  ['ios', 2, 'locationUnavailable'],
  ['ios', 3, 'locationUnavailable'],
  ['android', 4, 'locationUnavailable'],
  ['android', 5, 'locationUnavailable'],
  ['android', -1, 'locationUnavailable'],
])('reports the %s position error %i as %s', async (platform, errorCode, code) => {
  answerPermission(platform, 'granted');
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({ code: errorCode, message: 'Unable to retrieve location.' }),
  );

  await expect(getPosition()).rejects.toMatchObject({ code });
});
