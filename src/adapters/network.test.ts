import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, expectedIsOnline) => {
  NetInfo.addEventListener.mockImplementation((onChange) => onChange({ isConnected }));
  const listener = jest.fn();

  createNetworkMonitor().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('turns off the reachability request', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
