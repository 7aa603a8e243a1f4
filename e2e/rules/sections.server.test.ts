import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';
import { adminFirestore } from '../../dev/admin';
import { storeReading, type ReadingOptions } from '../../dev/seed/readingDocuments';
import {
  createGuestFirestore,
  createRulesUser,
  type RulesUser,
} from '../../dev/testing/rulesContexts';

const PAST_TIMESTAMP = Timestamp.fromMillis(0);
const FINISH = { state: 'finished', finishedAt: serverTimestamp() };
const UNDO_FINISH = { state: 'taken', finishedAt: null };
const OTHER_USER = { id: 'other-user', displayName: 'Hasan Can' };

let user: RulesUser;
let readingId: string;

beforeEach(async () => {
  user = await createRulesUser({ isMember: true });
});

/** Stores the test's reading, in which the user holds the given sections. */
async function storeHolding(taken: number[], finished: number[] = [], options?: ReadingOptions) {
  readingId = await storeReading({ holdings: [{ holder: user, taken, finished }], ...options });
}

function buildTake(sectionNumber: number, overrides = {}) {
  return {
    sectionNumber,
    state: 'taken',
    takenBy: user.id,
    initials: user.initials,
    isAssigned: false,
    takenAt: serverTimestamp(),
    finishedAt: null,
    ...overrides,
  };
}

interface Writes {
  /** Sections by document id. */
  set?: Record<string, object>;
  update?: Record<string, object>;
  delete?: number[];
  /** The participant's new list, then any other fields of that document. */
  held?: unknown;
  participant?: object;
}

function getParticipantReference(userId = user.id) {
  return doc(user.firestore, `readings/${readingId}/participants/${userId}`);
}

function commitWrites(writes: Writes) {
  const batch = writeBatch(user.firestore);
  const getReference = (id: string | number) =>
    doc(user.firestore, `readings/${readingId}/sections/${id}`);
  Object.entries(writes.set ?? {}).forEach(([id, data]) => batch.set(getReference(id), data));
  Object.entries(writes.update ?? {}).forEach(([id, data]) => batch.update(getReference(id), data));
  writes.delete?.forEach((id) => batch.delete(getReference(id)));
  if (writes.held !== undefined) {
    const participant = { userId: user.id, heldSectionNumbers: writes.held, ...writes.participant };
    batch.set(getParticipantReference(), participant);
  }
  return batch.commit();
}

describe('reading sections', () => {
  beforeEach(async () => {
    readingId = await storeReading();
  });

  it('is allowed to a signed-in user', async () => {
    await assertSucceeds(getDocs(collection(user.firestore, `readings/${readingId}/sections`)));
  });

  it('is denied to a guest', async () => {
    const firestore = await createGuestFirestore();

    await assertFails(getDocs(collection(firestore, `readings/${readingId}/sections`)));
  });
});

describe('a first take', () => {
  beforeEach(async () => {
    readingId = await storeReading();
  });

  it.each([1, 30])('is allowed for section %i', async (sectionNumber) => {
    const set = { [sectionNumber]: buildTake(sectionNumber) };

    await assertSucceeds(commitWrites({ set, held: [sectionNumber] }));
  });

  it('is denied without the participant list', async () => {
    await assertFails(commitWrites({ set: { 5: buildTake(5) } }));
  });

  it('is denied when the list names another section', async () => {
    await assertFails(commitWrites({ set: { 5: buildTake(5) }, held: [6] }));
  });

  it.each([[[1, 2, 3, 4]], [[1, 2, 3]], [[1]]])(
    'is denied for four sections in one batch with the list %j',
    async (held) => {
      const set = { 1: buildTake(1), 2: buildTake(2), 3: buildTake(3), 4: buildTake(4) };

      await assertFails(commitWrites({ set, held }));
    },
  );

  it.each([
    ['31', 31],
    ['0', 0],
    ['01', 1],
    ['2', 1],
    ['1.5', 1.5],
  ])('is denied for document id %s with sectionNumber %d', async (id, sectionNumber) => {
    await assertFails(
      commitWrites({ set: { [id]: buildTake(sectionNumber) }, held: [sectionNumber] }),
    );
  });

  it('is denied for document id 01 beside a valid take of section 1', async () => {
    await assertFails(commitWrites({ set: { 1: buildTake(1), '01': buildTake(1) }, held: [1] }));
  });

  it.each([
    ['forged initials', { initials: 'XY' }],
    ['a forged takenAt', { takenAt: PAST_TIMESTAMP }],
    ['a finishedAt', { finishedAt: serverTimestamp() }],
    ["another user's id", { takenBy: OTHER_USER.id }],
    ['the assigned mark', { isAssigned: true }],
    ['a full name', { displayName: 'Ali Veli' }],
  ])('is denied with %s', async (_, overrides) => {
    await assertFails(commitWrites({ set: { 5: buildTake(5, overrides) }, held: [5] }));
  });

  it.each([{ userId: OTHER_USER.id }, { note: 'text' }])(
    'is denied with the participant fields %j',
    async (participant) => {
      await assertFails(commitWrites({ set: { 5: buildTake(5) }, held: [5], participant }));
    },
  );

  it('is denied to a deleted account with an old token', async () => {
    await adminFirestore.doc(`users/${user.id}`).update({ status: 'deleted' });

    await assertFails(commitWrites({ set: { 5: buildTake(5) }, held: [5] }));
  });

  it('is denied in a reading that does not exist', async () => {
    readingId = 'missing';

    await assertFails(commitWrites({ set: { 5: buildTake(5) }, held: [5] }));
  });
});

