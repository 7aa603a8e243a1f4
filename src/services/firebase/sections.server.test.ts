import { setLogLevel } from 'firebase/firestore';
import { storeReading } from '../../../dev/seed/readingDocuments';
import { readHeldNumbers, readSections } from '../../../dev/testing/storedReadings';
import { createTestUser, type TestUser } from '../../../dev/testing/testUsers';
import { getInitials } from '../../features/account/initials';
import { SECTION_NUMBERS } from '../../features/readings/section';
import { finishSection, releaseSection, takeSection, undoFinishSection } from './sections';

// The SDK logs each lost race.
setLogLevel('silent');

let user: TestUser;

beforeAll(async () => {
  user = await createTestUser({ displayName: 'ismail ışık' });
});

function buildRequest(readingId: string, sectionNumber: number, { id, displayName } = user) {
  return { readingId, sectionNumber, user: { id, initials: getInitials(displayName) } };
}

/** Counts the changes that succeed, and those that fail by error code. */
async function countOutcomes(changes: Promise<void>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(changes)) {
    const outcome = result.status === 'fulfilled' ? 'success' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe('takeSection', () => {
  it("stores the section with the holder's initials", async () => {
    const readingId = await storeReading();

    await takeSection(user.client, buildRequest(readingId, 5));

    expect(await readSections(readingId)).toMatchObject([
      { sectionNumber: 5, state: 'taken', takenBy: user.id, initials: 'İI' },
    ]);
  });

  it('succeeds without a change when the user already holds the section', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, taken: [5] }] });

    await takeSection(user.client, buildRequest(readingId, 5));

    expect(await readHeldNumbers(readingId, user.id)).toEqual([5]);
  });

  it('refuses a fourth unfinished section', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, taken: [1, 2, 3] }] });

    const take = takeSection(user.client, buildRequest(readingId, 4));

    await expect(take).rejects.toMatchObject({ code: 'sectionLimitReached' });
  });

  it('does not count finished sections against the limit', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, finished: [1, 2, 3] }] });

    await takeSection(user.client, buildRequest(readingId, 4));

    expect(await readHeldNumbers(readingId, user.id)).toEqual([4]);
  });

  it('names a closed reading as the cause of a refusal', async () => {
    const readingId = await storeReading({ status: 'closed' });

    const take = takeSection(user.client, buildRequest(readingId, 5));

    await expect(take).rejects.toMatchObject({ code: 'readingEnded' });
  });

  it('gives one holder and 29 refusals when 30 clients race for a section', async () => {
    const readingId = await storeReading();
    const users = await Promise.all(Array.from({ length: 30 }, () => createTestUser()));

    const outcomes = await countOutcomes(
      users.map((racer) => takeSection(racer.client, buildRequest(readingId, 5, racer))),
    );

    expect(outcomes).toEqual({ success: 1, sectionAlreadyTaken: 29 });
    expect(await readSections(readingId)).toHaveLength(1);
  });

  it("gives 3 sections for one user's 10 simultaneous takes", async () => {
    const readingId = await storeReading();

    const outcomes = await countOutcomes(
      SECTION_NUMBERS.slice(0, 10).map((sectionNumber) =>
        takeSection(user.client, buildRequest(readingId, sectionNumber)),
      ),
    );

    expect(outcomes).toEqual({ success: 3, sectionLimitReached: 7 });
    expect(await readSections(readingId)).toHaveLength(3);
  });
});

describe('finishSection', () => {
  it('finishes the section and stops counting it as held', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, taken: [5, 6] }] });

    await finishSection(user.client, buildRequest(readingId, 5));

    expect(await readSections(readingId)).toMatchObject([
      { state: 'finished' },
      { state: 'taken' },
    ]);
    expect(await readHeldNumbers(readingId, user.id)).toEqual([6]);
  });

  it('succeeds when it is repeated', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, finished: [5] }] });

    await expect(finishSection(user.client, buildRequest(readingId, 5))).resolves.toBeUndefined();
  });

  it('refuses a section that the organiser has released meanwhile', async () => {
    const readingId = await storeReading();

    const finish = finishSection(user.client, buildRequest(readingId, 5));

    await expect(finish).rejects.toMatchObject({ code: 'sectionChanged' });
  });
});

describe('undoFinishSection', () => {
  it('makes the section taken again', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, finished: [5] }] });

    await undoFinishSection(user.client, buildRequest(readingId, 5));

    expect(await readSections(readingId)).toMatchObject([{ state: 'taken', finishedAt: null }]);
  });

  it('refuses to exceed the limit', async () => {
    const holdings = [{ holder: user, taken: [1, 2, 3], finished: [5] }];
    const readingId = await storeReading({ holdings });

    const undo = undoFinishSection(user.client, buildRequest(readingId, 5));

    await expect(undo).rejects.toMatchObject({ code: 'sectionLimitReached' });
  });
});

describe('releaseSection', () => {
  it('frees the section', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, taken: [5] }] });

    await releaseSection(user.client, buildRequest(readingId, 5));

    expect(await readSections(readingId)).toEqual([]);
  });

  it('leaves the next holder in place when it is repeated', async () => {
    const nextHolder = { id: 'next-holder', displayName: 'Hasan Can' };
    const readingId = await storeReading({ holdings: [{ holder: nextHolder, taken: [5] }] });

    await releaseSection(user.client, buildRequest(readingId, 5));

    expect(await readSections(readingId)).toMatchObject([{ takenBy: nextHolder.id }]);
  });

  it('refuses a section that was finished on another device', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, finished: [5] }] });

    const release = releaseSection(user.client, buildRequest(readingId, 5));

    await expect(release).rejects.toMatchObject({ code: 'sectionChanged' });
  });
});
