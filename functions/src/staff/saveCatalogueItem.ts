import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { AppError } from '../../../src/features/common/appError';
import type { Book } from '../../../src/features/library/book';
import { MAX_BOOK_FILE_BYTES } from '../../../src/features/reader/bookFile';
import type {
  saveAudioRecordContract,
  saveFreeBookContract,
  savePaidBookContract,
} from '../../../src/features/staff/contentContracts';
import { firestore } from '../common/database';
import { fetchMediaSize } from './fetchMediaSize';

/** Creates or updates a document with fields that may depend on its stored ones. */
async function saveDocument<Stored = DocumentData>(
  path: string,
  getFields: (stored: Stored | undefined) => DocumentData,
): Promise<null> {
  const reference = firestore.doc(path);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const now = FieldValue.serverTimestamp();
    const changes = {
      ...getFields(snapshot.data() as Stored | undefined),
      ...(!snapshot.exists && { createdAt: now }),
      updatedAt: now,
    };
    transaction.set(reference, changes, { merge: true });
  });
  return null;
}

/** Files are checked only for publishing, so that an item whose file is gone can be unpublished. */
async function assertPublishable(
  mediaBaseUrl: string,
  isActive: boolean,
  key: string | null,
): Promise<void> {
  if (isActive && key) {
    await fetchMediaSize(mediaBaseUrl, key);
  }
}

type FreeBookInput = z.output<typeof saveFreeBookContract.input>;

async function fetchBookFileSize(
  { id, fileKey, active }: FreeBookInput,
  mediaBaseUrl: string,
): Promise<number> {
  const stored = active ? null : await firestore.doc(`books/${id}`).get();
  if (stored?.get('fileKey') === fileKey) {
    return stored.get('sizeBytes');
  }
  const sizeBytes = await fetchMediaSize(mediaBaseUrl, fileKey);
  if (sizeBytes > MAX_BOOK_FILE_BYTES) {
    const message = `${fileKey} has ${sizeBytes} bytes, and the limit is ${MAX_BOOK_FILE_BYTES}`;
    throw new AppError('mediaFileTooLarge', message, { max: MAX_BOOK_FILE_BYTES / 1e6 });
  }
  return sizeBytes;
}

function createKindError(id: string, storedKind: Book['kind']): AppError {
  return new AppError('invalidInput', `book ${id} has kind ${storedKind}, which cannot change`);
}

export async function saveAudioRecord(
  { id, ...fields }: z.output<typeof saveAudioRecordContract.input>,
  mediaBaseUrl: string,
): Promise<null> {
  await assertPublishable(mediaBaseUrl, fields.active, fields.fileKey);
  return saveDocument(`audioRecords/${id}`, () => fields);
}

export async function saveFreeBook(input: FreeBookInput, mediaBaseUrl: string): Promise<null> {
  const { id, ...fields } = input;
  const [sizeBytes] = await Promise.all([
    fetchBookFileSize(input, mediaBaseUrl),
    assertPublishable(mediaBaseUrl, fields.active, fields.coverKey),
  ]);
  return saveDocument<Book>(`books/${id}`, (stored) => {
    if (stored?.kind === 'paid') {
      throw createKindError(id, stored.kind);
    }
    const isSameFile = stored?.fileKey === fields.fileKey && stored.sizeBytes === sizeBytes;
    const version = (stored?.version ?? 0) + (isSameFile ? 0 : 1);
    return { ...fields, kind: 'free', sizeBytes, version };
  });
}

type StoredBook = Book & { lastEdit?: { editId: string; stockChange: number } };

export async function savePaidBook(
  { id, editId, stockChange, ...fields }: z.output<typeof savePaidBookContract.input>,
  mediaBaseUrl: string,
): Promise<null> {
  await assertPublishable(mediaBaseUrl, fields.active, fields.coverKey);
  return saveDocument<StoredBook>(`books/${id}`, (stored) => {
    if (stored?.kind === 'free') {
      throw createKindError(id, stored.kind);
    }
    const storedStock = stored?.stock ?? 0;
    const appliedChange = stored?.lastEdit?.editId === editId ? stored.lastEdit.stockChange : 0;
    // Copies that were ordered meanwhile can leave fewer than the edit removes.
    const stock = Math.max(0, storedStock + stockChange - appliedChange);
    const lastEdit = { editId, stockChange: appliedChange + stock - storedStock };
    return { ...fields, kind: 'paid', version: 1, stock, lastEdit };
  });
}
