import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../../../dev/admin';
import { getDateInDays, storeReading } from '../../../dev/seed/readingDocuments';
import { readReading } from '../../../dev/testing/storedReadings';
import { createTestUser, type TestUser } from '../../../dev/testing/testUsers';
import {
  closeReadingContract,
  createReadingContract,
  removeReadingContract,
  updateReadingContract,
} from '../../../src/features/readings/readingContracts';
import { callFunction } from '../../../src/services/firebase/callFunction';

const FIELDS = { title: 'Cuma hatmi', intention: 'Hastalarımızın şifasına.', dueDate: null };

let member: TestUser;
let otherMember: TestUser;
let staff: TestUser;

beforeAll(async () => {
  member = await createTestUser({ isMember: true });
  otherMember = await createTestUser({ isMember: true });
  staff = await createTestUser({ isStaff: true });
});

/** A user whose token still has the member claim that their profile has lost. */
async function createRevokedMember() {
  const user = await createTestUser({ isMember: true });
  await adminFirestore.doc(`users/${user.id}`).update({ isMember: false });
  return user;
}

describe('createReading', () => {
  function createReading(caller: TestUser, readingId: string, fields = {}) {
    return callFunction(caller.client, createReadingContract, { readingId, ...FIELDS, ...fields });
  }

  it('creates an open reading with 30 free sections', async () => {
    const readingId = randomUUID();

    await createReading(member, readingId);

    expect(await readReading(readingId)).toMatchObject({
      ...FIELDS,
      createdBy: member.id,
      status: 'open',
      sectionStates: Array(30).fill('free'),
    });
  });

  it('creates one reading for two simultaneous calls with one id', async () => {
    const creator = await createTestUser({ isMember: true });
    const readingId = randomUUID();

    await Promise.all([createReading(creator, readingId), createReading(creator, readingId)]);

    const readings = adminFirestore.collection('readings').where('createdBy', '==', creator.id);
    expect((await readings.get()).size).toBe(1);
  });

  it('keeps the text of a repeated call', async () => {
    const readingId = await storeReading({ createdBy: member.id });

    await createReading(member, readingId, { title: 'Düzeltilmiş ad' });

    expect(await readReading(readingId)).toMatchObject({ title: 'Düzeltilmiş ad' });
  });

  it("refuses the id of another member's reading", async () => {
    const readingId = await storeReading({ createdBy: member.id });

    await expect(createReading(otherMember, readingId)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it("refuses a revoked member's old token", async () => {
    const call = createReading(await createRevokedMember(), randomUUID());

    await expect(call).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('refuses a due date in the past', async () => {
    const call = createReading(member, randomUUID(), { dueDate: getDateInDays(-1) });

    await expect(call).rejects.toMatchObject({ code: 'dueDateInPast' });
  });
});

describe('updateReading', () => {
  function updateReading(caller: TestUser, readingId: string, fields = {}) {
    return callFunction(caller.client, updateReadingContract, { readingId, ...FIELDS, ...fields });
  }

  it('changes the title, intention and due date', async () => {
    const readingId = await storeReading({ createdBy: member.id });
    const dueDate = getDateInDays(7);

    await updateReading(member, readingId, { dueDate });

    expect(await readReading(readingId)).toMatchObject({ ...FIELDS, dueDate });
  });

  it('accepts a past due date that stays unchanged', async () => {
    const dueDate = getDateInDays(-2);
    const readingId = await storeReading({ createdBy: member.id, dueDate });

    await updateReading(member, readingId, { dueDate });

    expect(await readReading(readingId)).toMatchObject({ title: FIELDS.title });
  });

  it('refuses to move the due date into the past', async () => {
    const readingId = await storeReading({ createdBy: member.id });

    const call = updateReading(member, readingId, { dueDate: getDateInDays(-1) });

    await expect(call).rejects.toMatchObject({ code: 'dueDateInPast' });
  });

  it('refuses staff while the reading has a creator', async () => {
    const readingId = await storeReading({ createdBy: member.id });

    await expect(updateReading(staff, readingId)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it("lets staff edit a deleted creator's reading", async () => {
    const readingId = await storeReading({ createdBy: null, title: '' });

    await updateReading(staff, readingId);

    expect(await readReading(readingId)).toMatchObject({ title: FIELDS.title });
  });

  it('refuses an ended reading', async () => {
    const readingId = await storeReading({ createdBy: member.id, status: 'closed' });

    await expect(updateReading(member, readingId)).rejects.toMatchObject({ code: 'readingEnded' });
  });
});

describe('closeReading', () => {
  function closeReading(caller: TestUser, readingId: string) {
    return callFunction(caller.client, closeReadingContract, { readingId });
  }

  it("closes the creator's reading", async () => {
    const readingId = await storeReading({ createdBy: member.id });

    await closeReading(member, readingId);

    expect(await readReading(readingId)).toMatchObject({
      status: 'closed',
      endedAt: expect.any(Number),
    });
  });

  it('lets staff close any reading', async () => {
    const readingId = await storeReading({ createdBy: member.id });

    await closeReading(staff, readingId);

    expect(await readReading(readingId)).toMatchObject({ status: 'closed' });
  });

  it('refuses another member', async () => {
    const readingId = await storeReading({ createdBy: member.id });

    await expect(closeReading(otherMember, readingId)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('refuses a creator whose membership was revoked', async () => {
    const creator = await createRevokedMember();
    const readingId = await storeReading({ createdBy: creator.id });

    await expect(closeReading(creator, readingId)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('refuses a completed reading', async () => {
    const readingId = await storeReading({ createdBy: member.id, status: 'completed' });

    await expect(closeReading(member, readingId)).rejects.toMatchObject({ code: 'readingEnded' });
  });
});

describe('removeReading', () => {
  it('deletes the reading with its subcollections', async () => {
    const holdings = [
      { holder: member, taken: [1] },
      { holder: { displayName: 'Hatice Çelik' }, taken: [2] },
    ];
    const readingId = await storeReading({ holdings });

    await callFunction(staff.client, removeReadingContract, { readingId });

    const reference = adminFirestore.doc(`readings/${readingId}`);
    expect((await reference.get()).exists).toBe(false);
    expect(await reference.listCollections()).toEqual([]);
  });

  it('deletes the notification records that quote its title', async () => {
    const readingId = await storeReading({ status: 'completed' });
    const event = { type: 'reading', readingId, readingTitle: 'Haftalık hatim' };
    const record = await adminFirestore.collection('notifications').add({ event });

    await callFunction(staff.client, removeReadingContract, { readingId });

    expect((await record.get()).exists).toBe(false);
  });

  it('refuses the creator', async () => {
    const readingId = await storeReading({ createdBy: member.id });

    const call = callFunction(member.client, removeReadingContract, { readingId });

    await expect(call).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
