import { EMPTY_FOUNDATION_SETTINGS } from '../../src/features/foundation/foundationSettings';
import { renderPrivacyPage } from './renderPrivacyPage';

it.each(['tr', 'en'])('has a deletion section to link to in %s', (language) => {
  expect(renderPrivacyPage(language, EMPTY_FOUNDATION_SETTINGS)).toContain('<h2 id="deletion">');
});

it("keeps markup in the foundation's details as text", () => {
  const page = renderPrivacyPage('tr', { ...EMPTY_FOUNDATION_SETTINGS, name: '<b>Vakıf</b>' });

  expect(page).toContain('&lt;b&gt;Vakıf&lt;/b&gt;');
});
