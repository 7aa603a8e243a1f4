import fc from 'fast-check';
import { buildSaying } from '../../../dev/testing/buildSaying';
import { buildHolyDayOn, buildPrayerDays } from '../../../dev/testing/notificationFixtures';
import { MINUTE_MS } from '../common/dates';
import { DEFAULT_NOTIFICATION_SETTINGS } from './notificationSettings';
import { planNotifications } from './planNotifications';
import { getLocalInstant } from './reminderTimes';

const NOW = getLocalInstant('2027-01-10', '14:20');
const OPEN_APP_REQUEST = 'Rahle’yi açın';

const heldReading = {
  id: 'weekly',
  title: 'Haftalık hatim',
  dueDate: '2027-01-14',
  heldSectionNumbers: [7, 8],
};

function createPlan({ settings = {}, ...overrides } = {}) {
  return planNotifications({
    now: NOW,
    language: 'tr',
    settings: { ...DEFAULT_NOTIFICATION_SETTINGS, ...settings },
    cityName: 'İstanbul',
    prayerDays: buildPrayerDays('2027-01-01', 60),
    getDailySaying: (date) => buildSaying(1, { text: `Söz ${date}` }),
    holyDays: [buildHolyDayOn('2027-01-22')],
    remindersByHolyDayId: {},
    activeReadings: [heldReading],
    ...overrides,
  });
}

const planType = (type, overrides) =>
  createPlan(overrides).filter((notification) => notification.type === type);
const listIds = (plan) => plan.map(({ id }) => id);
const listTimes = (plan) => plan.map(({ deliverAt }) => deliverAt);

describe('prayers', () => {
  it('plans five a day for seven days', () => {
    expect(planType('prayer')).toHaveLength(35);
  });

  it('names the prayer, the city and the time', () => {
    expect(planType('prayer')[0]).toEqual({
      id: 'prayer/2027-01-10/afternoon',
      type: 'prayer',
      deliverAt: getLocalInstant('2027-01-10', '16:40'),
      title: 'İkindi vakti',
      body: 'İstanbul · 16:40',
      path: '/times',
    });
  });

  it('plans none past the cache or in the past', () => {
    const prayers = planType('prayer', { prayerDays: buildPrayerDays('2027-01-09', 2) });

    expect(listIds(prayers)).toEqual([
      'prayer/2027-01-10/afternoon',
      'prayer/2027-01-10/evening',
      'prayer/2027-01-10/night',
    ]);
  });

  it('asks the user to open the app in the last one only', () => {
    const requests = planType('prayer').filter(({ body }) => body.includes(OPEN_APP_REQUEST));

    expect(listIds(requests)).toEqual(['prayer/2027-01-17/noon']);
  });
});

describe('sayings', () => {
  it("plans each morning's own saying at 08:00", () => {
    const sayings = planType('dailySaying');

    expect(sayings).toHaveLength(7);
    expect(sayings[0]).toMatchObject({
      deliverAt: getLocalInstant('2027-01-11', '08:00'),
      body: 'Söz 2027-01-11\n— Yazar 1',
    });
  });

  it('plans none while the device has no sayings', () => {
    expect(planType('dailySaying', { getDailySaying: () => undefined })).toEqual([]);
  });
});

