import { formatPhone } from './phone';

it.each(['05321234567', '+905321234567', '5321234567'])('groups the Turkish number %s', (phone) => {
  expect(formatPhone(phone)).toBe('0532 123 45 67');
});

it('leaves a foreign number as it is', () => {
  expect(formatPhone('+4915112345678')).toBe('+4915112345678');
});
