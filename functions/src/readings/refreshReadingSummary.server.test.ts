import { adminFirestore } from '../../../dev/admin';
import { storeReading } from '../../../dev/seed/readingDocuments';
import { readReading } from '../../../dev/testing/storedReadings';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { summarizeSections } from '../../../src/features/readings/groupReading';
import { SECTION_NUMBERS } from '../../../src/features/readings/section';
import { refreshReadingSummary } from './refreshReadingSummary';

const FIRST_USER = { id: 'first-user', displayName: 'Ayşe Yılmaz' };
const SECOND_USER = { id: 'second-user', displayName: 'Hasan Can' };
const CREATOR_ID = 'creator';

function finishStoredSection(readingId: string, sectionNumber: number) {
  return adminFirestore
    .doc(`readings/${readingId}/sections/${sectionNumber}`)
    .update({ state: 'finished' });
}

/** A reading in which only section 30 is unfinished. */
function storeAlmostCompleteReading() {
  return storeReading({
    createdBy: CREATOR_ID,
    holdings: [
      { holder: FIRST_USER, finished: SECTION_NUMBERS.slice(0, 28) },
      { holder: { displayName: 'Hatice Çelik' }, finished: [29] },
      { holder: SECOND_USER, taken: [30] },
    ],
  });
}

async function getNotifications(readingId: string) {
  const records = adminFirestore.collection('notifications');
  return (await records.where('event.readingId', '==', readingId).get()).docs;
}

describe('the summary', () => {
  it("follows a section's change through the trigger", async () => {
    const readingId = await storeReading({ holdings: [{ holder: FIRST_USER, taken: [2] }] });

    await finishStoredSection(readingId, 2);

    await waitUntil(async () => {
      const { sectionStates } = await readReading(readingId);
      expect(sectionStates.slice(0, 3)).toEqual(['free', 'finished', 'free']);
    });
  });

  it('is right after duplicated events that overlap later changes', async () => {
    const sectionNumbers = [1, 2, 3, 4, 5];
    const readingId = await storeReading({
      holdings: [{ holder: FIRST_USER, taken: sectionNumbers }],
    });

    await Promise.all(
      sectionNumbers.map(async (sectionNumber) => {
        await finishStoredSection(readingId, sectionNumber);
        await Promise.all([refreshReadingSummary(readingId), refreshReadingSummary(readingId)]);
      }),
    );

    expect(await readReading(readingId)).toMatchObject({
      sectionStates: [...Array(5).fill('finished'), ...Array(25).fill('free')],
    });
  });

  it("is right when a take's event arrives after the release's", async () => {
    const readingId = await storeReading({
      createdBy: CREATOR_ID,
      holdings: [{ holder: FIRST_USER, taken: [1] }],
    });
    await adminFirestore.doc(`readings/${readingId}/sections/1`).delete();
    await refreshReadingSummary(readingId);

    await refreshReadingSummary(readingId);

    expect(await readReading(readingId)).toMatchObject(summarizeSections([], CREATOR_ID));
  });

  it('does not recreate a removed reading', async () => {
    await refreshReadingSummary('removed');

    expect((await adminFirestore.doc('readings/removed').get()).exists).toBe(false);
  });
});

describe('completion', () => {
  it('waits for the 30th section', async () => {
    const readingId = await storeAlmostCompleteReading();

    await refreshReadingSummary(readingId);

    expect(await readReading(readingId)).toMatchObject({ status: 'open' });
  });

  it('writes one notification record per participant despite duplicated events', async () => {
    const readingId = await storeAlmostCompleteReading();
    await finishStoredSection(readingId, 30);

    await Promise.all([refreshReadingSummary(readingId), refreshReadingSummary(readingId)]);

    const recipientIds = (await getNotifications(readingId)).map((record) => record.get('userId'));
    expect(recipientIds.sort()).toEqual([CREATOR_ID, FIRST_USER.id, SECOND_USER.id]);
    expect(await readReading(readingId)).toMatchObject({ status: 'completed' });
  });

  it('is not repeated by a late event', async () => {
    const readingId = await storeAlmostCompleteReading();
    await finishStoredSection(readingId, 30);
    await refreshReadingSummary(readingId);
    const { endedAt } = await readReading(readingId);
    await Promise.all((await getNotifications(readingId)).map(({ ref }) => ref.delete()));

    await refreshReadingSummary(readingId);

    expect(await readReading(readingId)).toMatchObject({ endedAt });
    expect(await getNotifications(readingId)).toEqual([]);
  });
});
