import { buildPrayerDays } from '../../../dev/testing/notificationFixtures';
import { getTranslator } from '../../i18n/locales/translate';
import { DEFAULT_NOTIFICATION_SETTINGS } from './notificationSettings';
import { listQuietHoursConflicts } from './quietHoursConflicts';
import { getLocalInstant } from './reminderTimes';

function listConflicts(settings) {
  return listQuietHoursConflicts(
    { ...DEFAULT_NOTIFICATION_SETTINGS, ...settings },
    buildPrayerDays('2027-01-10', 10),
    getLocalInstant('2027-01-10', '14:20'),
    getTranslator('tr'),
  );
}

it('lists imsak once when quiet hours cover it', () => {
  expect(listConflicts({ quietStart: '23:00', quietEnd: '07:00' })).toEqual([
    { label: 'İmsak', time: '06:10' },
  ]);
});

it('lists the morning reminders that quiet hours cover', () => {
  expect(listConflicts({ quietStart: '06:30', quietEnd: '08:30', prayer: false })).toEqual([
    { label: 'Dinî gün hatırlatması', time: '07:00' },
    { label: 'Günün sözü', time: '08:00' },
  ]);
});

it('never lists sunrise', () => {
  const settings = { quietStart: '06:30', quietEnd: '08:30', holyDay: false, dailySaying: false };

  expect(listConflicts(settings)).toEqual([]);
});

it('leaves out a type that is switched off', () => {
  expect(listConflicts({ quietStart: '23:00', quietEnd: '07:00', prayer: false })).toEqual([]);
});
