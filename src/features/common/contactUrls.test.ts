import { buildMailUrl, buildPhoneUrl } from './contactUrls';

it('dials a number that was typed with separators', () => {
  expect(buildPhoneUrl('+90 (212) 000/00-00')).toBe('tel:+902120000000');
});

it('keeps a question mark as part of the address', () => {
  expect(buildMailUrl('ali?cc=veli@example.com')).toBe('mailto:ali%3Fcc%3Dveli@example.com');
});
