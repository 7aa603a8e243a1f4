import { buildCurrentUser, buildReading, buildSection } from '../../../dev/testing/readingBuilders';
import { getSectionActions, isOrganiser } from './readingPermissions';
import { createFreeSection } from './section';

const TODAY = '2027-01-10';
const user = buildCurrentUser();
const creator = buildCurrentUser({ id: 'creator', isMember: true });
const staff = buildCurrentUser({ id: 'staff', isStaff: true });

describe('isOrganiser', () => {
  it.each([
    ['the creator', creator, 'creator', true],
    ['a creator who is no longer a member', { ...creator, isMember: false }, 'creator', false],
    ['staff while there is a creator', staff, 'creator', false],
    ['staff once the creator is deleted', staff, null, true],
    ['a member once the creator is deleted', creator, null, false],
  ])('decides for %s', (_, actor, createdBy, expectedResult) => {
    expect(isOrganiser(buildReading({ createdBy }), actor)).toBe(expectedResult);
  });
});

describe('getSectionActions', () => {
  const reading = buildReading({ dueDate: TODAY });
  const ownSection = buildSection(1, { takenBy: user.id });
  const assignedSection = buildSection(1, { takenBy: null, isAssigned: true });

  it.each([
    ['a free section', createFreeSection(1), ['take']],
    ['their own section', ownSection, ['finish', 'release']],
    ['their finished section', { ...ownSection, state: 'finished' as const }, ['undoFinish']],
    ["another user's section", buildSection(1), []],
    ['an assigned section', assignedSection, []],
  ])("gives a user's actions on %s", (_, section, expectedActions) => {
    expect(getSectionActions(reading, section, user, TODAY)).toEqual(expectedActions);
  });

  it.each([
    ['a free section', createFreeSection(1), ['take', 'assign']],
    ['an assigned section', assignedSection, ['finish', 'release']],
    ["a user's section on the due date", buildSection(1), []],
  ])("gives the organiser's actions on %s", (_, section, expectedActions) => {
    expect(getSectionActions(reading, section, creator, TODAY)).toEqual(expectedActions);
  });

  it.each(['2027-01-09', null])(
    "lets the organiser release a user's section with due date %s",
    (dueDate) => {
      expect(getSectionActions(buildReading({ dueDate }), buildSection(1), creator, TODAY)).toEqual(
        ['release'],
      );
    },
  );

  it('never lets the organiser release a finished section', () => {
    const section = buildSection(1, { state: 'finished' });

    expect(getSectionActions(buildReading(), section, creator, TODAY)).toEqual([]);
  });

  it.each(['closed', 'completed'] as const)('gives no action in a %s reading', (status) => {
    expect(getSectionActions(buildReading({ status }), ownSection, user, TODAY)).toEqual([]);
  });
});
