import { adminFirestore } from '../../../dev/admin';
import {
  getDateInDays,
  storeReading,
  type ReadingOptions,
} from '../../../dev/seed/readingDocuments';
import { readHeldNumbers, readSections } from '../../../dev/testing/storedReadings';
import { createTestUser, type TestUser } from '../../../dev/testing/testUsers';
import {
  assignSectionContract,
  getSectionHoldersContract,
  releaseSectionAsOrganiserContract,
  setAssignedSectionStateContract,
} from '../../../src/features/readings/readingContracts';
import { callFunction } from '../../../src/services/firebase/callFunction';

const ASSIGNEE = { displayName: 'Hatice Çelik' };

let organiser: TestUser;
let holder: TestUser;

beforeAll(async () => {
  organiser = await createTestUser({ isMember: true });
  holder = await createTestUser({ isMember: true, displayName: 'Ayşe Yılmaz' });
});

function storeOwnReading(options?: ReadingOptions) {
  return storeReading({ createdBy: organiser.id, ...options });
}

describe('assignSection', () => {
  function assignSection(readingId: string, caller = organiser) {
    const input = { readingId, sectionNumber: 5, name: ' Hatice  Çelik ' };
    return callFunction(caller.client, assignSectionContract, input);
  }

  it('shows only initials on the section', async () => {
    const readingId = await storeOwnReading();

    await assignSection(readingId);

    const snapshot = await adminFirestore.doc(`readings/${readingId}/sections/5`).get();
    expect(snapshot.data()).toEqual({
      sectionNumber: 5,
      state: 'taken',
      takenBy: null,
      initials: 'HÇ',
      isAssigned: true,
      takenAt: expect.anything(),
      finishedAt: null,
    });
  });

  it("does not count against the organiser's three sections", async () => {
    const readingId = await storeOwnReading({
      holdings: [{ holder: organiser, taken: [1, 2, 3] }],
    });

    await assignSection(readingId);

    expect(await readHeldNumbers(readingId, organiser.id)).toEqual([1, 2, 3]);
  });

  it('succeeds when it is repeated', async () => {
    const readingId = await storeOwnReading({ holdings: [{ holder: ASSIGNEE, taken: [5] }] });

    await expect(assignSection(readingId)).resolves.toBeNull();
  });

  it('refuses a taken section', async () => {
    const readingId = await storeOwnReading({ holdings: [{ holder, taken: [5] }] });

    await expect(assignSection(readingId)).rejects.toMatchObject({ code: 'sectionAlreadyTaken' });
  });

  it('refuses another member', async () => {
    const readingId = await storeOwnReading();

    await expect(assignSection(readingId, holder)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('refuses a closed reading', async () => {
    const readingId = await storeOwnReading({ status: 'closed' });

    await expect(assignSection(readingId)).rejects.toMatchObject({ code: 'readingEnded' });
  });
});

describe('setAssignedSectionState', () => {
  function setState(readingId: string, state: 'taken' | 'finished') {
    const input = { readingId, sectionNumber: 5, state };
    return callFunction(organiser.client, setAssignedSectionStateContract, input);
  }

  it('finishes an assigned section', async () => {
    const readingId = await storeOwnReading({ holdings: [{ holder: ASSIGNEE, taken: [5] }] });

    await setState(readingId, 'finished');

    expect(await readSections(readingId)).toMatchObject([
      { state: 'finished', finishedAt: expect.any(Number) },
    ]);
  });

  it('undoes the finish of an assigned section', async () => {
    const readingId = await storeOwnReading({ holdings: [{ holder: ASSIGNEE, finished: [5] }] });

    await setState(readingId, 'taken');

    expect(await readSections(readingId)).toMatchObject([{ state: 'taken', finishedAt: null }]);
  });

  it('refuses a section that a user holds', async () => {
    const readingId = await storeOwnReading({ holdings: [{ holder, taken: [5] }] });

    await expect(setState(readingId, 'finished')).rejects.toMatchObject({ code: 'sectionChanged' });
  });
});

describe('releaseSectionAsOrganiser', () => {
  function releaseSection(readingId: string, takenBy: string | null = holder.id) {
    const input = { readingId, sectionNumber: 5, takenBy };
    return callFunction(organiser.client, releaseSectionAsOrganiserContract, input);
  }

  it.each([
    ['after the due date', getDateInDays(-1)],
    ['without a due date', null],
  ])("frees a user's section %s", async (_, dueDate) => {
    const readingId = await storeOwnReading({ dueDate, holdings: [{ holder, taken: [5, 6] }] });

    await releaseSection(readingId);

    expect(await readSections(readingId)).toMatchObject([{ sectionNumber: 6 }]);
    expect(await readHeldNumbers(readingId, holder.id)).toEqual([6]);
  });

  it("refuses a user's section before the due date", async () => {
    const holdings = [{ holder, taken: [5] }];
    const readingId = await storeOwnReading({ dueDate: getDateInDays(1), holdings });

    await expect(releaseSection(readingId)).rejects.toMatchObject({ code: 'readingNotOverdue' });
  });

  it('refuses a finished section', async () => {
    const readingId = await storeOwnReading({ holdings: [{ holder, finished: [5] }] });

    await expect(releaseSection(readingId)).rejects.toMatchObject({ code: 'sectionChanged' });
  });

  it('refuses a section that has changed hands since the organiser saw it', async () => {
    const readingId = await storeOwnReading({ holdings: [{ holder, taken: [5] }] });

    const call = releaseSection(readingId, 'previous-holder');

    await expect(call).rejects.toMatchObject({ code: 'sectionChanged' });
  });

  it('frees an assigned section and deletes its name, before the due date too', async () => {
    const holdings = [{ holder: ASSIGNEE, taken: [5] }];
    const readingId = await storeOwnReading({ dueDate: getDateInDays(1), holdings });

    await releaseSection(readingId, null);

    expect(await adminFirestore.doc(`readings/${readingId}`).listCollections()).toEqual([]);
  });
});

describe('getSectionHolders', () => {
  it('gives the organiser the full names of users and assignees, in section order', async () => {
    const holdings = [
      { holder, taken: [10] },
      { holder: ASSIGNEE, finished: [2] },
    ];
    const readingId = await storeOwnReading({ holdings });

    const holders = await callFunction(organiser.client, getSectionHoldersContract, { readingId });

    expect(holders).toEqual([
      { sectionNumber: 2, name: 'Hatice Çelik' },
      { sectionNumber: 10, name: 'Ayşe Yılmaz' },
    ]);
  });

  it.each([{ isMember: true }, { isStaff: true }])(
    'refuses another user with %j',
    async (roles) => {
      const readingId = await storeOwnReading();
      const caller = await createTestUser(roles);

      const call = callFunction(caller.client, getSectionHoldersContract, { readingId });

      await expect(call).rejects.toMatchObject({ code: 'permissionDenied' });
    },
  );
});
