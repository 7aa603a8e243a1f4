import { buildReading, buildSection } from '../../../dev/testing/readingBuilders';
import { createInvitation, formatNumberRanges } from './invitation';
import { addFreeSections, SECTION_NUMBERS } from './section';

const OPTIONS = { websiteUrl: 'https://rahle.example', language: 'tr' } as const;

describe('formatNumberRanges', () => {
  it.each([
    [[7], '7'],
    [[1, 2], '1, 2'],
    [[1, 2, 3, 4, 7, 9, 10], '1–4, 7, 9, 10'],
  ])('formats %j as "%s"', (numbers, expectedText) => {
    expect(formatNumberRanges(numbers)).toBe(expectedText);
  });
});

describe('createInvitation', () => {
  it('has only the title, the due date, the free sections and the link', () => {
    const reading = buildReading({ id: 'abc', dueDate: '2027-01-14' });
    const sections = addFreeSections([buildSection(1), buildSection(5)]);

    const invitation = createInvitation({ reading, sections, ...OPTIONS });

    expect(invitation.split('\n')).toEqual([
      'Haftalık hatim',
      'Son gün: 14 Ocak Perşembe',
      'Boş cüzler: 2–4, 6–30',
      'https://rahle.example/readings/abc',
    ]);
  });

  it('says so when no section is free', () => {
    const sections = SECTION_NUMBERS.map((sectionNumber) => buildSection(sectionNumber));

    const invitation = createInvitation({ reading: buildReading(), sections, ...OPTIONS });

    expect(invitation).toContain('Bütün cüzler alındı.');
  });
});