describe('a further take', () => {
  it('is allowed for a third section', async () => {
    await storeHolding([1, 2]);

    await assertSucceeds(commitWrites({ set: { 3: buildTake(3) }, held: [1, 2, 3] }));
  });

  it.each([[[1, 2, 3, 4]], [[2, 3, 4]], [[1, 2, 3]]])(
    'is denied for a fourth section with the list %j',
    async (held) => {
      await storeHolding([1, 2, 3]);

      await assertFails(commitWrites({ set: { 4: buildTake(4) }, held }));
    },
  );

  it('is denied with a duplicate in the list', async () => {
    await storeHolding([1]);

    await assertFails(commitWrites({ set: { 2: buildTake(2) }, held: [1, 1, 2] }));
  });

  it('is denied for a section that is created as finished', async () => {
    await storeHolding([]);

    await assertFails(commitWrites({ set: { 5: buildTake(5, { state: 'finished' }) } }));
  });
});

describe('finishing', () => {
  beforeEach(() => storeHolding([5]));

  it('is allowed to the holder', async () => {
    await assertSucceeds(commitWrites({ update: { 5: FINISH }, held: [] }));
  });

  it('is denied while the list keeps the section', async () => {
    await assertFails(commitWrites({ update: { 5: FINISH } }));
  });

  it.each([
    ['a forged finishedAt', { finishedAt: PAST_TIMESTAMP }],
    ['changed initials', { initials: 'XY' }],
    ['a changed holder', { takenBy: OTHER_USER.id }],
  ])('is denied with %s', async (_, overrides) => {
    await assertFails(commitWrites({ update: { 5: { ...FINISH, ...overrides } }, held: [] }));
  });
});

describe('undoing a finish', () => {
  it('is allowed within the limit', async () => {
    await storeHolding([1, 2], [5]);

    await assertSucceeds(commitWrites({ update: { 5: UNDO_FINISH }, held: [1, 2, 5] }));
  });

  it.each([[[1, 2, 3, 5]], [undefined]])(
    'is denied beyond the limit with the list %j',
    async (held) => {
      await storeHolding([1, 2, 3], [5]);

      await assertFails(commitWrites({ update: { 5: UNDO_FINISH }, held }));
    },
  );
});

describe('releasing', () => {
  beforeEach(() => storeHolding([5], [6]));

  it('is allowed to the holder', async () => {
    await assertSucceeds(commitWrites({ delete: [5], held: [] }));
  });

  it('is denied while the list keeps the section', async () => {
    await assertFails(commitWrites({ delete: [5] }));
  });

  it('is denied for a finished section', async () => {
    await assertFails(commitWrites({ delete: [6] }));
  });
});

describe("another user's section", () => {
  beforeEach(async () => {
    const holdings = [{ holder: user }, { holder: OTHER_USER, taken: [5] }];
    readingId = await storeReading({ createdBy: user.id, holdings });
  });

  it('cannot be taken over', async () => {
    await assertFails(commitWrites({ set: { 5: buildTake(5) }, held: [5] }));
  });

  it('cannot be finished, even by the creator', async () => {
    await assertFails(commitWrites({ update: { 5: FINISH } }));
  });

  it('cannot be released directly, even by the creator', async () => {
    await assertFails(commitWrites({ delete: [5] }));
  });
});

describe.each(['closed', 'completed'] as const)('a %s reading', (status) => {
  beforeEach(() => storeHolding([1], [2], { status }));

  it('denies a take', async () => {
    await assertFails(commitWrites({ set: { 5: buildTake(5) }, held: [1, 5] }));
  });

  it('denies a finish', async () => {
    await assertFails(commitWrites({ update: { 1: FINISH }, held: [] }));
  });

  it('denies undoing a finish', async () => {
    await assertFails(commitWrites({ update: { 2: UNDO_FINISH }, held: [1, 2] }));
  });

  it('denies a release', async () => {
    await assertFails(commitWrites({ delete: [1], held: [] }));
  });
});

describe('a participant document', () => {
  beforeEach(() => storeHolding([1]));

  it('can be read by its owner', async () => {
    await assertSucceeds(getDoc(getParticipantReference()));
  });

  it('cannot be read by another user', async () => {
    await assertFails(getDoc(getParticipantReference(OTHER_USER.id)));
  });

  it('cannot be written by another user', async () => {
    const participant = { userId: OTHER_USER.id, heldSectionNumbers: [1] };
    const batch = writeBatch(user.firestore).set(
      getParticipantReference(OTHER_USER.id),
      participant,
    );

    await assertFails(batch.commit());
  });

  it('cannot shrink without a release', async () => {
    await assertFails(commitWrites({ held: [] }));
  });

  it('cannot grow without a take', async () => {
    await assertFails(commitWrites({ held: [1, 2] }));
  });

  it('cannot be deleted', async () => {
    await assertFails(deleteDoc(getParticipantReference()));
  });
});
