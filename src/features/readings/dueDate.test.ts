import { getTurkeyDate } from '../common/dates';
import { getRepeatedDueDate } from './dueDate';

describe('getTurkeyDate', () => {
  it.each([
    ['2027-01-10T20:59:59Z', '2027-01-10'],
    ['2027-01-10T21:00:00Z', '2027-01-11'],
  ])('gives the date at %s as %s', (instant, expectedDate) => {
    expect(getTurkeyDate(Date.parse(instant))).toBe(expectedDate);
  });
});

describe('getRepeatedDueDate', () => {
  const createdAt = Date.parse('2027-01-01T09:00:00Z');

  it('allows as many days as the ended reading had', () => {
    expect(getRepeatedDueDate({ createdAt, dueDate: '2027-01-08' }, '2027-01-30')).toBe(
      '2027-02-06',
    );
  });

  it('never gives a past date', () => {
    expect(getRepeatedDueDate({ createdAt, dueDate: '2026-12-31' }, '2027-01-30')).toBe(
      '2027-01-30',
    );
  });

  it('gives no due date if the ended reading had none', () => {
    expect(getRepeatedDueDate({ createdAt, dueDate: null }, '2027-01-30')).toBeNull();
  });
});
