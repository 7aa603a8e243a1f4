import { formatOrderNumber, parseOrderNumber } from './orderNumber';

describe('formatOrderNumber', () => {
  it('takes the year from the date in Turkey', () => {
    expect(formatOrderNumber(42, Date.parse('2026-12-31T21:00:00Z'))).toBe('2027-0042');
  });

  it('grows past four digits', () => {
    expect(formatOrderNumber(12345, Date.parse('2027-06-01'))).toBe('2027-12345');
  });
});

describe('parseOrderNumber', () => {
  it.each(['2027-0042', '2027 42', '20270042', '2027/0042', ' Sipariş no: 2027–0042.'])(
    'reads "%s" as a whole number',
    (text) => {
      expect(parseOrderNumber(text)).toEqual({ field: 'number', value: '2027-0042' });
    },
  );

  it.each([
    ['42', 42],
    ['#0042', 42],
    ['12345', 12345],
  ])('reads "%s" as a sequence', (text, value) => {
    expect(parseOrderNumber(text)).toEqual({ field: 'sequence', value });
  });

  it.each(['Ayşe', '1-2-3', '9'.repeat(30)])('returns null for "%s"', (text) => {
    expect(parseOrderNumber(text)).toBeNull();
  });
});
