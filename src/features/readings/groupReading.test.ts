import { buildSection } from '../../../dev/testing/readingBuilders';
import { getHeldSectionNumbers, summarizeSections } from './groupReading';

describe('summarizeSections', () => {
  it('gives 30 states in section order', () => {
    const sections = [buildSection(30, { state: 'finished' }), buildSection(1)];

    const { sectionStates } = summarizeSections(sections, 'creator');

    expect(sectionStates).toEqual(['taken', ...Array(28).fill('free'), 'finished']);
  });

  it('lists the creator and each holder once, and no assignee', () => {
    const sections = [
      buildSection(1),
      buildSection(2),
      buildSection(3, { takenBy: null, isAssigned: true }),
    ];

    const { participantIds } = summarizeSections(sections, 'creator');

    expect(participantIds).toEqual(['creator', 'other-user']);
  });
});

describe('getHeldSectionNumbers', () => {
  it("gives only the user's unfinished sections", () => {
    const summary = summarizeSections(
      [
        buildSection(1),
        buildSection(2, { takenBy: 'user', state: 'finished' }),
        buildSection(7, { takenBy: 'user' }),
      ],
      'creator',
    );

    expect(getHeldSectionNumbers(summary, 'user')).toEqual([7]);
  });
});
