import { calculateTotal, formatPrice, parsePrice, priceTextSchema } from './money';

describe('parsePrice', () => {
  it.each([
    ['19,90', 19.9],
    ['19.90', 19.9],
    [' 19,9 ', 19.9],
    ['19, 90', 19.9],
    ['1 250,00', 1250],
    ['170', 170],
    ['19,90 TL', 19.9],
    ['₺1.250,00', 1250],
    ['1,250.50', 1250.5],
  ])('reads "%s" as %d', (text, priceTry) => {
    expect(parsePrice(text)).toEqual({ priceTry });
  });

  it.each(['1.234', '1,234'])('reports "%s" as ambiguous', (text) => {
    expect(parsePrice(text)).toEqual({ errorCode: 'ambiguousPrice' });
  });

  it.each(['', 'yirmi', '-5', '19 90', '1.2.3', '19,9012', '1e3'])('rejects "%s"', (text) => {
    expect(parsePrice(text)).toEqual({ errorCode: 'invalidPrice' });
  });

  it.each(['0', '0,00', '100000,01'])('reports "%s" as out of range', (text) => {
    expect(parsePrice(text)).toEqual({ errorCode: 'priceOutOfRange' });
  });
});

describe('priceTextSchema', () => {
  it('uses the error code as the issue message', () => {
    const result = priceTextSchema.safeParse('1.234');

    expect(result.error?.issues).toMatchObject([{ message: 'ambiguousPrice' }]);
  });
});

describe('formatPrice', () => {
  it.each([
    ['tr', '₺1.250,50'],
    ['en', '₺1,250.50'],
  ] as const)('uses the separators of "%s"', (language, expected) => {
    expect(formatPrice(1250.5, language)).toBe(expected);
  });
});

describe('calculateTotal', () => {
  it('gives exactly 59.70 for 19.90 × 3', () => {
    expect(calculateTotal(19.9, 3)).toBe(59.7);
  });
});
