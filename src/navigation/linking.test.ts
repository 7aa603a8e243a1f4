import { Linking } from 'react-native';
import { createLinking } from './linking';

const linking = createLinking('https://example.org');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['rahle://readings/abc', true],
  ['rahle://readings/abc%2Fsections', false],
  ['https://example.org/orders/a%2fb', false],
])('accepts %s: %s', (url, isAccepted) => {
  expect(linking.filter(url)).toBe(isAccepted);
});

it.each([
  [500, 'rahle://times'],
  [60_000, null],
])('reads a launch link that arrives after %i ms as %s', async (delayMs, expectedUrl) => {
  jest
    .mocked(Linking.getInitialURL)
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, delayMs, 'rahle://times')));

  const initialUrl = linking.getInitialURL();
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await initialUrl).toBe(expectedUrl);
});
