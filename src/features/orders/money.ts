import { z } from 'zod';
import type { ErrorCode } from '../common/appError';
import type { Language } from '../common/schemas';

const KURUS_PER_LIRA = 100;

export const MAX_PRICE_TRY = 100_000;

const CURRENCY_MARKS = /₺|TRY|TL/gi;

// A space between other digits, as in "19 90", may be a mistyped separator.
const REDUNDANT_SPACES = /\s+(?=[.,]|\d{3}\b)|([.,])\s+/g;

// A single separator before three digits: "1.234" is either 1234 or a mistyped 1.23.
const AMBIGUOUS_PRICE = /^\d{1,3}[.,]\d{3}$/;

const PRICE_NOTATIONS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
];

function createPriceFormat(locale: string): Intl.NumberFormat {
  return new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
}

const PRICE_FORMATS = { tr: createPriceFormat('tr-TR'), en: createPriceFormat('en-GB') };

export type ParsedPrice = { priceTry: number } | { errorCode: ErrorCode };

/** Reads a typed price such as "19,90", "19.90" or "₺1.250,00". */
export function parsePrice(text: string): ParsedPrice {
  const amount = text.replace(CURRENCY_MARKS, '').trim().replace(REDUNDANT_SPACES, '$1');
  if (AMBIGUOUS_PRICE.test(amount)) {
    return { errorCode: 'ambiguousPrice' };
  }
  const match = PRICE_NOTATIONS.map((notation) => notation.exec(amount)).find(Boolean);
  if (!match) {
    return { errorCode: 'invalidPrice' };
  }
  const [, lira = '', kurus = '0'] = match;
  const priceTry = Number(`${lira.replace(/[.,]/g, '')}.${kurus}`);
  return priceTry > 0 && priceTry <= MAX_PRICE_TRY
    ? { priceTry }
    : { errorCode: 'priceOutOfRange' };
}

/** A form's price field: typed text in, lira out. */
export const priceTextSchema = z.string().transform((text, context) => {
  const result = parsePrice(text);
  if ('errorCode' in result) {
    context.addIssue(result.errorCode);
    return z.NEVER;
  }
  return result.priceTry;
});

export function formatPrice(amountTry: number, language: Language): string {
  return `₺${PRICE_FORMATS[language].format(amountTry)}`;
}

/** Multiplies in whole kuruş; in floating point, 19.9 × 3 is 59.699999999999996. */
export function calculateTotal(priceTry: number, quantity: number): number {
  return (Math.round(priceTry * KURUS_PER_LIRA) * quantity) / KURUS_PER_LIRA;
}
