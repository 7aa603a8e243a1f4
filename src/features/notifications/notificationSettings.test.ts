import { isInQuietHours } from './notificationSettings';

it.each([
  ['21:59', false],
  ['22:00', true],
  ['00:00', true],
  ['05:59', true],
  ['06:00', false],
])('across midnight, from 22:00 to 06:00, %s is quiet: %s', (timeOfDay, isQuiet) => {
  expect(isInQuietHours({ quietStart: '22:00', quietEnd: '06:00' }, timeOfDay)).toBe(isQuiet);
});

it.each([
  ['12:59', false],
  ['13:00', true],
  ['14:59', true],
  ['15:00', false],
])('within a day, from 13:00 to 15:00, %s is quiet: %s', (timeOfDay, isQuiet) => {
  expect(isInQuietHours({ quietStart: '13:00', quietEnd: '15:00' }, timeOfDay)).toBe(isQuiet);
});

it('treats an equal start and end as an empty range', () => {
  expect(isInQuietHours({ quietStart: '22:00', quietEnd: '22:00' }, '22:00')).toBe(false);
});
