import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../../../dev/admin';
import { createGuestClient } from '../../../dev/nodeClients';
import { storeReading } from '../../../dev/seed/readingDocuments';
import { resetData } from '../../../dev/testing/resetData';
import { createTestUser } from '../../../dev/testing/testUsers';
import { submitFeedbackContract } from '../../../src/features/account/feedback';
import { callFunction } from '../../../src/services/firebase/callFunction';
import { FEEDBACK_RATE_LIMIT, storeFeedback } from './feedback';

const buildFeedback = (text = 'Yazılar biraz daha büyük olabilir mi?') => ({
  id: randomUUID(),
  kind: 'feedback',
  text,
});

const readFeedback = async () =>
  (await adminFirestore.collection('feedback').get()).docs.map((snapshot) => snapshot.data());

beforeEach(resetData);

it('stores a guest’s feedback without a sender', async () => {
  const feedback = buildFeedback();

  await callFunction(createGuestClient(), submitFeedbackContract, feedback);

  expect(await readFeedback()).toMatchObject([{ text: feedback.text, userId: null, sender: null }]);
});

it('stores a user’s feedback with their name and address', async () => {
  const { id, displayName, email, client } = await createTestUser();

  await callFunction(client, submitFeedbackContract, buildFeedback());

  expect(await readFeedback()).toMatchObject([{ userId: id, sender: { displayName, email } }]);
});

it('stores nothing about a deleted account that still has a token', async () => {
  const { id, client } = await createTestUser();
  await adminFirestore.doc(`users/${id}`).update({ status: 'deleted' });

  await callFunction(client, submitFeedbackContract, buildFeedback());

  expect(await readFeedback()).toMatchObject([{ userId: null, sender: null }]);
});

it.each([9, 2001])('refuses %i characters', async (length) => {
  const call = callFunction(
    createGuestClient(),
    submitFeedbackContract,
    buildFeedback('a'.repeat(length)),
  );

  await expect(call).rejects.toMatchObject({ code: 'invalidInput' });
});

it('stores a repeated request once', async () => {
  const client = createGuestClient();
  const feedback = buildFeedback();

  await callFunction(client, submitFeedbackContract, feedback);
  await callFunction(client, submitFeedbackContract, feedback);

  expect(await readFeedback()).toHaveLength(1);
});

it('stores the text that the sender changed before a repeat', async () => {
  const client = createGuestClient();
  const feedback = buildFeedback();
  await callFunction(client, submitFeedbackContract, feedback);

  await callFunction(client, submitFeedbackContract, { ...feedback, text: 'Düzeltilmiş metin' });

  expect(await readFeedback()).toMatchObject([{ text: 'Düzeltilmiş metin' }]);
});

it('keeps a user’s text when another caller repeats its id', async () => {
  const { client } = await createTestUser();
  const feedback = buildFeedback();
  await callFunction(client, submitFeedbackContract, feedback);

  await callFunction(createGuestClient(), submitFeedbackContract, {
    ...feedback,
    text: 'Başkasının metni',
  });

  expect(await readFeedback()).toMatchObject([{ text: feedback.text }]);
});

it('stores a report that gives no reason', async () => {
  const readingId = await storeReading();

  await callFunction(createGuestClient(), submitFeedbackContract, {
    id: 'id',
    kind: 'report',
    readingId,
  });

  expect(await readFeedback()).toMatchObject([{ kind: 'report', readingId, text: '' }]);
});

it('refuses a report of an unknown reading', async () => {
  const report = { id: 'id', kind: 'report', readingId: 'unknown' };

  const call = callFunction(createGuestClient(), submitFeedbackContract, report);

  await expect(call).rejects.toMatchObject({ code: 'notFound' });
});

describe('once a guest has reached the rate limit', () => {
  const now = Date.now();
  const sendFrom = (ipAddress, time) => storeFeedback(buildFeedback(), { ipAddress }, time);

  beforeEach(async () => {
    for (let count = 0; count < FEEDBACK_RATE_LIMIT.maxCount; count++) {
      await sendFrom('192.0.2.1', now);
    }
  });

  it('refuses their next message', async () => {
    await expect(sendFrom('192.0.2.1', now)).rejects.toMatchObject({ code: 'feedbackLimit' });
  });

  it('accepts another guest’s message', async () => {
    await expect(sendFrom('192.0.2.2', now)).resolves.toBeUndefined();
  });

  it('accepts their message after the window', async () => {
    await expect(
      sendFrom('192.0.2.1', now + FEEDBACK_RATE_LIMIT.windowMs),
    ).resolves.toBeUndefined();
  });
});
