import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../../../dev/admin';
import { storeReading } from '../../../dev/seed/readingDocuments';
import { readHeldNumbers, readReading, readSections } from '../../../dev/testing/storedReadings';
import { ERASURE_PAGE_SIZE } from '../common/eraseMatches';
import { eraseUserFromReadings } from './eraseUserFromReadings';

const OTHER_USER = { id: 'other-user', displayName: 'Hasan Can' };

let user: { id: string; displayName: string };

beforeEach(() => {
  user = { id: randomUUID(), displayName: 'Ayşe Yılmaz' };
});

describe('as a participant', () => {
  it.each(['open', 'closed'] as const)(
    "frees only the user's taken sections when %s",
    async (status) => {
      const holdings = [
        { holder: user, taken: [1] },
        { holder: OTHER_USER, taken: [2] },
      ];
      const readingId = await storeReading({ status, holdings });

      await eraseUserFromReadings(user.id);

      expect(await readSections(readingId)).toMatchObject([{ takenBy: OTHER_USER.id }]);
    },
  );

  it('keeps finished sections, without the id and the initials', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, finished: [1] }] });

    await eraseUserFromReadings(user.id);

    expect(await readSections(readingId)).toMatchObject([
      { state: 'finished', takenBy: null, initials: null },
    ]);
  });

  it('leaves the id in neither the summary nor the participants', async () => {
    const readingId = await storeReading({
      holdings: [{ holder: user, taken: [1], finished: [2] }],
    });

    await eraseUserFromReadings(user.id);

    expect(JSON.stringify(await readReading(readingId))).not.toContain(user.id);
    expect(await readHeldNumbers(readingId, user.id)).toBeUndefined();
  });

  it('resumes a run that stopped after the sections', async () => {
    const readingId = await storeReading({ holdings: [{ holder: user, taken: [1] }] });
    await adminFirestore.doc(`readings/${readingId}/sections/1`).delete();

    await eraseUserFromReadings(user.id);

    expect(await readHeldNumbers(readingId, user.id)).toBeUndefined();
  });
});

describe('as a creator', () => {
  it('erases the id and the text, and leaves the reading open', async () => {
    const readingId = await storeReading({ createdBy: user.id });

    await eraseUserFromReadings(user.id);

    expect(await readReading(readingId)).toMatchObject({
      title: '',
      intention: '',
      createdBy: null,
      participantIds: [],
      status: 'open',
    });
  });

  it("erases the title from other users' notification records", async () => {
    const readingId = await storeReading({ createdBy: user.id, status: 'completed' });
    const event = { type: 'reading', readingId, readingTitle: 'Ayşe Yılmaz için' };
    const record = await adminFirestore
      .collection('notifications')
      .add({ userId: OTHER_USER.id, event });

    await eraseUserFromReadings(user.id);

    expect((await record.get()).get('event')).toEqual({ ...event, readingTitle: '' });
  });

  it('deletes the names that the user typed for assignees', async () => {
    const holdings = [{ holder: { displayName: 'Hatice Çelik' }, taken: [1] }];
    const readingId = await storeReading({ createdBy: user.id, holdings });

    await eraseUserFromReadings(user.id);

    const assignees = await adminFirestore.collection(`readings/${readingId}/assignees`).get();
    expect(assignees.empty).toBe(true);
  });

  it('erases more readings than fit in a page', async () => {
    await Promise.all(
      Array.from({ length: ERASURE_PAGE_SIZE + 1 }, () => storeReading({ createdBy: user.id })),
    );

    await eraseUserFromReadings(user.id);

    const readings = await adminFirestore
      .collection('readings')
      .where('createdBy', '==', user.id)
      .get();
    expect(readings.empty).toBe(true);
  });
});

it('changes nothing when it is run again', async () => {
  const readingId = await storeReading({
    createdBy: user.id,
    holdings: [{ holder: user, finished: [1] }],
  });
  await eraseUserFromReadings(user.id);
  const expectedReading = await readReading(readingId);

  await eraseUserFromReadings(user.id);

  expect(await readReading(readingId)).toEqual(expectedReading);
});
