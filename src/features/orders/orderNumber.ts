import { getTurkeyDate } from '../common/dates';

const SEQUENCE_DIGIT_COUNT = 4;

// "2027-0042", "2027 42" and "20270042" have a year; "42" and "0042" do not.
const NUMBER_WITH_YEAR = /^(\d{4})(?:[\s\-–/.]+|(?=\d{4}))(\d{1,7})$/;
const SEQUENCE_ONLY = /^\d{1,7}$/;

export type OrderNumberQuery =
  { field: 'number'; value: string } | { field: 'sequence'; value: number };

function joinOrderNumber(year: string, sequence: number): string {
  return `${year}-${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}`;
}

/** Such as "2027-0042". The sequence does not restart each year. */
export function formatOrderNumber(sequence: number, placedAt: number): string {
  return joinOrderNumber(getTurkeyDate(placedAt).slice(0, 4), sequence);
}

/** Reads a typed or pasted order number. Returns null if `text` cannot be one. */
export function parseOrderNumber(text: string): OrderNumberQuery | null {
  const digits = text.replace(/^\D+|\D+$/g, '');
  const [, year, sequence] = NUMBER_WITH_YEAR.exec(digits) ?? [];
  if (year) {
    return { field: 'number', value: joinOrderNumber(year, Number(sequence)) };
  }
  return SEQUENCE_ONLY.test(digits) ? { field: 'sequence', value: Number(digits) } : null;
}
