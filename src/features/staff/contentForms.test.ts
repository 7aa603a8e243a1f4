import { foundationFieldsSchema } from './contentContracts';
import { audioRecordFormSchema, paidBookFormSchema, sayingFormSchema } from './contentForms';

const getErrorCode = (schema, text) => schema.safeParse(text).error.issues[0].message;

describe('the duration field', () => {
  const schema = audioRecordFormSchema.shape.durationSec;

  it.each([
    ['38:05', 2285],
    [' 38 . 05 ', 2285],
    ['1:02:30', 3750],
    ['75:00', 4500],
  ])('reads "%s" as %d seconds', (text, expectedSeconds) => {
    expect(schema.parse(text)).toBe(expectedSeconds);
  });

  it.each(['38', '38:5', '38:75', '0:00', ''])('refuses "%s"', (text) => {
    expect(getErrorCode(schema, text)).toBe('invalidDuration');
  });
});

describe('the stock field', () => {
  const schema = paidBookFormSchema.shape.stock;

  it('ignores surrounding spaces', () => {
    expect(schema.parse(' 12 ')).toBe(12);
  });

  it.each(['-1', '1,5', '1.000', '100001', ''])('refuses "%s"', (text) => {
    expect(getErrorCode(schema, text)).toBe('invalidStock');
  });
});

it('reads a blank optional field as null', () => {
  expect(sayingFormSchema.shape.sourceTitle.parse('  ')).toBeNull();
});

it('drops the separators of a MERSİS number', () => {
  const schema = foundationFieldsSchema.shape.registrationNumber;

  expect(schema.parse('0000-1111 2222.3333')).toBe('0000111122223333');
});