describe('holy days', () => {
  it("plans the next one's three reminders, however far off", () => {
    const reminders = planType('holyDay', { holyDays: [buildHolyDayOn('2027-08-13')] });

    expect(listTimes(reminders)).toEqual([
      getLocalInstant('2027-08-06', '09:00'),
      getLocalInstant('2027-08-12', '09:00'),
      getLocalInstant('2027-08-13', '07:00'),
    ]);
  });

  it("plans a later one's reminders only within seven days", () => {
    const holyDays = [buildHolyDayOn('2027-01-11'), buildHolyDayOn('2027-01-22')];

    expect(listIds(planType('holyDay', { holyDays }))).toEqual([
      'holyDay/day-2027-01-11/morning',
      'holyDay/day-2027-01-22/weekBefore',
    ]);
  });

  it("moves on to the following one once today's reminders have passed", () => {
    const holyDays = [buildHolyDayOn('2027-01-10'), buildHolyDayOn('2027-08-13')];

    expect(planType('holyDay', { holyDays })).toHaveLength(3);
  });

  it("follows the day's own toggles", () => {
    const remindersByHolyDayId = {
      'day-2027-01-22': { weekBefore: false, dayBefore: true, morning: false },
    };

    expect(listIds(planType('holyDay', { remindersByHolyDayId }))).toEqual([
      'holyDay/day-2027-01-22/dayBefore',
    ]);
  });
});

describe('held sections', () => {
  it('reminds the day before they are due', () => {
    expect(planType('reading')).toMatchObject([
      {
        deliverAt: getLocalInstant('2027-01-13', '09:00'),
        body: 'Yarın son gün. Sizdeki cüzler: 7, 8.',
        path: '/readings/weekly',
      },
    ]);
  });

  it.each([{ dueDate: null }, { heldSectionNumbers: [] }])(
    'plans no reminder with %j',
    (changes) => {
      expect(planType('reading', { activeReadings: [{ ...heldReading, ...changes }] })).toEqual([]);
    },
  );
});

describe('with more reminders than the cap', () => {
  const overrides = {
    holyDays: [buildHolyDayOn('2027-08-13')],
    activeReadings: Array.from({ length: 20 }, (_, index) => ({ ...heldReading, id: `${index}` })),
  };

  it('plans 50, in order of time', () => {
    const times = listTimes(createPlan(overrides));

    expect(times).toHaveLength(50);
    expect(times).toEqual([...times].sort((first, second) => first - second));
  });

  it("keeps the next holy day's reminders", () => {
    expect(planType('holyDay', overrides)).toHaveLength(3);
  });

  it('asks the user to open the app in the last prayer that is kept', () => {
    expect(planType('prayer', overrides).at(-1).body).toContain(OPEN_APP_REQUEST);
  });
});

it.each(['prayer', 'reading', 'holyDay', 'dailySaying'])(
  'removes only its own type when the %s toggle is off',
  (type) => {
    const fullPlan = createPlan();

    const plan = createPlan({ settings: { [type]: false } });

    expect(plan.length).toBeLessThan(fullPlan.length);
    expect(plan).toEqual(fullPlan.filter((notification) => notification.type !== type));
  },
);

it('removes nothing local when the order toggle is off', () => {
  expect(createPlan({ settings: { order: false } })).toEqual(createPlan());
});

it('keeps its ids when the language changes', () => {
  expect(listIds(createPlan({ language: 'en' }))).toEqual(listIds(createPlan()));
});

it('plans nothing in quiet hours, whatever the hours and the time', () => {
  const MINUTES_PER_DAY = 24 * 60;
  const minuteOfDay = fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 });
  // The constants are planned times: 06:10, 07:00, 08:00, 09:00 and 22:30.
  const boundary = fc.oneof(minuteOfDay, fc.constantFrom(370, 420, 480, 540, 1350));
  const formatMinute = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
  const countMinutes = (start, end) => (end - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;

  fc.assert(
    fc.property(boundary, boundary, fc.nat(14 * MINUTES_PER_DAY), (start, end, elapsedMinutes) => {
      const plan = createPlan({
        now: NOW + elapsedMinutes * MINUTE_MS,
        settings: { quietStart: formatMinute(start), quietEnd: formatMinute(end) },
      });

      return plan.every(({ deliverAt }) => {
        const time = new Date(deliverAt);
        const minute = time.getHours() * 60 + time.getMinutes();
        return countMinutes(start, minute) >= countMinutes(start, end);
      });
    }),
    { seed: 1448, numRuns: 300 },
  );
});
