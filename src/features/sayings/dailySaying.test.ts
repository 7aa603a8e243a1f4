import { buildSaying, buildSayings } from '../../../dev/testing/buildSaying';
import { createSayingSchedule, mergeSayings, pickDailySayingIndex } from './dailySaying';

describe('pickDailySayingIndex', () => {
  it('picks the saying published on the date', () => {
    const sayings = [...buildSayings(5), buildSaying(5, { publishOn: '2027-01-10' })];

    expect(pickDailySayingIndex(createSayingSchedule(sayings), '2027-01-10')).toBe(5);
  });

  it('shows every saying once before repeating one', () => {
    const schedule = createSayingSchedule(buildSayings(3));

    const indexes = ['2027-12-31', '2028-01-01', '2028-01-02'].map((date) =>
      pickDailySayingIndex(schedule, date),
    );

    expect(indexes.sort()).toEqual([0, 1, 2]);
  });

  it('picks nothing without sayings', () => {
    expect(pickDailySayingIndex(createSayingSchedule([]), '2027-01-10')).toBeNull();
  });
});

describe('mergeSayings', () => {
  const [first, second, third] = buildSayings(3);

  it('gives the same order whichever sayings arrived first', () => {
    expect(mergeSayings([third], [second, first])).toEqual(mergeSayings([first], [second, third]));
  });

  it('drops a retired saying', () => {
    expect(mergeSayings([first, second], [{ ...first, active: false }])).toEqual([second]);
  });
});
