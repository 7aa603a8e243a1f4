import { LANGUAGES } from '../common/schemas';
import { EMPTY_FOUNDATION_SETTINGS } from '../foundation/foundationSettings';
import { buildPrivacyNotice } from './privacyNotice';

const getParagraphs = (notice, sectionId) =>
  notice.sections.find(({ id }) => id === sectionId).paragraphs;

it('names the controller with the details that have been entered', () => {
  const foundation = { ...EMPTY_FOUNDATION_SETTINGS, name: 'Örnek Vakfı', email: 'a@example.com' };

  const notice = buildPrivacyNotice('tr', foundation);

  expect(getParagraphs(notice, 'controller').at(-1)).toBe(
    'Unvan: Örnek Vakfı\nE-posta: a@example.com',
  );
});

it('has no empty paragraph before the details are entered', () => {
  const notice = buildPrivacyNotice('tr', EMPTY_FOUNDATION_SETTINGS);

  expect(notice.sections.flatMap(({ paragraphs }) => paragraphs)).not.toContain('');
});

it.each(LANGUAGES)('states the waiting period before deletion in %s', (language) => {
  const notice = buildPrivacyNotice(language, EMPTY_FOUNDATION_SETTINGS);

  expect(getParagraphs(notice, 'deletion').join(' ')).toMatch(/30 (gün|days)/);
});
