import { LANGUAGES } from '../common/schemas';
import { EMPTY_FOUNDATION_SETTINGS } from '../foundation/foundationSettings';
import { buildPrivacyNotice } from './privacyNotice';

const getSection = (notice, sectionId) => notice.sections.find(({ id }) => id === sectionId);

it('names the controller with the details that have been entered', () => {
  const foundation = { ...EMPTY_FOUNDATION_SETTINGS, name: 'Örnek Vakfı', email: 'a@example.com' };

  const notice = buildPrivacyNotice('tr', foundation);

  expect(getSection(notice, 'controller').details).toEqual([
    { label: 'Unvan', value: 'Örnek Vakfı' },
    { label: 'E-posta', value: 'a@example.com' },
  ]);
});

it('groups the digits of the controller’s phone number', () => {
  const notice = buildPrivacyNotice('tr', { ...EMPTY_FOUNDATION_SETTINGS, phone: '02120000000' });

  expect(getSection(notice, 'controller').details).toEqual([
    { label: 'Telefon', value: '0212 000 00 00' },
  ]);
});

it('has no details before they are entered', () => {
  const notice = buildPrivacyNotice('tr', EMPTY_FOUNDATION_SETTINGS);

  expect(notice.sections.flatMap(({ details }) => details)).toEqual([]);
});

it.each(LANGUAGES)('states the waiting period before deletion in %s', (language) => {
  const notice = buildPrivacyNotice(language, EMPTY_FOUNDATION_SETTINGS);

  expect(getSection(notice, 'deletion').paragraphs.join(' ')).toMatch(/30 (gün|days)/);
});
