import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../../dev/admin';
import { writeMediaFile } from '../../../dev/media/mediaFiles';
import { resetData } from '../../../dev/testing/resetData';
import { createTestUser } from '../../../dev/testing/testUsers';
import { MAX_BOOK_FILE_BYTES } from '../../../src/features/reader/bookFile';
import {
  saveAudioRecordContract,
  saveFreeBookContract,
  saveHolyDayContract,
  savePaidBookContract,
  saveSayingContract,
} from '../../../src/features/staff/contentContracts';
import { callFunction } from '../../../src/services/firebase/callFunction';

let staff;

const readDocument = async (path) => (await adminFirestore.doc(path).get()).data();
const createSaver = (contract, defaults) => (changes) =>
  callFunction(staff.client, contract, { ...defaults, ...changes });

const BOOK = {
  id: 'book',
  title: 'Kitap',
  author: 'Yazar',
  description: 'Tanıtım',
  coverKey: null,
  active: true,
};

beforeEach(async () => {
  await resetData();
  staff = await createTestUser({ isStaff: true });
});

describe('saveSaying', () => {
  const saveSaying = createSaver(saveSayingContract, {
    id: 'first',
    text: 'Metin',
    author: 'Yazar',
    sourceTitle: null,
    category: 'Konu',
    publishOn: '2027-05-01',
    active: true,
  });

  it('refuses a publishOn that another active saying has', async () => {
    await saveSaying();

    await expect(saveSaying({ id: 'second' })).rejects.toMatchObject({ code: 'publishDateTaken' });
  });

  it("accepts a retired saying's publishOn", async () => {
    await saveSaying({ active: false });

    await saveSaying({ id: 'second' });

    expect(await readDocument('sayings/second')).toMatchObject({ publishOn: '2027-05-01' });
  });

  it('lets a saying keep its own publishOn', async () => {
    await saveSaying();

    await saveSaying({ text: 'Yeni metin' });

    expect(await readDocument('sayings/first')).toMatchObject({ text: 'Yeni metin' });
  });
});

describe('saveHolyDay', () => {
  const saveHolyDay = createSaver(saveHolyDayContract, {
    id: 'day',
    name: 'Gün',
    gregorianDate: '2027-02-08',
    active: true,
  });

  it('derives the Hijri date', async () => {
    await saveHolyDay();

    expect(await readDocument('holyDays/day')).toMatchObject({
      hijriYear: 1448,
      hijriMonth: 9,
      hijriDay: 1,
    });
  });

  it('keeps the kind of a generated day', async () => {
    await adminFirestore.doc('holyDays/day').set({ kind: 'berat' });

    await saveHolyDay();

    expect(await readDocument('holyDays/day')).toMatchObject({ kind: 'berat', name: 'Gün' });
  });

  it('refuses a date outside the Hijri table', async () => {
    await expect(saveHolyDay({ gregorianDate: '2099-01-01' })).rejects.toMatchObject({
      code: 'dateOutsideCalendar',
    });
  });
});

describe('saveFreeBook', () => {
  const saveBook = createSaver(saveFreeBookContract, {
    ...BOOK,
    fileKey: 'staff-test-1.json',
    licence: 'Kamu malı',
  });

  beforeEach(async () => {
    await writeMediaFile('staff-test-1.json', '{}');
    await writeMediaFile('staff-test-2.json', '{}');
    await saveBook();
  });

  it('raises the version for another file key', async () => {
    await saveBook({ fileKey: 'staff-test-2.json' });

    expect(await readDocument('books/book')).toMatchObject({ version: 2 });
  });

  it('raises the version for a file of another size under the same key', async () => {
    await writeMediaFile('staff-test-1.json', '{"a":1}');

    await saveBook();

    expect(await readDocument('books/book')).toMatchObject({ version: 2, sizeBytes: 7 });
  });

  it('keeps the version when only the title changes', async () => {
    await saveBook({ title: 'Yeni ad' });

    expect(await readDocument('books/book')).toMatchObject({ version: 1, title: 'Yeni ad' });
  });

  it('unpublishes a book whose files are gone', async () => {
    const keys = { fileKey: 'missing.json', coverKey: 'missing.jpg' };
    await adminFirestore.doc('books/book').update(keys);

    await saveBook({ ...keys, active: false });

    expect(await readDocument('books/book')).toMatchObject({ active: false, version: 1 });
  });

  it('refuses a file that is too large for a phone to download', async () => {
    await writeMediaFile('staff-test-2.json', ' '.repeat(MAX_BOOK_FILE_BYTES + 1));

    await expect(saveBook({ fileKey: 'staff-test-2.json' })).rejects.toMatchObject({
      code: 'mediaFileTooLarge',
    });
  });

  it.each(['fileKey', 'coverKey'])('refuses a %s that the media host lacks', async (field) => {
    await expect(saveBook({ [field]: 'missing.json' })).rejects.toMatchObject({
      code: 'mediaKeyNotFound',
      values: { key: 'missing.json' },
    });
  });
});

describe('savePaidBook', () => {
  const saveBook = createSaver(savePaidBookContract, {
    ...BOOK,
    priceTry: 19.9,
    stockChange: 0,
    editId: 'edit',
  });
  const reserveCopies = (quantity) =>
    adminFirestore.doc('books/book').update({ stock: FieldValue.increment(-quantity) });

  beforeEach(() => saveBook({ editId: 'creation', stockChange: 10 }));

  it('keeps copies that were reserved during the edit', async () => {
    await reserveCopies(3);

    await saveBook({ stockChange: 5 });

    expect(await readDocument('books/book')).toMatchObject({ stock: 12 });
  });

  it('applies a repeated edit once', async () => {
    await saveBook({ stockChange: 5 });

    await saveBook({ stockChange: 5 });

    expect(await readDocument('books/book')).toMatchObject({ stock: 15 });
  });

  it('stops at zero when the edit removes copies that were reserved', async () => {
    await reserveCopies(3);

    await saveBook({ stockChange: -10 });

    expect(await readDocument('books/book')).toMatchObject({ stock: 0 });
  });
});

describe('saveAudioRecord, for a file that the media host lacks', () => {
  const saveRecord = createSaver(saveAudioRecordContract, {
    id: 'record',
    title: 'Kayıt',
    speaker: 'Konuşmacı',
    durationSec: 60,
    fileKey: 'missing.mp3',
  });

  it('refuses to publish it', async () => {
    await expect(saveRecord({ active: true })).rejects.toMatchObject({ code: 'mediaKeyNotFound' });
  });

  it('saves it unpublished', async () => {
    await saveRecord({ active: false });

    expect(await readDocument('audioRecords/record')).toMatchObject({ active: false });
  });
});
