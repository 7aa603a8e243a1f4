import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { COLOGNE, createSavedDays, ISTANBUL } from '../../../dev/testing/prayerTimes';
import { renderWithServices } from '../../../dev/testing/renderWithServices';
import * as textModule from '../../components/Text';
import { AppError } from '../../features/common/appError';
import { DeviceStorage } from '../../services/deviceStorage';
import { callFunction } from '../../services/firebase/callFunction';
import { getPrayerDaysEntry } from '../../services/prayerDayStorage';
import { chooseCity } from '../../store/cityStore';
import { TimesScreen } from './TimesScreen';

jest.mock('../../services/firebase/callFunction', () => ({ callFunction: jest.fn() }));

const advanceClock = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getCountdown = () => screen.getAllByRole('timer')[0];

/** Opens the screen offline at `time`, with `days` saved on the device. */
async function renderTimes({ time, city = ISTANBUL, months, days, services }) {
  jest.setSystemTime(new Date(time));
  const storage = new DeviceStorage(createMemoryStorage());
  await storage.write(getPrayerDaysEntry(city.id), days ?? createSavedDays(city.id, months));
  chooseCity(city);
  renderWithServices(<TimesScreen />, { storage, ...services });
  await advanceClock(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  callFunction.mockRejectedValue(new AppError('offline', 'no network connection'));
});

afterEach(() => jest.useRealTimers());

describe('the countdown', () => {
  it('ticks each second', async () => {
    await renderTimes({ time: '2027-01-10T14:20:36+03:00', months: ['2027-01'] });

    await advanceClock(1000);

    expect(getCountdown()).toHaveTextContent('01:19:23');
  });

  it('is all that a tick renders', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    await renderTimes({ time: '2027-01-10T14:20:36+03:00', months: ['2027-01'] });
    renderText.mockClear();

    await advanceClock(1000);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['01:19:23']);
  });

  it.each([
    { time: '2027-03-27T23:00+01:00', date: '2027-03-28', lostHours: 1 },
    { time: '2027-10-30T23:00+02:00', date: '2027-10-31', lostHours: -1 },
  ])('counts real elapsed time in Köln over the night of $date', async (night) => {
    const days = createSavedDays(COLOGNE.id, [night.date.slice(0, 7)]);
    const [hour, minute] = days.find((day) => day.date === night.date).times.imsak.split(':');

    await renderTimes({ time: night.time, city: COLOGNE, days });

    const wallClockHours = Number(hour) + 1;
    expect(getCountdown()).toHaveTextContent(`0${wallClockHours - night.lostHours}:${minute}:00`);
  });

  it('is 15 minutes at 00:45 when the night time is at 01:00', async () => {
    const [yesterday, today] = createSavedDays(ISTANBUL.id, ['2027-06']);
    yesterday.instants.night = Date.parse('2027-06-02T01:00+03:00');

    await renderTimes({ time: '2027-06-02T00:45+03:00', days: [yesterday, today] });

    expect(screen.getByText('Yatsı vaktine')).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('00:15:00');
  });

  it("counts to 1 January's imsak at 23:30 on 31 December, offline", async () => {
    await renderTimes({ time: '2026-12-31T23:30+03:00', months: ['2026-12', '2027-01'] });

    expect(screen.getByText('İmsak vaktine')).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('07:20:00');
  });

  it('moves to the following time on return from the background past a time', async () => {
    AppState.addEventListener.mockClear();
    await renderTimes({ time: '2027-01-10T15:39+03:00', months: ['2027-01'] });

    jest.setSystemTime(new Date('2027-01-10T16:00+03:00'));
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(screen.getByText('Akşam vaktine')).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('02:01:00');
  });

  it('is never negative when its tick is the first to notice a passed time', async () => {
    await renderTimes({ time: '2027-01-10T15:39+03:00', months: ['2027-01'] });

    jest.setSystemTime(new Date('2027-01-10T16:00+03:00'));
    await advanceClock(1000);

    expect(getCountdown()).toHaveTextContent('00:00:00');
  });
});

describe('the day', () => {
  it('marks the current time', async () => {
    await renderTimes({ time: '2027-01-10T14:20+03:00', months: ['2027-01'] });

    expect(screen.getAllByRole('listitem')[2]).toHaveTextContent('ÖğleŞimdi13:16');
  });

  it("changes at the city's midnight", async () => {
    await renderTimes({ time: '2027-01-10T23:59:59+03:00', months: ['2027-01'] });

    await advanceClock(1000);

    expect(screen.getByText('11 Ocak Pazartesi · 3 Şaban 1448')).toBeOnTheScreen();
  });

  it('is unavailable offline when today is not saved', async () => {
    await renderTimes({ time: '2027-01-10T14:20+03:00', months: ['2026-11'] });

    expect(screen.getByText('Vakitler çevrimdışıyken gösterilemiyor')).toBeOnTheScreen();
    expect(screen.queryByText(/00:00/)).toBeNull();
  });

  it('shows its times without a countdown after the last saved night', async () => {
    await renderTimes({ time: '2027-01-31T22:00+03:00', months: ['2027-01'] });

    expect(screen.getAllByRole('listitem')).toHaveLength(6);
    expect(screen.queryByRole('timer')).toBeNull();
  });
});

describe('Ramadan', () => {
  const months = ['2027-02', '2027-03'];

  it.each(['2027-02-07T12:00+03:00', '2027-03-09T12:00+03:00'])(
    'has no card on %s, outside the month',
    async (time) => {
      await renderTimes({ time, months });

      expect(screen.queryByText('İftar')).toBeNull();
    },
  );

  it('counts down to iftar during the fast', async () => {
    await renderTimes({ time: '2027-02-10T12:00+03:00', months });

    expect(screen.getByText('Ramazan’ın 3. günü')).toBeOnTheScreen();
    expect(screen.getByText('İftar vaktine')).toBeOnTheScreen();
  });

  it("shows tomorrow's fast after the night time", async () => {
    await renderTimes({ time: '2027-02-10T23:00+03:00', months });

    expect(screen.getByText('Yarın · Ramazan’ın 4. günü')).toBeOnTheScreen();
  });

  it('says so when the card cannot be captured', async () => {
    const viewCapture = { capturePng: jest.fn().mockRejectedValue(new Error('snapshot failed')) };
    await renderTimes({ time: '2027-02-10T12:00+03:00', months, services: { viewCapture } });

    fireEvent.press(screen.getByRole('button', { name: 'Kartı paylaş' }));
    fireEvent.press(screen.getByRole('button', { name: 'Paylaş' }));

    expect(await screen.findByText(/Kart paylaşılamadı/)).toBeOnTheScreen();
  });
});
