import { generateHolyDays } from './generateHolyDays';

const holyDays = generateHolyDays();
const findHolyDay = (id) => holyDays.find((holyDay) => holyDay.id === id);

it('lists Mirac twice in 2027', () => {
  const miracNights = holyDays.filter(({ kind, year }) => kind === 'mirac' && year === 2027);

  expect(miracNights.map((night) => night.gregorianDate)).toEqual(['2027-01-04', '2027-12-24']);
});

it("dates a year's eight days by the calendar", () => {
  const days = holyDays.filter((holyDay) => holyDay.hijriYear === 1448);

  expect(Object.fromEntries(days.map((day) => [day.kind, day.gregorianDate]))).toEqual({
    mevlid: '2026-08-24',
    regaib: '2026-12-10',
    mirac: '2027-01-04',
    berat: '2027-01-22',
    ramadanStart: '2027-02-08',
    kadir: '2027-03-05',
    ramadanFeast: '2027-03-09',
    sacrificeFeast: '2027-05-16',
  });
});

it('puts Regaib in the month before when Recep begins on a Friday', () => {
  expect(findHolyDay('1453-regaib')).toMatchObject({ gregorianDate: '2031-10-16', hijriMonth: 6 });
});
