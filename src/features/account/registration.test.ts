import { getInitials } from './initials';
import { profileDetailsSchema, registrationSchema } from './registration';

const registration = {
  displayName: 'İsmail Işık',
  email: 'ismail@example.com',
  password: 'uzun bir şifre',
  hasReadNotice: true,
  hasGivenConsent: true,
};

describe('registrationSchema', () => {
  it('normalises the name and the address as people type them', () => {
    const typed = {
      ...registration,
      displayName: ' İsmail   Işık ',
      email: ' İsmaıl@Example.com ',
    };

    expect(registrationSchema.parse(typed)).toEqual(registration);
  });

  it('keeps the spaces of a password', () => {
    const { password } = registrationSchema.parse({ ...registration, password: ' 12345678 ' });

    expect(password).toBe(' 12345678 ');
  });

  it.each([
    ['a name without a letter', { displayName: '12 34' }, 'invalidDisplayName'],
    ['a 61-character name', { displayName: 'a'.repeat(61) }, 'invalidDisplayName'],
    ['an address without a domain', { email: 'ismail@' }, 'invalidEmail'],
    ['a 7-character password', { password: '1234567' }, 'passwordLength'],
    ['an unread notice', { hasReadNotice: false }, 'noticeNotAcknowledged'],
    ['missing consent', { hasGivenConsent: false }, 'consentRequired'],
  ])('names the cause for %s', (_, change, errorCode) => {
    const { error } = registrationSchema.safeParse({ ...registration, ...change });

    expect(error.issues.map(({ message }) => message)).toEqual([errorCode]);
  });
});

describe('profileDetailsSchema', () => {
  it.each([
    ['0 (532) 123 45 67', '05321234567'],
    ['  ', null],
  ])('reads the phone "%s" as %s', (typedPhone, expectedPhone) => {
    const { phone } = profileDetailsSchema.parse({ displayName: 'Ali', phone: typedPhone });

    expect(phone).toBe(expectedPhone);
  });

  it('names the cause for a short phone number', () => {
    const { error } = profileDetailsSchema.safeParse({ displayName: 'Ali', phone: '532 123' });

    expect(error.issues[0].message).toBe('invalidPhone');
  });
});

describe('getInitials', () => {
  it.each([
    ['ismail ışık', 'İI'],
    ['Mehmet Ali Kaya', 'MK'],
    ['ayşe', 'A'],
  ])('gives %s the initials %s', (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
  });
});
